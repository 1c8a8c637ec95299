import { screen } from "@testing-library/react-native";

import { buildMeal, buildProfile } from "@test/helpers/builders";
import { getCharacter } from "@test/helpers/foodLogging";
import { pressButton, renderApp } from "@test/helpers/renderApp";

it("shows the mushroom and locks the saved meals when the app reopens after expiry", async () => {
  const meal = buildMeal({ name: "Lunch bowl" });
  const app = await renderApp({
    entitlement: "pro",
    records: { profile: [buildProfile({ characterId: "tulip" })], meals: [meal] },
  });
  expect(screen.getByRole("progressbar", { name: /^Tulip/ })).toBeOnTheScreen();

  app.services.billing.setEntitlement("expired");
  await app.restart();
  expect(getCharacter("0 of 25 g")).toBeOnTheScreen();

  await pressButton("Add food");
  await pressButton("Meals, Pro");
  expect(screen.getByRole("button", { name: "Add Lunch bowl, Pro" })).toBeOnTheScreen();
  expect(await app.readTable("meals")).toEqual([meal]);
});
