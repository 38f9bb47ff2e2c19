import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { registerCleanup } from '@test/support/cleanup';
import { waitUntil } from './waitUntil';

/**
 * Starts `command` and polls `isReady(output)` until it is true. The process
 * and its children run until the test ends, or until `stopProcess` is called.
 * In `beforeAll`, pass `isShared` and call `stopProcess` in `afterAll`.
 */
export async function startProcess(
  command,
  commandArguments,
  { isReady, isShared = false, env = {}, cwd = undefined },
) {
  // `detached` creates a process group, so that one signal also reaches the workers.
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  async function stopProcess(signal = 'SIGKILL') {
    if (!hasExited()) process.kill(-child.pid, signal);
    await exitEvent;
  }

  try {
    await waitUntil(() => {
      if (hasExited()) throw new Error(`exitCode=${child.exitCode}`);
      return isReady(output);
    });
  } catch (error) {
    await stopProcess();
    throw new Error(`${command} did not start: ${error.message}\n${output}`);
  }
  if (!isShared) registerCleanup(stopProcess);
  return { pid: child.pid, stopProcess, getOutput: () => output };
}
