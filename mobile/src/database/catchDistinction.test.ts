import type { CatchInput } from '@/types/records';

import { buildCatchInput } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { getCatchDistinction } from './catchDistinction';

test.each<[string, Partial<CatchInput>[], string]>([
  ['no other weighed fish', [{}], 'none'],
  ['a lighter fish', [{ weightLb: 3 }], 'personalBest'],
  ['an equal fish', [{ weightLb: 5 }], 'none'],
  [
    'a heavier fish of another species',
    [{ weightLb: 3 }, { weightLb: 9, species: 'pike' }],
    'personalBest',
  ],
  [
    'a heavier fish a year before',
    [{ weightLb: 3 }, { weightLb: 9, caughtAt: '2025-04-10T14:00:00Z' }],
    'seasonBest',
  ],
])('ranks a 5 lb bass beside %s', async (_name, others, expected) => {
  const record = buildCatchInput({ weightLb: 5 });
  const { account } = await openTestAccount({ catches: [record, ...others.map(buildCatchInput)] });
  expect(await getCatchDistinction(account.database, record)).toBe(expected);
});
