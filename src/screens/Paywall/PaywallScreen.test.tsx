import { act, screen, userEvent } from "@testing-library/react-native";

import { MONTHLY_PLAN_ID } from "@dev/fakes/createFakeBilling";
import { failNextWrite } from "@test/helpers/databases";
import { renderAddFood } from "@test/helpers/foodLogging";
import { purchasePro, queryPaywall } from "@test/helpers/pro";
import { pressButton, pressControl, waitUntilIdle } from "@test/helpers/renderApp";

/** Opens the Paywall by tapping Scan. */
async function renderPaywall(options = {}) {
  const app = await renderAddFood(options);
  await pressButton("Scan, Pro");
  return { ...app, billing: app.services.billing };
}

/** Withholds the answer of the next call of `billing[method]` until the result is called. */
function delayNextAnswer(billing, method) {
  const { promise, resolve } = Promise.withResolvers();
  const original = billing[method];
  jest.spyOn(billing, method).mockImplementationOnce(async (...args) => {
    const answer = await original(...args);
    await promise;
    return answer;
  });
  return async () => {
    await act(async () => resolve());
    await waitUntilIdle();
  };
}

/** Unlike `purchasePro`, returns while the purchase is still pending. */
function startPurchase(button = screen.getByRole("button", { name: "Start 3-day free trial" })) {
  return userEvent.press(button);
}

function queryScanner() {
  return screen.queryByTestId("viewfinder");
}

describe("plans", () => {
  it("offers no purchase while the plans load", async () => {
    await renderPaywall({
      configureServices: ({ billing }) => delayNextAnswer(billing, "getPlans"),
    });

    expect(screen.getByRole("button", { name: "Loading plans" })).toBeDisabled();
  });

  it("offers the trial with the price that follows it", async () => {
    await renderPaywall();

    expect(screen.getByRole("radio", { name: "Yearly, $23.99 a year, Save 50%" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Start 3-day free trial" })).toBeOnTheScreen();
    expect(screen.getByText("Then $23.99 a year. Renews until you cancel.")).toBeOnTheScreen();
  });

  it("offers no second trial", async () => {
    await renderPaywall({ entitlement: "expired" });

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
  });

  it("says that Patterns needs 14 check-in days", async () => {
    await renderPaywall();

    expect(screen.getByText("Patterns needs 14 check-in days")).toBeOnTheScreen();
  });

  it.each([
    ["is unreachable", (billing) => jest.spyOn(billing, "getPlans").mockRejectedValueOnce(Error())],
    ["offers no plan", (billing) => jest.spyOn(billing, "getPlans").mockResolvedValueOnce([])],
  ])("offers a retry when the store %s", async (_, configureBilling) => {
    await renderPaywall({ configureServices: ({ billing }) => configureBilling(billing) });
    expect(screen.getByText("The store can't be reached")).toBeOnTheScreen();

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Start 3-day free trial" })).toBeOnTheScreen();
  });

  it.each([
    ["Terms", "Subscription terms"],
    ["Privacy", "Your privacy"],
  ])("opens %s inside the app", async (link, title) => {
    await renderPaywall();

    await pressButton(link);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  it("continues to what the user tapped", async () => {
    await renderPaywall();

    await purchasePro();

    expect(queryPaywall()).not.toBeOnTheScreen();
    expect(queryScanner()).toBeOnTheScreen();
  });

  it("caches the entitlement of the selected plan", async () => {
    const app = await renderPaywall();

    await pressControl("radio", /^Monthly/);
    await purchasePro();

    expect(await app.readTable("entitlement")).toMatchObject([
      { isPro: true, inTrial: true, productId: MONTHLY_PLAN_ID },
    ]);
  });

  it("buys once on a double tap, and blocks restore meanwhile", async () => {
    const { billing } = await renderPaywall();
    delayNextAnswer(billing, "purchase");
    const button = screen.getByRole("button", { name: "Start 3-day free trial" });

    await startPurchase(button);
    await startPurchase(button);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button", { name: "Waiting for the store" })).toBeBusy();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
  });

  it.each([
    ["cancelled", (billing) => billing.setNextPurchaseStatus("cancelled"), /^Purchase cancelled/],
    ["failed", (billing) => billing.setNextPurchaseStatus("failed"), /didn't go through/],
    ["interrupted", (billing) => billing.failNextCall(), /^The store can't be reached/],
  ])("leaves the entitlement unchanged when it is %s", async (_, configureBilling, message) => {
    const app = await renderPaywall();
    const entitlementBefore = await app.readTable("entitlement");
    configureBilling(app.billing);

    await purchasePro();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await app.readTable("entitlement")).toEqual(entitlementBefore);
  });

  it("says so when the store reports a purchase without access", async () => {
    const { billing } = await renderPaywall();
    const entitlement = await billing.getEntitlement();
    jest.spyOn(billing, "purchase").mockResolvedValue({ status: "purchased", entitlement });

    await purchasePro();

    expect(screen.getByRole("alert")).toHaveTextContent(/hasn't confirmed your purchase/);
  });

  it("succeeds on a second attempt", async () => {
    const { billing } = await renderPaywall();
    billing.setNextPurchaseStatus("failed");

    await purchasePro();
    await purchasePro();

    expect(queryScanner()).toBeOnTheScreen();
  });

  it("grants Pro although the entitlement cannot be cached", async () => {
    const app = await renderPaywall();
    failNextWrite(app.connection, "INTO entitlement");

    await purchasePro();

    expect(queryScanner()).toBeOnTheScreen();
  });

  it("is not undone by an older refresh that answers later", async () => {
    const app = await renderPaywall();
    const deliverRefresh = delayNextAnswer(app.billing, "getEntitlement");
    await app.resume();

    await purchasePro();
    await deliverRefresh();

    expect(queryScanner()).toBeOnTheScreen();
  });

  it("grants Pro without navigating when it completes after the Paywall closed", async () => {
    const { billing } = await renderPaywall();
    const deliverPurchase = delayNextAnswer(billing, "purchase");
    await startPurchase();
    await pressButton("Close");

    await deliverPurchase();

    expect(screen.getByRole("button", { name: "Scan" })).toBeOnTheScreen();
  });

  it("continues when the store grants Pro while the app is in the background", async () => {
    const app = await renderPaywall();
    app.billing.setEntitlement("pro");

    await app.resume();

    expect(queryScanner()).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("continues to what the user tapped", async () => {
    const { billing } = await renderPaywall();
    billing.addRestorablePurchase();

    await pressButton("Restore purchases");

    expect(screen.getByText("Pro is restored. Welcome back.")).toBeOnTheScreen();
    expect(queryScanner()).toBeOnTheScreen();
  });

  it.each(["free", "expired"])(
    "finds nothing for a store account that is %s",
    async (entitlement) => {
      await renderPaywall({ entitlement });

      await pressButton("Restore purchases");

      expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
      expect(queryPaywall()).toBeOnTheScreen();
    },
  );

  it("says when the store is unreachable", async () => {
    const { billing } = await renderPaywall();
    billing.failNextCall();

    await pressButton("Restore purchases");

    expect(screen.getByText("The store can't be reached. Try again later.")).toBeOnTheScreen();
  });
});
