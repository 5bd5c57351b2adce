import { buildCatchInput, buildLakeInput } from '../../test/builders';
import { createErrorResponse, hangRequest, sendUnavailable } from '../../test/fakeServer';
import { launchTestApp, openTestAccount } from '../../test/testAccount';
import { getSignedInAccount, launchApp, terminateApp } from '../../test/testSession';

function getStatus(sessionStore) {
  return sessionStore.getState().session.status;
}

function getSnapshot(sessionStore) {
  return getSignedInAccount(sessionStore).snapshot.getState();
}

function verifyCode({ server, sessionStore }) {
  return sessionStore.getState().verifyCode(server.user.email, '123456');
}

async function relaunchSession({ device, sessionStore }) {
  await terminateApp(sessionStore);
  return launchApp(device);
}

describe('sign-in', () => {
  test('finishes with the lakes and catalog, without waiting for every catch', async () => {
    const app = await launchTestApp({ lakes: [buildLakeInput()], catches: [buildCatchInput()] });
    app.server.queuedPages[0].hasMore = true;
    app.server.runDuringNextRequest('GET /catalog', () =>
      app.server.setRoute('GET /sync', hangRequest),
    );

    await verifyCode(app);

    expect(getSnapshot(app.sessionStore).lakes).toHaveLength(1);
    expect(getSnapshot(app.sessionStore).catalog.lures).toHaveLength(3);
  });

  test.each(['GET /sync', 'GET /catalog'])(
    'resumes without a new code after %s fails',
    async (route) => {
      const app = await launchTestApp({ lakes: [buildLakeInput()] });
      app.server.setRoute(route, sendUnavailable);
      await expect(verifyCode(app)).rejects.toThrow();
      expect(getStatus(app.sessionStore)).toBe('signedOut');
      app.server.setRoute(route);
      app.server.setRoute('POST /auth/verify', () => createErrorResponse(400, 'code_expired'));

      await verifyCode(app);

      expect(getSnapshot(app.sessionStore).lakes).toHaveLength(1);
    },
  );
});

describe('launch', () => {
  test('opens the stored account while every request hangs', async () => {
    const app = await openTestAccount({ lakes: [buildLakeInput()] });
    jest.spyOn(app.device.transport, 'fetch').mockImplementation(hangRequest);

    expect(getSnapshot(await relaunchSession(app)).lakes).toHaveLength(1);
  });

  test('discards a token that outlived a reinstall', async () => {
    const { secureStorage } = (await openTestAccount()).device;

    const reinstalledApp = await launchTestApp({ device: { secureStorage } });

    expect(getStatus(reinstalledApp.sessionStore)).toBe('signedOut');
    expect(secureStorage.items.size).toBe(0);
  });

  test('opens the account although the token is unreadable', async () => {
    const app = await openTestAccount();
    jest.spyOn(app.device.secureStorage, 'getItem').mockRejectedValue(new Error('keystore failed'));

    expect(getStatus(await relaunchSession(app))).toBe('signedIn');
  });

  test('can be retried after the database fails to open', async () => {
    const app = await openTestAccount();
    jest.spyOn(app.device.databases, 'openDatabase').mockRejectedValueOnce(new Error('I/O error'));
    const sessionStore = await relaunchSession(app);
    expect(getStatus(sessionStore)).toBe('failed');

    await sessionStore.getState().restoreSession();

    expect(getStatus(sessionStore)).toBe('signedIn');
  });
});

describe('sign-out', () => {
  test('works offline and lasts through a restart', async () => {
    const app = await openTestAccount({ isOnline: false });

    await app.sessionStore.getState().signOut();

    expect(getStatus(await relaunchSession(app))).toBe('signedOut');
  });

  test('revokes the token', async () => {
    const { server, sessionStore } = await openTestAccount();
    const request = new Promise((resolve) =>
      server.runDuringNextRequest('POST /auth/logout', resolve),
    );

    await sessionStore.getState().signOut();

    expect((await request).headers.get('Authorization')).toBe('Bearer test-token');
  });
});
