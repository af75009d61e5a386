import { createApiClient, expect, test } from "../support/fixtures";

test.describe("on a phone in Kolkata", () => {
  test.use({ timezoneId: "Asia/Kolkata" });

  test("leave is requested for the date that was picked", async ({ app, company }) => {
    await app.signIn(company, "support");
    await app.openMenuItem("Leave");
    await app.checkScreen("leave/empty");

    await app.pressControl("Request leave");
    await app.getField("Half day").click();
    await app.pickValue("Date", "2027-07-06");
    await app.fillField("Reason", "Passport appointment");
    await app.pressControl("Send request");

    await expect(app.getText(/^Jul 6.* half day$/)).toBeVisible();
    const api = await createApiClient(company, "admin");
    expect((await api.get("/leave")).results).toMatchObject([{ startDate: "2027-07-06" }]);
  });
});

test("an admin adds a night-shift office at their current location", async ({ app, company }) => {
  await app.signIn(company, "admin");
  await app.setControl("position", "At the Hyderabad office");
  await app.openMenuItem("Offices");

  await app.pressControl("New office");
  await app.fillField("Office name", "Hyderabad");
  await app.pressControl("Use my current location");
  await app.selectOption("Time zone", /^India Time/);
  await app.pickValue("Late after", "19:30");
  await app.pickValue("Day ends", "11:59");
  await app.pressControl("Saturday", "checkbox");
  await app.pressControl("Add holiday");
  await app.fillField("Holiday name", "Republic Day");
  await app.pickValue("Holiday date", "2027-01-26");
  await app.checkScreen("offices/form-hours");
  await app.pressControl("Save office");

  await expect(app.getControl(/Hyderabad.*Nights.*Mon – Sat/)).toBeVisible();
  const api = await createApiClient(company, "admin");
  expect((await api.get("/admin/offices")).results[1]).toMatchObject({
    lat: 17.4474,
    lng: 78.3762,
    timeZone: "Asia/Kolkata",
    holidays: [{ date: "2027-01-26", name: "Republic Day" }],
  });
});
