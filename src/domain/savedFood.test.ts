import { buildFood, NOW } from "@test/helpers/builders";

import { listServings } from "./portion";
import { createFoodRecord, getCorrectedFood, getDefaultPortion } from "./savedFood";

const CUP = { label: "1 cup", grams: 150, fiberG: 6 };
const SPOON = { label: "1 tbsp", grams: 15, fiberG: 0.6 };

it("scales a correction to every serving with a weight", () => {
  const food = getCorrectedFood({
    food: buildFood({ servings: [CUP, SPOON] }),
    correction: { ...CUP, fiberG: 15 },
  });

  expect(listServings(food).map(({ fiberG }) => fiberG)).toEqual([15, 1.5, 10]);
});

it("applies a correction to a serving without a weight", () => {
  const bowl = { label: "1 bowl", grams: null, fiberG: null };
  const food = getCorrectedFood({
    food: buildFood({ fiberPer100g: null, servings: [bowl] }),
    correction: { ...bowl, fiberG: 4 },
  });

  expect(listServings(food)).toEqual([{ ...bowl, fiberG: 4 }]);
});

it("defaults to one of the first serving", () => {
  const record = createFoodRecord(buildFood({ servings: [CUP, SPOON] }));

  expect(getDefaultPortion(record)).toEqual({ serving: CUP, count: 1 });
});

it("defaults to the last portion with the corrected fiber", () => {
  const record = {
    food: buildFood({ servings: [CUP, SPOON] }),
    correction: { ...CUP, fiberG: 15 },
    lastUse: { usedAt: NOW.toISOString(), portion: { serving: SPOON, count: 3 } },
  };

  expect(getDefaultPortion(record)).toEqual({ serving: { ...SPOON, fiberG: 1.5 }, count: 3 });
});
