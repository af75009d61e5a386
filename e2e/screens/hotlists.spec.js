import { createApiClient, DEMO_COMPANY, test } from "../support/fixtures";

test("hotlist screens are accessible", async ({ app }) => {
  const api = await createApiClient(DEMO_COMPANY, "bench_sales");
  const { results: hotlists } = await api.get("/hotlists");
  await app.captureLoadStates("hotlists/list", {
    company: DEMO_COMPANY,
    role: "bench_sales",
    routeName: "Hotlists",
  });
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.openScreen("Hotlists");
  await app.checkScreen("hotlists/list");
  await app.pressControl(/^Weekly bench/);
  await app.checkScreen("hotlists/editor");
  await app.openScreen("CandidateDetail", { candidateId: hotlists[0].candidateIds.at(-1) });
  await app.pressControl("Add to hotlist");
  await app.checkScreen("hotlists/add-candidate");
});
