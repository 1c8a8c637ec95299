import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { previewTest } from "../playwright/previewTest";

/** Longer than a sheet's or a screen's transition, which no event reports. */
const SETTLE_TIME_MS = 700;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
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
