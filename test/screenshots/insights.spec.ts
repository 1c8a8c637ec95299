import { expect, test } from "./fixtures";

async function openInsights(page, periodLabel = "7 days") {
  await page.getByRole("tab", { name: "Insights" }).click();
  await page.getByRole("radio", { name: periodLabel }).click();
  await expect(page.getByRole("heading", { name: "Patterns" })).toBeAttached();
}

function scrollToHeading(page, name) {
  return page.getByRole("heading", { name, exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = "32px";
    element.scrollIntoView();
  });
}

const PERIOD_LABELS = { week: "7 days", month: "1 month", year: "1 year" };

for (const scenario of ["typical", "ramp"]) {
  test(`Insights, ${scenario}`, async ({ page, openPreview, capture }) => {
    await openPreview({ scenario, entitlement: "pro" });
    for (const [period, label] of Object.entries(PERIOD_LABELS)) {
      await openInsights(page, label);
      await scrollToHeading(page, "Insights");
      await capture(`insights-${scenario}-${period}`);
      await scrollToHeading(page, "Comfort");
      await capture(`insights-${scenario}-${period}-gut`);
    }
    await scrollToHeading(page, "Patterns");
    await capture(`insights-${scenario}-patterns`);
  });
}

test("Insights over five years, with a month selected", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "five-years", entitlement: "pro" });
  await openInsights(page, "1 year");
  await scrollToHeading(page, "Fiber");
  await page.getByRole("slider", { name: "Fiber chart" }).tap();
  await expect(page.getByText(/ g a day$/)).toBeVisible();
  await capture("insights-five-years-selected");
  await page.getByText("Talk to a clinician").scrollIntoViewIfNeeded();
  await capture("insights-five-years-disclaimer");
});

test("Insights without Pro", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical" });
  await openInsights(page);
  await capture("insights-free");
  await scrollToHeading(page, "Patterns");
  await capture("insights-patterns-locked");
});

test("Insights from empty to one point", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty", entitlement: "pro" });
  await openInsights(page);
  await capture("insights-empty");

  await page.getByRole("button", { name: "Check-in" }).click();
  await page.getByRole("button", { name: "Save check-in" }).click();
  await page.getByRole("button", { name: "Stool" }).click();
  await page.getByRole("radio", { name: "Type 4" }).click();
  await page.getByRole("button", { name: "Save type 4" }).click();
  await page.getByRole("tab", { name: "Today" }).click();
  await page.getByRole("button", { name: /^Add Pear/ }).click();
  await openInsights(page);
  await capture("insights-one-point");
  await scrollToHeading(page, "Patterns");
  await capture("insights-patterns-progress");
});
