import { screen } from "@testing-library/react-native";

import { addDays } from "@/domain/dates";
import { buildCheckIn, buildEntry, buildPlan, buildStoolLog, TODAY } from "@test/helpers/builders";
import { adjustSlider, getSlider, logStool, renderInsights } from "@test/helpers/gutJournal";
import { pressButton, pressControl, renderApp } from "@test/helpers/renderApp";
import { queryPaywall } from "@test/helpers/pro";

const TWO_WEEKS_OF_RECORDS = {
  entries: [
    buildEntry({ date: addDays(TODAY, -7), fiberG: 10 }),
    buildEntry({ date: addDays(TODAY, -1), fiberG: 20, foodId: "beans", label: "Beans" }),
    buildEntry({ fiberG: 30 }),
  ],
  checkIns: [buildCheckIn()],
  stoolLogs: [buildStoolLog(), buildStoolLog({ bristolType: 6 })],
};

const getPeriodOption = (name) => screen.getByRole("radio", { name });

describe("the period", () => {
  it.each(["1 month, Pro", "1 year, Pro"])("opens the Paywall on %s without Pro", async (name) => {
    await renderInsights();

    await pressControl("radio", name);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it("is remembered after a restart", async () => {
    const app = await renderInsights({ entitlement: "pro" });
    await pressControl("radio", "1 month");

    await app.restart();
    await pressControl("tab", "Insights");

    expect(getPeriodOption("1 month")).toBeChecked();
    expect(screen.getByText("Dec 11 – Jan 9")).toBeOnTheScreen();
  });

  it("falls back to 7 days when Pro lapses", async () => {
    const app = await renderInsights({ entitlement: "pro" });
    await pressControl("radio", "1 year");

    app.services.billing.setEntitlement("expired");
    await app.resume();

    expect(getPeriodOption("7 days")).toBeChecked();
    expect(screen.getByText("Jan 3 – 9")).toBeOnTheScreen();
  });
});

describe("the figures", () => {
  it("have no value without logged days", async () => {
    await renderInsights();

    expect(screen.getByLabelText("days in range: no data")).toHaveTextContent(/^–/);
  });

  it("have no change without Pro", async () => {
    await renderInsights({ records: TWO_WEEKS_OF_RECORDS });

    expect(screen.getByLabelText("daily average: 25 g")).toBeOnTheScreen();
  });

  it("show the change with Pro where the previous period has data", async () => {
    await renderInsights({ entitlement: "pro", records: TWO_WEEKS_OF_RECORDS });

    expect(screen.getByLabelText("days in range: 50%, up 50 pts")).toBeOnTheScreen();
    expect(screen.getByLabelText("daily average: 25 g, up 15 g")).toBeOnTheScreen();
    expect(screen.getByLabelText("avg. comfort: 50")).toBeOnTheScreen();
  });

  it("add days at goal during a ramp", async () => {
    const plans = [buildPlan({ rampStartDate: TODAY, rampStartG: 12 })];

    await renderInsights({ records: { plans, entries: [buildEntry({ fiberG: 12 })] } });

    expect(screen.getByLabelText("days at goal: 100%")).toBeOnTheScreen();
    expect(screen.getByLabelText("days in range: 0%")).toBeOnTheScreen();
  });

  it("list the top sources", async () => {
    await renderInsights({ records: TWO_WEEKS_OF_RECORDS });

    expect(screen.getByLabelText("Beans: 20 g, 40% of your fiber")).toBeOnTheScreen();
  });
});

describe("the charts", () => {
  it("each have a spoken summary", async () => {
    await renderInsights({ records: TWO_WEEKS_OF_RECORDS });

    expect(screen.getAllByRole("slider").map(({ props }) => props["aria-label"])).toEqual([
      "Fiber chart. 1 of 2 days in range, averaging 25 g a day. Your range is 22 to 32 g.",
      "Comfort chart. 1 check-in, averaging 50 out of 100.",
      "Stool type chart. 1 of 2 in types 3–5. Type 4: 1 stool. Type 6: 1 stool.",
    ]);
  });

  it("all show the values of a day selected in one", async () => {
    await renderInsights({ records: TWO_WEEKS_OF_RECORDS });

    await adjustSlider(/^Fiber chart/, "increment");

    expect(screen.getByText("Sat, Jan 9 · 30 g")).toBeOnTheScreen();
    expect(screen.getByText("Sat, Jan 9 · comfort 50")).toBeOnTheScreen();
    expect(getSlider(/^Stool type/)).toHaveAccessibilityValue({ text: "Sat, Jan 9 · types 4, 6" });
  });

  it("fill in from the empty state's button", async () => {
    await renderInsights();

    await logStool(3);

    expect(getSlider(/^Stool type chart. 1 of 1/)).toBeOnTheScreen();
  });
});

it("reads nothing while another tab is focused", async () => {
  const app = await renderInsights();
  await pressControl("tab", "Today");
  const getAllAsync = jest.spyOn(app.connection, "getAllAsync");
  const hasReadHistory = () => getAllAsync.mock.calls.some(([sql]) => sql.includes("rangeEntries"));

  await logStool(4);
  expect(hasReadHistory()).toBe(false);
  await pressControl("tab", "Insights");

  expect(hasReadHistory()).toBe(true);
});

it("offers a retry when the read fails", async () => {
  const app = await renderApp();
  jest.spyOn(app.connection, "getAllAsync").mockRejectedValueOnce(new Error("disk I/O error"));
  await pressControl("tab", "Insights");

  await pressButton("Try again");

  expect(screen.getByRole("heading", { name: "Fiber" })).toBeOnTheScreen();
});
