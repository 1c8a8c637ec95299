export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `null` for no values. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns `count` as a whole percentage of `totalCount`, or `null` when `totalCount` is 0. */
export function computePercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.round((100 * count) / totalCount);
}

/** Equally probable tables must compare as equal despite floating-point error. */
const LOG_PROBABILITY_TOLERANCE = 1e-7;

function computeLogBinomial(n: number, k: number): number {
  let result = 0;
  for (let index = 1; index <= k; index += 1) result += Math.log((n - k + index) / index);
  return result;
}

export interface Proportion {
  count: number;
  totalCount: number;
}

/**
 * Returns the two-sided p-value of Fisher's exact test for two proportions: the total probability
 * of the tables with the same margins that are no more probable than the observed one.
 */
export function computeFisherPValue(first: Proportion, second: Proportion): number {
  const pooledCount = first.count + second.count;
  const logTableCount = computeLogBinomial(first.totalCount + second.totalCount, pooledCount);
  const computeLogProbability = (count: number) =>
    computeLogBinomial(first.totalCount, count) +
    computeLogBinomial(second.totalCount, pooledCount - count) -
    logTableCount;

  const limit = computeLogProbability(first.count) + LOG_PROBABILITY_TOLERANCE;
  const minCount = Math.max(0, pooledCount - second.totalCount);
  const maxCount = Math.min(first.totalCount, pooledCount);
  let logProbability = computeLogProbability(minCount);
  let pValue = 0;
  for (let count = minCount; count <= maxCount; count += 1) {
    if (logProbability <= limit) pValue += Math.exp(logProbability);
    // The ratio of consecutive hypergeometric probabilities keeps the loop linear.
    logProbability += Math.log(
      ((first.totalCount - count) * (pooledCount - count)) /
        ((count + 1) * (second.totalCount - pooledCount + count + 1)),
    );
  }
  return Math.min(pValue, 1);
}
