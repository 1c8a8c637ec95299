import { screen } from "@testing-library/react-native";

import { buildEntry, buildMeal, buildProfile } from "@test/helpers/builders";
import {
  advancePastExpiry,
  buildExpiringOptions,
  purchasePro,
  queryPaywall,
} from "@test/helpers/pro";
import { pressButton, pressControl, renderApp } from "@test/helpers/renderApp";

const openAddFood = () => pressButton("Add food");
const openInsights = () => pressControl("tab", "Insights");
const openSettings = () => pressControl("tab", "Settings");

/** A gate that is one option of a choice: the option is selected once it is unlocked. */
function createOptionGate(name, openScreen) {
  return {
    name,
    openScreen,
    role: "radio",
    queryFeature: () => screen.queryByRole("radio", { name, checked: true }),
  };
}

function createScreenGate(name, openScreen, heading) {
  return {
    name,
    openScreen,
    role: "button",
    queryFeature: () => screen.queryByRole("heading", { name: heading }),
  };
}

const OPTION_GATES = [
  createOptionGate("Restaurants", openAddFood),
  createOptionGate("1 month", openInsights),
  createOptionGate("1 year", openInsights),
  createOptionGate("Tulip", openSettings),
  createOptionGate("Pumpkin", openSettings),
  createOptionGate("Tree", openSettings),
];
const GATES = [
  ...OPTION_GATES,
  createScreenGate("Scan", openAddFood, "Scan a barcode"),
  createScreenGate("Meals", openAddFood, "Meals"),
  createScreenGate("Save lunch as a meal", async () => {}, "New meal"),
];
const records = { entries: [buildEntry({ slot: "lunch" })] };

describe.each(GATES)("$name", ({ name, role, openScreen, queryFeature }) => {
  it("stays locked when the Paywall closes without a purchase", async () => {
    await renderApp({ records });
    await openScreen();

    await pressControl(role, `${name}, Pro`);
    expect(queryPaywall()).toBeOnTheScreen();
    await pressButton("Close");

    expect(screen.getByRole(role, { name: `${name}, Pro` })).toBeOnTheScreen();
    expect(queryFeature()).not.toBeOnTheScreen();
  });

  it("opens after a purchase", async () => {
    await renderApp({ records });
    await openScreen();

    await pressControl(role, `${name}, Pro`);
    await purchasePro();

    expect(queryFeature()).toBeOnTheScreen();
  });

  it("locks at expiry while the app is open and the store is unreachable", async () => {
    await renderApp(buildExpiringOptions({ records }));
    await openScreen();
    expect(screen.getByRole(role, { name })).toBeOnTheScreen();

    await advancePastExpiry();

    expect(screen.getByRole(role, { name: `${name}, Pro` })).toBeOnTheScreen();
  });
});

describe("a feature that is in use at expiry", () => {
  it.each(OPTION_GATES)("deselects $name", async ({ name, openScreen, queryFeature }) => {
    await renderApp(buildExpiringOptions());
    await openScreen();
    await pressControl("radio", name);
    expect(queryFeature()).toBeOnTheScreen();

    await advancePastExpiry();

    expect(screen.getByRole("radio", { name: `${name}, Pro` })).not.toBeChecked();
  });

  it("stops the camera", async () => {
    const app = await renderApp(buildExpiringOptions());
    await openAddFood();
    await pressButton("Scan");
    expect(app.services.camera.isActive()).toBe(true);

    await advancePastExpiry();

    expect(app.services.camera.isActive()).toBe(false);
  });

  it("locks Patterns", async () => {
    await renderApp(buildExpiringOptions());
    await openInsights();
    expect(screen.getByText(/14 more days/)).toBeOnTheScreen();

    await advancePastExpiry();

    expect(screen.queryByText(/14 more days/)).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Unlock Patterns" })).toBeOnTheScreen();
  });
});

describe("after Pro has lapsed", () => {
  it("unlocks Patterns after a purchase", async () => {
    await renderApp({ entitlement: "expired" });
    await openInsights();

    await pressButton("Unlock Patterns");
    await purchasePro();

    expect(screen.getByText(/14 more days/)).toBeOnTheScreen();
  });

  it("shows the remembered character again on renewal", async () => {
    const profile = [buildProfile({ characterId: "tulip" })];
    const app = await renderApp({ entitlement: "expired", records: { profile } });

    app.services.billing.setEntitlement("pro");
    await app.resume();

    expect(screen.getByRole("progressbar", { name: /^Tulip/ })).toBeOnTheScreen();
  });

  it("keeps an entry that was logged from a meal editable", async () => {
    const meal = buildMeal();
    const entry = buildEntry({ label: meal.name, mealId: meal.id, ingredients: meal.items });
    await renderApp({ entitlement: "expired", records: { meals: [meal], entries: [entry] } });

    await pressButton(/^Lunch bowl, /);

    expect(screen.getByRole("button", { name: "Save changes" })).toBeOnTheScreen();
  });
});
