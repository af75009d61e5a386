import { createApiClient, expect, test } from "../support/fixtures";

test("a matching candidate is submitted to a new requirement in two taps", async ({
  app,
  company,
}) => {
  const api = await createApiClient(company, "tech_recruiter");
  await api.createCandidate();
  await app.signIn(company, "tech_recruiter");
  await app.pressControl("Requirements", "tab");
  await app.checkScreen("requirements/list-empty");
  await app.pressControl("Add requirement");
  await app.fillField("Job title", "Java Lead");
  await app.fillField("Client", "Corvia Health");
  await app.fillField("Job location", "Remote");
  await app.fillField("Skills", "Java, Kafka");
  await app.pressControl("Add recruiter");
  await app.pressControl(/Bench Sales Recruiter/, "radio");
  await app.waitForDialogsToClose();
  await app.checkScreen("requirements/form-assignees");
  await app.pressControl("Save requirement");
  await app.pressControl(/^Java Lead.*Open/);

  await app.pressControl("Submit Arjun Rao");
  await app.checkScreen("requirements/submission-form");
  await app.pressControl("Save submission");

  await expect(app.getText("Sent")).toBeVisible();
  expect((await api.get("/submissions")).results).toMatchObject([
    { vendorName: "Direct client", client: "Corvia Health", jobTitle: "Java Lead", rate: 68 },
  ]);
});
