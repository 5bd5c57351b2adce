import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildLakeInput } from '../test/builders';
import { launchTestApp, openTestAccount } from '../test/testAccount';
import { launchApp, terminateApp } from '../test/testSession';
import { App } from './App';

async function relaunchApp(options) {
  const { device, sessionStore } = await openTestAccount({ lakes: [buildLakeInput()], ...options });
  await terminateApp(sessionStore);
  await render(<App device={device} sessionStore={await launchApp(device)} />);
}

test('a signed-out launch opens Sign-in', async () => {
  const { device, sessionStore } = await launchTestApp();

  await render(<App device={device} sessionStore={sessionStore} />);

  expect(await screen.findByRole('button', { name: 'Send my code' })).toBeOnTheScreen();
});

test('a signed-in launch without a connection opens the Map', async () => {
  await relaunchApp({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Log catch' })).toBeOnTheScreen();
});

test('the app reloads after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const MapView = jest.fn(() => {
    throw new Error('render failure');
  });
  await relaunchApp({ device: { MapView } });
  await fireEvent(await screen.findByTestId('map-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  const reloadButton = await screen.findByRole('button', { name: 'Reload Laydown' });
  consoleError.mockRestore();
  MapView.mockImplementation(() => null);

  await fireEvent.press(reloadButton);

  expect(await screen.findByRole('button', { name: 'Log catch' })).toBeOnTheScreen();
});
