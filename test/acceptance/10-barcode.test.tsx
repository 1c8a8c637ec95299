import { screen } from "@testing-library/react-native";

import { SAMPLE_BARCODES } from "@dev/fakes/sampleProducts";
import { renderScanner, scanBarcode } from "@test/helpers/foodLogging";

it("shows a scanned product's name and fiber per serving", async () => {
  const app = await renderScanner();

  await scanBarcode(app, SAMPLE_BARCODES.crackers);

  expect(screen.getByRole("heading", { name: "Seeded rye crackers" })).toBeOnTheScreen();
  expect(screen.getByText("4.5 g fiber")).toBeOnTheScreen();
});
