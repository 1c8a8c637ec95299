import { createFakeBilling, MONTHLY_PLAN_ID, YEARLY_PLAN_ID } from "./createFakeBilling";

function setUp(preset) {
  const clock = { now: new Date("2027-01-10T12:00:00Z"), getNow: () => clock.now };
  return { clock, billing: createFakeBilling(clock, preset) };
}

it.each([
  ["free", { isPro: false, inTrial: false, expiresAt: null }],
  ["trial", { isPro: true, inTrial: true, expiresAt: "2027-01-13T12:00:00.000Z" }],
  ["pro", { isPro: true, inTrial: false, expiresAt: "2028-01-10T12:00:00.000Z" }],
  ["expired", { isPro: false, inTrial: false, expiresAt: "2027-01-09T12:00:00.000Z" }],
])("reports the %s entitlement", async (preset, expected) => {
  expect(await setUp(preset).billing.getEntitlement()).toMatchObject(expected);
});

it("grants the trial once per account", async () => {
  const { billing } = setUp("free");

  expect((await billing.purchase(YEARLY_PLAN_ID)).entitlement.inTrial).toBe(true);
  expect((await billing.getPlans()).map((plan) => plan.trialDays)).toEqual([0, 0]);
  expect((await billing.purchase(MONTHLY_PLAN_ID)).entitlement.inTrial).toBe(false);
});

it("ends access when the clock reaches the expiry", async () => {
  const { billing, clock } = setUp("trial");

  clock.now = new Date("2027-01-13T12:00:00Z");

  expect((await billing.getEntitlement()).isPro).toBe(false);
});

it.each(["cancelled", "failed"])("keeps the entitlement after a %s purchase", async (status) => {
  const { billing } = setUp("free");
  billing.setNextPurchaseStatus(status);

  expect(await billing.purchase(YEARLY_PLAN_ID)).toEqual({ status });
  expect((await billing.getEntitlement()).isPro).toBe(false);
});

it("rejects only one call after failNextCall", async () => {
  const { billing } = setUp("pro");
  billing.failNextCall();

  await expect(billing.getEntitlement()).rejects.toThrow("unreachable");
  expect((await billing.getEntitlement()).isPro).toBe(true);
});

it("grants a restorable purchase only after restore", async () => {
  const { billing } = setUp("free");
  billing.addRestorablePurchase();

  expect((await billing.getEntitlement()).isPro).toBe(false);
  expect((await billing.restore()).isPro).toBe(true);
});
