import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "../../dev/fakes/sampleProducts";

import { getButton, searchFoods } from "../playwright/controls";

import { expect, test } from "./fixtures";

async function openAddFood(page, openPreview, settings) {
  await openPreview({ scenario: "empty", ...settings });
  await getButton(page, "Add food").click();
  await expect(getButton(page, "Manual")).toBeVisible();
}

async function openScanner(page, openPreview, settings = {}) {
  await openAddFood(page, openPreview, { entitlement: "pro", ...settings });
  await getButton(page, "Scan").click();
  await expect(page.getByText("Scan a barcode")).toBeVisible();
}

test("suggestions and results", async ({ page, openPreview, capture }) => {
  await openAddFood(page, openPreview, { scenario: "typical" });
  await capture("add-food-idle");

  await page.getByRole("button", { name: /^Meal: / }).click();
  await capture("add-food-slot");
  await page.getByRole("radio", { name: "Lunch" }).click();

  await searchFoods(page, "oats");
  await getButton(page, "Add Rolled oats, dry").click();
  await capture("add-food-results");
});

test("no results, loading and offline", async ({ page, openPreview, capture, changeSettings }) => {
  await openAddFood(page, openPreview, {});
  await capture("add-food-first-use");

  await searchFoods(page, "zzz");
  await expect(getButton(page, "Enter it manually")).toBeVisible();
  await capture("add-food-no-results");

  await changeSettings({ network: "timeout" });
  await searchFoods(page, "kiwi");
  await capture("add-food-loading");

  await changeSettings({ network: "offline" });
  await searchFoods(page, "banana");
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture("add-food-offline");
});

test("restaurants", async ({ page, openPreview, capture }) => {
  await openAddFood(page, openPreview, { entitlement: "pro" });
  await page.getByRole("radio", { name: "Restaurants" }).click();
  await capture("restaurants-idle");

  await searchFoods(page, "juniper");
  await expect(page.getByText("On the menu")).toBeVisible();
  await capture("restaurants-results");
});

test("food detail", async ({ page, openPreview, capture }) => {
  await openAddFood(page, openPreview, { scenario: "typical" });
  await searchFoods(page, "raspberries");
  await page
    .getByRole("button", { name: /^Raspberries, / })
    .first()
    .click();
  await page.getByRole("radio", { name: "1 serving" }).click();
  await capture("food-detail");

  await page.getByRole("radio", { name: "Type a weight" }).click();
  await page.getByRole("textbox", { name: "Weight" }).fill("1,000");
  await page.getByRole("button", { name: /^Add to [A-Z]/ }).click();
  await capture("food-detail-weight-error");

  await getButton(page, "Back").click();
  await searchFoods(page, "farmhouse vegetable");
  await page.getByRole("button", { name: /^Farmhouse vegetable broth/ }).click();
  await capture("food-detail-unknown");

  await getButton(page, "Add the fiber from its label").click();
  await capture("correct-fiber");
});

test("a long name", async ({ page, openPreview, capture }) => {
  await openAddFood(page, openPreview, {});
  await searchFoods(page, "casserole");
  await expect(getButton(page, "Not here? Enter it manually")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
  await capture("add-food-long-name");

  await page
    .getByRole("button", { name: /casserole.*fiber/i })
    .last()
    .click();
  await capture("food-detail-long-name");
});

test("scanning, a miss and manual entry", async ({ page, openPreview, capture, scanBarcode }) => {
  await openScanner(page, openPreview);
  await capture("scanner");

  await scanBarcode(SAMPLE_BARCODES.crackers);
  await expect(page.getByText("Seeded rye crackers")).toBeVisible();
  await capture("food-detail-product");

  await getButton(page, "Back").click();
  await scanBarcode(UNKNOWN_BARCODE);
  await expect(page.getByText("We don't know this one yet")).toBeVisible();
  await capture("scanner-not-found");

  await getButton(page, "Enter fiber manually").click();
  await page.getByLabel("Fiber in grams").fill("6.5");
  await page.getByLabel("Name", { exact: true }).fill("Corner café roll");
  await capture("manual-entry");

  await page.getByLabel("Fiber in grams").fill("6.55");
  await page.getByRole("button", { name: /^Add to [A-Z]/ }).click();
  await capture("manual-entry-error");

  await getButton(page, "Back").click();
  await capture("manual-entry-discard");

  await getButton(page, "Keep editing").click();
  await page.getByLabel("Fiber in grams").fill("6.5");
  await page.getByRole("button", { name: /^Add 6.5 g/ }).click();
  await getButton(page, "Add food").click();
  await page.getByRole("button", { name: /^Corner café roll/ }).click();
  await getButton(page, "Edit food").click();
  await capture("edit-food");
});

test("a typed code and an offline lookup", async ({
  page,
  openPreview,
  capture,
  changeSettings,
}) => {
  await openScanner(page, openPreview, { network: "timeout" });
  await getButton(page, "Type code").click();
  await page.getByRole("textbox", { name: "Barcode" }).fill("4311501062448");
  await getButton(page, "Look it up").click();
  await capture("scanner-typed-error");

  await page.getByRole("textbox", { name: "Barcode" }).fill("4311501062449");
  await getButton(page, "Look it up").click();
  await capture("scanner-loading");

  await changeSettings({ network: "offline" });
  await expect(getButton(page, "Retry")).toBeVisible({ timeout: 15_000 });
  await capture("scanner-offline");
});

for (const camera of ["undetermined", "denied", "unavailable"]) {
  test(`camera ${camera}`, async ({ page, openPreview, capture }) => {
    await openScanner(page, openPreview, { camera });
    await capture(`scanner-${camera}`);
  });
}
