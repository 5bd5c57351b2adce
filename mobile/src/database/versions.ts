import { toIsoString, toTimeMs } from '@/utils/time';

export interface Version {
  updatedAt: string;
  deletedAt?: string;
}

export interface VersionColumns {
  updated_at_ms: number;
  deleted_at_ms: number | null;
}

/** Returns an `updatedAt` that beats the edited version even if the clock is behind it. */
export function getNextUpdatedAt(previous: Version | undefined, nowMs: number): string {
  return toIsoString(previous ? Math.max(nowMs, toTimeMs(previous.updatedAt) + 1) : nowMs);
}

export function toTombstone<Stored extends Version>(record: Stored, nowMs: number): Stored {
  const updatedAt = getNextUpdatedAt(record, nowMs);
  return { ...record, updatedAt, deletedAt: updatedAt };
}

export function toVersionColumns({ updatedAt, deletedAt }: Version): VersionColumns {
  return {
    updated_at_ms: toTimeMs(updatedAt),
    deleted_at_ms: deletedAt === undefined ? null : toTimeMs(deletedAt),
  };
}

export function toVersion(row: VersionColumns): Version {
  return {
    updatedAt: toIsoString(row.updated_at_ms),
    deletedAt: row.deleted_at_ms === null ? undefined : toIsoString(row.deleted_at_ms),
  };
}
