import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestApp, fillField, pressControl } from "../../../dev/testing/testApp";

async function openEditForm(fields) {
  const app = createTestApp();
  const candidate = app.api.insertRow("candidates", fields);
  await app.signIn();
  await app.openScreen("CandidateForm", { candidateId: candidate.id });
  return app;
}

async function waitForPatchBody(app) {
  await waitFor(() => expect(app.api.listRequests("PATCH /candidates/{id}")).toHaveLength(1));
  return app.api.listRequests("PATCH /candidates/{id}")[0].body;
}

describe("Candidates", () => {
  it("refetches the list on a server event", async () => {
    const app = createTestApp();
    await app.signIn();
    await pressControl("Candidates", "tab");
    await screen.findByText("No candidates yet – add your first");

    app.api.insertRow("candidates", { fullName: "Wei Chen" });
    await act(async () => app.api.publishChange(["candidates"]));

    expect(await screen.findByText("Wei Chen")).toBeOnTheScreen();
  });
});

describe("Candidate Form", () => {
  it("sends only the changed fields", async () => {
    const app = await openEditForm();
    await fillField("Rate ($/hr)", "72,50");

    await pressControl("Save candidate");

    expect(await waitForPatchBody(app)).toEqual({
      rate: 72.5,
      updatedAt: expect.any(String),
      writeId: expect.any(String),
    });
  });

  it("shows a stored date unshifted west of UTC", async () => {
    await openEditForm({ availableFrom: "2027-05-01" });

    expect(await screen.findByLabelText("Available from: May 1, 2027")).toBeOnTheScreen();
  });

  it("saves a skill that was typed without a separator", async () => {
    const app = await openEditForm({ skills: ["Java"] });
    await fillField("Primary skills", "Kafka");

    await pressControl("Save candidate");

    expect((await waitForPatchBody(app)).skills).toEqual(["Java", "Kafka"]);
  });

  it("asks before closing with unsaved changes", async () => {
    await openEditForm();
    await fillField("Full name", "Arjun K. Rao");

    await pressControl("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Candidate Detail", () => {
  it("appends the candidate to the chosen hotlist", async () => {
    const app = createTestApp();
    const candidateIds = [app.api.insertRow("candidates").id, app.api.insertRow("candidates").id];
    const hotlist = app.api.insertRow("hotlists", { candidateIds: [candidateIds[0]] });
    await app.signIn();
    await app.openScreen("CandidateDetail", { candidateId: candidateIds[1] });
    await pressControl("Add to hotlist");

    await pressControl(/Weekly bench/);

    await waitFor(() => expect(hotlist.candidateIds).toEqual(candidateIds));
  });
});
