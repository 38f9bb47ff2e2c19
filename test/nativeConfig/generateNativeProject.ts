import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const EXPO_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/expo');
const INPUT_PATHS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

/** Runs `expo prebuild` for `platform` in a temporary directory. */
export async function generateNativeProject(platform) {
  const projectRoot = fs.mkdtempSync(path.join(tmpdir(), 'reelbeam-'));
  for (const inputPath of INPUT_PATHS) {
    fs.cpSync(
      path.join(REPOSITORY_ROOT, inputPath),
      path.join(projectRoot, inputPath),
      { recursive: true },
    );
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );

  // Expo reads a relative template path as the name of a GitHub repository.
  const template = path.join(EXPO_DIRECTORY, 'template.tgz');
  await runExpo(
    ['prebuild', '--no-install', '-p', platform, '--template', template],
    projectRoot,
  );

  const getPath = filePath => path.join(projectRoot, platform, filePath);
  return {
    hasFile: filePath => fs.existsSync(getPath(filePath)),
    readFile: filePath => fs.readFileSync(getPath(filePath), 'utf8'),
    deleteProject: () => fs.rmSync(projectRoot, { recursive: true }),
  };
}

/** Applies the config plugins in memory, with the environment variables in `env`. */
export async function introspectConfig(env) {
  const args = ['config', '--type', 'introspect', '--json'];
  const { stdout } = await runExpo(args, REPOSITORY_ROOT, env);
  return JSON.parse(stdout);
}

function runExpo(args, cwd, env) {
  const cliPath = path.join(EXPO_DIRECTORY, 'bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...args], {
    cwd,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      REELBEAM_IOS_MULTICAST: '',
      ...env,
    },
  });
}
