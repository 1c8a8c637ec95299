import { createRestaurantFoodId } from "./restaurants.ts";

it.each([
  ["Wendy's", "Chili, Large"],
  ["WENDY’S", " chili (large) "],
])("gives %s %s an id that ignores case and punctuation", (chain, itemName) => {
  expect(createRestaurantFoodId(chain, itemName)).toBe("wendys/chili-large");
});

it("tells sizes apart", () => {
  expect(createRestaurantFoodId("Subway", "Tuna, 6 in")).not.toBe(
    createRestaurantFoodId("Subway", "Tuna, 12 in"),
  );
});
