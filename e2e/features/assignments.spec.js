import { createApiClient, expect, test } from "../support/fixtures";

test("a batch assignment reaches the recruiter as one notification", async ({ app, company }) => {
  const adminClient = await createApiClient(company, "admin");
  for (const fullName of ["Wei Chen", "Nadia Saleh", "Kiran Patel"]) {
    await adminClient.createCandidate({ fullName });
  }
  await app.signIn(company, "admin");
  await app.openMenuItem("Assignments");
  await app.checkScreen("assignments/list-empty");

  await app.pressControl("Assign candidates");
  await app.pressControl(/Wei Chen/, "checkbox");
  await app.fillField("Search", "nadia");
  await expect(app.getControl(/Wei Chen/, "checkbox")).toBeHidden();
  await app.pressControl(/Nadia Saleh/, "checkbox");
  await app.selectOption("Assign to", /Tom Becker/);
  await app.pressControl("Assign 2 candidates");

  await expect(app.getControl(/Wei Chen.*To Tom Becker/)).toBeVisible();
  await app.signIn(company, "tech_recruiter");
  await app.pressControl("Notifications, 1 unread");
  await app.pressControl(/Dana Whitfield assigned 2 candidates to you/);
  await expect(app.page.getByRole("button", { name: /By Dana Whitfield/ })).toHaveCount(2);
});

test("a candidate deleted after being selected is deselected", async ({ app, company }) => {
  const adminClient = await createApiClient(company, "admin");
  const keptCandidate = await adminClient.createCandidate({ fullName: "Wei Chen" });
  const deletedCandidate = await adminClient.createCandidate({ fullName: "Nadia Saleh" });
  await app.signIn(company, "admin");
  await app.openScreen("AssignmentForm", { candidateIds: [keptCandidate.id, deletedCandidate.id] });
  await app.selectOption("Assign to", /Tom Becker/);
  await adminClient.sendRequest("DELETE", `/candidates/${deletedCandidate.id}`);

  await app.pressControl("Assign 2 candidates");

  await expect(app.getText(/Some of these candidates were deleted/)).toBeVisible();
  await expect(app.getControl("Remove Wei Chen")).toBeVisible();
  await expect(app.getControl("Assign 1 candidate")).toBeVisible();
});
