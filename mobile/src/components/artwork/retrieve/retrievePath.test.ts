import { createRetrievePath, SURFACE_Y } from './retrievePath';

test('a surface retrieve ends on the surface', () => {
  const path = createRetrievePath({ motion: 'walk', waterColumn: 'surface', cover: 'open' });

  expect(path.arrow.y).toBe(SURFACE_Y);
});

test('a shallow rip stays under the surface', () => {
  const path = createRetrievePath({
    motion: 'rip_and_fall',
    waterColumn: 'shallow',
    cover: 'grass',
  });

  expect(path.pauses[0]?.y).toBeGreaterThan(SURFACE_Y);
});

test('a deflection pauses above the cover', () => {
  const path = createRetrievePath({ motion: 'deflect', waterColumn: 'shallow', cover: 'wood' });

  expect(path.pauses[0]?.y).toBeLessThan(path.coverTopY);
});

test('a steady retrieve has no pause', () => {
  const path = createRetrievePath({ motion: 'steady', waterColumn: 'middle', cover: 'open' });

  expect(path.pauses).toEqual([]);
});
