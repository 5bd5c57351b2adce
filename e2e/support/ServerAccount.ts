import { randomUUID } from 'node:crypto';

import type {
  Catch,
  Change,
  ChangeResult,
  Lake,
  Plan,
  PlanRequest,
  PreferenceKey,
  PullPage,
  Session,
  User,
} from '@/types/api';

import { API_URL, LAKE_CENTER, LAKE_TIME_ZONE } from './environment';

const MAX_PUSH_SIZE = 500;

export async function requestJson<Body>(
  method: string,
  path: string,
  body?: unknown,
  token?: string,
): Promise<Body> {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return (response.status === 204 ? undefined : await response.json()) as Body;
}

export async function getSignInCode(email: string): Promise<string> {
  const { code } = await requestJson<{ code: string }>(
    'GET',
    `/dev/sign-in-code?email=${encodeURIComponent(email)}`,
  );
  return code;
}

export async function getWrongSignInCode(email: string): Promise<string> {
  return (await getSignInCode(email)) === '482917' ? '719284' : '482917';
}

export function createEmail(): string {
  return `angler-${randomUUID().slice(0, 8)}@example.com`;
}

/** An account as the API sees it. Tests arrange and inspect server state through it. */
export class ServerAccount {
  private constructor(
    readonly email: string,
    readonly token: string,
  ) {}

  static async signIn(email = createEmail()): Promise<ServerAccount> {
    await requestJson('POST', '/auth/request', { email });
    const code = await getSignInCode(email);
    const { token } = await requestJson<Session>('POST', '/auth/verify', { email, code });
    return new ServerAccount(email, token);
  }

  getUser(): Promise<User> {
    return requestJson('GET', '/me', undefined, this.token);
  }

  deleteAccount(): Promise<void> {
    return requestJson('DELETE', '/me', undefined, this.token);
  }

  async getResponseStatus(path: string): Promise<number> {
    const response = await fetch(`${API_URL}${path}`, {
      headers: { Authorization: `Bearer ${this.token}` },
    });
    return response.status;
  }

  async grantPro(expiresAt?: Date): Promise<void> {
    const receipt = await requestJson('POST', '/dev/receipts', {
      offerId: 'pro_yearly',
      expiresAt,
    });
    await requestJson('POST', '/billing/receipts', receipt, this.token);
  }

  async pushChanges(records: Omit<Change, 'mutationId'>[]): Promise<void> {
    for (let offset = 0; offset < records.length; offset += MAX_PUSH_SIZE) {
      const changes = records
        .slice(offset, offset + MAX_PUSH_SIZE)
        .map((record) => ({ mutationId: randomUUID(), ...record }));
      const { results } = await requestJson<{ results: ChangeResult[] }>(
        'POST',
        '/sync',
        { changes },
        this.token,
      );
      const unappliedResult = results.find((result) => result.status !== 'applied');
      if (unappliedResult) {
        throw new Error(`POST /sync did not apply a change: ${JSON.stringify(unappliedResult)}`);
      }
    }
  }

  setPreference(key: PreferenceKey, value: string): Promise<void> {
    return this.pushChanges([{ preference: { key, value, updatedAt: new Date().toISOString() } }]);
  }

  /** Adds a lake and makes it the active one. */
  async addLake(overrides: Partial<Lake> = {}): Promise<Lake> {
    const now = new Date().toISOString();
    const lake: Lake = {
      id: randomUUID(),
      name: 'Lake Okeechobee',
      centerLat: LAKE_CENTER.lat,
      centerLng: LAKE_CENTER.lng,
      region: 'southeast',
      timeZone: LAKE_TIME_ZONE,
      createdAt: now,
      updatedAt: now,
      ...overrides,
    };
    await this.pushChanges([{ lake }]);
    await this.setPreference('activeLakeId', lake.id);
    return lake;
  }

  async addCatches(overridesList: Partial<Catch>[]): Promise<Catch[]> {
    const now = new Date().toISOString();
    const catches = overridesList.map((overrides): Catch => ({
      id: randomUUID(),
      ...LAKE_CENTER,
      caughtAt: now,
      timeZone: LAKE_TIME_ZONE,
      species: 'largemouth',
      lureId: '',
      color: '',
      technique: '',
      season: 'summer',
      updatedAt: now,
      ...overrides,
    }));
    await this.pushChanges(catches.map((record) => ({ catch: record })));
    return catches;
  }

  /** Returns every catch on the server, tombstones included. */
  async listCatches(cursor?: string): Promise<Catch[]> {
    const query = cursor === undefined ? '' : `?since=${encodeURIComponent(cursor)}`;
    const page = await requestJson<PullPage>('GET', `/sync${query}`, undefined, this.token);
    return page.hasMore
      ? [...page.catches, ...(await this.listCatches(page.cursor))]
      : page.catches;
  }

  generatePlan(request: PlanRequest): Promise<Plan> {
    return requestJson('POST', '/plans', request, this.token);
  }
}
