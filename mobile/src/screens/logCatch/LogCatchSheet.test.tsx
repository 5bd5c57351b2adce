import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveCatch } from '@/stores/catchActions';
import { saveDraft } from '@/stores/catchDraft/catchDraftActions';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@/utils/time';

import { buildCatchInput, buildPlan } from '../../../test/builders';
import { BOAT_POSITION, buildFix, listSavedCatches } from '../../../test/catchLoggingFixtures';
import { pressButton } from '../../../test/interactions';
import { launchOnLake, saveOpenDraft, TEST_LAKE } from '../../../test/renderCatchLogging';
import { TEST_TIME } from '../../../test/standIns/createTestSystem';

const EARLIER_TIME = toIsoString(Date.parse(TEST_TIME) - HOUR_MS);
const TACKLE = { lureId: 'ned_rig', color: 'Black and blue', technique: 'Dragging' };

test('logs a catch with the last tackle in two taps', async () => {
  const { account } = await launchOnLake();
  await act(() =>
    saveCatch(account, { catch: buildCatchInput({ ...TACKLE, caughtAt: EARLIER_TIME }) }),
  );
  await pressButton('Log catch');
  await saveOpenDraft();
  const [saved] = await listSavedCatches(account);
  expect(saved).toMatchObject({ ...TACKLE, caughtAt: TEST_TIME, species: 'largemouth' });
});

test('attaches the lake, time zone and season', async () => {
  const { account } = await launchOnLake();
  await pressButton('Log catch');
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([
    { lakeId: TEST_LAKE.id, timeZone: 'America/Chicago', season: 'spawn' },
  ]);
});

test('keeps the time and position of the moment the sheet opened', async () => {
  const { account, device } = await launchOnLake();
  await pressButton('Log catch');
  await screen.findByText('GPS ±13 ft');
  device.clock.advanceTimeMs(5 * MINUTE_MS);
  await act(() => device.location.emitFix(buildFix(5 * MINUTE_MS, { lat: 34.5 })));
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([
    { ...BOAT_POSITION, caughtAt: TEST_TIME },
  ]);
});

test('brings back the color and technique of a recent lure', async () => {
  await launchOnLake({ catches: [buildCatchInput(TACKLE)] });
  await pressButton('Log catch');
  await pressButton('Lure: Choose');
  await screen.findByText('Recent');
  await fireEvent.press(screen.getByRole('radio', { name: 'Ned rig' }));
  expect(
    screen.getByLabelText('Color: Black and blue', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('offers the lures of the day’s plan with their color and technique', async () => {
  const plan = buildPlan({ lakeId: TEST_LAKE.id });
  const { lureId, color, technique } = plan.primary;
  const { account } = await launchOnLake({ plans: [plan] });
  await pressButton('Log catch');
  await pressButton('Lure: Choose');
  await screen.findByText('In your plan');
  await fireEvent.press(screen.getByRole('radio', { name: 'Spinnerbait' }));
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([{ lureId, color, technique }]);
});

test('shows the limit for an impossible weight and saves nothing', async () => {
  const { account } = await launchOnLake();
  await pressButton('Log catch');
  await fireEvent.changeText(await screen.findByLabelText('Weight'), '31.5');
  await pressButton('Save catch');
  expect(await screen.findByText('Enter a weight up to 25 lb.')).toBeOnTheScreen();
  expect(await listSavedCatches(account)).toEqual([]);
});

test('clears the weight’s error once the ounces are corrected', async () => {
  await launchOnLake();
  await pressButton('Log catch');
  await fireEvent.changeText(await screen.findByLabelText('Weight'), '4');
  await fireEvent.changeText(screen.getByLabelText('Ounces'), '18');
  await pressButton('Save catch');
  await screen.findByText('Enter fewer than 16 ounces.');
  await fireEvent.changeText(screen.getByLabelText('Ounces'), '8');
  expect(screen.queryByText('Enter fewer than 16 ounces.')).not.toBeOnTheScreen();
});

test('saves the fields under More', async () => {
  const { account } = await launchOnLake();
  await pressButton('Log catch');
  await pressButton('More');
  await fireEvent.changeText(screen.getByLabelText('Time'), EARLIER_TIME);
  await fireEvent.changeText(screen.getByLabelText('Water temp'), '68');
  await fireEvent.changeText(screen.getByLabelText('Depth'), '6');
  await fireEvent.changeText(screen.getByLabelText('Notes'), 'Shady side ');
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([
    { caughtAt: EARLIER_TIME, waterTempC: 20, depthFt: 6, notes: 'Shady side' },
  ]);
});

test('names the culled fish in the toast', async () => {
  const catches = [2.1, 2.45, 3, 3.2, 4.05].map((weightLb) =>
    buildCatchInput({ weightLb, lakeId: TEST_LAKE.id, caughtAt: EARLIER_TIME }),
  );
  await launchOnLake({ catches });
  await pressButton('Log catch');
  await fireEvent.changeText(await screen.findByLabelText('Weight'), '2.6');
  await saveOpenDraft();
  expect(screen.getByText(/2\.10.*15\.30/)).toBeOnTheScreen();
});

test('keeps the draft after a full disk, so that a second save succeeds', async () => {
  const { account } = await launchOnLake();
  await pressButton('Log catch');
  const transactionSpy = jest
    .spyOn(account.database, 'runTransaction')
    .mockRejectedValue(new Error('database or disk is full'));
  await fireEvent.changeText(await screen.findByLabelText('Weight'), '7');
  await pressButton('Save catch');
  await screen.findByText('Couldn’t save this catch');
  transactionSpy.mockRestore();
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([{ weightLb: 7 }]);
});

test('runs one of two simultaneous saves', async () => {
  const { account } = await launchOnLake();
  await pressButton('Log catch');
  await screen.findByLabelText('Weight');
  const results = await act(() => Promise.all([saveDraft(account), saveDraft(account)]));
  expect(results).toEqual([expect.anything(), undefined]);
});

test('asks before closing a draft with typed text', async () => {
  await launchOnLake();
  await pressButton('Log catch');
  await fireEvent.changeText(await screen.findByLabelText('Weight'), '7');
  await pressButton('Close');
  expect(await screen.findByText('Discard this catch?')).toBeOnTheScreen();
});

test('closes an untouched draft without asking', async () => {
  await launchOnLake();
  await pressButton('Log catch');
  await pressButton('More');
  await pressButton('Close');
  expect(screen.queryByText('Discard this catch?')).not.toBeOnTheScreen();
});

describe('Quick log', () => {
  test('saves once for a double tap', async () => {
    const { account } = await launchOnLake();
    await pressButton('Quick log');
    await pressButton('Quick log');
    await screen.findByText('Saved, will sync');
    expect(await listSavedCatches(account)).toMatchObject([BOAT_POSITION]);
  });

  test('removes the catch on Undo', async () => {
    const { account } = await launchOnLake();
    await pressButton('Quick log');
    await pressButton('Undo');
    await screen.findByText('Catch removed');
    expect(await listSavedCatches(account)).toEqual([]);
  });

  test('opens the catch as a draft when the save fails', async () => {
    const { account } = await launchOnLake();
    jest.spyOn(account.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));
    await pressButton('Quick log');
    expect(await screen.findByText('Couldn’t save this catch')).toBeOnTheScreen();
  });
});
