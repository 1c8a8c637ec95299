import { screen } from "@testing-library/react-native";

import { renderAddFood } from "@test/helpers/foodLogging";
import { pressButton } from "@test/helpers/renderApp";

it("opens the Paywall from Scan and returns to Add Food when it closes", async () => {
  await renderAddFood({ entitlement: "free" });

  await pressButton("Scan, Pro");
  expect(screen.getByRole("heading", { name: "Understory Pro" })).toBeOnTheScreen();

  await pressButton("Close");
  expect(screen.getByRole("heading", { name: "Add food" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Understory Pro" })).not.toBeOnTheScreen();
});
