import { screen } from "@testing-library/react-native";

import { advancePastExpiry, buildExpiringOptions, purchasePro } from "@test/helpers/pro";
import { pressButton, pressControl, renderApp } from "@test/helpers/renderApp";

async function renderProSection(options) {
  const app = await renderApp(options);
  await pressControl("tab", "Settings");
  return app;
}

it.each([
  ["free", "Try Pro free for 3 days"],
  ["trial", "Free until January 12 at 12:30 PM"],
  ["pro", "Paid until January 9, 2028"],
  ["expired", "Renew Pro"],
])("shows the status of a store account that is %s", async (entitlement, expected) => {
  await renderProSection({ entitlement });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("promises no trial while the store is unreachable", async () => {
  await renderProSection({ configureServices: ({ billing }) => billing.setReachable(false) });

  expect(screen.getByRole("button", { name: "Get Pro" })).toBeOnTheScreen();
});

it("shows the trial after it starts", async () => {
  await renderProSection();

  await pressButton("Try Pro free for 3 days");
  await purchasePro();

  expect(screen.getByText("Your free trial is active")).toBeOnTheScreen();
});

it("offers renewal at expiry", async () => {
  await renderProSection(buildExpiringOptions());

  await advancePastExpiry();

  expect(screen.getByRole("button", { name: /^Renew Pro/ })).toBeOnTheScreen();
});

it("opens the store's subscription settings", async () => {
  const { services } = await renderProSection({ entitlement: "pro" });

  await pressButton("Manage subscription");

  expect(services.links.openSubscriptionSettings).toHaveBeenCalledTimes(1);
});

it("says when the store does not open", async () => {
  const { services } = await renderProSection({ entitlement: "pro" });
  services.links.openSubscriptionSettings.mockRejectedValue(new Error("no handler for the URL"));

  await pressButton("Manage subscription");

  expect(screen.getByText("The store didn't open. Try again.")).toBeOnTheScreen();
});

it("restores a purchase", async () => {
  const { services } = await renderProSection();
  services.billing.addRestorablePurchase();

  await pressButton("Restore purchases");

  expect(screen.getByText("Pro is active")).toBeOnTheScreen();
});
