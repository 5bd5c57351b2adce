interface Repetition {
  x: number;
  y: number;
  count: number;
  stepX: number;
  stepY?: number;
}

/** Returns path data that draws `relativePath` `count` times, from (x, y) onward. */
export function repeatPath(
  relativePath: string,
  { x, y, count, stepX, stepY = 0 }: Repetition,
): string {
  return Array.from(
    { length: count },
    (_, index) => `M${x + index * stepX} ${y + index * stepY}${relativePath}`,
  ).join('');
}
