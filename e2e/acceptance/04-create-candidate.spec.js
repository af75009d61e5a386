import { expect, test } from "../support/fixtures";

test("a new H1B candidate appears in the list and under the H1B filter", async ({
  app,
  company,
}) => {
  await app.signIn(company, "bench_sales");
  await app.pressControl("Candidates", "tab");
  await expect(app.getText("No candidates yet – add your first")).toBeVisible();
  await app.checkScreen("candidates/list-empty");

  await app.pressControl("Add candidate");
  await app.fillField("Full name", "Wei Chen");
  await app.fillField("Primary skills", "Python, Spark");
  await app.fillField("Experience (years)", "6");
  await app.selectOption("Visa", "H1B");
  await app.fillField("Current location", "Edison, NJ");
  await app.checkScreen("candidates/form");
  await app.pressControl("Save candidate");

  await expect(app.getControl(/Wei Chen.*Python.*Spark/)).toBeVisible();
  await app.pressControl("Visa");
  await app.pressControl("H1B", "radio");
  await expect(app.getControl("Clear filter H1B")).toBeVisible();
  await expect(app.getControl(/Wei Chen.*Available/)).toBeVisible();
});
