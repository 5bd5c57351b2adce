import type { Session, User } from '@/types/api';

import type { ApiClient } from './apiClient';
import { hasErrorCode } from './errors';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest((client) => client.POST('/auth/request', { body: { email } }));
}

export function verifySignInCode(api: ApiClient, email: string, code: string): Promise<Session> {
  return api.fetchData((client) => client.POST('/auth/verify', { body: { email, code } }));
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.sendRequest((client) => client.POST('/auth/logout'));
}

export function fetchUser(api: ApiClient): Promise<User> {
  return api.fetchData((client) => client.GET('/me'));
}

/** Succeeds if the account is already deleted, as on a retry after a lost response. */
export async function deleteUser(api: ApiClient): Promise<void> {
  try {
    await api.sendRequest((client) => client.DELETE('/me'));
  } catch (error) {
    if (!hasErrorCode(error, 'account_deleted')) {
      throw error;
    }
  }
}

export function postReceipt(api: ApiClient, receipt: string): Promise<User> {
  return api.fetchData((client) => client.POST('/billing/receipts', { body: { receipt } }));
}
