export function FoodDetailScreen() {
  return null;
}
