/** Starts the dev server, Metro for the phone and the browser preview. Ctrl-C, or the exit of one, stops all three. */
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = process.env.API_PORT ?? '8080';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

const lanAddress = process.env.LAN_ADDRESS ?? getLanAddress();
const previewOrigin = `http://localhost:${PREVIEW_PORT}`;
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

console.log(`
  Browser preview  ${previewOrigin}
  Phone (Metro)    http://${lanAddress}:${METRO_PORT}
  API              http://${lanAddress}:${API_PORT}
`);

concurrently(
  [
    {
      name: 'server',
      cwd: 'apps/server',
      command: `go run ./dev -listen :${API_PORT} -preview-origin ${previewOrigin}`,
    },
    {
      name: 'phone',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        ...expoEnvironment,
        APP_VARIANT: 'development',
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`,
      },
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => {
  process.exitCode = 1;
});
