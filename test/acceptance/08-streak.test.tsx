import { screen } from "@testing-library/react-native";

import { addDays } from "@/domain/dates";
import { buildEntry, TODAY } from "@test/helpers/builders";
import { pressButton, renderApp } from "@test/helpers/renderApp";

it("counts the streak from yesterday once today's entry is deleted", async () => {
  const entries = [0, -1, -2].map((offset) => buildEntry({ date: addDays(TODAY, offset) }));
  await renderApp({ records: { entries } });
  expect(screen.getByLabelText("3-day streak")).toBeOnTheScreen();

  await pressButton(/^Barley salad/);
  await pressButton("Delete entry");

  expect(screen.getByLabelText("2-day streak")).toBeOnTheScreen();
});
