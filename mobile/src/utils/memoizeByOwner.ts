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
