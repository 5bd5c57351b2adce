import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { billingWithoutStore } from '@/device/expo/billing';

import { buildUser } from '../../test/builders';
import { buildFix } from '../../test/catchLoggingFixtures';
import { createErrorResponse } from '../../test/fakeServer';
import { pressButton, pressControl } from '../../test/interactions';
import { TEST_LAKE } from '../../test/renderCatchLogging';
import { openTestAccount } from '../../test/testAccount';

const OFFER = { id: 'pro_yearly', period: 'year', price: 30, formattedPrice: '$30' };

async function openAppOnTab(name) {
  const billing = { ...billingWithoutStore, getOffers: async () => [OFFER] };
  const app = await openTestAccount({ lakes: [TEST_LAKE], device: { billing } });
  await render(<App device={app.device} sessionStore={app.sessionStore} />);
  await fireEvent.press(await screen.findByRole('tab', { name }));
  await act(() => app.device.location.emitFix(buildFix()));
  return app;
}

describe('sign-out', () => {
  test('removes the account’s toast', async () => {
    const { sessionStore } = await openAppOnTab('Map');
    await pressButton('Quick log');
    await screen.findByText('Undo');

    await act(() => sessionStore.getState().signOut());

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('shows the next account no draft of the previous one', async () => {
    const { server, sessionStore } = await openAppOnTab('Map');
    await pressButton('Log catch');
    await fireEvent.changeText(await screen.findByLabelText('Weight'), '7');
    await act(() => sessionStore.getState().signOut());
    server.user = buildUser({ id: 'second-user', email: 'second@example.com' });

    await act(() => sessionStore.getState().verifyCode(server.user.email, '123456'));

    await screen.findByLabelText('Lake name');
    expect(screen.queryByLabelText('Weight')).not.toBeOnTheScreen();
  });
});

describe('an expired token', () => {
  test('is replaced from Plan, which then shows again', async () => {
    const { server } = await openAppOnTab('Plan');
    server.setRoute('POST /plans', () => createErrorResponse(401, 'unauthorized'));
    await pressButton('Generate plan, 5 of 5 left');

    await signInAgain();

    expect(await screen.findByRole('button', { name: /^Generate plan/ })).toBeOnTheScreen();
    expect(screen.queryByText(/sign-in expired|Couldn’t make your plan/)).not.toBeOnTheScreen();
  });

  test('blocks a purchase', async () => {
    await openPaywallWithExpiredToken();

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  });

  test('is replaced from the Paywall, which then shows again', async () => {
    await openPaywallWithExpiredToken();

    await signInAgain();

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeEnabled();
  });

  async function openPaywallWithExpiredToken() {
    const { account } = await openAppOnTab('Lakes');
    await act(() => account.api.credentials.setState({ token: undefined }));
    await pressButton('Add lake');
  }

  async function signInAgain() {
    await pressButton('Sign in again');
    await pressButton('Send my code');
    await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
  }
});

test('an upgrade that began with Add lake continues to the lake form', async () => {
  const { server } = await openAppOnTab('Lakes');
  await pressButton('Add lake');
  server.user = { ...server.user, isPro: true };

  await pressButton('Restore purchases');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Lake name')).toBeOnTheScreen();
});

test('the Map’s next step opens today, whichever day Plan showed last', async () => {
  await openAppOnTab('Plan');
  await pressControl('radio', 'Sat 11');
  await fireEvent.press(screen.getByRole('tab', { name: 'Map' }));

  await fireEvent.press(await screen.findByText('Plan today'));

  expect(await screen.findByRole('radio', { name: 'Today' })).toBeChecked();
});
