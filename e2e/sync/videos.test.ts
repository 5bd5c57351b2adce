import { updateDeviceSettings } from '@/stores/preferenceActions';

import { pickPhoto, pickVideo } from '../../mobile/test/testMedia';
import { downloadChecksum, getLocalChecksum } from './support/serverData';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const PART_SIZE_BYTES = 8 * 1024 * 1024;
const THREE_PART_SIZE_BYTES = 2.5 * PART_SIZE_BYTES;

const server = setUpTestServer();

async function signInProPhone() {
  const phone = await TestPhone.signIn(server);
  await phone.upgradeToPro();
  return phone;
}

function listSentPartNumbers(phone) {
  return phone.transport.requestedRoutes
    .filter((route) => route.startsWith('PUT'))
    .map((route) => Number(route.split('/').at(-1)));
}

/** Leaves a three-part video with part 1 stored and the request for part 2 hanging. */
async function startStalledUpload() {
  const phone = await signInProPhone();
  const video = await pickVideo(phone, THREE_PART_SIZE_BYTES);
  phone.transport.selectFault = (route) => (route.endsWith('/parts/2') ? 'hang' : undefined);
  const { id: catchId } = await phone.logCatch({}, [video]);
  await waitUntil(() => expect(listSentPartNumbers(phone)).toEqual([1, 2]));
  phone.transport.selectFault = () => undefined;
  return { phone, video, catchId };
}

test('a video is read one part at a time', async () => {
  const phone = await signInProPhone();
  const readBytes = jest.spyOn(phone.device.files, 'readBytes');

  await phone.logCatch({}, [await pickVideo(phone, THREE_PART_SIZE_BYTES)]);
  await phone.syncAll();

  const readLengths = readBytes.mock.calls.map(([, , length]) => length);
  expect(readLengths).toEqual([PART_SIZE_BYTES, PART_SIZE_BYTES, PART_SIZE_BYTES / 2]);
});

test('an upload reports its progress', async () => {
  const { phone, video } = await startStalledUpload();

  expect(phone.account.sync.activity.getState().uploadProgress[video.id]).toBe(0.4);
});

test('an upload resumes after an app restart', async () => {
  const { phone, video, catchId } = await startStalledUpload();

  await phone.restartApp();
  await phone.account.sync.waitUntilIdle();

  expect(listSentPartNumbers(phone)).toEqual([1, 2, 2, 3]);
  expect(await downloadChecksum(phone, catchId)).toBe(await getLocalChecksum(phone, video));
});

test('an upload resumes after a server restart', async () => {
  const { phone, video, catchId } = await startStalledUpload();
  phone.setOnline(false);

  await server.restartProcess();
  await phone.syncAll();

  expect(listSentPartNumbers(phone)).toEqual([1, 2, 2, 3]);
  expect(await downloadChecksum(phone, catchId)).toBe(await getLocalChecksum(phone, video));
});

test('a stalled video delays neither a new catch nor its photo', async () => {
  const { phone } = await startStalledUpload();

  const { id } = await phone.logCatch({}, [await pickPhoto(phone)]);

  await waitUntil(async () => expect((await phone.getCatch(id)).syncState).toBe('synced'));
});

test('removing a video during its upload releases it on the server', async () => {
  const { phone, video, catchId } = await startStalledUpload();

  await phone.removeMedia(catchId, video.id);
  await phone.account.sync.syncNow();

  expect(await server.executeSql('SELECT FROM media WHERE id = $1', [video.id])).toEqual([]);
});

test('leaving Wi-Fi aborts the part in flight', async () => {
  const { phone } = await startStalledUpload();

  phone.device.connectivity.setState({ isCellular: true });
  await phone.syncAll();

  expect(listSentPartNumbers(phone)).toEqual([1, 2]);
});

describe('on a cellular connection', () => {
  async function logCatchWithPhotoAndVideo() {
    const phone = await signInProPhone();
    phone.device.connectivity.setState({ isCellular: true });
    const { id } = await phone.logCatch({}, [await pickPhoto(phone), await pickVideo(phone)]);
    await phone.syncAll();
    return { phone, catchId: id };
  }

  test('the photo uploads and the video waits', async () => {
    const { phone, catchId } = await logCatchWithPhotoAndVideo();

    expect((await phone.getCatch(catchId)).media).toMatchObject([
      { kind: 'image', syncState: 'synced' },
      { kind: 'video', syncState: 'local' },
    ]);
  });

  test('the video uploads on reaching Wi-Fi', async () => {
    const { phone, catchId } = await logCatchWithPhotoAndVideo();

    phone.device.connectivity.setState({ isCellular: false });
    await phone.account.sync.waitUntilIdle();

    expect(await phone.getCatch(catchId)).toMatchObject({ syncState: 'synced' });
  });

  test('the video uploads once the angler allows it', async () => {
    const { phone, catchId } = await logCatchWithPhotoAndVideo();

    await updateDeviceSettings(phone.account, { isVideoOnCellularEnabled: true });
    await phone.account.sync.waitUntilIdle();

    expect(await phone.getCatch(catchId)).toMatchObject({ syncState: 'synced' });
  });
});

describe('a video of a free user', () => {
  async function logRefusedVideo() {
    const phone = await TestPhone.signIn(server);
    const video = await pickVideo(phone);
    const { id } = await phone.logCatch({}, [video]);
    await phone.syncAll();
    return { phone, video, catchId: id };
  }

  test('sets syncState to error and keeps the file', async () => {
    const { phone, video, catchId } = await logRefusedVideo();

    expect(await phone.getCatch(catchId)).toMatchObject({
      syncState: 'error',
      media: [{ syncErrorCode: 'pro_required' }],
    });
    expect(phone.device.files.storedFiles.has(video.relativePath)).toBe(true);
  });

  test('uploads after an upgrade', async () => {
    const { phone, catchId } = await logRefusedVideo();

    await phone.upgradeToPro();
    await phone.account.sync.waitUntilIdle();

    expect(await phone.getCatch(catchId)).toMatchObject({ syncState: 'synced' });
  });
});
