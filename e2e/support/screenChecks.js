import { expect } from "@playwright/test";

const AXE_PATH = require.resolve("axe-core/axe.min.js");
const OUTPUT_DIRECTORY = "build/screenshots";
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 500;
const THEME_RENDER_DURATION_MS = 100;

/** Runs in the page. */
async function listViolations() {
  const { violations } = await window.axe.run(
    // The closed drawer is hidden from assistive technology, but a browser can still focus it.
    { exclude: '[aria-label="Menu"][aria-hidden="true"]' },
    {
      runOnly: ["wcag2a", "wcag2aa"],
      // Scrolling by keyboard does not apply to a phone. colors.test.js checks contrast.
      rules: {
        "scrollable-region-focusable": { enabled: false },
        "color-contrast": { enabled: false },
      },
      resultTypes: ["violations"],
      selectors: false,
      preload: false,
    },
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

export async function expectAccessibleScreen(page, name) {
  if (!(await page.evaluate(() => "axe" in window))) await page.addScriptTag({ path: AXE_PATH });
  expect.soft(await page.evaluate(listViolations), `accessibility of ${name}`).toEqual([]);
}

/** Saves the screen at each width, dark and light, and ends at the tests' defaults. */
export async function saveScreenshots(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_RENDER_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
}
