import { screen } from "@testing-library/react-native";

import { buildCheckIn } from "@test/helpers/builders";
import { adjustSlider, getSlider, openSheet, submitSheet } from "@test/helpers/gutJournal";
import { renderApp } from "@test/helpers/renderApp";

it("shows today's saved check-in and updates it instead of adding a second", async () => {
  const checkIn = buildCheckIn({ gas: 1, bloating: 0, energy: 3, note: "long walk" });
  const app = await renderApp({ records: { checkIns: [checkIn] } });

  await openSheet("Check-in");
  expect(getSlider("Gas")).toHaveAccessibilityValue({ now: 1 });
  expect(getSlider("Bloating")).toHaveAccessibilityValue({ now: 0 });
  expect(getSlider("Energy")).toHaveAccessibilityValue({ now: 3 });
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("long walk");

  await adjustSlider("Energy", "increment");
  await submitSheet("Save check-in");

  expect(await app.readTable("checkIns")).toEqual([{ ...checkIn, energy: 4 }]);
});
