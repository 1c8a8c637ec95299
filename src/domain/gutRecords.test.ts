import { computeComfortScore, NEUTRAL_LEVELS, normalizeNote, rateGutDay } from "./gutRecords";

it.each([
  [{ gas: 0, bloating: 0, energy: 4 }, 100, "good"],
  [{ gas: 1, bloating: 1, energy: 2 }, 67, "good"],
  [{ gas: 1, bloating: 2, energy: 2 }, 58, "neutral"],
  [NEUTRAL_LEVELS, 50, "neutral"],
  [{ gas: 3, bloating: 2, energy: 2 }, 42, "neutral"],
  [{ gas: 3, bloating: 3, energy: 2 }, 33, "bad"],
  [{ gas: 4, bloating: 4, energy: 0 }, 0, "bad"],
])("scores %j as %d, which is %s", (levels, expectedScore, expectedRating) => {
  expect(computeComfortScore(levels)).toBe(expectedScore);
  expect(rateGutDay(levels, [])).toBe(expectedRating);
});

it.each([
  [[], "neutral"],
  [[3], "good"],
  [[5], "good"],
  [[2], "bad"],
  [[6], "bad"],
  [[4, 1], "neutral"],
  [[1, 4, 7], "bad"],
  [[3, 5, 7], "good"],
])("rates a day with stool types %j as %s", (bristolTypes, expectedRating) => {
  expect(rateGutDay(null, bristolTypes)).toBe(expectedRating);
});

it.each([
  [{ gas: 1, bloating: 0, energy: 3 }, [1]],
  [{ gas: 4, bloating: 4, energy: 0 }, [4]],
])("rates a day that is both good and bad as bad: %j with %j", (levels, bristolTypes) => {
  expect(rateGutDay(levels, bristolTypes)).toBe("bad");
});

it.each([
  [" long walk ", "long walk"],
  [" \n", null],
])("stores the note %j as %j", (text, expectedNote) => {
  expect(normalizeNote(text)).toBe(expectedNote);
});
