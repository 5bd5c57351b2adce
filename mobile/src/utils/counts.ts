// On Hermes, each toLocaleString call constructs a native formatter.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Examples: `1 catch`, `1,204 catches`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatCatchCount(count: number): string {
  return formatCount(count, 'catch', 'catches');
}

/** Example, with a `maxListedCount` of 2: `Jerkbait, Popper and 3 more`. */
export function formatNameList(names: string[], maxListedCount: number): string {
  const listedNames = names.slice(0, maxListedCount).join(', ');
  const unlistedCount = names.length - maxListedCount;
  return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
}
