import { FIBER_FIELD_RULES, parseNumberField } from "./numberField";

it.each([
  ["6,5", 6.5],
  ["6.5", 6.5],
  [" 6.5 ", 6.5],
  [".5", 0.5],
  ["0", 0],
  ["6.", 6],
  ["6.50", 6.5],
  ["6.5 g", 6.5],
  ["６．５", 6.5],
  ["100", 100],
])("parses %j as %d", (text, expected) => {
  expect(parseNumberField(text, FIBER_FIELD_RULES)).toEqual({ value: expected });
});

it.each([
  ["", "Enter the grams of fiber."],
  ["  ", "Enter the grams of fiber."],
  ["6.55", "Use one decimal place at most."],
  ["1,000", "Use one decimal place at most."],
  ["101", "Enter 0 to 100 g."],
  ["-1", "The number can't be negative."],
  ["1e2", "Use digits only, like 6.5."],
  [".", "Use digits only, like 6.5."],
  ["6 mg", "Use digits only, like 6.5."],
])("rejects %j with a message that names the cause", (text, expected) => {
  expect(parseNumberField(text, FIBER_FIELD_RULES)).toEqual({ error: expected });
});

it("rejects a fraction in a whole-number field", () => {
  const rules = { ...FIBER_FIELD_RULES, allowsDecimal: false };

  expect(parseNumberField("30.5", rules)).toEqual({ error: "Use a whole number." });
});
