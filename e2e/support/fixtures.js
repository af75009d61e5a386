import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

import { test as baseTest, expect } from "@playwright/test";

import demoLogins from "../../dev/demo/logins.json";
import { AppDriver } from "./AppDriver";
import { getBackendEnvironment } from "./backendEnvironment";

export { createApiClient } from "./apiClient";
export { expect };

/** All tests share the demo company, so they only read it. */
export const DEMO_COMPANY = { ...demoLogins.companies[0], password: demoLogins.password };

export const test = baseTest.extend({
  createCompany: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const child = spawn("python", ["e2e/support/create_companies.py"], {
        env: { ...process.env, ...getBackendEnvironment() },
        stdio: ["pipe", "pipe", "inherit"],
      });
      const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
      await provideFixture(async () => {
        child.stdin.write("\n");
        return JSON.parse((await lines.next()).value);
      });
      child.kill();
    },
    { scope: "worker" },
  ],

  // A new company with the Dallas office and one user in each role.
  company: async ({ createCompany }, provideFixture) => provideFixture(await createCompany()),

  // Each call opens another phone. An uncaught error or a request to another host fails the test.
  createApp: async ({ context }, provideFixture) => {
    const faults = [];
    context.on("weberror", (webError) => faults.push(webError.error().stack));
    context.on("request", (request) => {
      if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) faults.push(request.url());
    });
    await context.addInitScript((port) => (window.apiPort = port), process.env.E2E_API_PORT);
    await provideFixture(async () => new AppDriver(await context.newPage()));
    expect(faults).toEqual([]);
  },

  app: async ({ createApp }, provideFixture) => provideFixture(await createApp()),
});
