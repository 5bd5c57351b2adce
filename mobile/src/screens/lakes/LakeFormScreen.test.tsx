import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLakeInput } from '../../../test/builders';
import { pressButton, pressControl } from '../../../test/interactions';
import { layOutMaps, moveTestCamera } from '../../../test/mapEvents';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { LakeFormScreen } from './LakeFormScreen';
import { LakesScreen } from './LakesScreen';

const Stack = createNativeStackNavigator();

const LAKE_FORK = { lat: 32.83, lng: -95.57 };
const PRO_FIELDS = { clarity: 'stained', structureTags: ['grass'], notes: 'Launch at the dam.' };

async function renderLakes(options) {
  const app = await renderWithAccount(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={LakesScreen} />
      <Stack.Screen name="LakeForm" component={LakeFormScreen} />
    </Stack.Navigator>,
    options,
  );
  return { ...app, getLakes: () => app.account.snapshot.getState().lakes };
}

async function openNewLakeForm() {
  const app = await renderLakes();
  await pressButton('Add lake');
  return app;
}

async function fillForm(name) {
  await fireEvent.changeText(screen.getByLabelText('Lake name'), name);
  await layOutMaps();
  await moveTestCamera({ center: LAKE_FORK, zoom: 9 });
}

async function saveForm() {
  await pressButton('Save lake');
  await screen.findByRole('heading', { name: 'Lakes' });
}

describe('a new lake', () => {
  test('takes its region and time zone from the pin', async () => {
    const { getLakes } = await openNewLakeForm();

    await fillForm('  Lake Fork ');
    await saveForm();

    expect(getLakes()).toMatchObject([
      { name: 'Lake Fork', centerLat: 32.83, region: 'south_central', timeZone: 'America/Chicago' },
    ]);
  });

  test('starts at the angler’s position', async () => {
    const { device } = await openNewLakeForm();

    await act(() =>
      device.location.emitFix({ ...LAKE_FORK, timestampMs: device.clock.getTimeMs() }),
    );

    expect(await screen.findByRole('button', { name: 'Region: South Central' })).toBeVisible();
  });

  test('keeps a chosen region when the pin moves', async () => {
    const { getLakes } = await openNewLakeForm();
    await pressButton(/^Region/);
    await pressControl('radio', 'Midwest');

    await fillForm('Lake Fork');
    await saveForm();

    expect(getLakes()).toMatchObject([{ region: 'midwest' }]);
  });

  test.each([
    ['   ', 'Enter the lake’s name.'],
    ['x'.repeat(61), 'Keep the name to 60 characters.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await openNewLakeForm();

    await fillForm(name);
    await pressButton('Save lake');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('needs a pin', async () => {
    await openNewLakeForm();

    await pressButton('Save lake');

    expect(await screen.findByText('Drag the map to put the pin on your lake.')).toBeVisible();
  });

  test('stays in the form when the save fails', async () => {
    const { account } = await openNewLakeForm();
    await fillForm('Lake Fork');
    jest.spyOn(account.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

    await pressButton('Save lake');

    expect(await screen.findByText(/^Couldn’t save the lake/)).toBeVisible();
    expect(screen.getByLabelText('Lake name')).toHaveDisplayValue('Lake Fork');
  });

  test('is not discarded without a question', async () => {
    await openNewLakeForm();
    await fillForm('Lake Fork');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a saved lake', () => {
  test('takes a Pro user’s customization', async () => {
    const { getLakes } = await renderLakes({ isPro: true, lakes: [buildLakeInput()] });
    await pressButton('Edit Lake Guntersville');

    await pressControl('radio', 'Stained');
    await pressControl('checkbox', 'Grass');
    await fireEvent.changeText(screen.getByPlaceholderText(/^Ramps/), 'Launch at the dam.');
    await saveForm();

    expect(getLakes()).toMatchObject([PRO_FIELDS]);
  });

  test('keeps its Pro fields through a free user’s edit', async () => {
    const { getLakes } = await renderLakes({ lakes: [buildLakeInput(PRO_FIELDS)] });
    await pressButton('Edit Lake Guntersville');

    await fillForm('Big G');
    await saveForm();

    expect(getLakes()).toMatchObject([{ name: 'Big G', ...PRO_FIELDS }]);
  });

  test('shows a free user the customization locked', async () => {
    await renderLakes({ lakes: [buildLakeInput()] });

    await pressButton('Edit Lake Guntersville');

    expect(screen.getByRole('button', { name: 'Customize with Pro' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Stained' })).toBeNull();
  });

  test('is read-only after a downgrade unless it is active', async () => {
    await renderLakes({
      lakes: [buildLakeInput(), buildLakeInput({ name: 'Lake Fork', ...PRO_FIELDS })],
    });

    await pressButton('View Lake Fork');

    expect(screen.getByText('Launch at the dam.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save lake' })).toBeNull();
  });

  test('is deleted after a confirmation', async () => {
    const { getLakes } = await renderLakes({ lakes: [buildLakeInput()] });
    await pressButton('Edit Lake Guntersville');

    await pressButton('Delete lake');
    await pressButton('Delete');

    expect(await screen.findByText('Where do you fish?')).toBeVisible();
    expect(getLakes()).toEqual([]);
  });
});
