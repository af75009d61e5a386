import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestApp, fillField, pressControl } from "../../../dev/testing/testApp";

async function signInWithCandidate() {
  const app = createTestApp();
  const candidate = app.api.insertRow("candidates", { fullName: "Wei Chen" });
  await app.signIn();
  return { app, candidate };
}

async function editRate(app, candidate, rate) {
  await app.openScreen("CandidateForm", { candidateId: candidate.id });
  await fillField("Rate ($/hr)", rate);
  await pressControl("Save candidate");
}

function refuseNextEdit(app, refusal) {
  const route = "PATCH /candidates/{id}";
  const applyEdit = app.api.setHandler(route, () => {
    app.api.setHandler(route, applyEdit);
    return refusal;
  });
}

describe("offline records", () => {
  it("keeps a pending edit on its row through a refetch", async () => {
    const { app, candidate } = await signInWithCandidate();
    app.api.setHandler("PATCH /candidates/{id}", () => ({ status: 503 }));
    await pressControl("Candidates", "tab");
    await editRate(app, candidate, "75");

    candidate.location = "Austin, TX";
    await act(async () => app.api.publishChange(["candidates"]));

    expect(await screen.findByText("Austin, TX")).toBeOnTheScreen();
    expect(screen.getByText("$75/hr")).toBeOnTheScreen();
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  it("removes a record from cached lists when its detail is 404", async () => {
    const { app, candidate } = await signInWithCandidate();
    await pressControl("Candidates", "tab");
    app.api.tables.candidates = [];

    await app.openScreen("CandidateDetail", { candidateId: candidate.id });
    await pressControl("Go back");

    expect(await screen.findByText("No candidates yet – add your first")).toBeOnTheScreen();
  });

  it("keeps the form's input when the write cannot be stored", async () => {
    const { app, candidate } = await signInWithCandidate();
    jest.spyOn(app.services.storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

    await editRate(app, candidate, "75");

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Rate ($/hr)")).toHaveDisplayValue("75");
  });
});

describe("Sync", () => {
  it("fixes a refused edit in the record's form", async () => {
    const { app, candidate } = await signInWithCandidate();
    const fields = { rate: ["Too high."] };
    refuseNextEdit(app, { status: 400, data: { code: "validation_error", detail: "Fix", fields } });
    await editRate(app, candidate, "475");
    await pressControl("1 change didn't sync");
    await screen.findByText("Rate: Too high.");

    await pressControl("Fix");
    expect(await screen.findByLabelText("Rate ($/hr)")).toHaveDisplayValue("475");
    await fillField("Rate ($/hr)", "75");
    await pressControl("Save candidate");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
    await waitFor(() => expect(candidate.rate).toBe(75));
  });
});
