import { findMatchRanges } from "./findMatchRanges.ts";

it.each([
  ["beans black", "Black beans, cooked", ["Black", "beans"]],
  ["sweet pot", "Sweet potato, baked", ["Sweet", "potato"]],
  ["creme brulee", "🍮 Crème brûlée", ["Crème", "brûlée"]],
  ["wendys", "Wendy’s chili", ["Wendy’s"]],
  ["raspberry", "Raspberries", ["Raspberries"]],
  ["chick peas", "Chickpeas, canned", ["Chickpeas"]],
  ["brocoli", "Broccoli, raw", ["Broccoli"]],
  ["aubergine", "Eggplant, cooked", ["Eggplant"]],
  ["wheat", "Whole-wheat bread", ["wheat"]],
  ["pineapple", "Apple pie", []],
  ["?!", "Banana", []],
])("marks the words that %j matches in %j", (query, text, expected) => {
  const words = findMatchRanges(query, text).map(({ start, end }) => text.slice(start, end));

  expect(words).toEqual(expected);
});
