import { createApiClient, expect, test } from "../support/fixtures";

test.use({ timezoneId: "America/New_York", locale: "en-GB" });

test("10:00 in Los Angeles is listed as 10:00 PT and 13:00 ET on a 24-hour Eastern device", async ({
  app,
  company,
}) => {
  await (await createApiClient(company, "bench_sales")).createCandidate();
  await app.signIn(company, "bench_sales");
  await app.pressControl("Interviews", "tab");
  await app.checkScreen("interviews/list-empty");

  await app.pressControl("Schedule interview");
  await app.pressControl(/Arjun Rao/);
  await app.waitForDialogsToClose();
  await app.fillField("Client", "Halden Bank");
  await app.pickValue("Date", `${new Date().getFullYear() + 1}-06-15`);
  await app.pickValue("Time", "10:00");
  await app.selectOption("Time zone", "Pacific Time");
  await app.pressControl("Save interview");

  await expect(app.getControl(/10:00 PT.*13:00 ET your time.*Arjun Rao/)).toBeVisible();
});
