/** Caches every result for the lifetime of the returned function. */
export function memoize<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => string = String,
): (input: Input) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    const key = getKey(input);
    if (!results.has(key)) {
      results.set(key, compute(input));
    }
    return results.get(key) as Result;
  };
}
