import { createApiClient, expect, test } from "../support/fixtures";

test("a check-in 500 m from the office is refused with the distance", async ({ app, company }) => {
  await app.signIn(company, "bench_sales");
  await app.setControl("position", "500 m away");

  await app.pressControl("Check in");

  await expect(app.getText("You're 500 m from the office")).toBeVisible();
  await app.checkScreen("attendance/too-far");
  const api = await createApiClient(company, "bench_sales");
  expect((await api.get("/attendance")).results).toEqual([]);
});
