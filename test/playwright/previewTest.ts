import { test as base, expect } from "@playwright/test";

/** The fixtures that end-to-end tests and screenshots share. An uncaught error fails the test. */
export const previewTest = base.extend({
  /** The lookup API's address. An empty one selects the fake `FoodSource`. */
  apiUrl: ["", { scope: "worker" }],

  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    // Cuts off a development server's hot reload, so that an edit does not interrupt the test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await provide(page);
    expect(errors, "uncaught errors in the page").toEqual([]);
  },

  /** `openPreview({ scenario: "typical", entitlement: "pro" })` takes the URL parameters. */
  openPreview: async ({ page, apiUrl }, provide) => {
    await provide(async (parameters = {}) => {
      const query = new URLSearchParams({ api: apiUrl, ...parameters });
      await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
      await page.waitForFunction(
        () => window.preview?.getState().isLoadingScenario === false,
        null,
        {
          timeout: 90_000,
        },
      );
    });
  },

  /** `changeSettings({ network: "offline" })` does what the developer menu does. */
  changeSettings: async ({ page }, provide) => {
    await provide((changes) =>
      page.evaluate((values) => window.preview.changeSettings(values), changes),
    );
  },

  /** `scanBarcode(code)` waits until the scanner is active, then shows it `code`. */
  scanBarcode: async ({ page }, provide) => {
    await provide(async (code) => {
      await page.waitForFunction(() => window.preview.camera.isActive());
      await page.evaluate((value) => window.preview.camera.scan(value), code);
    });
  },
});
