const { existsSync } = require("node:fs");
const path = require("node:path");

const { defineConfig } = require("@playwright/test");

const { loadEnvironment } = require("./dev/scripts/environment");

// The headless shell is first because it starts and renders with much less CPU time.
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH.");
  return executablePath;
}

loadEnvironment();

module.exports = defineConfig({
  testDir: "e2e",
  outputDir: "build/e2e-results",
  timeout: process.env.SAVE_SCREENSHOTS ? 300_000 : 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${process.env.E2E_APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      args: ["--disable-gpu"],
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: [
    {
      command: "node e2e/support/startBackend.js",
      url: `http://127.0.0.1:${process.env.E2E_API_PORT}/health`,
      timeout: 300_000,
      stdout: "pipe",
    },
    {
      command: "node e2e/support/serveApp.js",
      url: `http://127.0.0.1:${process.env.E2E_APP_PORT}/index.html`,
      timeout: 480_000,
    },
  ],
});
