/** The server's limits, mirrored so that the app can refuse before a request. */
export const FREE_LAKE_COUNT = 1;
export const FREE_PLAN_COUNT = 5;
export const MAX_MEDIA_COUNT = 4;
export const MAX_PHOTO_BYTES = 12_000_000;
export const MAX_VIDEO_BYTES = 500_000_000;
export const MAX_WEIGHT_LB = 25;
export const MAX_LENGTH_IN = 35;
export const MAX_DEPTH_FT = 500;
export const MIN_WATER_TEMP_C = -2;
export const MAX_WATER_TEMP_C = 45;
export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 100;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_CUSTOM_SPOT_COUNT = 200;
export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROW_COUNT = 100_000;

/** A catch takes no GPS fix that was measured later than this after it was logged. */
export const GPS_TIMEOUT_MS = 15_000;
