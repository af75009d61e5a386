import { readFileSync } from "node:fs";

import { createApiClient, expect, test } from "../support/fixtures";

test("an attached résumé opens with the same content", async ({ app, company }) => {
  const candidate = await (await createApiClient(company, "bench_sales")).createCandidate();
  const file = { name: "Arjun.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") };
  await app.signIn(company, "bench_sales");
  await app.openScreen("CandidateDetail", { candidateId: candidate.id });
  await app.pressControl("Profile", "tab");
  app.page.once("filechooser", (fileChooser) => fileChooser.setFiles(file));
  await app.pressControl(/^Attach résumé/);

  const pendingDownload = app.page.waitForEvent("download");
  await app.pressControl(/^Arjun\.pdf/);

  expect(readFileSync(await (await pendingDownload).path(), "utf8")).toBe("%PDF-1.7");
});
