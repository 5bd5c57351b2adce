import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { saveCatch } from '@/stores/catchActions';
import { setUnits } from '@/stores/preferenceActions';

import { buildCatchInput } from '../../test/builders';
import { createAppWrapper } from '../../test/renderWithAccount';
import { openTestAccount } from '../../test/testAccount';
import { useDatabaseQuery } from './useDatabaseQuery';

async function renderCatchIds(app) {
  const read = jest.fn((reader) => reader.getRows('SELECT id FROM catches'));
  const { result } = await renderHook(
    () => useDatabaseQuery({ queryKey: ['catchIds'], tables: ['catches'], read }).data,
    { wrapper: createAppWrapper(app) },
  );
  await waitFor(() => expect(result.current).toBeDefined());
  return { read, result };
}

afterEach(() => onlineManager.setOnline(true));

test('reads again after a change to its table', async () => {
  const app = await openTestAccount();
  const { result } = await renderCatchIds(app);

  await act(() => saveCatch(app.account, { catch: buildCatchInput() }));

  await waitFor(() => expect(result.current).toHaveLength(1));
});

test('ignores a change to another table', async () => {
  const app = await openTestAccount();
  const { read } = await renderCatchIds(app);

  await act(async () => {
    await setUnits(app.account, 'metric');
    await app.account.sync.waitUntilIdle();
  });

  expect(read).toHaveBeenCalledTimes(1);
});

test('reads while React Query considers the device offline', async () => {
  const app = await openTestAccount({ catches: [buildCatchInput()], isOnline: false });
  onlineManager.setOnline(false);

  const { result } = await renderCatchIds(app);

  expect(result.current).toHaveLength(1);
});
