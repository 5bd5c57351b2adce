/** Starts the dev server, then Metro for the phone and for the browser preview. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import { EXPO_ENVIRONMENT } from '../common/expoEnvironment';
import { API_PORT, PHONE_METRO_PORT, PREVIEW_PORT } from '../common/ports';

const LOOPBACK_ADDRESS = '127.0.0.1';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address === undefined) {
    throw new Error('--lan requires a network interface with an IPv4 address');
  }
  return address;
}

function printAddresses(host: string): void {
  console.log(`
Laydown is running. Ctrl-C stops it.

  Browser preview    http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}
  Metro for a phone  http://${host}:${PHONE_METRO_PORT}
  API                http://${host}:${API_PORT}

  Demo logins        free@example.com, pro@example.com (the code is printed here)
`);
}

const { values: options } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
const host = options.lan ? getLanAddress() : LOOPBACK_ADDRESS;
const readinessUrl = `http-get://${LOOPBACK_ADDRESS}:${API_PORT}/readyz`;

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: 'go run ./dev',
      env: { HTTP_ADDR: `${options.lan ? '' : LOOPBACK_ADDRESS}:${API_PORT}` },
    },
    {
      name: 'phone',
      cwd: 'dev/phone',
      command: `wait-on ${readinessUrl} && expo start --dev-client --port ${PHONE_METRO_PORT} ${options.lan ? '--lan' : '--localhost'}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `wait-on ${readinessUrl} && expo start --port ${PREVIEW_PORT} --localhost`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], raw: true },
);

void waitOn({
  resources: [PHONE_METRO_PORT, PREVIEW_PORT].map((port) => `tcp:${LOOPBACK_ADDRESS}:${port}`),
}).then(() => printAddresses(host));

result.then(
  () => process.exit(0),
  () => process.exit(1),
);
