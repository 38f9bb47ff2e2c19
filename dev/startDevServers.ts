// Usage: npm run dev -- [--lan] [--scenario NAME]
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  DEMO_CREDENTIALS,
  DEMO_DIRECTORY_PATH,
  DEMO_PORT,
  PRIVATE_DIRECTORY_PATH,
} from './demo/demoAddress';
import { startDemoServer } from './demo/demoServer';

const EXPO_PORT = 8081;
const LOOPBACK_ADDRESS = '127.0.0.1';
const WILDCARD_ADDRESS = '0.0.0.0';
const PARENT_POLL_INTERVAL_MS = 500;

interface DevOptions {
  lan?: boolean;
  scenario?: string;
}

async function startDevServers(): Promise<void> {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, scenario: { type: 'string' } },
  });
  await startDemoServer(
    DEMO_PORT,
    options.lan ? WILDCARD_ADDRESS : LOOPBACK_ADDRESS,
  );
  const hosts = options.lan ? listLanAddresses() : [LOOPBACK_ADDRESS];
  hosts.forEach(printDemoUrls);
  startExpo(options);
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printDemoUrls(host: string): void {
  const origin = `http://${host}:${DEMO_PORT}`;
  const { username, password } = DEMO_CREDENTIALS;
  console.log(`Demo folder:    ${origin}${DEMO_DIRECTORY_PATH}`);
  console.log(
    `Private folder: ${origin}${PRIVATE_DIRECTORY_PATH} (user name: ${username}, password: ${password})\n`,
  );
}

/** This process, and with it the demo server, exits when Expo does. */
function startExpo({ lan, scenario }: DevOptions): void {
  // Node runs the CLI directly: the `expo` shim needs a shell on Windows, and a shell forwards no signal.
  const expoProcess = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--web',
      '--dev-client',
      lan ? '--lan' : '--localhost',
      `--port=${EXPO_PORT}`,
    ],
    {
      cwd: path.join(__dirname, '..'),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_BONJOUR: '0',
        EXPO_PUBLIC_SCENARIO: scenario,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  watchParentExit(() => expoProcess.kill());
  expoProcess.on('exit', exitCode => process.exit(exitCode ?? 1));
}

/** npm forwards SIGTERM only to its script shell, and dash exits without forwarding it. */
function watchParentExit(onExit: () => void): void {
  const initialParentId = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === initialParentId) return;
    clearInterval(timer);
    onExit();
  }, PARENT_POLL_INTERVAL_MS);
}

startDevServers().catch((error: Error) => {
  console.error(`Cannot start the development servers: ${error.message}`);
  process.exit(1);
});
