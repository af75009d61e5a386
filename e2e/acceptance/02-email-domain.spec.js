import { expect, test } from "../support/fixtures";

test("an email outside the allowed domains gets a domain error", async ({ app, company }) => {
  await app.launchFreshInstall();
  await app.submitCompanyCode(company.code);

  await app.submitSignIn("maya@example.org", company.password);

  await expect(app.getText(/This email domain isn't allowed/)).toBeVisible();
  await app.checkScreen("auth/sign-in-domain-error");
});
