import { addDays } from "date-fns/addDays";

import { NOW } from "@test/helpers/builders";
import { getCharacter } from "@test/helpers/foodLogging";
import { completeOnboarding } from "@test/helpers/onboarding";
import { renderApp } from "@test/helpers/renderApp";

it("raises a sensitive user's goal from 12 g to 16 g after 14 days", async () => {
  const app = await renderApp({ scenario: "fresh" });

  await completeOnboarding({ age: "40", gender: "Male", isSensitive: true, baseline: "12" });
  expect(getCharacter("0 of 12 g")).toBeOnTheScreen();

  await app.resume(addDays(NOW, 14));
  expect(getCharacter("0 of 16 g")).toBeOnTheScreen();
});
