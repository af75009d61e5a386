import { screen } from "@testing-library/react-native";

import { createTestApp, fillField, pressControl } from "../../../dev/testing/testApp";

async function openReview(previewFields = {}) {
  const app = createTestApp();
  const job = app.api.insertRow("imports");
  Object.assign(job.preview, previewFields);
  await app.signIn();
  await app.openScreen("Import", { kind: "candidates", importId: job.id });
  return app;
}

async function openExports() {
  const app = createTestApp();
  await app.signIn("admin");
  await app.openScreen("ImportExport");
  await pressControl("Export", "tab");
  return app;
}

function getOptionsBody(app) {
  return app.api.listRequests("PATCH /imports/{id}")[0].body;
}

it("offers a recruiter the candidate import only", async () => {
  const app = createTestApp();
  await app.signIn();

  await app.openScreen("ImportExport");

  expect(await screen.findByRole("button", { name: "Import candidates" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import users" })).toBeNull();
  expect(screen.queryByRole("tab", { name: "Export" })).toBeNull();
});

it("refuses an oversized file without uploading it", async () => {
  const app = createTestApp();
  app.services.files.pickDocument.mockResolvedValue({ name: "a.csv", size: 11 * 1024 * 1024 });
  await app.signIn();
  await app.openScreen("Import", { kind: "candidates" });

  await pressControl("Choose a file");

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(app.api.listRequests("POST /imports")).toEqual([]);
});

it("sends a typed answer for the refused value", async () => {
  const app = await openReview();

  await pressControl(/Rate “120k” is not hourly/);
  await fillField("Correct value", "58");
  await pressControl("Use for 1 row");

  expect(getOptionsBody(app)).toEqual({
    answers: [{ field: "rate", value: "120k", replacement: "58", label: "58" }],
  });
});

it("takes a field from its previous column when it is matched to another", async () => {
  const app = await openReview();

  await pressControl("Pay: Rate");
  await pressControl("Name", "radio");

  expect(getOptionsBody(app)).toEqual({ mapping: [null, "fullName"] });
});

it("disables the import until the date order is chosen", async () => {
  await openReview({ ambiguousDate: "05/01/2027" });

  expect(await screen.findByRole("button", { name: "Choose the date order" })).toBeDisabled();
});

it("passes the bytes of an export to the share sheet", async () => {
  const app = await openExports();

  await pressControl("Export candidates");

  expect(app.services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      name: expect.stringMatching(/^benchline-candidates-.+\.xlsx$/),
      bytes: new Uint8Array([80, 75]),
    }),
  );
});

it("reports that an export needs a connection", async () => {
  const app = await openExports();
  await app.setOnline(false);

  await pressControl("Export candidates");

  expect(await screen.findByText("Downloading needs a connection")).toBeOnTheScreen();
});
