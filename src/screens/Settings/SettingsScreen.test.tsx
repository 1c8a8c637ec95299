import { screen } from "@testing-library/react-native";

import { buildEntry, buildProfile } from "@test/helpers/builders";
import { pressButton, pressControl } from "@test/helpers/renderApp";
import { renderSettings } from "@test/helpers/settings";

it("summarizes the profile with today's goal", async () => {
  await renderSettings({ scenario: "ramp" });

  expect(screen.getByText("22–32 g a day")).toBeOnTheScreen();
  expect(screen.getByText("Female, 30 · omnivore · goal 18 g")).toBeOnTheScreen();
});

describe("character", () => {
  it("chosen with Pro appears on Today", async () => {
    await renderSettings({ entitlement: "pro" });

    await pressControl("radio", "Pumpkin");
    await pressControl("tab", "Today");

    expect(screen.getByRole("progressbar", { name: /^Pumpkin/ })).toBeOnTheScreen();
  });

  it("stays the mushroom when the Paywall is closed", async () => {
    const app = await renderSettings();

    await pressControl("radio", "Tulip, Pro");
    await pressButton("Close");

    expect(await app.readTable("profile")).toMatchObject([{ characterId: "mushroom" }]);
  });

  it("that opened the Paywall is chosen after a purchase", async () => {
    await renderSettings();

    await pressControl("radio", "Tulip, Pro");
    await pressButton("Start 3-day free trial");

    expect(screen.getByRole("radio", { name: "Tulip" })).toBeChecked();
  });

  it("is remembered after a lapse, while the mushroom is shown", async () => {
    const profile = [buildProfile({ characterId: "tulip" })];
    const app = await renderSettings({ entitlement: "expired", records: { profile } });
    expect(screen.getByRole("radio", { name: "Mushroom" })).toBeChecked();

    await pressControl("radio", "Mushroom");

    expect(await app.readTable("profile")).toEqual(profile);
  });
});

describe("CSV export", () => {
  const records = { entries: [buildEntry()] };

  it("shares a dated file, without Pro", async () => {
    const app = await renderSettings({ records, entitlement: "expired" });

    await pressButton("Export as CSV");

    expect(app.services.files.shareFile).toHaveBeenCalledWith({
      name: "understory-journal-2027-01-09.csv",
      mimeType: "text/csv",
      text: expect.stringContaining("2027-01-09,food,lunch,Barley salad"),
    });
  });

  it("shares nothing for an empty journal", async () => {
    const app = await renderSettings();

    await pressButton("Export as CSV");

    expect(screen.getByText(/Nothing to export yet/)).toBeOnTheScreen();
    expect(app.services.files.shareFile).not.toHaveBeenCalled();
  });

  it("reports a file that cannot be written", async () => {
    const app = await renderSettings({ records });
    app.services.files.shareFile.mockRejectedValue(new Error("no space left on device"));

    await pressButton("Export as CSV");

    expect(screen.getByText(/The export couldn't be saved/)).toBeOnTheScreen();
  });
});

it("links to Open Food Facts and its license", async () => {
  const app = await renderSettings();
  await pressButton("Privacy and food sources");

  await pressControl("link", /^Open Food Facts/);
  await pressControl("link", /^Open Database License/);

  expect(app.services.links.openUrl.mock.calls).toEqual([
    ["https://world.openfoodfacts.org"],
    ["https://opendatacommons.org/licenses/odbl/1-0/"],
  ]);
});
