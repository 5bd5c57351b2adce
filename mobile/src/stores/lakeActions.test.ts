import { getCatchRecord } from '@/database/catchRecords';

import { buildCatchInput, buildLakeInput } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { deleteLake, saveLake } from './lakeActions';

const FIRST_LAKE = buildLakeInput();
const SECOND_LAKE = buildLakeInput();

function getActiveLakeId(account) {
  return account.snapshot.getState().preferences.activeLakeId;
}

test('only the first lake becomes active by being saved', async () => {
  const { account } = await openTestAccount({ isPro: true });

  await saveLake(account, FIRST_LAKE);
  await saveLake(account, SECOND_LAKE);

  expect(getActiveLakeId(account)).toBe(FIRST_LAKE.id);
});

test('deleting the active lake activates another', async () => {
  const { account } = await openTestAccount({ lakes: [FIRST_LAKE, SECOND_LAKE] });

  await deleteLake(account, FIRST_LAKE.id);

  expect(getActiveLakeId(account)).toBe(SECOND_LAKE.id);
});

test('deleting a lake keeps its catches', async () => {
  const input = buildCatchInput({ lakeId: FIRST_LAKE.id });
  const { account } = await openTestAccount({ lakes: [FIRST_LAKE], catches: [input] });

  await deleteLake(account, FIRST_LAKE.id);

  expect(await getCatchRecord(account.database, input.id)).toMatchObject(input);
});
