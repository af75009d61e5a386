import { createApiClient, expect, test } from "../support/fixtures";

test("a check-in at the office is recorded, and a second is blocked", async ({ app, company }) => {
  await app.signIn(company, "support");
  await app.pressControl("Attendance", "tab");
  await expect(app.getControl(/^Today, /)).toBeVisible();

  await app.pressControl("Check in");

  await expect(app.getControl("Check out")).toBeEnabled();
  await expect(app.getControl("Check in")).toBeDisabled();
  await app.checkScreen("attendance/checked-in");
  const api = await createApiClient(company, "support");
  const position = { lat: 32.9, lng: -96.95, accuracyM: 10 };
  const secondResponse = await api.sendRequest("POST", "/attendance/check-in", position);
  expect(secondResponse.body.code).toBe("already_checked_in");
  expect((await api.get("/attendance")).results).toHaveLength(1);
});
