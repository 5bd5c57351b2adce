export const TEST_API_PORT = 18_080;
export const TEST_PREVIEW_PORT = 18_082;

/** With E2E_API_URL and E2E_PREVIEW_URL, the tests use running servers instead of starting their own. */
export const USES_RUNNING_SERVERS = process.env.E2E_PREVIEW_URL !== undefined;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${TEST_API_PORT}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${TEST_PREVIEW_PORT}`;

/** Open water on Lake Okeechobee: the browser's GPS position and the default lake's center. */
export const LAKE_CENTER = { lat: 26.95, lng: -80.83 };
export const LAKE_TIME_ZONE = 'America/New_York';
