import { expect, test } from "./fixtures";

const pressContinue = (page) => page.getByRole("button", { name: "Continue" }).click();

async function answerPersonalStep(page, gender, diet) {
  await page.getByRole("textbox", { name: "Age" }).fill("30");
  await page.getByRole("radio", { name: gender, exact: true }).click();
  await page.getByRole("radio", { name: diet }).click();
}

test("Onboarding", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "fresh" });
  await expect(page.getByText("a field journal for your gut")).toBeVisible();
  await capture("onboarding-welcome");

  await page.getByRole("button", { name: "Find my fiber range" }).click();
  await pressContinue(page);
  await capture("onboarding-personal-errors");
  await answerPersonalStep(page, "Female", "Omnivore");
  await capture("onboarding-personal");

  await pressContinue(page);
  await page.getByRole("checkbox", { name: "Less bloating" }).click();
  await capture("onboarding-goals");

  await pressContinue(page);
  await page.getByRole("radio", { name: "Not really" }).click();
  await pressContinue(page);
  await expect(page.getByText("25 g a day")).toBeVisible();
  await capture("onboarding-plan");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("radio", { name: "Yes, it's sensitive" }).click();
  await page.getByRole("textbox", { name: "Fiber you eat now" }).fill("12");
  await capture("onboarding-pace");
  await pressContinue(page);
  await expect(page.getByText("12 g a day")).toBeVisible();
  await capture("onboarding-plan-ramp");
});

test("Onboarding with the longest ramp", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "fresh" });
  await page.getByRole("button", { name: "Find my fiber range" }).click();
  await answerPersonalStep(page, "Male", "Vegan");
  await pressContinue(page);
  await expect(page.getByText("What brings you here?")).toBeVisible();
  await pressContinue(page);
  await page.getByRole("radio", { name: "Not really" }).click();
  await page.getByRole("textbox", { name: "Fiber you eat now" }).fill("10.5");
  await pressContinue(page);
  await page.getByText("General guidance").evaluate((element) => element.scrollIntoView());
  await capture("onboarding-plan-longest-ramp");
});
