export function MealFlow() {
  return null;
}
