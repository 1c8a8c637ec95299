import { screen } from "@testing-library/react-native";

import { addDays } from "@/domain/dates";
import { buildCheckIn, buildEntry, TODAY } from "@test/helpers/builders";
import { renderInsights } from "@test/helpers/gutJournal";
import { queryPaywall } from "@test/helpers/pro";
import { pressButton } from "@test/helpers/renderApp";

function renderGoodDays(dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(TODAY, -index));
  const records = {
    checkIns: dates.map((date) => buildCheckIn({ date, gas: 0, bloating: 0 })),
    entries: dates.map((date) => buildEntry({ date })),
  };
  return renderInsights({ entitlement: "pro", records });
}

it("shows no clue without Pro, and opens the Paywall", async () => {
  await renderInsights({ scenario: "typical" });
  expect(screen.queryByText("steady clue")).toBeNull();

  await pressButton("Unlock Patterns");

  expect(queryPaywall()).toBeOnTheScreen();
});

it("uses the singular for 1 more day", async () => {
  await renderGoodDays(13);

  expect(screen.getByText("keep logging, 1 more day")).toBeOnTheScreen();
});

it("says why there is no ratio without a bad day", async () => {
  await renderGoodDays(14);

  expect(screen.getByText(/no worse day follows a day with food logged/)).toBeOnTheScreen();
});

it("shows each clue with its verdict and counts, above the disclaimer", async () => {
  await renderInsights({ scenario: "typical", entitlement: "pro" });

  expect(
    screen.getByLabelText(
      /^Onion rings, steady clue: before \d+ of \d+ better days and \d+ of \d+/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, could be chance: before /)).not.toHaveLength(0);
  expect(screen.getByText(/Talk to a clinician/)).toBeOnTheScreen();
});
