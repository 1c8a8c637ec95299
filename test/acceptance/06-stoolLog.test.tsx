import { screen } from "@testing-library/react-native";

import { getSlider, logStool } from "@test/helpers/gutJournal";
import { pressControl, renderApp } from "@test/helpers/renderApp";

it("shows a type 4 logged from Today in the 7-day scatter", async () => {
  await renderApp();

  await logStool(4);
  await pressControl("tab", "Insights");

  expect(screen.getByRole("radio", { name: "7 days" })).toBeChecked();
  expect(getSlider(/^Stool type chart.*Type 4: 1 stool\.$/)).toBeOnTheScreen();
  expect(screen.getByTestId("stool-dot-type-4", { includeHiddenElements: true })).toBeOnTheScreen();
});
