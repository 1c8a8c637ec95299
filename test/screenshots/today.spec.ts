import { getButton } from "../playwright/controls";

import { expect, test } from "./fixtures";

async function logManualEntry(page, fiberG, name) {
  await getButton(page, "Add food").click();
  await getButton(page, "Manual").click();
  await page.getByLabel("Fiber in grams").fill(fiberG);
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByRole("button", { name: /^Add .* g to/ }).click();
  await expect(page.getByLabel("Fiber in grams")).toBeHidden();
}

test("an empty day", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty" });
  await expect(page.getByText("Easy ways to start")).toBeVisible();
  await capture("today-empty");
});

test("a day in progress, a past day and an entry", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical", entitlement: "pro" });
  await expect(page.getByRole("heading", { name: "Breakfast" })).toBeVisible();
  await capture("today-typical");

  await page
    .getByRole("button", { name: /^Repeat yesterday's/ })
    .last()
    .scrollIntoViewIfNeeded();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await capture("today-repeat");

  await page.getByRole("button", { name: /^Raspberries/ }).click();
  await expect(getButton(page, "Save changes")).toBeVisible();
  await capture("entry-edit");

  await getButton(page, "Delete entry").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await capture("today-deleted");

  await getButton(page, "Previous day").click();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, -2000);
  await expect(page.getByText("Gut notes")).toBeVisible();
  await capture("today-past-day");
});

test("a ramp", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "ramp" });
  await expect(page.getByText(/^next: /)).toBeVisible();
  await capture("today-ramp");
});

test("large numbers and a long name", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty" });
  await logManualEntry(
    page,
    "99.9",
    "Grandmother's slow-baked seven-seed rye and psyllium loaf with toasted walnuts and figs",
  );
  await logManualEntry(page, "88.5", "");
  await capture("today-plenty");

  await page.getByRole("button", { name: /^Grandmother's/ }).click();
  await expect(getButton(page, "Save changes")).toBeVisible();
  await capture("entry-edit-manual");
});
