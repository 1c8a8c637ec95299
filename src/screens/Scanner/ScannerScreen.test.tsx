import { screen } from "@testing-library/react-native";

import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "@dev/fakes/sampleProducts";
import { getCharacter, renderScanner, scanBarcode } from "@test/helpers/foodLogging";
import { pressButton, typeText } from "@test/helpers/renderApp";

async function renderWithLookupSpy() {
  const app = await renderScanner();
  return { app, byBarcode: jest.spyOn(app.services.foodSource, "byBarcode") };
}

const getHeading = (name) => screen.getByRole("heading", { name });

describe("reads", () => {
  it("logs a product in three taps from Today", async () => {
    const app = await renderScanner();

    await scanBarcode(app, SAMPLE_BARCODES.crackers);
    await pressButton("Add 4.5 g to Lunch");

    expect(getCharacter("4.5 of 25 g")).toBeOnTheScreen();
  });

  it("ignores a code with a wrong check digit", async () => {
    const { app, byBarcode } = await renderWithLookupSpy();

    await scanBarcode(app, "4311501062448", 4);

    expect(byBarcode).not.toHaveBeenCalled();
  });

  it("ignores reads that do not match", async () => {
    const { app, byBarcode } = await renderWithLookupSpy();

    await scanBarcode(app, SAMPLE_BARCODES.crackers, 1);
    await scanBarcode(app, SAMPLE_BARCODES.cereal, 1);

    expect(byBarcode).not.toHaveBeenCalled();
  });

  it("makes one lookup and one haptic for four matching reads", async () => {
    const { app, byBarcode } = await renderWithLookupSpy();

    await scanBarcode(app, "4311501062449", 4);

    expect(byBarcode).toHaveBeenCalledTimes(1);
    expect(app.services.haptics.play).toHaveBeenCalledTimes(1);
  });

  it("stops under Food Detail and scans again on return", async () => {
    const app = await renderScanner();
    await scanBarcode(app, SAMPLE_BARCODES.crackers);
    expect(app.services.camera.isActive()).toBe(false);

    await pressButton("Back");
    await scanBarcode(app, SAMPLE_BARCODES.cereal);

    expect(getHeading("Toasted bran flakes")).toBeOnTheScreen();
  });

  it("turns the torch on", async () => {
    const app = await renderScanner();

    await pressButton("Turn torch on");

    expect(app.services.camera.isTorchOn()).toBe(true);
  });
});

describe("lookups", () => {
  it.each([
    ["Corner roll", "Corner roll"],
    ["", "Product 0 12345 67890 5"],
  ])("remembers an unknown code entered with the name %j, offline too", async (name, expected) => {
    const app = await renderScanner();
    await scanBarcode(app, UNKNOWN_BARCODE);
    await pressButton("Enter fiber manually");
    await typeText("Fiber in grams", "3");
    await typeText("Name", name);
    await pressButton("Add 3 g to Lunch");
    app.services.foodSource.setNetworkMode("offline");

    await pressButton("Add food");
    await pressButton("Scan");
    await scanBarcode(app, `0${UNKNOWN_BARCODE}`);

    expect(getHeading(expected)).toBeOnTheScreen();
  });

  it("shows the offline message and finds the product on retry", async () => {
    const app = await renderScanner({ network: "offline" });
    await scanBarcode(app, SAMPLE_BARCODES.crackers);
    expect(screen.getByText("You're offline — try manual entry")).toBeOnTheScreen();
    app.services.foodSource.setNetworkMode("online");

    await pressButton("Retry");

    expect(getHeading("Seeded rye crackers")).toBeOnTheScreen();
  });

  it("looks up a typed code on a phone without a camera", async () => {
    await renderScanner({ camera: "unavailable" });
    expect(getHeading("No camera found")).toBeOnTheScreen();

    await pressButton("Type code");
    await typeText("Barcode", SAMPLE_BARCODES.crackers);
    await pressButton("Look it up");

    expect(getHeading("Seeded rye crackers")).toBeOnTheScreen();
  });
});

describe("permission", () => {
  it("starts the camera once the request is granted", async () => {
    const app = await renderScanner({ camera: "undetermined" });

    await pressButton("Use the camera");

    expect(app.services.camera.isActive()).toBe(true);
  });

  it("opens the system settings after a denial", async () => {
    const app = await renderScanner({ camera: "denied" });

    await pressButton("Open Settings");

    expect(app.services.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("keeps manual entry available after a denial", async () => {
    await renderScanner({ camera: "denied" });

    await pressButton("Manual entry");

    expect(screen.getByLabelText("Fiber in grams")).toBeOnTheScreen();
  });

  it("starts the camera on return from the settings", async () => {
    const app = await renderScanner({ camera: "denied" });
    app.services.camera.setState("granted");

    await app.resume();

    expect(app.services.camera.isActive()).toBe(true);
  });
});
