import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./test/playwright/launchOptions";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const screenshotProjects = (["light", "dark"] as const).flatMap((colorScheme) =>
  VIEWPORTS.map((viewport) => ({
    name: `${colorScheme}-${viewport.width}`,
    testDir: "test/screenshots",
    use: { colorScheme, viewport, deviceScaleFactor: 2, reducedMotion: "reduce" as const },
  })),
);

export default defineConfig({
  globalSetup: "./test/playwright/servePreview.ts",
  // A run empties its output directory, and several runs can share a checkout.
  outputDir: `test-results/${(process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid))}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: VIEWPORTS[0],
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [{ name: "e2e", testDir: "test/e2e" }, ...screenshotProjects],
});
