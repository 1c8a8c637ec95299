import { getButton } from "../playwright/controls";

import { expect, test } from "./fixtures";

const LONG_NAME =
  "Grandmother's slow Sunday casserole with everything from the garden, the one we make for twelve people";

async function openMeals(page) {
  await getButton(page, "Add food").click();
  await expect(getButton(page, "Add Pear")).toBeVisible();
  await getButton(page, /^Meals/).click();
  await expect(page.getByRole("heading", { name: "Meals", exact: true })).toBeVisible();
}

async function addIngredient(page, query, name) {
  await page.getByRole("textbox", { name: "Search foods" }).fill(query);
  await getButton(page, name).click();
}

test("Saved meals", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical", entitlement: "pro" });
  await openMeals(page);
  await capture("meals-list");

  await getButton(page, /^Overnight oats, /).click();
  await capture("meal-editor");

  await getButton(page, /^Chia seeds, /).click();
  await capture("meal-ingredient");
  await getButton(page, "Remove ingredient").click();
  await getButton(page, "Close").click();
  await capture("meal-discard");
  await getButton(page, "Discard").click();

  await getButton(page, "Add Overnight oats").click();
  await capture("meals-logged");
});

test("A first meal", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty", entitlement: "pro" });
  await openMeals(page);
  await capture("meals-empty");

  await getButton(page, "New meal").click();
  await capture("meal-editor-new");
  await getButton(page, "Save meal").click();
  await capture("meal-editor-errors");

  await page.getByRole("textbox", { name: "Meal name" }).fill(LONG_NAME);
  await getButton(page, "Add ingredient").click();
  await addIngredient(page, "casserole", /^Add Slow-roasted/);
  await addIngredient(page, "farmhouse", "Add Farmhouse vegetable broth");
  await capture("meal-add-ingredient");
  await getButton(page, "Back").click();
  await getButton(page, /^Increase Slow-roasted/).click({ clickCount: 19 });
  await capture("meal-editor-long");

  await getButton(page, "Save meal").click();
  await expect(getButton(page, `Add ${LONG_NAME}`)).toBeVisible();
  await capture("meals-long");
});

test("Meals after Pro has ended", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical", entitlement: "expired" });
  await openMeals(page);
  await capture("meals-locked");
});
