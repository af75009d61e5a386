import { act, screen } from "@testing-library/react-native";

import { buildRankingRow } from "../../../dev/fakeApi/resources/reports";
import { createTestApp, pressControl } from "../../../dev/testing/testApp";

function overrideResponse(app, route, fields) {
  const handleRequest = app.api.setHandler(route, (request, api) => ({
    data: { ...handleRequest(request, api).data, ...fields },
  }));
}

function setWeeklySubmissionCount(app, submissionCount) {
  overrideResponse(app, "GET /home", {
    weeklySubmissionCount: submissionCount,
    weeklyRanking: buildRankingRow(app.api.users.bench_sales, { submissionCount }),
  });
}

async function openRankings(role) {
  const app = createTestApp();
  const { bench_sales: maya, tech_recruiter: tom } = app.api.users;
  const rows = [
    buildRankingRow(tom, { points: 5, submissionCount: 5 }),
    buildRankingRow(maya, { rank: 2, points: 3, submissionCount: 3, pointsBehind: 2 }),
  ];
  overrideResponse(app, "GET /rankings", { rows });
  await app.signIn(role);
  await pressControl("Rankings", "tab");
  return app;
}

describe("Home", () => {
  it("plays a haptic when the count reaches the target", async () => {
    const app = createTestApp();
    setWeeklySubmissionCount(app, 24);
    await app.signIn();
    await screen.findByText("1 to go");
    const playFeedback = jest.spyOn(app.services.haptics, "playFeedback");

    setWeeklySubmissionCount(app, 25);
    await act(async () => app.api.publishChange(["submissions"]));

    await screen.findByText("Target reached");
    expect(playFeedback.mock.calls).toEqual([["success"]]);
  });

  it("plays no haptic for a target that was reached before launch", async () => {
    const app = createTestApp();
    const playFeedback = jest.spyOn(app.services.haptics, "playFeedback");
    setWeeklySubmissionCount(app, 25);

    await app.signIn();

    await screen.findByText("Target reached");
    expect(playFeedback).not.toHaveBeenCalledWith("success");
  });

  it("dates team totals that are from an earlier day", async () => {
    const app = createTestApp();
    overrideResponse(app, "GET /home", { companyDate: "2025-03-11" });

    await app.signIn("admin");

    expect(await screen.findByText("Team on Mar 11, 2025")).toBeOnTheScreen();
  });
});

describe("Rankings", () => {
  it("shows the empty state when every count is zero", async () => {
    const app = createTestApp();
    await app.signIn();

    await pressControl("Rankings", "tab");

    expect(await screen.findByText("No activity this period")).toBeOnTheScreen();
  });

  it("lets a recruiter open only their own row", async () => {
    await openRankings("bench_sales");

    const buttons = await screen.findAllByRole("button", { name: /^Rank \d/ });

    expect(buttons).toHaveLength(1);
    expect(buttons[0]).toHaveAccessibleName(/Maya Iyer \(you\).*2 pts behind 1st/);
  });

  it("requests the selected period and role", async () => {
    const app = await openRankings("admin");

    await pressControl("Monthly", "tab");
    await pressControl("Technical", "radio");

    expect(app.api.listRequests("GET /rankings").at(-1).params).toEqual({
      period: "month",
      date: expect.stringMatching(/-01$/),
      role: "tech_recruiter",
    });
  });

  it("marks a backdated duplicate among the records behind a score", async () => {
    const app = await openRankings("bench_sales");
    const id = crypto.randomUUID();
    const record = {
      id,
      targetId: id,
      candidateName: "Arjun Rao",
      client: "Halden Bank",
      countedAt: "2025-03-10T17:00:00Z",
      createdAt: "2025-03-13T17:00:00Z",
      isBackdated: true,
      isDuplicate: true,
    };
    overrideResponse(app, "GET /rankings/{id}/records", { results: [record] });

    await pressControl(/^Rank 2/);

    expect(await screen.findByRole("button", { name: /Arjun Rao/ })).toHaveTextContent(
      /Backdated · logged Mar 13, 2025.*Duplicate/,
    );
  });
});
