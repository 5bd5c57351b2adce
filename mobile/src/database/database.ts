import { Mutex } from 'async-mutex';

import type { DatabaseOpener, SqlConnection, SqlValue } from '@/device/database';
import type { Unsubscribe } from '@/device/system';

import { migrateDatabase } from './migrations';
import { runAtomically } from './runAtomically';

export type TableName =
  | 'catalog'
  | 'catches'
  | 'confidence_baits'
  | 'forecasts'
  | 'lakes'
  | 'media'
  | 'metadata'
  | 'outbox'
  | 'plans'
  | 'preferences'
  | 'user';

export interface SqlReader {
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  getFirstRow: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row | undefined>;
}

export interface Transaction extends SqlReader {
  /** Runs a statement that writes to `table` and returns the number of changed rows. */
  writeRows: (table: TableName, sql: string, parameters?: SqlValue[]) => Promise<number>;
}

interface TransactionOptions {
  /** Marks one of many batches, whose changes are reported together. */
  isNotificationDeferred?: boolean;
}

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void | Promise<void>;

const DEFERRED_NOTIFICATION_DELAY_MS = 5000;

/**
 * An account's SQLite file. A mutex serializes all access, because statements on one connection
 * would otherwise join, and see the uncommitted rows of, whichever transaction is open.
 */
export class Database implements SqlReader {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private deferredTables = new Set<TableName>();
  private deferredTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly connection: SqlConnection) {}

  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusively(() => this.connection.getRows<Row>(sql, parameters));
  }

  async getFirstRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | undefined> {
    const [row] = await this.getRows<Row>(sql, parameters);
    return row;
  }

  /**
   * Resolves after the commit and after the change listeners have run. `work` must use its
   * `transaction` argument: a call on this Database would deadlock.
   */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    { isNotificationDeferred = false }: TransactionOptions = {},
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    const transaction = createTransaction(this.connection, changedTables);
    const result = await this.runExclusively(() =>
      runAtomically(this.connection, () => work(transaction)),
    );
    if (isNotificationDeferred) {
      this.deferNotification(changedTables);
    } else {
      await this.notifyListeners(changedTables);
    }
    return result;
  }

  addChangeListener(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Reports the changes of deferred transactions now. */
  async flushNotifications(): Promise<void> {
    const changedTables = this.deferredTables;
    clearTimeout(this.deferredTimer);
    this.deferredTimer = undefined;
    this.deferredTables = new Set();
    await this.notifyListeners(changedTables);
  }

  /** Waits for queued statements. Later ones are rejected. */
  async close(): Promise<void> {
    this.listeners.clear();
    await this.runExclusively(() => {
      this.isClosed = true;
      return this.connection.close();
    });
    clearTimeout(this.deferredTimer);
  }

  private runExclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) {
        throw new Error('database is closed');
      }
      return work();
    });
  }

  private deferNotification(changedTables: Set<TableName>): void {
    changedTables.forEach((table) => this.deferredTables.add(table));
    this.deferredTimer ??= setTimeout(
      () => void this.flushNotifications(),
      DEFERRED_NOTIFICATION_DELAY_MS,
    );
  }

  /** Runs them in turn, so that an earlier listener's reads never queue behind a later one's. */
  private async notifyListeners(changedTables: Set<TableName>): Promise<void> {
    if (changedTables.size === 0) {
      return;
    }
    for (const listener of this.listeners) {
      try {
        await listener(changedTables);
      } catch {
        // The transaction has committed, so a listener's failure must not fail the write.
      }
    }
  }
}

function createTransaction(connection: SqlConnection, changedTables: Set<TableName>): Transaction {
  return {
    getRows: (sql, parameters) => connection.getRows(sql, parameters),
    getFirstRow: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await connection.getRows<Row>(sql, parameters))[0],
    writeRows: async (table, sql, parameters) => {
      const { changedRowCount } = await connection.runStatement(sql, parameters);
      if (changedRowCount > 0) {
        changedTables.add(table);
      }
      return changedRowCount;
    },
  };
}

/** Opens and migrates `fileName`, creating it if necessary. */
export async function openDatabase(opener: DatabaseOpener, fileName: string): Promise<Database> {
  const connection = await opener.openDatabase(fileName);
  try {
    // FULL keeps a committed catch when the battery dies right after the save.
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    await migrateDatabase(connection);
    return new Database(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
