/** Caches every result for the lifetime of the returned function. */
export function memoize<Input, Result>(
  computeResult: (input: Input) => Result,
  getKey: (input: Input) => string = String,
): (input: Input) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    const key = getKey(input);
    if (!results.has(key)) {
      results.set(key, computeResult(input));
    }
    return results.get(key) as Result;
  };
}

/** Creates one value per owner object on first use. The value is collected with its owner. */
export function memoizeByOwner<Owner extends object, Value>(
  createValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return (owner) => {
    const value = values.get(owner) ?? createValue(owner);
    values.set(owner, value);
    return value;
  };
}
