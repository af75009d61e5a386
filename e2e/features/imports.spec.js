import { createApiClient, expect, test } from "../support/fixtures";
import { BENCH_FILE, chooseFile, downloadFile } from "../support/importFiles";

test("a recruiter imports a bench sheet after settling an ambiguous visa", async ({
  app,
  company,
}) => {
  await app.signIn(company, "bench_sales");
  await app.openMenuItem("Import");
  await app.pressControl("Import candidates");
  await chooseFile(app, BENCH_FILE);

  await app.pressControl(/Visa “EAD” could be several/);
  await app.pressControl("H4 EAD");
  await app.pressControl("Import 6 candidates");
  await app.pressControl("View candidates");

  await expect(app.getText("Hugo Brandt")).toBeVisible();
});

test("an exported file is recognised as already imported", async ({ app, company }) => {
  const client = await createApiClient(company, "bench_sales");
  await client.createCandidate();
  await app.signIn(company, "admin");
  await app.openScreen("ImportExport");
  await app.pressControl("Export", "tab");
  const file = await downloadFile(app, "Export candidates");

  await app.openScreen("Import", { kind: "candidates" });
  await chooseFile(app, file);

  await expect(app.getControl("Already here", "heading")).toBeVisible();
  await expect(app.getControl("Nothing to import")).toBeDisabled();
});
