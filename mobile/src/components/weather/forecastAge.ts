import { HOUR_MS } from '@/utils/time';

/** A summary of an older forecast warns of its age. */
export const MAX_FRESH_FORECAST_AGE_MS = 2 * HOUR_MS;
