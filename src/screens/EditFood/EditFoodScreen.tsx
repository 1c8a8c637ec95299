export function EditFoodScreen() {
  return null;
}
