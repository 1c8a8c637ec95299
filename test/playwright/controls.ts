export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getCharacter(page) {
  return page.getByRole("progressbar", { name: / g fiber$/ });
}

export function searchFoods(page, query) {
  return page.getByRole("textbox", { name: "Search foods" }).fill(query);
}

/** Answers as a 30-year-old omnivorous woman without a sensitive gut: a 25 g goal. */
export async function completeOnboarding(page) {
  await getButton(page, "Find my fiber range").click();
  await page.getByRole("textbox", { name: "Age" }).fill("30");
  await page.getByRole("radio", { name: "Female" }).click();
  await page.getByRole("radio", { name: "Omnivore" }).click();
  await getButton(page, "Continue").click();
  await page.getByRole("checkbox", { name: "Less bloating" }).click();
  await getButton(page, "Continue").click();
  await page.getByRole("radio", { name: "Not really" }).click();
  await getButton(page, "Continue").click();
  await getButton(page, "Open my journal").click();
}
