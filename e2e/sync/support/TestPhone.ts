import { getCatchRecord, listCatchRecords } from '@/database/catchRecords';
import type { Account } from '@/stores/account';
import type { AccountSnapshot } from '@/stores/accountSnapshot';
import { saveCatch } from '@/stores/catchActions';
import type { SessionStore } from '@/stores/sessionStore';
import { submitReceipt } from '@/stores/userActions';
import type { CatchInput, CatchRecord, MediaAttachment } from '@/types/records';

import { buildCatchInput } from '../../../mobile/test/builders';
import {
  createHeadlessServices,
  type TestServices,
} from '../../../mobile/test/createHeadlessServices';
import { getSignedInAccount, launchApp, terminateApp } from '../../../mobile/test/testSession';
import { createEmail } from '../../support/ServerAccount';
import { createFaultyTransport, type FaultyTransport } from './faultyTransport';
import type { TestServer } from './testServer';

interface PhoneOptions {
  email?: string;
  hasSocket?: boolean;
}

/** The app's real session store, database and sync engine, connected to the real server. */
export class TestPhone {
  private constructor(
    readonly email: string,
    readonly device: TestServices,
    readonly transport: FaultyTransport,
    public sessionStore: SessionStore,
  ) {}

  /** Installs the app on a new phone, signs in and finishes the first sync. */
  static async signIn(
    server: TestServer,
    { email = createEmail(), hasSocket = false }: PhoneOptions = {},
  ): Promise<TestPhone> {
    const transport = createFaultyTransport(hasSocket);
    const device = createHeadlessServices({ apiUrl: server.getUrl(), transport });
    device.clock.setTimeMs(Date.now());
    const phone = new TestPhone(email, device, transport, await launchApp(device));
    await phone.enterCode(email);
    await phone.account.sync.waitUntilIdle();
    return phone;
  }

  get account(): Account {
    return getSignedInAccount(this.sessionStore);
  }

  get snapshot(): AccountSnapshot {
    return this.account.snapshot.getState();
  }

  /** Requests a sign-in code for `email` and verifies it. */
  async enterCode(email: string): Promise<void> {
    await this.sessionStore.getState().requestCode(email);
    const query = new URLSearchParams({ email }).toString();
    const response = await fetch(`${this.device.apiUrl}/dev/sign-in-code?${query}`);
    const { code } = (await response.json()) as { code: string };
    await this.sessionStore.getState().verifyCode(email, code);
  }

  async upgradeToPro(): Promise<void> {
    const response = await fetch(`${this.device.apiUrl}/dev/receipts`, {
      method: 'POST',
      body: JSON.stringify({ offerId: 'pro_yearly' }),
    });
    const { receipt } = (await response.json()) as { receipt: string };
    await submitReceipt(this.account, receipt);
  }

  async restartApp(): Promise<void> {
    await terminateApp(this.sessionStore);
    this.sessionStore = await launchApp(this.device);
  }

  setOnline(isConnected: boolean): void {
    this.device.connectivity.setState({ isConnected });
  }

  /** Clears all faults, then syncs records and media. */
  async syncAll(): Promise<void> {
    this.transport.selectFault = () => undefined;
    this.setOnline(true);
    await this.account.sync.syncNow();
    await this.account.sync.waitUntilIdle();
  }

  async logCatch(
    overrides: Partial<CatchInput> = {},
    addedMedia: MediaAttachment[] = [],
  ): Promise<CatchInput> {
    const input = buildCatchInput(overrides);
    await saveCatch(this.account, { catch: input, addedMedia });
    return input;
  }

  async removeMedia(catchId: string, mediaId: string): Promise<void> {
    const record = await this.getCatch(catchId);
    if (!record) {
      throw new Error(`catch ${catchId} is not on this phone`);
    }
    await saveCatch(this.account, { catch: record, removedMediaIds: [mediaId] });
  }

  getCatch(catchId: string): Promise<CatchRecord | undefined> {
    return getCatchRecord(this.account.database, catchId);
  }

  listCatches(): Promise<CatchRecord[]> {
    return listCatchRecords(this.account.database, 'WHERE deleted_at_ms IS NULL ORDER BY id');
  }
}
