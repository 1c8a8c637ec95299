import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { previewTest } from "../playwright/previewTest";

/** Longer than a sheet's or a screen's transition, which no event reports. */
const SETTLE_TIME_MS = 700;

const LABEL_RULE = "label-content-name-mismatch";

/** For a row cut by the window's edge, axe joins the lines still in view into one phrase. */
async function hasLabelMismatchInView(page, [selector]) {
  await page.locator(selector).evaluate((element) => element.scrollIntoView({ block: "center" }));
  const axe = new AxeBuilder({ page }).include(selector).withRules(LABEL_RULE);
  return (await axe.analyze()).violations.length > 0;
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== "serious" && impact !== "critical") continue;
    for (const node of nodes) {
      if (id === LABEL_RULE && !(await hasLabelMismatchInView(page, node.target))) continue;
      descriptions.push(`${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`);
    }
  }
  return descriptions;
}

export const test = previewTest.extend({
  /** `capture(name)` writes screenshots/<project>/<name>.png, then checks the page with axe. */
  capture: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
