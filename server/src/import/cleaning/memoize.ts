const MAX_CACHE_SIZE = 20_000;

/** Caches the results of `format` in bounded memory. Brands and labels repeat across products. */
export function memoize<Result extends string | null>(
  format: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cached = cache.get(text);
    if (cached !== undefined) return cached;
    if (cache.size === MAX_CACHE_SIZE) cache.clear();
    const result = format(text);
    cache.set(text, result);
    return result;
  };
}
