import { buildLakeRecord } from '../../test/builders';
import { canAddLake, isLakeLocked } from './lakeAccess';

const activeLake = buildLakeRecord();
const otherLake = buildLakeRecord({ isActive: false });

test.each([
  { lakes: [], isPro: false, expected: true },
  { lakes: [activeLake], isPro: false, expected: false },
  { lakes: [activeLake, otherLake], isPro: true, expected: true },
])('canAddLake with $lakes.length lakes and isPro $isPro', ({ lakes, isPro, expected }) => {
  expect(canAddLake(lakes, isPro)).toBe(expected);
});

describe('isLakeLocked', () => {
  test('locks an inactive lake after a downgrade', () => {
    expect(isLakeLocked(otherLake, [activeLake, otherLake], false)).toBe(true);
  });

  test('leaves the active lake usable after a downgrade', () => {
    expect(isLakeLocked(activeLake, [activeLake, otherLake], false)).toBe(false);
  });

  test('locks nothing for a Pro user', () => {
    expect(isLakeLocked(otherLake, [activeLake, otherLake], true)).toBe(false);
  });

  test('lets a free user leave a refused lake for the accepted one', () => {
    const refusedLake = buildLakeRecord({ syncErrorCode: 'lake_limit' });

    expect(isLakeLocked(otherLake, [refusedLake, otherLake], false)).toBe(false);
  });
});
