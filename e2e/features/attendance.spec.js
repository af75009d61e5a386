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

test("an admin in New York approves July 6 with a comment", async ({ app, company }) => {
  const api = await createApiClient(company, "support");
  const dates = { startDate: "2027-07-06", endDate: "2027-07-06" };
  const leave = await api.post("/leave", { type: "casual", reason: "Family visit", ...dates });
  await app.signIn(company, "admin");
  await app.openMenuItem("Leave 1");
  await expect(app.getText(/^Jul 6.* 1 day$/)).toBeVisible();

  await app.fillField("Comment for Noor Ali", "Enjoy");
  await app.pressControl("Approve");

  await expect(app.getText("Nothing to review")).toBeVisible();
  expect(await api.get(`/leave/${leave.id}`)).toMatchObject({
    status: "approved",
    reviewerComment: "Enjoy",
  });
});

test("a correction's times are read in office time", async ({ app, company }) => {
  await app.signIn(company, "support");
  await app.openScreen("Corrections");
  await app.checkScreen("attendance/corrections-empty");

  await app.pressControl("Request a correction");
  await app.pressControl("Remote day", "radio");
  await app.pickValue("Work day", "2026-12-01");
  await app.pickValue("Started at", "09:00");
  await app.pickValue("Finished at", "17:30");
  await app.fillField("Reason", "Waiting for a delivery");
  await app.pressControl("Send request");

  await expect(app.getText(/In: 9:00 AM CT\s+Out: 5:30 PM CT/)).toBeVisible();
  await app.checkScreen("attendance/corrections-own");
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
