import { MAX_NAME_LENGTH } from "../food.ts";
import { formatFoodName } from "./formatFoodName.ts";

it.each([
  ["BLACK BEANS WITH SEA SALT", "Black Beans with Sea Salt"],
  ["KELLOGG'S, EGGO, waffles", "Kellogg's, Eggo, waffles"],
  ["McDONALD'S", "McDonald's"],
  ["CRÈME BRÛLÉE", "Crème Brûlée"],
  ["SMOKY BBQ CHIPS", "Smoky BBQ Chips"],
  ["SPECIAL K", "Special K"],
  ["LongHorn Steakhouse", "LongHorn Steakhouse"],
  ["rolled oats", "Rolled oats"],
])("capitalizes %j as %j", (text, expected) => {
  expect(formatFoodName(text)).toBe(expected);
});

it.each([
  ["  Beans ,black,, canned ( drained ), ", "Beans, black, canned (drained)"],
  ["Oats,\t1,000 g\u0000", "Oats, 1,000 g"],
  [" , ", ""],
])("tidies the spacing of %j", (text, expected) => {
  expect(formatFoodName(text)).toBe(expected);
});

it("cuts a long name after a whole word", () => {
  const name = formatFoodName("Almond, ".repeat(30));

  expect(name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
  expect(name).toMatch(/ Almond…$/);
});

it("cuts a long name between surrogate pairs", () => {
  expect(formatFoodName("🍌".repeat(100))).toBe(`${"🍌".repeat(59)}…`);
});
