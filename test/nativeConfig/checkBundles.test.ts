import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup } from '@test/support/cleanup';

const SCRIPT_PATH = path.resolve(__dirname, '../../.ci/checkBundles.mjs');
const APP_SOURCES = ['/src/App.tsx', '/node_modules/expo/src/dev/index.ts'];

function checkBundles(sourcesByPlatform) {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'reelbeam-'));
  registerCleanup(() => fs.rmSync(directory, { recursive: true }));
  const writeJson = (fileName, value) =>
    fs.writeFileSync(path.join(directory, fileName), JSON.stringify(value));

  const fileMetadata = {};
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    fileMetadata[platform] = { bundle: `${platform}.hbc` };
    writeJson(`${platform}.hbc`, 'bytecode');
    if (sources) writeJson(`${platform}.hbc.map`, { sources });
  }
  writeJson('metadata.json', { fileMetadata });
  return spawnSync(process.execPath, [SCRIPT_PATH, directory], {
    encoding: 'utf8',
  });
}

test('accepts bundles of app and library modules', () => {
  const { status } = checkBundles({ android: APP_SOURCES, ios: APP_SOURCES });

  expect(status).toBe(0);
});

test.each([
  ['ios: forbidden module: /dev/a.ts', { ios: [...APP_SOURCES, '/dev/a.ts'] }],
  [
    'ios: forbidden module: /test/a.ts',
    { ios: [...APP_SOURCES, '/test/a.ts'] },
  ],
  ['ios: metadata.json lists no bundle', {}],
  ['ios: missing file', { ios: null }],
  ['ios: missing module: /src/App.tsx', { ios: ['src/App.tsx'] }],
])('fails with "%s"', (expectedError, iosSources) => {
  const { status, stderr } = checkBundles({
    android: APP_SOURCES,
    ...iosSources,
  });

  expect(status).toBe(1);
  expect(stderr).toContain(expectedError);
});
