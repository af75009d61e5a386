import { setTimeout } from "node:timers/promises";

import { expect } from "@playwright/test";

import { nodeCrypto } from "../../dev/testing/nodeCrypto";

export function isApiUrl(url) {
  return url.port === process.env.E2E_API_PORT;
}

export function delayApiRequests(app, delayMs) {
  return app.page.route(isApiUrl, async (route) => {
    await setTimeout(delayMs);
    await route.continue();
  });
}

export async function fillCandidateForm(app, fullName) {
  await app.openScreen("CandidateForm");
  await app.fillField("Full name", fullName);
  await app.fillField("Primary skills", "Python, Spark");
  await app.fillField("Experience (years)", "6");
  await app.selectOption("Visa", "H1B");
  await app.fillField("Current location", "Edison, NJ");
}

export async function editCandidateRate(app, candidateId, rate) {
  await app.openScreen("CandidateForm", { candidateId });
  await app.fillField("Rate ($/hr)", rate);
  await app.pressControl("Save candidate");
  await expect(app.getControl("Save candidate")).toBeHidden();
}

/** Waits until the encrypted cache holds `text`. */
export async function waitForCachedText(app, text) {
  async function readCache() {
    const storedItems = await app.page.evaluate(() => ({ ...sessionStorage }));
    const texts = Object.entries(storedItems)
      .filter(([name]) => name.startsWith("storage/cache/"))
      .map(([, value]) =>
        nodeCrypto.decryptText(value.split(":")[1], storedItems["secure/deviceKey"]),
      );
    return (await Promise.all(texts)).join("\n");
  }
  await expect.poll(readCache).toContain(text);
}

/** Restarts the app with the server unreachable, so that it starts without an access token. */
export async function restartOffline(app) {
  await app.page.route(isApiUrl, (route) => route.abort());
  await app.page.reload();
  await expect(app.getControl("Open menu")).toBeVisible();
  await app.setControl("connection", "Offline");
  await app.page.unroute(isApiUrl);
}
