import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { NOW } from "@test/helpers/builders";
import { renderAddFood } from "@test/helpers/foodLogging";
import { advancePastExpiry, buildExpiringOptions } from "@test/helpers/pro";
import { pressButton } from "@test/helpers/renderApp";

function isProGranted() {
  const scanButton = screen.getByRole("button", { name: /^Scan/ });
  return scanButton === screen.queryByRole("button", { name: "Scan" });
}

it("keeps a cached entitlement across a launch while the store is unreachable", async () => {
  const app = await renderAddFood({ entitlement: "pro" });
  app.services.billing.setReachable(false);

  await app.restart();
  await pressButton("Add food");

  expect(isProGranted()).toBe(true);
});

it("grants nothing when the store has never answered", async () => {
  await renderAddFood({
    entitlement: "pro",
    configureServices: ({ billing }) => billing.setReachable(false),
  });

  expect(isProGranted()).toBe(false);
});

it.each([
  [2, true],
  [3, false],
])("resumes a trial after %d days without the store, with Pro %s", async (dayCount, expected) => {
  const app = await renderAddFood({ entitlement: "trial" });
  app.services.billing.setReachable(false);

  await app.resume(addDays(NOW, dayCount));

  expect(isProGranted()).toBe(expected);
});

it("asks the store at expiry and keeps Pro when it was renewed", async () => {
  const { services } = await renderAddFood(buildExpiringOptions());
  services.billing.setEntitlement("pro");
  services.billing.setReachable(true);

  await advancePastExpiry();

  expect(isProGranted()).toBe(true);
});

it("ends Pro on resume when the store has revoked it", async () => {
  const app = await renderAddFood({ entitlement: "pro" });
  app.services.billing.setEntitlement("free");

  await app.resume();

  expect(isProGranted()).toBe(false);
});
