// Checks the output of `expo export -p android -p ios --source-maps`:
// both bundles exist, and neither holds a module from dev/ or test/.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
// A source map names each module by its path from the project root.
const APP_MODULE = '/src/App.tsx';
const FORBIDDEN_MODULE = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findBundleErrors(exportDirectory, platform) {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  if (!existsSync(metadataPath)) return [`missing file: ${metadataPath}`];
  const bundle = readJson(metadataPath).fileMetadata[platform]?.bundle;
  if (!bundle) return ['metadata.json lists no bundle'];

  const bundlePath = path.join(exportDirectory, bundle);
  const sourceMapPath = `${bundlePath}.map`;
  const missingPath = [bundlePath, sourceMapPath].find(
    filePath => !existsSync(filePath),
  );
  if (missingPath) return [`missing file: ${missingPath}`];

  const { sources } = readJson(sourceMapPath);
  // With another path format, the search below would pass without checking anything.
  if (!sources.includes(APP_MODULE)) return [`missing module: ${APP_MODULE}`];
  return sources
    .filter(source => FORBIDDEN_MODULE.test(source))
    .map(source => `forbidden module: ${source}`);
}

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) {
  console.error('Usage: node .ci/checkBundles.mjs <export directory>');
  process.exit(2);
}

for (const platform of PLATFORMS) {
  const errors = findBundleErrors(exportDirectory, platform);
  for (const error of errors) console.error(`${platform}: ${error}`);
  if (errors.length > 0) process.exitCode = 1;
  else console.log(`${platform}: no module from dev/ or test/`);
}
