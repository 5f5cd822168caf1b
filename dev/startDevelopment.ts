import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runMain } from '../scripts/runMain';
import { hashToId } from '../src/utils/hash';
import { startMockServer } from './mockServer/startMockServer';

const MOCK_LATENCY_MS = 120;

runMain(async () => {
  const feedDirectory = process.env.DEV_FEED_DIRECTORY;
  // Like Metro, the mock server listens on every interface so that a phone on the local network reaches it.
  const mockServer = await startMockServer({ host: '0.0.0.0', feedDirectory, latencyMs: MOCK_LATENCY_MS });

  console.log(`
Mock newspapers: ${mockServer.origin} (${feedDirectory ?? 'invented headlines'})
  Browser: open http://localhost:8081 (or the port that Expo prints below) at phone width.
  Widgets: add ?widgets to that address.
  Phone:   open the development build (docs/release.md) on this network and scan the QR code.
  Ctrl-C stops everything.
`);

  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--scheme',
    'app',
    ...process.argv.slice(2),
  ];
  const expo = spawn(process.execPath, expoArguments, {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_MOCK_SERVER_PORT: String(mockServer.port),
      EXPO_PUBLIC_DEV_PROFILE: feedDirectory ? hashToId(feedDirectory) : 'sample',
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await mockServer.close();
  process.exitCode = expo.exitCode ?? 0;
});
