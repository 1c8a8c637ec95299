export * from "./barcode.ts";
export * from "./food.ts";
export { COMMON_FOODS, type CommonFood } from "./commonFoods/index.ts";
export { createRestaurantFoodId } from "./restaurants.ts";
export { formatFoodName } from "./text/formatFoodName.ts";
