import assert from "node:assert/strict";
import { it } from "node:test";
import { formatBrand, formatProductName } from "../../src/import/cleaning/names.ts";
import { formatServingLabel } from "../../src/import/cleaning/servingLabel.ts";
import { createServing } from "../../src/import/cleaning/servings.ts";

for (const [text, expected] of [
  ["QUINCE JAM, QUINCE", "Quince Jam"],
  ["SALTED BLUEBERRIES & OATS, BLUEBERRY, SALTED", "Salted Blueberries & Oats"],
  ["Smoked Paprika Lentil Dip, Smoked Papr", "Smoked Paprika Lentil Dip"],
  ["SODA, QUINCE", "Soda, Quince"],
  ["Peanut Crisps, Pea", "Peanut Crisps, Pea"],
  ["FERNHOLLOW, RYE CRACKERS", "Rye Crackers"],
  ["FERNHOLLOW, CRACKERS", "Fernhollow, Crackers"],
  ["Beans In A Sauce With Sage, 15 Oz", "Beans in a Sauce with Sage, 15 oz"],
  ["Oat Bar® 🌾 &amp; nuts", "Oat Bar & nuts"],
  ["1,000 SEED LOAF", "1,000 Seed Loaf"],
  ["<b>Oat bar</b>", "Oat bar"],
  ["-", ""],
]) {
  it(`formats the name "${text}" as "${expected}"`, () => {
    assert.equal(formatProductName(text, "Fernhollow"), expected);
  });
}

for (const [text, expected] of [
  ["FERNHOLLOW FOODS, INC.", "Fernhollow Foods"],
  ["Mcfern Mills LLC", "McFern Mills"],
  ["MRS. FERN'S", "Mrs. Fern's"],
  ["FHB FOODS", "FHB Foods"],
  ["4TH FERN", "4th Fern"],
  ["Villa Rosa", "Villa Rosa"],
  ["NOT A BRANDED ITEM", null],
]) {
  it(`formats the brand "${text}" as ${expected}`, () => {
    assert.equal(formatBrand(text), expected);
  });
}

for (const [text, size, expected] of [
  ["1 ONZ", 28, "1 oz"],
  ["8 OZA", 240, "8 fl oz"],
  ["0.5 Ounces", 14, "0.5 oz"],
  ["2 Tbsp.", 30, "2 tbsp"],
  ["2 c. à soupe (30 g)", 30, "2 tbsp"],
  ["0.333 CUP", 40, "1/3 cup"],
  ["1.5 cup", 40, "1 1/2 cups"],
  ["1½ cup", 40, "1 1/2 cups"],
  ["0.083 OF CAKE", 80, "1/12 cake"],
  ["1/6th pie", 80, "1/6 pie"],
  ["12 PCS | ABOUT", 30, "12 pieces"],
  ["28g/about 5 chips", 28, "5 chips"],
  ["per 1/2 cup (80 g)", 80, "1/2 cup"],
  ["30 GRM", 30, null],
  ["Amount per serving", 30, null],
  ["0 cup", 30, null],
  ["12 cup (30 g)", 30, null],
]) {
  it(`formats the serving "${text}" as ${expected}`, () => {
    assert.equal(formatServingLabel(text, size), expected);
  });
}

it("reads a liquid's ounces as fluid ounces", () => {
  assert.equal(createServing("8 OZ", { amount: 240, unit: "ml" }, null).label, "8 fl oz (240 ml)");
});
