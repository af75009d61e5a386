import { buildRowMetadata } from "../tableRoutes";

function buildPreview() {
  return {
    sheets: [{ index: 0, name: "Bench", rowCount: 2, refusalMessage: "" }],
    headingRowNumber: 1,
    sensitiveHeadings: [],
    columns: [
      { heading: "Consultant", example: "Arjun Rao", field: "fullName" },
      { heading: "Pay", example: "68", field: "rate" },
    ],
    targetFields: [
      { name: "fullName", label: "Name", isRequired: true, choices: [] },
      { name: "rate", label: "Rate", isRequired: false, choices: [] },
    ],
    ambiguousDate: null,
    issues: [
      {
        field: "rate",
        column: "Pay",
        value: "120k",
        message: "Rate “120k” is not hourly",
        hint: "Enter one hourly rate from $0 to $500",
        choices: [],
        canAnswer: true,
        rowNumbers: [3],
        rowCount: 1,
      },
    ],
    readyRows: [{ rowNumber: 2, title: "Arjun Rao", details: ["H1B"], originalRowNumber: null }],
    duplicateRows: [],
  };
}

export const tables = {
  imports: (fields, user) => ({
    ...buildRowMetadata(user),
    kind: "candidates",
    fileName: "bench.csv",
    userName: user.fullName,
    status: "ready",
    failureMessage: "",
    progress: 1,
    validRowCount: 1,
    duplicateRowCount: 0,
    errorRowCount: 1,
    removedRowCount: 0,
    committedAt: null,
    sheetIndex: 0,
    dateOrder: null,
    answers: [],
    preview: buildPreview(),
    hasRefusedRows: true,
    ...fields,
  }),
};

export const routes = {
  "GET /exports/candidates": () => ({ data: new Uint8Array([80, 75]).buffer }),
};
