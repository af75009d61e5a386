import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const OUTPUT_DIRECTORY = "build/screenshots";
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 500;
const THEME_RENDER_DURATION_MS = 100;

export async function expectAccessibleScreen(page, name) {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, and the default mode opens a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa"])
    // Scrolling by keyboard does not apply to a phone. colors.test.js checks contrast.
    .disableRules(["scrollable-region-focusable", "color-contrast"])
    // The closed drawer is hidden from assistive technology, but a browser can still focus it.
    .exclude('[aria-label="Menu"][aria-hidden="true"]')
    .analyze();
  const messages = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(messages, `accessibility of ${name}`).toEqual([]);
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
