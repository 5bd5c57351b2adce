import type { Catch, MediaType, StructureTag, Units } from './api';
import type { Coordinates } from './geo';
import type { CatchRecord, MediaAttachment } from './records';

export type CatchPosition = Pick<Catch, 'lat' | 'lng' | 'positionSource' | 'positionAccuracyM'>;

export interface MeasuredPosition extends CatchPosition {
  positionSource: 'gps' | 'last_known' | 'stale_last_known';
}

export type DraftLocation =
  | { status: 'located'; position: CatchPosition }
  | { status: 'locating' | 'denied' | 'timedOut'; requestedAtMs: number };

/** The form's values. Measurements are the typed text, in the draft's units. */
export interface CatchFormValues {
  species: string;
  weight: string;
  ounces: string;
  length: string;
  lureId: string;
  color: string;
  technique: string;
  caughtAtMs: number;
  /** Null derives the lake from the position, and an empty string means no lake. */
  lakeId: string | null;
  waterTemp: string;
  depth: string;
  structureTag: StructureTag | '';
  notes: string;
}

/** The time and position of a picked photo, where they differ from the draft's. */
export interface PhotoOffer {
  caughtAtMs?: number;
  position?: Coordinates;
  timeZone: string;
}

/** An unsaved catch or edit. It is persisted as JSON, so that it outlives the process. */
export interface CatchDraft {
  id: string;
  catchId: string;
  /** The record being edited; undefined for a new catch. */
  original?: CatchRecord;
  units: Units;
  values: CatchFormValues;
  /** The time that a new catch was given when its draft opened. */
  prefilledTimeMs?: number;
  /** The lure that a new catch took from the previous one. */
  prefilledLureId?: string;
  location: DraftLocation;
  addedMedia: MediaAttachment[];
  removedMediaIds: string[];
  /** Set while a picker is open, which is when Android may kill the process. */
  pendingPick?: { id: string; mediaType: MediaType };
  photoOffer?: PhotoOffer;
  /** Whether the angler has entered anything that closing would lose. */
  isDirty: boolean;
}
