import { createRowCreator } from "./rowCreator";

it("keeps an edit made between a lost response and the retry, in one row", async () => {
  const rowsById = {};
  const postRow = jest.fn(async (row) => (rowsById[row.id] ??= row));
  postRow.mockImplementationOnce(async (row) => {
    rowsById[row.id] = row;
    throw new Error("Network Error");
  });
  const patchRow = async (id, fields) => Object.assign(rowsById[id], fields);
  const createRow = createRowCreator({ id: "row-1", postRow, patchRow });
  await expect(createRow({ name: "First" })).rejects.toThrow("Network Error");

  await createRow({ name: "Edited" });

  expect(rowsById).toEqual({ "row-1": { id: "row-1", name: "Edited" } });
});
