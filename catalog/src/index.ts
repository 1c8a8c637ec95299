export * from "./barcode.ts";
export * from "./food.ts";
