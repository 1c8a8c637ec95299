import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildFood } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { renderAddFood, searchFoods } from "@test/helpers/foodLogging";
import { advanceTime, pressButton, pressControl, waitUntilIdle } from "@test/helpers/renderApp";

const OFFLINE_MESSAGE = "You're offline — try manual entry";

/** Returns the names of the listed foods, in order. */
function listFoodNames() {
  const plusButtons = screen.queryAllByRole("button", { name: /^Add (?!food$|to )/ });
  return plusButtons.map((button) => button.props.accessibilityLabel.replace(/^Add /, ""));
}

describe("one-tap logging", () => {
  it("logs a pinned food in two taps from Today and stays open", async () => {
    const food = buildFood();
    const app = await renderAddFood({
      records: { foods: [{ food, correction: null, isPinned: true }] },
    });

    await pressButton("Add Barley salad");

    expect(await app.readTable("entries")).toMatchObject([
      { foodId: food.id, slot: "lunch", fiberMg: 6000 },
    ]);
    expect(screen.getByText("Added 6 g · 6 of 25 g today")).toBeOnTheScreen();
    expect(screen.getByLabelText("Search foods")).toBeOnTheScreen();
  });

  it("saves once on a double tap", async () => {
    const app = await renderAddFood();

    await fireEvent.press(screen.getByRole("button", { name: "Add Pear" }));
    await advanceTime(150);
    await pressButton("Add Pear");

    expect(await app.readTable("entries")).toHaveLength(1);
  });

  it("shows the total of both rows when two are added at once", async () => {
    await renderAddFood();

    await fireEvent.press(screen.getByRole("button", { name: "Add Pear" }));
    await pressButton("Add Raspberries");

    expect(screen.getByText("Added 8 g · 13.5 of 25 g today")).toBeOnTheScreen();
  });

  it("replaces the new total with an error when the write fails", async () => {
    const app = await renderAddFood();
    failNextWrite(app.connection);

    await pressButton("Add Pear");

    expect(screen.getByText(/didn't save/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Added/)).toBeNull();
  });

  it("removes the entry on undo", async () => {
    const app = await renderAddFood();
    await pressButton("Add Pear");

    await pressButton("Undo");

    expect(await app.readTable("entries")).toEqual([]);
  });

  it("keeps the order of the rows when one is logged", async () => {
    await renderAddFood();
    await searchFoods("beans");
    const names = listFoodNames();

    await pressButton(`Add ${names[2]}`);

    expect(listFoodNames()).toEqual(names);
  });

  it("logs to the slot chosen in the menu", async () => {
    const app = await renderAddFood();

    await pressButton("Meal: Lunch");
    await pressControl("radio", "Snack");
    await pressButton("Add Pear");

    expect(await app.readTable("entries")).toMatchObject([{ slot: "snack" }]);
  });

  it("lists a logged food under Recent the next time", async () => {
    await renderAddFood();
    await searchFoods("kiwi");
    await pressButton("Add Kiwi");

    await pressButton("Close");
    await pressButton("Add food");

    expect(screen.getByRole("heading", { name: "Recent" })).toBeOnTheScreen();
    expect(listFoodNames()[0]).toBe("Kiwi");
  });
});

describe("search", () => {
  it("shows at most five local matches before the remote ones", async () => {
    await renderAddFood();

    await searchFoods("banana");

    expect(listFoodNames().indexOf("Banana oat pancakes")).toBe(5);
  });

  it("shows the other local matches on request", async () => {
    await renderAddFood({ network: "offline" });
    await searchFoods("beans");

    await pressButton(/^Show \d+ more$/);

    expect(listFoodNames().length).toBeGreaterThan(5);
  });

  it("shows local matches while the remote search is pending", async () => {
    await renderAddFood({ network: "timeout" });

    await searchFoods("banana");

    expect(listFoodNames()[0]).toBe("Banana");
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("shows the offline message with the local matches after the timeout", async () => {
    await renderAddFood({ network: "timeout" });
    await searchFoods("banana");

    await advanceTime(8000);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Banana, 1 medium, 3.1 g fiber" })).toBeOnTheScreen();
  });

  it("loads the remote results on retry after a server error", async () => {
    const app = await renderAddFood({ network: "error" });
    await searchFoods("banana");
    app.services.foodSource.setNetworkMode("online");

    await pressButton("Retry");

    expect(listFoodNames()).toContain("Banana oat pancakes");
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it("distinguishes no results from offline", async () => {
    await renderAddFood();

    await searchFoods("zzz");

    expect(screen.getByText("No match for “zzz”")).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it("drops a reply that arrives after the reply to a later query", async () => {
    const app = await renderAddFood();
    const resolvers = {};
    app.services.foodSource.search = (query) =>
      new Promise((resolve) => (resolvers[query] = resolve));
    await searchFoods("oa");
    await searchFoods("oats");

    await act(() => resolvers.oats([buildFood({ name: "Current reply" })]));
    await act(() => resolvers.oa([buildFood({ name: "Stale reply" })]));
    await waitUntilIdle();

    expect(listFoodNames().slice(5)).toEqual(["Current reply"]);
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it("logs a restaurant item with its chain", async () => {
    const app = await renderAddFood({ entitlement: "pro" });

    await pressControl("radio", "Restaurants");
    await searchFoods("burrito");
    await pressButton("Add Black bean burrito");

    expect(await app.readTable("entries")).toMatchObject([
      { brand: "Casa Frijol", fiberMg: 14_000 },
    ]);
  });
});
