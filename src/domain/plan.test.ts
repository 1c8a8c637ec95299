import { buildAnswers, TODAY } from "@test/helpers/builders";

import { addDays } from "./dates";
import {
  computeDailyGoal,
  computeFill,
  createPlan,
  formatRange,
  getPlanForDate,
  isInRange,
  listRemainingRampSteps,
} from "./plan";

const createPlanFor = (overrides, date = TODAY) => createPlan(buildAnswers(overrides), date);

describe("target", () => {
  it.each([
    ["female", 50, "omnivore", 25],
    ["female", 51, "omnivore", 21],
    ["male", 50, "omnivore", 38],
    ["male", 51, "omnivore", 30],
    ["other", 13, "other", 28],
    ["unstated", 120, "omnivore", 28],
    ["female", 30, "vegetarian", 28],
    ["male", 51, "vegan", 33],
  ])("of %s, %d, %s is %d g", (gender, age, diet, expectedG) => {
    expect(createPlanFor({ gender, age, diet }).targetG).toBe(expectedG);
  });

  it("is capped at 40 g, and the range is not", () => {
    const plan = createPlanFor({ gender: "male", diet: "vegan" });

    expect([plan.targetG, formatRange(plan)]).toEqual([40, "37–47"]);
  });

  it("does not depend on health goals", () => {
    expect(createPlanFor({ goals: ["regularity", "lessBloating"] })).toEqual(createPlanFor({}));
  });
});

describe("ramp toward a 25 g target", () => {
  it.each([
    [false, null, null],
    [true, null, 12],
    [false, 0, 10],
    [true, 0, 10],
    [false, 16.9, 16.9],
    [false, 17, null],
    [true, 20, 20],
    [true, 25, null],
    [true, 40, null],
  ])("with sensitivity %s and baseline %s starts at %s", (gutSensitive, baselineG, expectedG) => {
    expect(createPlanFor({ gutSensitive, baselineG }).rampStartG).toBe(expectedG);
  });

  it.each([
    ["2027-02-01", 12],
    ["2027-03-13", 12],
    ["2027-03-14", 14],
    ["2027-03-21", 16],
    ["2027-04-24", 24],
    ["2027-04-25", 25],
    ["2030-01-01", 25],
  ])("from 12 g on 2027-03-07 gives on %s a goal of %d g", (date, expectedG) => {
    const plan = createPlanFor({ gutSensitive: true }, "2027-03-07");

    expect(computeDailyGoal(plan, date)).toBe(expectedG);
  });

  it("leaves the range unchanged", () => {
    expect(formatRange(createPlanFor({ gutSensitive: true }))).toBe("22–32");
  });

  it("lists the remaining steps, the last one cut to the target", () => {
    const plan = createPlanFor({ gutSensitive: true, baselineG: 20 }, "2027-03-07");

    expect(listRemainingRampSteps(plan, "2027-03-15")).toEqual([
      { date: "2027-03-21", goalG: 24 },
      { date: "2027-03-28", goalG: 25 },
    ]);
  });
});

describe("a profile edit", () => {
  const START_DATE = addDays(TODAY, -14);

  function createEditedPlan(original, changes) {
    const answers = buildAnswers(original);
    const previous = { answers, plan: createPlan(answers, START_DATE) };
    return createPlan({ ...answers, ...changes }, TODAY, previous);
  }

  it("starts a ramp that newly applies", () => {
    const plan = createEditedPlan({ gender: "other", baselineG: 21 }, { diet: "vegan" });

    expect(plan).toMatchObject({ rampStartDate: TODAY, rampStartG: 21 });
  });

  it("continues the ramp when only the target changes", () => {
    const plan = createEditedPlan({ gutSensitive: true }, { diet: "vegan" });

    expect(computeDailyGoal(plan, TODAY)).toBe(16);
  });

  it.each([{ baselineG: 13 }, { gutSensitive: false }])("of %o restarts the ramp", (changes) => {
    const plan = createEditedPlan({ gutSensitive: true, baselineG: 12 }, changes);

    expect(plan.rampStartDate).toBe(TODAY);
  });

  it("ends a ramp that no longer applies", () => {
    const plan = createEditedPlan({ gutSensitive: true }, { gutSensitive: false });

    expect(computeDailyGoal(plan, TODAY)).toBe(25);
  });
});

describe("plan history", () => {
  const plans = [createPlanFor({}), createPlanFor({ gender: "male" }, addDays(TODAY, 1))];

  it.each([
    [-30, true],
    [0, true],
    [1, false],
  ])("judges 24 g at day offset %d by the plan then in force", (dayOffset, expected) => {
    expect(isInRange(getPlanForDate(plans, addDays(TODAY, dayOffset)), 24)).toBe(expected);
  });
});

it.each([
  [21.9, false],
  [22, true],
  [32, true],
  [32.1, false],
])("isInRange of %d g in 22–32 g is %s", (totalG, expected) => {
  expect(isInRange(createPlanFor({}), totalG)).toBe(expected);
});

it.each([
  [0, 0],
  [6.5, 0.26],
  [40, 1],
])("computeFill of %d g toward 25 g is %d", (totalG, expected) => {
  expect(computeFill(totalG, 25)).toBe(expected);
});
