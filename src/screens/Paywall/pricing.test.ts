import { computeSavingPercent, formatRecurringPrice } from "./pricing";

function buildBillingPlan(period, price, currencyCode = "USD") {
  return { id: period, period, price, currencyCode, trialDays: 0 };
}

it.each([
  [buildBillingPlan("year", 23.99), "$23.99 a year"],
  [buildBillingPlan("month", 4, "EUR"), "€4.00 a month"],
  [buildBillingPlan("month", 600, "JPY"), "¥600 a month"],
])("formats the price in the store's currency: %#", (plan, expected) => {
  expect(formatRecurringPrice(plan)).toBe(expected);
});

it.each([
  [23.99, 3.99, 50],
  [48, 4, 0],
  [60, 4, 0],
])(
  "computes the saving of %d a year against %d a month as %d percent",
  (yearly, monthly, expected) => {
    const plans = [buildBillingPlan("year", yearly), buildBillingPlan("month", monthly)];

    expect(computeSavingPercent(plans[0], plans)).toBe(expected);
  },
);

it("claims no saving without a monthly plan", () => {
  const plan = buildBillingPlan("year", 23.99);

  expect(computeSavingPercent(plan, [plan])).toBe(0);
});
