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
