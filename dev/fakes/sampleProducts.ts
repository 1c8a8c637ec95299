import { createFood, type Food, normalizeBarcode } from "@understory/catalog";

/** A valid UPC-A code that no sample product has. */
export const UNKNOWN_BARCODE = "012345678905";

/** Codes as a scanner reports them. Prefix 2 is reserved for in-store use, so none is for sale. */
export const SAMPLE_BARCODES = {
  crackers: "2000000000015",
  cereal: "200000000028",
  oatDrink: "20000035",
  unknownFiber: "2000000000046",
};

function createProduct(code: string, fields: Partial<Food> & Pick<Food, "name">): Food {
  const barcode = normalizeBarcode(code);
  return createFood({ ...fields, id: barcode, barcode, source: "barcode" });
}

/** Invented products for the fake `FoodSource` and the development database. */
export const SAMPLE_PRODUCTS: Food[] = [
  createProduct(SAMPLE_BARCODES.crackers, {
    name: "Seeded rye crackers",
    brand: "Fernhollow Bakery",
    fiberPer100g: 15,
    servings: [{ label: "3 crackers", grams: 30, fiberG: 4.5 }],
  }),
  createProduct(SAMPLE_BARCODES.cereal, {
    name: "Toasted bran flakes",
    brand: "Millbrook Morning",
    fiberPer100g: 17.5,
    servings: [{ label: "1 cup", grams: 40, fiberG: 7 }],
  }),
  createProduct(SAMPLE_BARCODES.oatDrink, {
    name: "Oat drink",
    brand: "Larkfield",
    fiberPer100g: 0.8,
    baseUnit: "ml",
    servings: [{ label: "1 glass (250 ml)", grams: null, fiberG: 2 }],
  }),
  createProduct(SAMPLE_BARCODES.unknownFiber, {
    name: "Orchard fruit bar",
    brand: "Quince & Thistle",
    servings: [{ label: "1 bar", grams: 35, fiberG: null }],
  }),
];
