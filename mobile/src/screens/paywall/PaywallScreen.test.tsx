import { screen } from '@testing-library/react-native';

import { billingWithoutStore } from '@/device/expo/billing';
import { Stack } from '@/navigation/Stack';

import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { PaywallScreen } from './PaywallScreen';

const OFFERS = [
  { id: 'pro_yearly', period: 'year', price: 30, formattedPrice: '$30' },
  { id: 'pro_monthly', period: 'month', price: 5, formattedPrice: '$5' },
];
const PRO_FIELDS = { isPro: true, proExpiresAt: '2099-01-01T00:00:00Z' };

function renderPaywall(billingOverrides = {}, params = {}) {
  const billing = { ...billingWithoutStore, getOffers: async () => OFFERS, ...billingOverrides };
  return renderWithAccount(
    <Stack.Navigator>
      <Stack.Screen name="Paywall" component={PaywallScreen} initialParams={params} />
    </Stack.Navigator>,
    { device: { billing } },
  );
}

test('the benefit that opened it is listed first', async () => {
  await renderPaywall({}, { benefit: 'actionCamera' });

  expect((await screen.findAllByRole('listitem'))[0]).toHaveTextContent(/Action-camera clips/);
});

test('loading offers show a skeleton', async () => {
  await renderPaywall({ getOffers: () => new Promise(() => undefined) });

  expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
});

test('a build without a store says that nothing is on sale', async () => {
  await renderPaywall(billingWithoutStore);

  expect(await screen.findByText(/aren’t on sale/)).toBeOnTheScreen();
});

test('offers that failed to load can be retried', async () => {
  await renderPaywall({
    getOffers: jest
      .fn()
      .mockRejectedValueOnce(new Error('store timeout'))
      .mockResolvedValue(OFFERS),
  });

  await pressButton('Retry');

  expect(await screen.findByText('Save 50%')).toBeOnTheScreen();
});

test('a cancelled purchase says that nothing was charged', async () => {
  await renderPaywall({ purchase: async () => ({ status: 'cancelled' }) });

  await pressButton(/^Subscribe/);

  expect(await screen.findByText(/weren’t charged/)).toBeOnTheScreen();
});

test('a failed purchase shows an error', async () => {
  await renderPaywall({ purchase: () => Promise.reject(new Error('store timeout')) });

  await pressButton(/^Subscribe/);

  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
});

test('restoring without a store reads Pro from the server', async () => {
  const { server } = await renderPaywall(billingWithoutStore);
  server.user = { ...server.user, ...PRO_FIELDS };

  await pressButton('Restore purchases');

  expect(await screen.findByText(/You’re Pro/)).toBeOnTheScreen();
});

test('a receipt of another account is explained', async () => {
  const { server } = await renderPaywall({ restore: async () => 'receipt' });
  server.setRoute('POST /billing/receipts', () => createErrorResponse(409, 'receipt_in_use'));

  await pressButton('Restore purchases');

  expect(await screen.findByText(/another Laydown account/)).toBeOnTheScreen();
});

test('a paid store subscription is submitted instead of purchased again', async () => {
  const purchase = jest.fn();
  const { server } = await renderPaywall({
    purchase,
    isPro: async () => true,
    restore: async () => 'receipt',
  });
  server.user = { ...server.user, ...PRO_FIELDS };
  server.setRoute('POST /billing/receipts', () => Response.json(server.user));

  await pressButton(/^Subscribe/);
  await screen.findByText(/You’re Pro/);

  expect(purchase).not.toHaveBeenCalled();
});
