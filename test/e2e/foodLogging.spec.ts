import { SAMPLE_BARCODES } from "../../dev/fakes/sampleProducts";
import { completeOnboarding, getButton, getCharacter, searchFoods } from "../playwright/controls";

import { expect, test } from "./fixtures";

/** A drag that ends at once swallows the next tap. */
const DRAG_REST_MS = 200;

async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.waitForTimeout(DRAG_REST_MS);
  await page.mouse.up();
}

test("a new user logs a USDA food and finds it after a restart", async ({ page, openPreview }) => {
  await openPreview({ scenario: "fresh" });
  await completeOnboarding(page);

  await getButton(page, "Add food").tap();
  await searchFoods(page, "banana");
  await getButton(page, "Add Banana").tap();
  await expect(page.getByText("Added 3.1 g · 3.1 of 25 g today")).toBeVisible();
  await getButton(page, "Close").tap();
  await expect(getCharacter(page)).toHaveAccessibleName("Mushroom: 3.1 of 25 g fiber");
  await page.reload();

  await expect(getCharacter(page)).toHaveAccessibleName("Mushroom: 3.1 of 25 g fiber");
});

test("a restaurant item from the lookup API is logged", async ({ page, openPreview }) => {
  await openPreview({ scenario: "empty", entitlement: "pro" });

  await getButton(page, "Add food").tap();
  await page.getByRole("radio", { name: "Restaurants" }).tap();
  await searchFoods(page, "taco bell bean burrito");
  await getButton(page, /^Add bean burrito/i)
    .first()
    .tap();
  await getButton(page, "Close").tap();

  await expect(getButton(page, /^bean burrito.*Taco Bell.* g fiber$/i)).toBeVisible();
});

test("a scanned product from the lookup API is logged", async ({
  page,
  openPreview,
  scanBarcode,
}) => {
  await openPreview({ scenario: "empty", entitlement: "pro" });

  await getButton(page, "Add food").tap();
  await getButton(page, "Scan").tap();
  await scanBarcode(SAMPLE_BARCODES.cereal);
  await getButton(page, /^Add 7 g to /).tap();

  await expect(getCharacter(page)).toHaveAccessibleName("Mushroom: 7 of 25 g fiber");
});

test("a swipe deletes an entry and Undo restores it", async ({ page, openPreview }) => {
  await openPreview({ scenario: "empty" });
  await getButton(page, "Add Pear").tap();
  await expect(getCharacter(page)).toHaveAccessibleName("Mushroom: 5.5 of 25 g fiber");

  await swipeLeft(page, getButton(page, /^Pear, /).first());
  await expect(getCharacter(page)).toHaveAccessibleName("Mushroom: 0 of 25 g fiber");
  await getButton(page, "Undo").tap();

  await expect(getCharacter(page)).toHaveAccessibleName("Mushroom: 5.5 of 25 g fiber");
});
