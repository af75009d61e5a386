import { createApiClient, expect, test } from "../support/fixtures";

test("another company's candidate is not found", async ({ app, company, createCompany }) => {
  const otherCompanyApi = await createApiClient(await createCompany(), "bench_sales");
  const candidate = await otherCompanyApi.createCandidate();
  await app.signIn(company, "admin");

  const pendingResponse = app.page.waitForResponse(`**/candidates/${candidate.id}`);
  await app.openScreen("CandidateDetail", { candidateId: candidate.id });

  const response = await pendingResponse;
  expect(response.status()).toBe(404);
  expect(Object.keys(await response.json())).toEqual(["code", "detail"]);
  await expect(app.getText("No longer available")).toBeVisible();
  await app.checkScreen("candidates/detail-gone");
});
