import { pickPhoto } from '../../mobile/test/testMedia';
import { listStoredNames } from '../../mobile/test/testSession';
import { listServerCatches } from './support/serverData';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const server = setUpTestServer();

async function signInWithCatch({ hasSocket = false } = {}): Promise<TestPhone> {
  const phone = await TestPhone.signIn(server, { hasSocket });
  await phone.logCatch({}, [await pickPhoto(phone)]);
  await phone.syncAll();
  return phone;
}

async function deleteOnOtherPhone(email: string): Promise<void> {
  const otherPhone = await TestPhone.signIn(server, { email });
  await otherPhone.sessionStore.getState().deleteAccount();
}

function expectErasure(phone: TestPhone): Promise<void> {
  return waitUntil(() => expect(listStoredNames(phone.device)).toEqual([]));
}

test('a connected phone erases its copy without being touched', async () => {
  const phone = await signInWithCatch({ hasSocket: true });

  await deleteOnOtherPhone(phone.email);

  await expectErasure(phone);
});

test('an offline phone erases its copy and its unsynced catch on reconnection', async () => {
  const phone = await signInWithCatch();
  phone.setOnline(false);
  await deleteOnOtherPhone(phone.email);
  await phone.logCatch({}, [await pickPhoto(phone)]);

  phone.setOnline(true);

  await expectErasure(phone);
});

test('a phone erases its copy at launch although the address has a new account', async () => {
  const phone = await signInWithCatch();
  await deleteOnOtherPhone(phone.email);
  await TestPhone.signIn(server, { email: phone.email });

  await phone.restartApp();

  await expectErasure(phone);
});

describe('after a lost response to the deletion', () => {
  async function loseDeletionResponse(): Promise<TestPhone> {
    const phone = await signInWithCatch();
    phone.transport.selectFault = () => 'loseResponse';
    await expect(phone.sessionStore.getState().deleteAccount()).rejects.toThrow();
    phone.transport.selectFault = () => undefined;
    return phone;
  }

  test('a retry erases the copy', async () => {
    const phone = await loseDeletionResponse();

    await phone.sessionStore.getState().deleteAccount();

    await expectErasure(phone);
  });

  test('the next sync erases the copy', async () => {
    const phone = await loseDeletionResponse();

    phone.account.sync.requestSync();

    await expectErasure(phone);
  });
});

describe('a new account with the same address', () => {
  test('gets no catch from a phone that was signed in', async () => {
    const phone = await signInWithCatch({ hasSocket: true });
    await deleteOnOtherPhone(phone.email);
    await expectErasure(phone);

    await phone.enterCode(phone.email);
    await phone.syncAll();

    expect(await listServerCatches(phone)).toEqual([]);
  });

  test('neither shows nor gets the catch of a phone that was signed out', async () => {
    const phone = await signInWithCatch();
    await phone.sessionStore.getState().signOut();
    await deleteOnOtherPhone(phone.email);

    await phone.enterCode(phone.email);
    await phone.syncAll();

    expect(await phone.listCatches()).toEqual([]);
    expect(await listServerCatches(phone)).toEqual([]);
  });
});
