import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestApp, fillField, pickValue, pressControl } from "../../../dev/testing/testApp";

const CHECK_IN_ROUTE = "POST /attendance/check-in";

async function openHome() {
  const app = createTestApp();
  await app.signIn();
  await screen.findByText("Not checked in");
  return app;
}

describe("Check-in on Home", () => {
  it("sends one check-in and no check-out for three quick taps", async () => {
    const app = await openHome();
    const button = screen.getByRole("button", { name: "Check in" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await pressControl("Check out");

    expect(app.api.listRequests(CHECK_IN_ROUTE)).toHaveLength(1);
    expect(app.api.listRequests("POST /attendance/check-out")).toEqual([]);
  });

  it("checks out after a confirmation", async () => {
    const app = createTestApp();
    app.api.insertRow("attendance");
    await app.signIn();
    await pressControl("Check out");

    await pressControl("Yes, check out");

    expect(await screen.findByText("Checked out")).toBeOnTheScreen();
  });

  it("offers Check in when the loaded Home is from an earlier work day", async () => {
    const app = createTestApp();
    app.api.insertRow("attendance");
    const getHome = app.api.setHandler("GET /home", (request, api) => {
      const { data } = getHome(request, api);
      data.attendanceToday.endsAt = "2026-02-10T06:00:00Z";
      return { data };
    });

    await app.signIn();

    expect(await screen.findByRole("button", { name: "Check in" })).toBeEnabled();
  });

  it("sends no request and offers Settings when the permission is denied", async () => {
    const app = await openHome();
    await act(async () => app.controls.setValue("locationPermission", "Denied"));

    await pressControl("Check in");

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    expect(app.api.listRequests(CHECK_IN_ROUTE)).toEqual([]);
  });

  it("needs a connection", async () => {
    const app = await openHome();
    await app.setOnline(false);

    await pressControl("Check in");

    expect(await screen.findByText("Check-in needs a connection")).toBeOnTheScreen();
  });

  it("does not ask a user without an office for their location", async () => {
    const app = createTestApp();
    Object.assign(app.api.users.bench_sales, { office: null, officeId: null });
    const requestPermission = jest.spyOn(app.services.location, "requestPermission");
    await app.signIn();

    await pressControl("Check in");

    expect(await screen.findByText("You don't have an office yet")).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe("Leave queue", () => {
  it("approves the request for July 6 with the admin's comment", async () => {
    const app = createTestApp();
    const leave = app.api.insertRow("leave", { startDate: "2027-07-06", endDate: "2027-07-06" });
    app.api.setHandler("POST /leave/{id}/approve", ({ body }) => ({
      data: Object.assign(leave, body, { status: "approved" }),
    }));
    await app.signIn("admin");
    await app.openScreen("Leave");
    await screen.findByText(/^Jul 6.* 1 day$/);

    await fillField(`Comment for ${leave.userName}`, "Enjoy");
    await pressControl("Approve");

    expect(await screen.findByText("Leave approved")).toBeOnTheScreen();
    expect(leave.reviewerComment).toBe("Enjoy");
  });
});

describe("Correction form", () => {
  it("sends wall times for the current work date when that is not the calendar date", async () => {
    const app = createTestApp();
    const getToday = app.api.setHandler("GET /attendance/today", (request, api) => {
      const { data } = getToday(request, api);
      data.day.date = "2026-12-01";
      return { data };
    });
    await app.signIn();
    await app.openScreen("Attendance");
    await screen.findByRole("button", { name: "Check out" });
    await app.openScreen("CorrectionForm");

    await pickValue("Started at", "19:00");
    await pickValue("Finished at", "04:00");
    await fillField("Reason", "Phone battery was empty");
    await pressControl("Send request");

    await screen.findByText("Correction requested");
    expect(app.api.listRequests("POST /corrections")).toMatchObject([
      { body: { workDate: "2026-12-01", checkInTime: "19:00", checkOutTime: "04:00" } },
    ]);
  });
});
