import { deleteCatch } from '@/stores/catchActions';
import { saveLake } from '@/stores/lakeActions';
import { saveConfidenceBait, setUnits } from '@/stores/preferenceActions';

import { buildLakeInput } from '../../mobile/test/builders';
import { pickPhoto } from '../../mobile/test/testMedia';
import { createEmail } from '../support/ServerAccount';
import { downloadChecksum, getLocalChecksum, listServerCatches } from './support/serverData';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

test('catches logged with an expired token sync after signing in again', async () => {
  const phone = await TestPhone.signIn(server);
  await server.executeSql(`UPDATE sessions SET expires_at = 'yesterday' WHERE user_id = $1`, [
    phone.snapshot.user.id,
  ]);
  await phone.logCatch();
  await phone.account.sync.waitUntilIdle();
  await phone.logCatch();
  await expect(phone.syncAll()).rejects.toMatchObject({ code: 'unauthorized' });

  await phone.enterCode(phone.email);
  await phone.account.sync.waitUntilIdle();

  expect(await listServerCatches(phone)).toHaveLength(2);
});

describe('a second account on the same phone', () => {
  async function switchAccountsWithUnsyncedCatch() {
    const phone = await TestPhone.signIn(server);
    phone.setOnline(false);
    const input = await phone.logCatch({}, [await pickPhoto(phone)]);
    await phone.sessionStore.getState().signOut();
    await phone.enterCode(createEmail());
    await phone.syncAll();
    return { phone, input };
  }

  test("neither sees nor pushes the first account's catch", async () => {
    const { phone } = await switchAccountsWithUnsyncedCatch();

    expect(await phone.listCatches()).toEqual([]);
    expect(await listServerCatches(phone)).toEqual([]);
  });

  test("can be deleted without harming the first account's unsynced catch", async () => {
    const { phone, input } = await switchAccountsWithUnsyncedCatch();

    await phone.sessionStore.getState().deleteAccount();
    await phone.enterCode(phone.email);
    await phone.syncAll();

    expect(await listServerCatches(phone)).toMatchObject([
      { id: input.id, photoKey: expect.any(String) },
    ]);
  });
});

describe('after the database is restored from an older backup', () => {
  test('the phone restores every change made since the backup', async () => {
    const phone = await TestPhone.signIn(server);
    const edited = await phone.logCatch({ notes: 'original' });
    const deleted = await phone.logCatch({ notes: 'deleted' });
    await phone.syncAll();
    await server.createBackup();
    await phone.logCatch({ ...edited, notes: 'edited' });
    await phone.logCatch({ notes: 'added' });
    await deleteCatch(phone.account, deleted.id);
    await saveLake(phone.account, buildLakeInput({ name: 'Added lake' }));
    await setUnits(phone.account, 'metric');
    await saveConfidenceBait(phone.account, { lureId: 'ned_rig' });
    await phone.syncAll();

    await server.restoreBackup();
    await phone.syncAll();

    const newPhone = await TestPhone.signIn(server, { email: phone.email });
    const notes = (await newPhone.listCatches()).map((record) => record.notes);
    expect(notes.sort()).toEqual(['added', 'edited']);
    expect(newPhone.snapshot).toMatchObject({
      lakes: [{ name: 'Added lake' }],
      preferences: { units: 'metric' },
      confidenceBaits: [{ lureId: 'ned_rig' }],
    });
  });

  test('the phone keeps a photo that the server lost and uploads it again', async () => {
    const phone = await TestPhone.signIn(server);
    const input = await phone.logCatch();
    await phone.syncAll();
    await server.createBackup();
    const photo = await pickPhoto(phone);
    await phone.logCatch(input, [photo]);
    await phone.syncAll();

    await server.restoreBackup();
    await phone.syncAll();

    const newPhone = await TestPhone.signIn(server, { email: phone.email });
    expect(await downloadChecksum(newPhone, input.id)).toBe(await getLocalChecksum(phone, photo));
  });

  test("a phone that missed a photo's replacement does not upload the older photo", async () => {
    const stalePhone = await TestPhone.signIn(server);
    const input = await stalePhone.logCatch({}, [await pickPhoto(stalePhone)]);
    await stalePhone.syncAll();
    const otherPhone = await TestPhone.signIn(server, { email: stalePhone.email });
    const replacement = await pickPhoto(otherPhone);
    await otherPhone.logCatch(input, [replacement]);
    await otherPhone.syncAll();
    await server.createBackup();

    await server.restoreBackup();
    await stalePhone.syncAll();

    expect(await listServerCatches(stalePhone)).toMatchObject([
      { photoKey: `${replacement.id}.jpg` },
    ]);
  });

  test('an account newer than the backup gets its catches back by signing in again', async () => {
    await server.createBackup();
    const phone = await TestPhone.signIn(server);
    const input = await phone.logCatch({}, [await pickPhoto(phone)]);
    await phone.syncAll();

    await server.restoreBackup();
    await expect(phone.syncAll()).rejects.toMatchObject({ code: 'unauthorized' });
    await phone.enterCode(phone.email);
    await phone.syncAll();

    expect(await listServerCatches(phone)).toMatchObject([
      { id: input.id, photoKey: expect.any(String) },
    ]);
  });
});
