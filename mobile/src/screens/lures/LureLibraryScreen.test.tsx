import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { PlanStack } from '../../../test/PlanStack';
import { renderWithAccount } from '../../../test/renderWithAccount';

function renderOfflineLibrary() {
  return renderWithAccount(<PlanStack initialRouteName="LureLibrary" />, { isOnline: false });
}

async function toggleConfidenceBait(lureName: string, expectedChecked: boolean) {
  const name = `Confidence bait: ${lureName}`;
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
  await screen.findByRole('checkbox', { name, checked: expectedChecked });
}

test('a category lists only its lures', async () => {
  await renderOfflineLibrary();

  await fireEvent.press(screen.getByRole('radio', { name: 'Finesse' }));

  expect(await screen.findByText('Ned rig')).toBeOnTheScreen();
  expect(screen.queryByText('Spinnerbait')).toBeNull();
});

test('the confidence filter lists only starred lures', async () => {
  await renderOfflineLibrary();
  await toggleConfidenceBait('Ned rig', true);

  await fireEvent.press(screen.getByRole('radio', { name: 'Confidence' }));

  expect(await screen.findByText('Ned rig')).toBeOnTheScreen();
  expect(screen.queryByText('Spinnerbait')).toBeNull();
});

test('a second tap removes the star', async () => {
  const { account } = await renderOfflineLibrary();

  await toggleConfidenceBait('Ned rig', true);
  await toggleConfidenceBait('Ned rig', false);

  expect(account.snapshot.getState().confidenceBaits).toEqual([]);
});

test('the confidence filter explains itself when nothing is starred', async () => {
  await renderOfflineLibrary();

  await fireEvent.press(screen.getByRole('radio', { name: 'Confidence' }));

  expect(await screen.findByText('No confidence baits yet')).toBeOnTheScreen();
});

test('"Show all lures" clears a search without matches', async () => {
  await renderOfflineLibrary();
  await fireEvent.changeText(screen.getByLabelText('Search lures or retrieves'), 'dynamite');

  await pressButton('Show all lures');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
});

test('a swatch on the detail screen says when to use its color', async () => {
  await renderOfflineLibrary();
  await pressButton('Spinnerbait');

  await pressControl('radio', 'Black and blue');

  expect(screen.getByText('For muddy water')).toBeOnTheScreen();
});
