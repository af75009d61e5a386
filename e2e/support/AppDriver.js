import { expect } from "@playwright/test";

import { expectAccessibleScreen, saveScreenshots } from "./screenChecks";

const DRAG_STEP_COUNT = 30;

/** Operates the app in one page, which acts as one phone. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(name, role = "button") {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  pressControl(name, role) {
    return this.getControl(name, role).click();
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  async selectOption(label, optionName) {
    await this.pressControl(new RegExp(`^${label}: `));
    await this.pressControl(optionName, "radio");
    await this.waitForDialogsToClose();
  }

  /** Sets a DateField to YYYY-MM-DD, or a TimeField to HH:mm. */
  async pickValue(label, value) {
    await this.pressControl(new RegExp(`^${label}: `));
    await this.fillField("Picker value", value);
    await this.pressControl("Done");
    await this.waitForDialogsToClose();
  }

  /** Drags from the centre of `locator`. A mouse drag would also press the element. */
  async dragWithTouch(locator, { x: distanceX = 0, y: distanceY = 0 }) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const progress = step / DRAG_STEP_COUNT;
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [
          { x: x + width / 2 + distanceX * progress, y: y + height / 2 + distanceY * progress },
        ],
      });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  waitForDialogsToClose() {
    return expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  async launchFreshInstall() {
    await this.page.goto("/preview.css");
    await this.page.evaluate(() => sessionStorage.clear());
    await this.page.goto("/index.html");
  }

  async submitCompanyCode(code) {
    await this.fillField("Company code", code);
    await this.pressControl("Continue");
  }

  async submitSignIn(email, password) {
    await this.fillField("Company email", email);
    await this.fillField("Password", password);
    await this.pressControl("Sign in");
  }

  async signIn(company, role) {
    await this.launchFreshInstall();
    await this.submitCompanyCode(company.code);
    await this.submitSignIn(company.emails[role], company.password);
    await expect(this.getControl("Open menu")).toBeVisible();
  }

  async openMenuItem(label) {
    await this.pressControl("Open menu");
    await this.page.getByRole("navigation").getByRole("button", { name: label }).click();
  }

  openScreen(name, params) {
    return this.page.evaluate(
      (route) => window.preview.navigationRef.navigate(...route),
      [name, params],
    );
  }

  /** Sets a switch of dev/controls.js. */
  setControl(name, value) {
    return this.page.evaluate((entry) => window.preview.controls.setValue(...entry), [name, value]);
  }

  /** Runs axe on the loaded screen. `npm run screenshots` also saves its pictures. */
  async checkScreen(name) {
    await expect(this.page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    await expectAccessibleScreen(this.page, name);
    if (process.env.SAVE_SCREENSHOTS) await saveScreenshots(this.page, name);
  }

  /** Under `npm run screenshots`, saves a screen's loading, error and offline states. */
  async captureLoadStates(name, { company, role, routeName, params }) {
    if (!process.env.SAVE_SCREENSHOTS) return;
    let failRequests;
    const failureSignal = new Promise((resolve) => (failRequests = resolve));
    const isDataUrl = (url) =>
      url.port === process.env.E2E_API_PORT && !url.pathname.startsWith("/auth/");
    await this.page.route(isDataUrl, (route) => failureSignal.then(() => route.abort()));
    await this.signIn(company, role);
    if (routeName) await this.openScreen(routeName, params);
    await saveScreenshots(this.page, `${name}-loading`);
    failRequests();
    await saveScreenshots(this.page, `${name}-error`);
    await this.setControl("connection", "Offline");
    await saveScreenshots(this.page, `${name}-offline`);
    await this.page.unrouteAll({ behavior: "ignoreErrors" });
    await this.setControl("connection", "Online");
  }
}
