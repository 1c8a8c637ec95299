import { buildPlan } from "@test/helpers/builders";

import { getProgressNote } from "./getProgressNote";

const getNoteText = (progress) =>
  getProgressNote({ goalG: 25, plan: buildPlan(), goals: [], isToday: true, ...progress }).text;

it.each([
  [0, "a fresh page"],
  [17.9, "7.1 g to go"],
  [25, "goal reached"],
  [32, "goal reached"],
  [32.1, "plenty today"],
])("notes %d g as %j", (totalG, expected) => {
  expect(getNoteText({ totalG })).toContain(expected);
});

it("words the note by the health goal", () => {
  expect(getNoteText({ totalG: 5, goals: ["lessBloating"] })).toBe("20 g to go,\ngently does it");
});
