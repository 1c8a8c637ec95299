import { getButton } from "../playwright/controls";

import { expect, test } from "./fixtures";

async function openPaywall(page) {
  await getButton(page, "Add food").click();
  await getButton(page, "Scan, Pro").click();
  await expect(page.getByRole("heading", { name: "Understory Pro" })).toBeVisible();
}

/** Makes every later call of the fake store's `method` wait forever. */
function suspendBilling(page, method) {
  return page.evaluate((name) => {
    window.preview.services.billing[name] = () => new Promise(() => {});
  }, method);
}

test("Paywall with a trial", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty" });
  await openPaywall(page);
  await capture("paywall-trial");

  await getButton(page, "Terms").click();
  await capture("paywall-terms");
  await getButton(page, "Done").click();
  await getButton(page, "Privacy").click();
  await capture("paywall-privacy");
  await getButton(page, "Done").click();

  for (const status of ["cancelled", "failed"]) {
    await page.evaluate((value) => window.preview.billing.setNextPurchaseStatus(value), status);
    await getButton(page, "Start 3-day free trial").click();
    await capture(`paywall-${status}`);
  }

  await getButton(page, "Restore purchases").click();
  await capture("paywall-nothing-to-restore");

  await suspendBilling(page, "purchase");
  await getButton(page, "Start 3-day free trial").click();
  await expect(getButton(page, "Waiting for the store")).toBeVisible();
  await capture("paywall-purchasing");
});

test("Paywall after the trial", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty", entitlement: "expired" });
  await openPaywall(page);
  await page.getByRole("radio", { name: /^Monthly/ }).click();
  await capture("paywall-trial-used");
});

test("Paywall while plans load", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty" });
  await suspendBilling(page, "getPlans");
  await openPaywall(page);
  await expect(getButton(page, "Loading plans")).toBeVisible();
  await capture("paywall-loading");
});

test("Paywall without a store", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty", store: "unreachable" });
  await openPaywall(page);
  await capture("paywall-unreachable");
});

for (const entitlement of ["trial", "pro", "expired"]) {
  test(`Pro status: ${entitlement}`, async ({ page, openPreview, capture }) => {
    await openPreview({ scenario: "empty", entitlement });
    await page.getByRole("tab", { name: "Settings" }).click();
    await page
      .getByRole("button", { name: "Manage subscription" })
      .evaluate((row) => row.scrollIntoView({ block: "center" }));
    await capture(`pro-status-${entitlement}`);
  });
}
