import { screen, waitFor } from "@testing-library/react-native";

import { createTestApp, fillField, pressControl } from "../../../dev/testing/testApp";

async function waitForRequestBody(app, route) {
  await waitFor(() => expect(app.api.listRequests(route)).toHaveLength(1));
  return app.api.listRequests(route)[0].body;
}

async function waitForChanges(app) {
  const { updatedAt, writeId, ...changes } = await waitForRequestBody(
    app,
    "PATCH /submissions/{id}",
  );
  return changes;
}

async function openSubmission(routeName, fields) {
  const app = createTestApp();
  const submission = app.api.insertRow("submissions", fields);
  await app.signIn();
  await app.openScreen(routeName, { submissionId: submission.id });
  return app;
}

async function openNewForm() {
  const app = createTestApp();
  const candidate = app.api.insertRow("candidates", { jobTitle: "Data Engineer", rate: 62 });
  app.api.insertRow("submissions", { vendorName: "Brightpath", client: "Halden Bank" });
  await app.signIn();
  await app.openScreen("SubmissionForm", { candidateId: candidate.id });
  return app;
}

describe("Submission Log", () => {
  it("saves the candidate's title and rate with a recent job", async () => {
    const app = await openNewForm();
    await pressControl("Brightpath → Halden Bank");

    await pressControl("Save submission");

    expect(await waitForRequestBody(app, "POST /submissions")).toMatchObject({
      vendorName: "Brightpath",
      vendorContact: "Anne Foster",
      client: "Halden Bank",
      jobLocation: "Charlotte, NC",
      jobTitle: "Data Engineer",
      rate: 62,
    });
  });

  it("offers the job of a queued submission while offline", async () => {
    const app = await openNewForm();
    await pressControl("Brightpath → Halden Bank");
    await fillField("Client", "Averon Air");
    await app.setOnline(false);
    await pressControl("Save submission");
    await waitFor(() => expect(screen.queryByLabelText("Client")).not.toBeOnTheScreen());

    await app.openScreen("SubmissionForm", { candidateId: app.api.tables.candidates[0].id });

    expect(await screen.findByText("Brightpath → Averon Air")).toBeOnTheScreen();
  });

  it("sends only the changed fields of an edit", async () => {
    const app = await openSubmission("SubmissionForm", { submittedAt: "2026-03-09T15:04:37Z" });
    await fillField("Rate ($/hr)", "75");

    await pressControl("Save submission");

    expect(await waitForChanges(app)).toEqual({ rate: 75 });
  });
});

describe("Submission Detail", () => {
  it("sends followedUpAt on Followed up", async () => {
    const app = await openSubmission("SubmissionDetail");

    await pressControl("Followed up");

    expect(await waitForChanges(app)).toEqual({ followedUpAt: expect.any(String) });
  });

  it("keeps the placement when its removal is cancelled", async () => {
    await openSubmission("SubmissionDetail", { status: "placed", startDate: "2027-04-05" });
    await pressControl(/^Status/);
    await pressControl("Rejected", "radio");

    await pressControl("Keep placement");

    expect(screen.getByText("Placement dates")).toBeOnTheScreen();
  });

  it("offers no edit of a colleague's submission", async () => {
    await openSubmission("SubmissionDetail", { userId: crypto.randomUUID() });

    await screen.findByText("Senior Java Developer");

    expect(screen.queryByText("Change")).not.toBeOnTheScreen();
    expect(screen.queryByLabelText("Edit submission")).not.toBeOnTheScreen();
  });
});
