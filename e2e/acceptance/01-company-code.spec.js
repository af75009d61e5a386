import { expect, test } from "../support/fixtures";

test("an unknown company code shows the error and stays on the screen", async ({ app }) => {
  await app.launchFreshInstall();

  await app.submitCompanyCode("ALDER72");

  await expect(app.getText("Company code not recognised")).toBeVisible();
  await expect(app.getField("Company code")).toHaveValue("ALDER72");
  await app.checkScreen("auth/company-code-unknown");
});
