import { getCharacter, renderAddFood } from "@test/helpers/foodLogging";
import { pressButton, typeText } from "@test/helpers/renderApp";

it("shows a manual entry of 6.5 g in the total and in the character's fill", async () => {
  await renderAddFood();

  await pressButton("Manual");
  await typeText("Fiber in grams", "6.5");
  await pressButton("Add 6.5 g to Lunch");

  expect(getCharacter("6.5 of 25 g")).toHaveAccessibilityValue({ now: 26 });
});
