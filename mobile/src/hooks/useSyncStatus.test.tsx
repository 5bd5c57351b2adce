import { renderHook } from '@testing-library/react-native';

import { saveCatch } from '@/stores/catchActions';

import { buildCatchInput } from '../../test/builders';
import { createAppWrapper } from '../../test/renderWithAccount';
import { openTestAccount } from '../../test/testAccount';
import { pickPhoto } from '../../test/testMedia';
import { useSyncStatus } from './useSyncStatus';

test('an edited catch with a photo counts as two unsynced items', async () => {
  const app = await openTestAccount({ isOnline: false });
  const input = buildCatchInput();
  await saveCatch(app.account, { catch: input, addedMedia: [await pickPhoto(app)] });
  await saveCatch(app.account, { catch: { ...input, weightLb: 3 } });

  const { result } = await renderHook(useSyncStatus, { wrapper: createAppWrapper(app) });

  expect(result.current).toMatchObject({ phase: 'offline', unsyncedCount: 2 });
});
