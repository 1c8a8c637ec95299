import { screen } from "@testing-library/react-native";

import { getCharacter } from "@test/helpers/foodLogging";
import { answerQuestions } from "@test/helpers/onboarding";
import { pressButton, renderApp } from "@test/helpers/renderApp";

it("gives a female omnivore of 30 a range of 22–32 g and a goal of 25 g", async () => {
  await renderApp({ scenario: "fresh" });

  await answerQuestions({ age: "30", gender: "Female", diet: "Omnivore", isSensitive: false });
  expect(screen.getByText("22–32")).toBeOnTheScreen();
  expect(screen.getByText("25 g a day")).toBeOnTheScreen();

  await pressButton("Open my journal");
  expect(getCharacter("0 of 25 g")).toBeOnTheScreen();
});
