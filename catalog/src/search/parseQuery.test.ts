import { normalizeQuery } from "./parseQuery.ts";

it.each([
  ["  Wendy’s   CHILI ", "wendys chili"],
  ["Crème brûlée!", "creme brulee"],
  ["half-and-half", "half and half"],
  ["2% milk", "2 milk"],
  ["豆腐", "豆腐"],
])("normalizes %j as %j", (text, expected) => {
  expect(normalizeQuery(text)).toBe(expected);
});

it.each(["", "  ", "%_\\'\"", "🍌", "\u0000", "\ud83c"])(
  "finds nothing searchable in %j",
  (text) => {
    expect(normalizeQuery(text)).toBe("");
  },
);
