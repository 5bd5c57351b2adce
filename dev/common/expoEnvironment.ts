/** Makes Expo's commands run without prompts, a browser or Expo's online services. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Makes `--localhost` bind 127.0.0.1 rather than ::1.
  NODE_OPTIONS: '--dns-result-order=ipv4first',
};
