import { z } from 'zod';

import { MAX_CUSTOM_SPOT_COUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { Clarity, CustomSpot, DepthType, Region, StructureTag } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import type { LakeInput, LakeRecord } from '@/types/records';
import { getLakeCenter, getTimeZone } from '@/utils/geo';
import { getRegion } from '@/utils/region';

/** Counts code points, as the server does; `length` would count an emoji twice. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createNameSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine(
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
      `Keep the name to ${MAX_NAME_LENGTH} characters.`,
    );
}

export const spotFormSchema = z.object({
  name: createNameSchema('Enter a name for this spot.'),
  position: z.custom<Coordinates>(),
});

export const lakeFormSchema = z.object({
  name: createNameSchema('Enter the lake’s name.'),
  center: z
    .custom<Coordinates>()
    .nullable()
    .pipe(
      z.object({ lat: z.number(), lng: z.number() }, 'Drag the map to put the pin on your lake.'),
    ),
  /** The angler's choice. Null follows the pin. */
  selectedRegion: z.custom<Region>().nullable(),
  clarity: z.custom<Clarity>().nullable(),
  depthType: z.custom<DepthType>().nullable(),
  structureTags: z.array(z.custom<StructureTag>()),
  notes: z
    .string()
    .trim()
    .refine(
      (notes) => countCharacters(notes) <= MAX_NOTES_LENGTH,
      `Keep the notes to ${MAX_NOTES_LENGTH} characters.`,
    ),
  customSpots: z.array(z.custom<CustomSpot>()).max(MAX_CUSTOM_SPOT_COUNT),
});

export type LakeFormValues = z.input<typeof lakeFormSchema>;
export type ValidLakeFormValues = z.output<typeof lakeFormSchema>;

export function getInitialValues(lake: LakeRecord | undefined): LakeFormValues {
  const hasSelectedRegion = lake !== undefined && lake.region !== getRegion(getLakeCenter(lake));
  return {
    name: lake?.name ?? '',
    center: lake ? getLakeCenter(lake) : null,
    selectedRegion: hasSelectedRegion ? lake.region : null,
    clarity: lake?.clarity ?? null,
    depthType: lake?.depthType ?? null,
    structureTags: lake?.structureTags ?? [],
    notes: lake?.notes ?? '',
    customSpots: lake?.customSpots ?? [],
  };
}

export function createLakeInput(id: string, values: ValidLakeFormValues): LakeInput {
  return {
    id,
    name: values.name,
    centerLat: values.center.lat,
    centerLng: values.center.lng,
    region: values.selectedRegion ?? getRegion(values.center),
    timeZone: getTimeZone(values.center),
    clarity: values.clarity ?? undefined,
    depthType: values.depthType ?? undefined,
    structureTags: values.structureTags,
    notes: values.notes === '' ? undefined : values.notes,
    customSpots: values.customSpots,
  };
}
