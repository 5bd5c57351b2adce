import { waitFor } from '@testing-library/react-native';

import { fetchUser } from '@/services/accountApi';

import { buildCatchInput, buildLakeInput, buildUser } from '../../test/builders';
import { queuePickedMedia } from '../../test/catchLoggingFixtures';
import { createErrorResponse, sendUnavailable } from '../../test/fakeServer';
import { launchTestApp, openTestAccount, restartApp } from '../../test/testAccount';
import { pickPhoto } from '../../test/testMedia';
import { launchApp, listStoredNames } from '../../test/testSession';
import { saveCatch } from './catchActions';
import { createNewDraft, startDraft } from './catchDraft/catchDraftActions';
import { pickDraftMedia } from './catchDraft/catchDraftMedia';

const DELETED_SESSION = { status: 'signedOut', wasAccountDeleted: true };

function sendAccountDeleted() {
  return createErrorResponse(401, 'account_deleted');
}

async function openAccountWithPhoto() {
  const app = await openTestAccount();
  await saveCatch(app.account, { catch: buildCatchInput(), addedMedia: [await pickPhoto(app)] });
  await app.account.sync.waitUntilIdle();
  return app;
}

async function receiveError({ account, server }, sendError) {
  server.setRoute('GET /me', sendError);
  await expect(fetchUser(account.api)).rejects.toThrow();
}

function expectErasure(device) {
  return waitFor(() => expect(listStoredNames(device)).toEqual([]));
}

describe('deleting the account on this phone', () => {
  test('erases the database, media and credentials', async () => {
    const { device, sessionStore } = await openAccountWithPhoto();

    await sessionStore.getState().deleteAccount();

    expect(listStoredNames(device)).toEqual([]);
  });

  test('erases the cached originals of picked files', async () => {
    const { device, sessionStore } = await openAccountWithPhoto();
    expect(device.files.sourceFiles.size).toBe(1);

    await sessionStore.getState().deleteAccount();

    expect(device.files.sourceFiles.size).toBe(0);
  });

  test('erases nothing unless the server confirms', async () => {
    const { device, server, sessionStore } = await openAccountWithPhoto();
    const expectedNames = listStoredNames(device);
    server.setRoute('DELETE /me', sendUnavailable);

    await expect(sessionStore.getState().deleteAccount()).rejects.toThrow();

    expect(listStoredNames(device)).toEqual(expectedNames);
  });

  test('succeeds if the server has already deleted it', async () => {
    const { device, server, sessionStore } = await openAccountWithPhoto();
    server.setRoute('DELETE /me', sendAccountDeleted);

    await sessionStore.getState().deleteAccount();

    await expectErasure(device);
  });

  test('is finished by the next launch if it was interrupted', async () => {
    const { device, sessionStore } = await openAccountWithPhoto();
    jest.spyOn(device.files, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'));
    await expect(sessionStore.getState().deleteAccount()).rejects.toThrow();

    const relaunchedStore = await launchApp(device);

    expect(listStoredNames(device)).toEqual([]);
    expect(relaunchedStore.getState().session).toEqual(DELETED_SESSION);
  });
});

describe('the code account_deleted', () => {
  test('erases the account and ends the session', async () => {
    const app = await openAccountWithPhoto();

    await receiveError(app, sendAccountDeleted);

    await expectErasure(app.device);
    expect(app.sessionStore.getState().session).toEqual(DELETED_SESSION);
  });

  test('on concurrent requests closes the database once', async () => {
    const app = await openAccountWithPhoto();
    const closeDatabase = jest.spyOn(app.account.database, 'close');

    await Promise.all([1, 2, 3].map(() => receiveError(app, sendAccountDeleted)));

    await expectErasure(app.device);
    expect(closeDatabase).toHaveBeenCalledTimes(1);
  });

  test('while the camera is open leaves no copy of its photo', async () => {
    const app = await openTestAccount();
    const { account, device } = app;
    startDraft(account, await createNewDraft(account));
    jest.spyOn(device.mediaPicker, 'takePhoto').mockImplementation(async () => {
      await receiveError(app, sendAccountDeleted);
      await expectErasure(device);
      queuePickedMedia(device);
      return device.mediaPicker.pickPhoto();
    });

    await pickDraftMedia(account, 'camera');

    expect(listStoredNames(device)).toEqual([]);
  });

  test('during a sign-in erases what was downloaded', async () => {
    const { device, server, sessionStore } = await launchTestApp({ lakes: [buildLakeInput()] });
    server.setRoute('GET /catalog', sendAccountDeleted);

    await expect(sessionStore.getState().verifyCode(server.user.email, '123456')).rejects.toThrow();

    await expectErasure(device);
  });

  test('in response to a sign-out erases the files that it kept', async () => {
    const { device, server, sessionStore } = await openAccountWithPhoto();
    server.setRoute('POST /auth/logout', sendAccountDeleted);

    await sessionStore.getState().signOut();

    await expectErasure(device);
  });

  test('for the previous account leaves the current one signed in', async () => {
    const app = await openAccountWithPhoto();
    const { device, server, sessionStore } = app;
    await sessionStore.getState().signOut();
    server.user = buildUser({ id: device.createUuid(), email: 'partner@example.com' });
    await sessionStore.getState().verifyCode(server.user.email, '123456');

    await receiveError(app, sendAccountDeleted);
    await waitFor(() =>
      expect(listStoredNames(device).join()).not.toContain(app.account.storageId),
    );

    expect((await restartApp(app)).account.storageId).toBe(server.user.id);
  });
});

test.each([
  ['the code unauthorized', () => createErrorResponse(401, 'unauthorized')],
  ["a proxy's 401", () => new Response('account_deleted', { status: 401 })],
])('%s erases nothing', async (_name, sendError) => {
  const app = await openAccountWithPhoto();
  const expectedNames = listStoredNames(app.device);

  await receiveError(app, sendError);
  // Transitions run in order, so an erasure would end before this one.
  await app.sessionStore.getState().restoreSession();

  expect(listStoredNames(app.device)).toEqual(expectedNames);
});
