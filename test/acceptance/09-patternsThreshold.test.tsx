import { screen } from "@testing-library/react-native";

import { addDays } from "@/domain/dates";
import { buildCheckIn, TODAY } from "@test/helpers/builders";
import { renderInsights } from "@test/helpers/gutJournal";

it("asks a Pro user with 10 check-in days for 4 more", async () => {
  const checkIns = Array.from({ length: 10 }, (_, index) =>
    buildCheckIn({ date: addDays(TODAY, -index) }),
  );

  await renderInsights({ entitlement: "pro", records: { checkIns } });

  expect(screen.getByText("keep logging, 4 more days")).toBeOnTheScreen();
});
