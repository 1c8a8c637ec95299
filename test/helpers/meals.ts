import { renderAddFood } from "./foodLogging";
import { pressButton } from "./renderApp";

/** Opens the list of meals, with Pro unless `options` says otherwise. */
export async function renderMeals(options = {}) {
  const app = await renderAddFood({ entitlement: "pro", ...options });
  await pressButton(/^Meals/);
  return app;
}

/** Opens `meal` in the editor, or a new meal without it. */
export async function renderMealEditor(meal = null, records = {}) {
  const app = await renderMeals({ records: { ...records, meals: meal ? [meal] : [] } });
  await pressButton(meal ? new RegExp(`^${meal.name}, `) : "New meal");
  return app;
}
