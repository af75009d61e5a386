import { DEMO_COMPANY, expect, test } from "../support/fixtures";

// Each is [screen name, switch, value, title]. A later one is detected before the earlier ones.
const REFUSALS = [
  ["low-accuracy", "position", "Poor accuracy", "Move to open sky and retry"],
  ["mocked", "position", "Mocked", "Turn off mock location"],
  ["approximate", "locationPermission", "Approximate", "Turn on precise location"],
  ["denied", "locationPermission", "Denied", "Allow location access"],
  ["services-off", "locationServices", "Off", "Location is turned off"],
  ["no-connection", "connection", "Offline", "Check-in needs a connection"],
];

function captureLoadStates(app, name, role, routeName) {
  return app.captureLoadStates(name, { company: DEMO_COMPANY, role, routeName });
}

test("a recruiter's attendance and leave screens are accessible", async ({ app }) => {
  await captureLoadStates(app, "attendance/own", "bench_sales", "Attendance");
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.openScreen("Leave");
  await app.checkScreen("leave/own");
  await app.openScreen("Corrections");
  await app.checkScreen("attendance/corrections-own");
  await app.openScreen("Attendance");
  await app.checkScreen("attendance/own");
  await app.pressControl("Previous month");
  await app.checkScreen("attendance/previous-month");
  await app.pressControl(/: On time$/);
  await app.checkScreen("attendance/day");
  await app.pressControl("Request a correction");
  await app.pressControl("Send request");
  await app.checkScreen("attendance/correction-form-invalid");
  await app.pressControl("Close");
  for (const [name, switchName, value, title] of REFUSALS) {
    await app.setControl(switchName, value);
    await app.pressControl("Check in");
    await expect(app.getText(title)).toBeVisible();
    await app.checkScreen(`attendance/${name}`);
    await app.pressControl("Not now");
    await app.waitForDialogsToClose();
  }
});

test("an admin's attendance, leave and office screens are accessible", async ({ app }) => {
  await captureLoadStates(app, "leave/queue", "admin", "Leave");
  await captureLoadStates(app, "attendance/team", "admin", "TeamAttendance");
  await captureLoadStates(app, "offices/list", "admin", "Offices");
  await app.signIn(DEMO_COMPANY, "admin");
  await app.openScreen("Leave");
  await app.checkScreen("leave/queue");
  await app.pressControl("Everyone", "tab");
  await app.checkScreen("leave/everyone");
  await app.openScreen("Attendance");
  await app.checkScreen("attendance/admin");
  await app.pressControl(/^Corrections/);
  await app.checkScreen("attendance/corrections-queue");
  await app.openScreen("TeamAttendance");
  await app.checkScreen("attendance/team-day");
  await app.pressControl("By person", "tab");
  await app.pressControl("Previous month");
  await app.checkScreen("attendance/team-month");
  await app.pressControl(/^Anika Shah/);
  await app.checkScreen("attendance/colleague");
  await app.openScreen("Offices");
  await app.checkScreen("offices/list");
  await app.pressControl(/^Dallas/);
  await app.checkScreen("offices/form");
  await app.pressControl("Delete office");
  await app.checkScreen("offices/in-use");
});
