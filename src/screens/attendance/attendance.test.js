import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestApp, pressControl } from "../../../dev/testing/testApp";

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
