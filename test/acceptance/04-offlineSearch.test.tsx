import { screen } from "@testing-library/react-native";

import { getCharacter, renderAddFood, searchFoods } from "@test/helpers/foodLogging";
import { pressButton, typeText } from "@test/helpers/renderApp";

it("shows the offline message for a search and still takes a manual entry", async () => {
  await renderAddFood({ network: "offline" });

  await searchFoods("oats");
  expect(screen.getByText("You're offline — try manual entry")).toBeOnTheScreen();

  await pressButton("Manual entry");
  await typeText("Fiber in grams", "4");
  await pressButton("Add 4 g to Lunch");
  expect(getCharacter("4 of 25 g")).toBeOnTheScreen();
});
