import type { CatchInput } from '@/types/records';

/** The fields of a group depend on one another, so they all come from the same version. */
const FIELD_GROUPS: (keyof CatchInput)[][] = [
  ['species'],
  ['weightLb'],
  ['lengthIn'],
  ['lureId', 'color', 'technique'],
  ['caughtAt', 'lat', 'lng', 'positionSource', 'positionAccuracyM', 'lakeId', 'timeZone', 'season'],
  ['waterTempC'],
  ['depthFt'],
  ['structureTag'],
  ['notes'],
];

/** Three-way merge: each field that `edited` left as it was in `base` takes its `current` value. */
export function mergeCatchEdit(
  base: CatchInput,
  edited: CatchInput,
  current: CatchInput,
): CatchInput {
  const uneditedFields = FIELD_GROUPS.filter((fields) =>
    fields.every((field) => edited[field] === base[field]),
  ).flat();
  return {
    ...edited,
    ...Object.fromEntries(uneditedFields.map((field) => [field, current[field]])),
  };
}
