import { buildCatchInput } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { deleteCatches } from './catchActions';
import { importCatches } from './catchImport';

async function listCatchIds({ database }) {
  const rows = await database.getRows('SELECT id FROM catches WHERE deleted_at_ms IS NULL');
  return rows.map((row) => row.id);
}

test('undoing an import keeps a catch that existed before it', async () => {
  const existing = buildCatchInput();
  const { account } = await openTestAccount({ catches: [existing] });
  const addedIds = await importCatches(account, { catches: [existing, buildCatchInput()] });

  await deleteCatches(account, addedIds);

  expect(await listCatchIds(account)).toEqual([existing.id]);
});

test('an undone import can be repeated', async () => {
  const { account } = await openTestAccount();
  const catches = [buildCatchInput()];
  await deleteCatches(account, await importCatches(account, { catches }));

  await importCatches(account, { catches });

  expect(await listCatchIds(account)).toEqual([catches[0].id]);
});

test('an import that fails after its first batch adds nothing', async () => {
  const { account } = await openTestAccount();
  const catches = Array.from({ length: 1000 }, () => buildCatchInput());

  await expect(
    importCatches(account, { catches: [...catches, buildCatchInput({ species: null })] }),
  ).rejects.toThrow('NOT NULL');

  expect(await listCatchIds(account)).toEqual([]);
});
