import * as fc from "fast-check";

import { computeFisherPValue } from "./statistics";

function computeBinomial(n, k) {
  let result = BigInt(k >= 0 && k <= n);
  for (let index = 1; index <= k && result > 0n; index += 1) {
    result = (result * BigInt(n - k + index)) / BigInt(index);
  }
  return result;
}

/** The definition of the test, in exact integers. */
function computeExactPValue(first, second) {
  const pooledCount = first.count + second.count;
  const weights = Array.from(
    { length: first.totalCount + 1 },
    (_, count) =>
      computeBinomial(first.totalCount, count) *
      computeBinomial(second.totalCount, pooledCount - count),
  );
  const sumWeights = (values) => Number(values.reduce((total, value) => total + value, 0n));
  return (
    sumWeights(weights.filter((weight) => weight <= weights[first.count])) / sumWeights(weights)
  );
}

const arbitraryProportion = fc
  .integer({ min: 1, max: 180 })
  .chain((totalCount) => fc.nat(totalCount).map((count) => ({ count, totalCount })));

it.each([
  [3, 4, 1, 4, 34 / 70],
  [4, 4, 0, 4, 2 / 70],
  [2, 4, 2, 4, 1],
  [0, 10, 0, 5, 1],
])("gives %d of %d against %d of %d a p-value of %f", (a, aTotal, b, bTotal, expectedPValue) => {
  expect(
    computeFisherPValue({ count: a, totalCount: aTotal }, { count: b, totalCount: bTotal }),
  ).toBeCloseTo(expectedPValue, 10);
});

it("agrees with exact integer arithmetic", () => {
  fc.assert(
    fc.property(arbitraryProportion, arbitraryProportion, (first, second) => {
      expect(computeFisherPValue(first, second) / computeExactPValue(first, second)).toBeCloseTo(
        1,
        6,
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});
