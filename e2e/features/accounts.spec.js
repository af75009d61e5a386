import { randomUUID } from "node:crypto";

import { createApiClient, expect, test } from "../support/fixtures";
import { waitForMailedCode } from "../support/mailbox";

function createUniqueEmail(name) {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

async function signUpCompany(app) {
  const email = createUniqueEmail("dana");
  await app.launchFreshInstall();
  await app.pressControl("Set up a company");
  await app.fillField("Company name", "Cedar Staffing");
  await app.fillField("Your name", "Dana Whitfield");
  await app.fillField("Company email", email);
  await app.fillField("Password", randomUUID());
  await app.checkScreen("auth/sign-up");
  await app.pressControl("Send code");
  await app.fillField("Confirmation code", await waitForMailedCode(email, "Confirmation code"));
  await app.checkScreen("auth/sign-up-code");
  await app.pressControl("Create company");
}

async function inviteRecruiter(app, email) {
  await app.pressControl(/^Invite your team/);
  await app.fillField("Full name", "Maya Iyer");
  await app.fillField("Company email", email);
  await app.checkScreen("users/invite");
  await app.pressControl("Send invite");
  await expect(app.getText(await waitForMailedCode(email, "Invite code"))).toBeVisible();
  await app.checkScreen("users/invite-sent");
  await app.pressControl("Done");
  await expect(app.getText("Get set up · 1 of 3 done")).toBeVisible();
  await app.checkScreen("company/checklist");
}

async function acceptInvite(app, email) {
  await app.launchFreshInstall();
  await app.submitCompanyCode(await waitForMailedCode(email, "Company code"));
  await app.fillField("Company email", email);
  await app.pressControl("Accept an invite");
  await app.fillField("Invite code", await waitForMailedCode(email, "Invite code"));
  await app.fillField("New password", randomUUID());
  await app.checkScreen("auth/accept-invite");
  await app.pressControl("Join");
}

async function logFirstSubmission(app) {
  await app.pressControl("Candidates", "tab");
  await app.pressControl("Add candidate");
  await app.fillField("Full name", "Wei Chen");
  await app.fillField("Primary skills", "Python");
  await app.fillField("Experience (years)", "6");
  await app.selectOption("Visa", "H1B");
  await app.fillField("Current location", "Edison, NJ");
  await app.pressControl("Save candidate");
  await app.pressControl(/Wei Chen.*Python/);
  await expect(app.getControl("Edit candidate")).toBeVisible();
  await app.pressControl("Log submission");
  await app.fillField("Vendor company", "Kestrel IT");
  await app.fillField("Client", "Halden Bank");
  await app.fillField("Job title", "Data Engineer");
  await app.fillField("Job location", "Remote");
  await app.pressControl("Save submission");
}

test("a new company reaches an invited recruiter's first submission", async ({ createApp }) => {
  const recruiterEmail = createUniqueEmail("maya");
  const adminApp = await createApp();
  await signUpCompany(adminApp);
  await inviteRecruiter(adminApp, recruiterEmail);
  const recruiterApp = await createApp();
  await acceptInvite(recruiterApp, recruiterEmail);

  await logFirstSubmission(recruiterApp);

  await adminApp.openMenuItem("Submissions");
  await expect(adminApp.getText(/Kestrel IT.*Halden Bank/)).toBeVisible();
});

test("a user resets a forgotten password with the mailed code", async ({ app, company }) => {
  const email = createUniqueEmail("maya");
  const adminClient = await createApiClient(company, "admin");
  await adminClient.patch(`/admin/users/${company.userIds.bench_sales}`, { email });
  await app.launchFreshInstall();
  await app.submitCompanyCode(company.code);
  await app.fillField("Company email", email);
  await app.checkScreen("auth/sign-in");

  await app.pressControl("Forgot password?");
  await app.checkScreen("auth/forgot-password");
  await app.pressControl("Send code");
  await app.fillField("Reset code", await waitForMailedCode(email, "Reset code"));
  await app.fillField("New password", randomUUID());
  await app.checkScreen("auth/reset-password");
  await app.pressControl("Set password");

  await expect(app.getControl("Open menu")).toBeVisible();
});

test("deactivation hands over work and signs the user out", async ({ createApp, company }) => {
  const recruiterClient = await createApiClient(company, "bench_sales");
  const candidate = await recruiterClient.createCandidate();
  const recruiterApp = await createApp();
  await recruiterApp.signIn(company, "bench_sales");
  const adminApp = await createApp();
  await adminApp.signIn(company, "admin");
  await adminApp.openMenuItem("Users");
  await adminApp.pressControl(/maya@example/);
  await adminApp.pressControl("Deactivate user");
  await adminApp.selectOption("Who takes over", /^Tom Becker/);

  await adminApp.pressControl("Deactivate");

  await expect(recruiterApp.getText(/Your account was deactivated/)).toBeVisible();
  await expect(adminApp.getControl("Reactivate user")).toBeVisible();
  await adminApp.checkScreen("users/deactivated");
  const successorClient = await createApiClient(company, "tech_recruiter");
  expect((await successorClient.get("/candidates")).results).toMatchObject([{ id: candidate.id }]);
});

test("a new target for a role reaches its users", async ({ app, company }) => {
  await app.signIn(company, "admin");
  await app.openMenuItem("Company settings");
  await expect(app.getText(company.code)).toBeVisible();
  await app.checkScreen("company/settings");
  await app.fillField("Bench Sales", "40");
  await app.getField("Placement").scrollIntoViewIfNeeded();
  await app.checkScreen("company/settings-targets");

  await app.pressControl("Save settings");

  await app.openMenuItem("Users");
  await expect(app.getControl(/Maya Iyer.*40 a week/)).toBeVisible();
});

test("a resent invite shows its new code", async ({ app, company }) => {
  const adminClient = await createApiClient(company, "admin");
  const fields = { email: "sam@example.com", fullName: "Sam Okafor", role: "tech_recruiter" };
  const user = await adminClient.post("/admin/users", fields);
  await app.signIn(company, "admin");
  await app.openScreen("UserForm", { userId: user.id });

  await app.pressControl("Resend invite");

  await expect(app.getText(/^[A-Z2-9]{8}$/)).not.toHaveText(user.inviteCode);
  await app.checkScreen("users/invite-resent");
});
