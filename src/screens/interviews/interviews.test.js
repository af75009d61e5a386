import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createTestApp, fillField, pickValue, pressControl } from "../../../dev/testing/testApp";

async function openInterviewScreen(routeName, fields) {
  const app = createTestApp();
  const interview = app.api.insertRow("interviews", fields);
  await app.signIn();
  await app.openScreen(routeName, { interviewId: interview.id });
  return app;
}

async function waitForRequestBody(app, route) {
  await waitFor(() => expect(app.api.listRequests(route)).toHaveLength(1));
  return app.api.listRequests(route)[0].body;
}

describe("Interview Form", () => {
  it("keeps a start time in a repeated hour when only the note changes", async () => {
    const app = await openInterviewScreen("InterviewForm", { startsAt: "2027-11-07T06:30:00Z" });
    await fillField("Meeting note", "Panel of three");

    await pressControl("Save interview");

    expect(await waitForRequestBody(app, "PATCH /interviews/{id}")).toEqual({
      note: "Panel of three",
      updatedAt: expect.any(String),
      writeId: expect.any(String),
    });
  });

  it("refuses a time that a clock change skips", async () => {
    await openInterviewScreen("InterviewForm", { startsAt: "2027-03-14T15:00:00Z" });
    await pickValue("Time", "02:30");

    await pressControl("Save interview");

    expect(await screen.findByText(/That time doesn't exist/)).toBeOnTheScreen();
  });

  it("warns when the candidate's support person is away", async () => {
    const app = createTestApp();
    const candidate = app.api.insertRow("candidates", { supportUserId: app.api.users.support.id });
    app.api.setHandler("GET /interviews/clashes", () => ({
      data: { isCandidateBusy: false, candidateInterview: null, supportAvailability: "away" },
    }));
    await app.signIn();
    await app.openScreen("InterviewForm", { candidateId: candidate.id });

    await pickValue("Time", "10:00");

    expect(await screen.findByText("Noor Ali is away that day")).toBeOnTheScreen();
  });
});

describe("Interview Detail", () => {
  it("opens the meeting link", async () => {
    await openInterviewScreen("InterviewDetail", { meetingUrl: "https://meet.example/room" });

    await pressControl("Join meeting");

    expect(Linking.openURL).toHaveBeenCalledWith("https://meet.example/room");
  });

  it("cancels the interview after a confirmation", async () => {
    const app = await openInterviewScreen("InterviewDetail");
    await pressControl("Cancel interview");

    await pressControl("Yes, cancel it");

    expect((await waitForRequestBody(app, "PATCH /interviews/{id}")).outcome).toBe("cancelled");
  });

  it("has no actions on the interview of a colleague", async () => {
    await openInterviewScreen("InterviewDetail", { userId: crypto.randomUUID() });

    expect(await screen.findByText(/Only its recruiter/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Edit interview")).toBeNull();
  });
});
