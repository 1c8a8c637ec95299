import { screen } from "@testing-library/react-native";

import { failNextWrite } from "@test/helpers/databases";
import { getCharacter, renderAddFood, searchFoods } from "@test/helpers/foodLogging";
import { pressButton, typeText } from "@test/helpers/renderApp";

async function renderManualEntry(fiberText, name = "") {
  const app = await renderAddFood();
  await pressButton("Manual");
  await typeText("Fiber in grams", fiberText);
  await typeText("Name", name);
  return app;
}

async function renderEditFood() {
  const app = await renderManualEntry("3", "Corner roll");
  await pressButton("Add 3 g to Lunch");
  await pressButton("Add food");
  await pressButton(/^Corner roll, /);
  await pressButton("Edit food");
  return app;
}

it("accepts a decimal comma without reformatting it", async () => {
  await renderManualEntry("6,5");

  expect(screen.getByLabelText("Fiber in grams")).toHaveDisplayValue("6,5");
  expect(screen.getByRole("button", { name: "Add 6.5 g to Lunch" })).toBeOnTheScreen();
});

it("shows the cause of an invalid amount and logs nothing", async () => {
  const app = await renderManualEntry("101");

  await pressButton("Add to Lunch");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter 0 to 100 g.");
  expect(await app.readTable("entries")).toEqual([]);
});

it("refuses a name over 120 characters", async () => {
  await renderManualEntry("3", "a".repeat(121));

  await pressButton("Add 3 g to Lunch");

  expect(screen.getByRole("alert")).toHaveTextContent("Keep the name to 120 characters.");
});

it("makes a named entry a searchable food", async () => {
  await renderManualEntry("3", " Corner café roll ");
  await pressButton("Add 3 g to Lunch");

  await pressButton("Add food");
  await searchFoods("cafe roll");

  expect(screen.getByRole("button", { name: "Add Corner café roll" })).toBeOnTheScreen();
});

it("makes no food of an unnamed entry", async () => {
  const app = await renderManualEntry("3");

  await pressButton("Add 3 g to Lunch");

  expect(await app.readTable("foods")).toEqual([]);
});

it("keeps the input after a failed write, and saves it on the next try", async () => {
  const app = await renderManualEntry("6.5");
  failNextWrite(app.connection);

  await pressButton("Add 6.5 g to Lunch");
  expect(screen.getByText(/didn't save/)).toBeOnTheScreen();
  await pressButton("Add 6.5 g to Lunch");

  expect(getCharacter("6.5 of 25 g")).toBeOnTheScreen();
});

it("asks before discarding typed input", async () => {
  await renderManualEntry("6.5");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Fiber in grams")).toHaveDisplayValue("6.5");
});

describe("the user's own food", () => {
  it("is edited without changing its past entries", async () => {
    const app = await renderEditFood();

    await typeText("Fiber in grams", "4");
    await pressButton("Save food");

    expect(screen.getByRole("button", { name: "Add 4 g to Lunch" })).toBeOnTheScreen();
    expect(await app.readTable("entries")).toMatchObject([{ fiberMg: 3000 }]);
  });

  it("is removed without deleting its past entries", async () => {
    const app = await renderEditFood();

    await pressButton("Remove food");

    expect(screen.queryByRole("button", { name: "Add Corner roll" })).toBeNull();
    expect(await app.readTable("entries")).toHaveLength(1);
  });

  it("returns to the list when its removal is undone", async () => {
    await renderEditFood();
    await pressButton("Remove food");

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "Add Corner roll" })).toBeOnTheScreen();
  });
});
