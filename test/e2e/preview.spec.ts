import { SAMPLE_BARCODES } from "../../dev/fakes/sampleProducts";

import { expect, test } from "./fixtures";

const getTodayTab = (page) => page.getByRole("tab", { name: "Today" });

test("a reload keeps the scenario's journal and the entitlement", async ({ page, openPreview }) => {
  await openPreview({ scenario: "empty", entitlement: "pro" });
  await expect(page).not.toHaveURL(/scenario/);

  await page.reload();

  await expect(getTodayTab(page)).toBeVisible();
  const entitlement = await page.evaluate(() => window.preview.billing.getEntitlement());
  expect(entitlement.isPro).toBe(true);
});

test("the app's food source reaches the lookup API", async ({ page, openPreview, apiUrl }) => {
  await openPreview({ scenario: "empty" });
  const responsePromise = page.waitForResponse((response) => response.url().startsWith(apiUrl));

  const food = await page.evaluate(
    (code) => window.preview.services.foodSource.byBarcode(code),
    SAMPLE_BARCODES.cereal,
  );

  expect((await responsePromise).status()).toBe(200);
  expect(food.name).toBe("Toasted bran flakes");
});

test("a wide window's developer menu controls the framed app", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(process.env.PREVIEW_URL);
  const app = page.frameLocator("iframe");
  await expect(app.getByRole("button", { name: "Find my fiber range" })).toBeVisible();

  await page.getByRole("button", { name: "typical" }).click();

  await expect(getTodayTab(app)).toBeVisible();
});
