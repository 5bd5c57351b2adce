import { listUnsyncedItems } from '@/database/unsyncedItems';
import { deleteCatch } from '@/stores/catchActions';
import { MINUTE_MS } from '@/utils/time';

import { pickPhoto } from '../../mobile/test/testMedia';
import { downloadChecksum, getLocalChecksum, listServerCatches } from './support/serverData';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const server = setUpTestServer();

async function sharePhoto() {
  const first = await TestPhone.signIn(server);
  const photo = await pickPhoto(first);
  const input = await first.logCatch({}, [photo]);
  await first.account.sync.waitUntilIdle();
  const second = await TestPhone.signIn(server, { email: first.email });
  return { first, second, input, photo };
}

test('of 25 queued catches, one with a 0-byte photo, 25 records and 24 photos sync', async () => {
  const phone = await TestPhone.signIn(server);
  phone.setOnline(false);
  const inputs = [];
  for (let index = 0; index < 25; index += 1) {
    inputs.push(await phone.logCatch({}, [await pickPhoto(phone, index === 2 ? 0 : 2000)]));
  }

  await phone.syncAll();

  const serverCatches = await listServerCatches(phone);
  expect(serverCatches).toHaveLength(25);
  expect(serverCatches.filter((record) => record.photoKey)).toHaveLength(24);
  expect(await listUnsyncedItems(phone.account.database)).toMatchObject([
    { type: 'media', errorCode: 'empty_file', catch: { id: inputs[2].id } },
  ]);
});

test('a photo whose original and cache are deleted appears on a new phone', async () => {
  const first = await TestPhone.signIn(server);
  first.setOnline(false);
  const photo = await pickPhoto(first);
  const { id } = await first.logCatch({}, [photo]);
  first.device.files.sourceFiles.clear();
  await first.syncAll();

  const second = await TestPhone.signIn(server, { email: first.email });

  expect(await downloadChecksum(second, id)).toBe(await getLocalChecksum(first, photo));
});

test('a photo replaced on a second phone is replaced on the first', async () => {
  const { first, second, input } = await sharePhoto();
  const replacement = await pickPhoto(second);
  await second.logCatch(input, [replacement]);

  await second.syncAll();
  await first.syncAll();

  expect((await first.getCatch(input.id)).media).toMatchObject([{ id: replacement.id }]);
});

test('a photo removed on a second phone is deleted from the first', async () => {
  const { first, second, input, photo } = await sharePhoto();
  await first.syncAll();
  await second.removeMedia(input.id, photo.id);

  await second.syncAll();
  await first.syncAll();

  expect(first.device.files.storedFiles.size).toBe(0);
});

test('deleting a catch deletes its photo on the phone and the server', async () => {
  const { first, input, photo } = await sharePhoto();

  await deleteCatch(first.account, input.id);
  await first.syncAll();

  expect(first.device.files.storedFiles.size).toBe(0);
  expect(await server.executeSql('SELECT FROM media WHERE id = $1', [photo.id])).toEqual([]);
});

test('a deletion that a later edit supersedes keeps the local photo', async () => {
  const { first, second, input, photo } = await sharePhoto();
  first.setOnline(false);
  await deleteCatch(first.account, input.id);
  second.device.clock.advanceTimeMs(MINUTE_MS);
  await second.logCatch({ ...input, notes: 'edited' });

  await second.syncAll();
  await first.syncAll();

  expect((await first.getCatch(input.id)).media).toMatchObject([photo]);
  expect(first.device.files.storedFiles.has(photo.relativePath)).toBe(true);
});

test('a photo whose completion response is lost is not sent again', async () => {
  const phone = await TestPhone.signIn(server);
  phone.transport.selectFault = (route) =>
    route.endsWith('/complete') ? 'loseResponse' : undefined;
  const { id } = await phone.logCatch({}, [await pickPhoto(phone)]);
  await phone.account.sync.waitUntilIdle();

  await phone.syncAll();

  expect(await phone.getCatch(id)).toMatchObject({ syncState: 'synced' });
  expect(phone.transport.requestedRoutes.filter((route) => route.startsWith('PUT'))).toHaveLength(
    1,
  );
});

test('a photo that keeps failing does not block the next one', async () => {
  const phone = await TestPhone.signIn(server);
  const failingPhoto = await pickPhoto(phone);
  phone.transport.selectFault = (route) =>
    route.includes(failingPhoto.id) ? 'dropRequest' : undefined;
  await phone.logCatch({}, [failingPhoto]);

  const { id } = await phone.logCatch({}, [await pickPhoto(phone)]);

  await waitUntil(async () => expect((await phone.getCatch(id)).syncState).toBe('synced'));
});

test('a file that is no image is refused and kept', async () => {
  const phone = await TestPhone.signIn(server);
  const photo = await pickPhoto(phone);
  phone.device.files.storedFiles.get(photo.relativePath).fill(0x41);

  const { id } = await phone.logCatch({}, [photo]);
  await phone.syncAll();

  expect((await phone.getCatch(id)).media).toMatchObject([{ syncErrorCode: 'unsupported_media' }]);
  expect(phone.device.files.storedFiles.has(photo.relativePath)).toBe(true);
});
