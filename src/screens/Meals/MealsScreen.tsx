export function MealsScreen() {
  return null;
}
