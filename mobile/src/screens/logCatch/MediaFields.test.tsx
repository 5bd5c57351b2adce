import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDraftMedia } from '@/stores/catchDraft/catchDraftMedia';
import { MINUTE_MS } from '@/utils/time';

import {
  BOAT_POSITION,
  listSavedCatches,
  queuePickedMedia,
} from '../../../test/catchLoggingFixtures';
import { pressButton } from '../../../test/interactions';
import { launchOnLake, renderCatchLogging, saveOpenDraft } from '../../../test/renderCatchLogging';
import { TEST_TIME } from '../../../test/standIns/createTestSystem';
import { restartApp } from '../../../test/testAccount';

const CLIP = { kind: 'video', extension: 'mp4' } as const;
const CAPTURE = {
  wallTime: { year: 2025, month: 7, day: 4, hour: 6, minute: 30, second: 0 },
  position: { lat: 26.95, lng: -80.83 },
};

async function openDraft() {
  const app = await launchOnLake({ isPro: true });
  await pressButton('Log catch');
  await screen.findByLabelText('Weight');
  return app;
}

test('saves without a photo when the camera is denied', async () => {
  const { account, device } = await openDraft();
  device.mediaPicker.queuedResults.push({ status: 'denied' });
  await pressButton('Take photo');
  await screen.findByText(/You can still save without a photo/);
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([{ media: [] }]);
});

test('restores the draft and its photo after the process is killed with the camera open', async () => {
  const app = await openDraft();
  await fireEvent.changeText(screen.getByLabelText('Weight'), '6.5');
  app.device.mediaPicker.queuedResults.push(new Promise(() => undefined));
  await pressButton('Take photo');
  await screen.unmount();

  const restartedApp = await restartApp(app);
  restartedApp.device.clock.advanceTimeMs(2 * MINUTE_MS);
  queuePickedMedia(restartedApp.device);
  await renderCatchLogging(restartedApp);
  await saveOpenDraft();

  expect(await listSavedCatches(restartedApp.account)).toMatchObject([
    { ...BOAT_POSITION, caughtAt: TEST_TIME, weightLb: 6.5, media: [{ mediaType: 'photo' }] },
  ]);
});

describe('a photo with its own time and position', () => {
  test('changes neither unless the angler accepts', async () => {
    const { account, device } = await openDraft();
    queuePickedMedia(device, { capture: CAPTURE });
    await pressButton('Pick photo');
    await screen.findByText('Use the photo’s time and spot?');
    await saveOpenDraft();
    expect(await listSavedCatches(account)).toMatchObject([
      { ...BOAT_POSITION, caughtAt: TEST_TIME },
    ]);
  });

  test('is read in the time zone where it was taken', async () => {
    const { account, device } = await openDraft();
    queuePickedMedia(device, { capture: CAPTURE });
    await pressButton('Pick photo');
    await pressButton('Use both');
    await saveOpenDraft();
    expect(await listSavedCatches(account)).toMatchObject([
      { ...CAPTURE.position, caughtAt: '2025-07-04T10:30:00.000Z', season: 'summer' },
    ]);
  });
});

test.each([
  [{ sizeBytes: 12_000_001 }, 'Photos can be up to 12 MB. That one is 12.1 MB.'],
  [{ ...CLIP, sizeBytes: 640_000_000 }, 'Clips can be up to 500 MB. That one is 640 MB.'],
  [{ ...CLIP, sizeBytes: 0 }, /couldn’t be opened/],
])('refuses %j before copying it', async (media, expectedMessage) => {
  const { account, device } = await openDraft();
  queuePickedMedia(device, media);
  await act(() => pickDraftMedia(account, 'clipFiles'));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(device.files.storedFiles.size).toBe(0);
});

test('names the limit for a fifth item', async () => {
  const { account, device } = await openDraft();
  for (let itemCount = 0; itemCount < 4; itemCount += 1) {
    queuePickedMedia(device, CLIP);
    await act(() => pickDraftMedia(account, 'clipFiles'));
  }
  await pressButton('Take photo');
  expect(await screen.findByText(/up to 4 photos and clips/)).toBeOnTheScreen();
});

test('reports a photo that does not fit on the disk', async () => {
  const { device } = await openDraft();
  jest.spyOn(device.files, 'copyFile').mockRejectedValue(new Error('no space left on device'));
  queuePickedMedia(device);
  await pressButton('Take photo');
  expect(await screen.findByText(/no room on this phone/)).toBeOnTheScreen();
});
