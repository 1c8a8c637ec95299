import { buildAnswers } from "@test/helpers/builders";

import { profileFormSchema, toProfileFormValues } from "./profileForm";

const parseForm = (values) =>
  profileFormSchema.safeParse({ ...toProfileFormValues(buildAnswers()), ...values });

it.each([
  ["age", " 13 ", 13],
  ["age", "120", 120],
  ["baselineG", "", null],
  ["baselineG", "  ", null],
  ["baselineG", "0", 0],
  ["baselineG", "12,5", 12.5],
])("reads %s %j as %s", (name, text, expected) => {
  expect(parseForm({ [name]: text }).data[name]).toBe(expected);
});

it.each([
  ["age", "12", "Enter 13 to 120 years."],
  ["age", "121", "Enter 13 to 120 years."],
  ["age", "30.5", "Use a whole number."],
  ["baselineG", "101", "Enter 0 to 100 g."],
  ["gutSensitive", null, "Choose the closer answer."],
])("refuses %s %j", (name, value, expectedMessage) => {
  expect(parseForm({ [name]: value }).error.issues).toMatchObject([
    { path: [name], message: expectedMessage },
  ]);
});

it("returns stored answers unchanged when nothing is edited", () => {
  const answers = buildAnswers({ goals: ["regularity"], gutSensitive: true, baselineG: 14.5 });

  expect(profileFormSchema.parse(toProfileFormValues(answers))).toEqual(answers);
});
