export function AddFoodScreen() {
  return null;
}
