import { act, screen } from "@testing-library/react-native";

import { createTestApp, fillField, pressControl } from "../../../dev/testing/testApp";

async function submitCompanyCode(app, code = "ALDER27") {
  await app.render();
  await fillField("Company code", code);
  await pressControl("Continue");
}

describe("Company Code", () => {
  it("refuses an unknown code without offering a sign-up that the server disallows", async () => {
    await submitCompanyCode(createTestApp(), "ALDER72");

    expect(await screen.findByText("Company code not recognised")).toBeOnTheScreen();
    expect(screen.queryByText("Set up a company")).toBeNull();
  });

  it("continues on Retry after the server was unreachable", async () => {
    const app = createTestApp();
    app.api.isReachable = false;
    await submitCompanyCode(app);
    await screen.findByText("Can't reach the server");
    app.api.isReachable = true;

    await pressControl("Retry");

    expect(await screen.findByText("Alder Staffing")).toBeOnTheScreen();
  });
});

describe("Sign In", () => {
  it("keeps the email after a wrong password", async () => {
    await submitCompanyCode(createTestApp());
    await fillField("Company email", "maya@alder.example");
    await fillField("Password", crypto.randomUUID());

    await pressControl("Sign in");

    expect(await screen.findByText("Email or password is incorrect.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Company email")).toHaveDisplayValue("maya@alder.example");
  });

  it("signs in on Retry after the server was unreachable", async () => {
    const app = createTestApp();
    await submitCompanyCode(app);
    await screen.findByText("Alder Staffing");
    app.api.isReachable = false;
    await app.submitSignIn("bench_sales");
    await screen.findByText("Can't reach the server");
    app.api.isReachable = true;

    await pressControl("Retry");

    expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
  });
});

describe("Invite a user", () => {
  it("shows a new code when the first response was lost", async () => {
    const app = createTestApp();
    const createUser = app.api.setHandler("POST /admin/users", (request, api) => {
      api.setHandler("POST /admin/users", createUser);
      createUser(request, api);
      return { status: 504 };
    });
    await app.signIn("admin");
    await app.openScreen("UserForm");
    await fillField("Full name", "Sam Okafor");
    await fillField("Company email", "sam@alder.example");
    await pressControl("Send invite");

    await pressControl("Retry");

    expect(await screen.findByText("K7QM2XWD")).toBeOnTheScreen();
  });
});

describe("Profile", () => {
  it("sends the current and the new password", async () => {
    const passwords = { currentPassword: crypto.randomUUID(), password: crypto.randomUUID() };
    const app = createTestApp();
    await app.signIn();
    await app.openScreen("ChangePassword");
    await fillField("Current password", passwords.currentPassword);
    await fillField("New password", passwords.password);

    await pressControl("Save password");

    await screen.findByText("Password changed");
    expect(app.api.listRequests("POST /me/password")[0].body).toEqual(passwords);
  });

  it("keeps the appearance after a restart", async () => {
    const app = createTestApp();
    await app.signIn();
    await app.openScreen("Profile");
    await pressControl("Dark", "tab");
    await act(async () => screen.unmount());

    await app.render();

    await screen.findByLabelText("Open menu");
    await app.openScreen("Profile");
    expect(await screen.findByRole("tab", { name: "Dark" })).toBeSelected();
  });
});

describe("ErrorBoundary", () => {
  it("reports a render error and recovers on Try again", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    const app = createTestApp();
    await app.signIn("admin");
    // This screen throws without its params.
    await app.openScreen("UserHandover");

    await pressControl("Try again");

    expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
    expect(app.api.listRequests("POST /diagnostics")[0].body).toMatchObject({
      errorName: "TypeError",
      screenName: "UserHandover",
    });
    consoleError.mockRestore();
  });
});
