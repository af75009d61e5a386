import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/App";
import { navigationRef } from "../../src/helpers/navigationRef";
import { createControls } from "../controls";
import demoLogins from "../demo/logins.json";
import { createFakeApi } from "../fakeApi";
import { createFakeServices } from "../fakeServices";
import { nodeCrypto } from "./nodeCrypto";
import { listSchemaViolations } from "./schemaViolations";

const createdApis = [];

afterEach(() => {
  const requests = createdApis.splice(0).flatMap((api) => api.requests);
  expect(listSchemaViolations(requests)).toEqual([]);
});

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

/** Sets a DateField to YYYY-MM-DD, or a TimeField to HH:mm. */
export async function pickValue(label, value) {
  await pressControl(new RegExp(`^${label}: `));
  await fillField("Picker value", value);
  await pressControl("Done");
}

/** One phone and its fake server. Unmount and render again to simulate a restart. */
export function createTestApp() {
  const api = createFakeApi();
  const controls = createControls();
  const storedItems = {};
  const services = {
    ...createFakeServices(controls, storedItems),
    crypto: nodeCrypto,
    apiUrl: "https://api.example.com",
    httpAdapter: api.httpAdapter,
    fetchStream: api.fetchStream,
    files: {
      pickDocument: jest.fn(),
      shareFile: jest.fn(),
      shareText: jest.fn(),
      deleteCachedFiles: jest.fn(),
    },
  };
  createdApis.push(api);

  const app = {
    api,
    controls,
    services,
    storedItems,
    async render() {
      render(<App services={services} />);
      await act(async () => {});
    },
    async submitSignIn(role) {
      await fillField("Company email", api.users[role].email);
      await fillField("Password", demoLogins.password);
      await pressControl("Sign in");
    },
    /** Renders a fresh install and signs in through the screens. */
    async signIn(role = "bench_sales") {
      await app.render();
      await fillField("Company code", api.users[role].company.code);
      await pressControl("Continue");
      await app.submitSignIn(role);
      await screen.findByLabelText("Open menu");
    },
    openScreen: (name, params) => act(async () => navigationRef.navigate(name, params)),
    setOnline(isOnline) {
      api.isReachable = isOnline;
      return act(async () => controls.setValue("connection", isOnline ? "Online" : "Offline"));
    },
  };
  return app;
}
