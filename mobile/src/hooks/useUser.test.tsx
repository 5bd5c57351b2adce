import { act, renderHook } from '@testing-library/react-native';

import { createAppWrapper } from '../../test/renderWithAccount';
import { openTestAccount } from '../../test/testAccount';
import { useIsPro } from './useUser';

test('Pro expires without a connection', async () => {
  const proExpiresAt = '2026-04-11T00:00:00Z';
  const app = await openTestAccount({ user: { isPro: true, proExpiresAt }, isOnline: false });
  const { result } = await renderHook(useIsPro, { wrapper: createAppWrapper(app) });
  expect(result.current).toBe(true);

  app.device.clock.setTimeMs(Date.parse(proExpiresAt));
  await act(() => app.device.lifecycle.setForeground(true));

  expect(result.current).toBe(false);
});
