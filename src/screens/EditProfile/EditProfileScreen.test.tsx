import { screen } from "@testing-library/react-native";

import { buildProfile, TODAY } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { pressButton, pressControl, typeText } from "@test/helpers/renderApp";
import { renderSettings } from "@test/helpers/settings";

async function renderEditor(options = {}) {
  const app = await renderSettings(options);
  await pressButton("Edit profile");
  return app;
}

it("previews the new range and goal before saving", async () => {
  const app = await renderEditor();

  await pressControl("radio", "Vegan");

  expect(screen.getByText("New: 25–35 g · goal 28 g")).toBeOnTheScreen();
  expect(screen.getByText("was 22–32 g · goal 25 g")).toBeOnTheScreen();
  expect(await app.readTable("plans")).toMatchObject([{ targetG: 25 }]);
});

it("shows the saved plan in Settings", async () => {
  await renderEditor();

  await typeText("Age", "51");
  await pressButton("Save profile");

  expect(screen.getByText("18–28 g a day")).toBeOnTheScreen();
});

it("adds a plan from today that continues the ramp, and keeps the earlier plan", async () => {
  const app = await renderEditor({ scenario: "ramp" });
  const [firstPlan] = await app.readTable("plans");

  await pressControl("radio", "Vegan");
  await pressButton("Save profile");

  expect(await app.readTable("plans")).toEqual([
    firstPlan,
    { ...firstPlan, effectiveDate: TODAY, targetG: 28, rangeLowG: 25, rangeHighG: 35 },
  ]);
});

it("keeps the character and the creation time", async () => {
  const profile = buildProfile({ characterId: "tree", createdAt: "2026-05-01T10:00:00.000Z" });
  const app = await renderEditor({ records: { profile: [profile] } });

  await pressControl("checkbox", "Regularity");
  await pressButton("Save profile");

  expect(await app.readTable("profile")).toEqual([{ ...profile, goals: ["regularity"] }]);
});

it("refuses an invalid age", async () => {
  const app = await renderEditor();

  await typeText("Age", "7");
  await pressButton("Save profile");

  expect(screen.getByText("Enter 13 to 120 years.")).toBeOnTheScreen();
  expect(await app.readTable("profile")).toMatchObject([{ age: 30 }]);
});

it("keeps the input when the save fails", async () => {
  const app = await renderEditor();
  await typeText("Age", "51");
  failNextWrite(app.connection);

  await pressButton("Save profile");

  expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Age")).toHaveDisplayValue("51");
});

it("asks before discarding a change", async () => {
  await renderEditor();
  await typeText("Age", "51");

  await pressButton("Back");
  await pressButton("Discard");

  expect(screen.getByText("22–32 g a day")).toBeOnTheScreen();
});

it("leaves without asking once a change is reverted", async () => {
  await renderEditor();
  await pressControl("checkbox", "Regularity");
  await pressControl("checkbox", "Regularity");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Edit profile" })).toBeOnTheScreen();
});
