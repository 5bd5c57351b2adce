import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/device/deviceServices';
import {
  deleteUser,
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from '@/services/accountApi';
import { ApiClient } from '@/services/apiClient';
import { hasErrorCode } from '@/services/errors';
import type { Session } from '@/types/api';

import {
  type Account,
  type AccountCredentials,
  assignDatabaseOwner,
  closeAccount,
  openAccount,
} from './account';
import { discardDraft } from './catchDraft/catchDraftActions';
import {
  clearCredentials,
  finishPendingErasure,
  getStorageId,
  markErasurePending,
  readCredentials,
  writeCredentials,
} from './credentialStorage';
import { createQueryClient, invalidateQueriesOnChange } from './queryClient';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; wasAccountDeleted: boolean }
  /** `isRestored` is true at launch and false after a sign-in. */
  | { status: 'signedIn'; account: Account; isRestored: boolean }
  | { status: 'failed'; error: unknown };

export interface SessionStoreState {
  session: SessionState;
  /** Opens the stored account, if any, without the network. Also retries the `failed` state. */
  restoreSession: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  /**
   * Resolves once the catalog and the account's lakes are stored. If that download is cut,
   * calling it again resumes without a new code. While signed in, it replaces a refused token.
   */
  verifyCode: (email: string, code: string) => Promise<void>;
  /** Keeps the account's files, so unsynced records are pushed after its next sign-in. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export interface SessionStore extends StoreApi<SessionStoreState> {
  /** Caches the signed-in account's queries, and is emptied when the account changes. */
  queryClient: QueryClient;
}

/**
 * The same address has a new user ID if the server was restored from a backup older than the
 * account. The new ID then takes over the local data, which may be its only copy.
 */
async function renewToken(account: Account, { token, user }: Session): Promise<void> {
  if (user.email !== account.snapshot.getState().user.email) {
    throw new Error('email must belong to the signed-in user');
  }
  await assignDatabaseOwner(account.database, user);
  await writeCredentials(account.device, { storageId: account.storageId, user, token });
  account.api.credentials.setState({ token });
}

export function createSessionStore(device: DeviceServices): SessionStore {
  const anonymousApi = new ApiClient(device);
  const queryClient = createQueryClient();
  // Serializes transitions, so that a double tap never opens a database twice.
  const mutex = new Mutex();
  // A code works once, so its session is kept until the sign-in has finished.
  let unfinishedSignIn: { email: string; session: Session } | undefined;

  const store = createStore<SessionStoreState>(() => ({
    session: { status: 'restoring' },
    restoreSession: () => mutex.runExclusive(restoreSession),
    requestCode: (email) => mutex.runExclusive(() => requestCode(email)),
    verifyCode: (email, code) => mutex.runExclusive(() => verifyCode(email, code)),
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount: () => mutex.runExclusive(deleteAccount),
  }));

  function setSignedIn(account: Account, isRestored: boolean): void {
    invalidateQueriesOnChange(queryClient, account.database);
    account.sync.start();
    store.setState({ session: { status: 'signedIn', account, isRestored } });
  }

  function setSignedOut({ wasAccountDeleted }: { wasAccountDeleted: boolean }): void {
    store.setState({ session: { status: 'signedOut', wasAccountDeleted } });
    queryClient.removeQueries();
  }

  /** Opens an account that is erased as soon as a response reports its deletion. */
  async function openWatchedAccount(credentials: AccountCredentials): Promise<Account> {
    const account = await openAccount(device, credentials);
    account.api.onAccountDeleted = () => {
      // After a failure, the next request or the next launch tries again.
      mutex.runExclusive(() => eraseAccount(account.storageId)).catch(() => undefined);
    };
    return account;
  }

  async function openSignedInAccount(session: Session): Promise<Account> {
    const credentials = { ...session, storageId: await getStorageId(device, session.user.id) };
    const account = await openWatchedAccount(credentials);
    try {
      await account.sync.records.downloadStartupData();
      await writeCredentials(device, credentials);
      return account;
    } catch (error) {
      await closeAccount(account);
      throw error;
    }
  }

  async function restoreSession(): Promise<void> {
    if (selectAccount(store.getState())) {
      return;
    }
    try {
      const wasAccountDeleted = await finishPendingErasure(device);
      const credentials = await readCredentials(device);
      if (credentials) {
        setSignedIn(await openWatchedAccount(credentials), true);
      } else {
        setSignedOut({ wasAccountDeleted });
      }
    } catch (error) {
      store.setState({ session: { status: 'failed', error } });
    }
  }

  async function requestCode(email: string): Promise<void> {
    await requestSignInCode(anonymousApi, email);
    unfinishedSignIn = undefined;
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    if (unfinishedSignIn?.email !== email) {
      unfinishedSignIn = { email, session: await verifySignInCode(anonymousApi, email, code) };
    }
    const account = selectAccount(store.getState());
    try {
      if (account) {
        await renewToken(account, unfinishedSignIn.session);
      } else {
        setSignedIn(await openSignedInAccount(unfinishedSignIn.session), false);
      }
      unfinishedSignIn = undefined;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized', 'account_deleted')) {
        unfinishedSignIn = undefined;
      }
      throw error;
    }
  }

  async function signOut(): Promise<void> {
    const account = selectAccount(store.getState());
    if (!account) {
      return;
    }
    await clearCredentials(device);
    setSignedOut({ wasAccountDeleted: false });
    await closeAccount(account);
    // Signing out works offline. The token is then forgotten here and expires on the server.
    revokeToken(account.api).catch(() => undefined);
  }

  async function deleteAccount(): Promise<void> {
    const account = selectAccount(store.getState());
    if (!account) {
      return;
    }
    await deleteUser(account.api);
    await eraseAccount(account.storageId);
  }

  /** Erases this phone's copy of a deleted account, open or not. It can be repeated. */
  async function eraseAccount(storageId: string): Promise<void> {
    await markErasurePending(device, storageId);
    const account = selectAccount(store.getState());
    if (account?.storageId === storageId) {
      // With the draft open, a picker that returns later would store its file.
      discardDraft(account);
      setSignedOut({ wasAccountDeleted: true });
      await closeAccount(account);
    }
    await finishPendingErasure(device);
  }

  return { ...store, queryClient };
}

export function selectAccount({ session }: SessionStoreState): Account | undefined {
  return session.status === 'signedIn' ? session.account : undefined;
}
