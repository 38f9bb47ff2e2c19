import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { registerCleanup } from '@test/support/cleanup';

/** Creates a directory that is deleted when the test ends. See `writeFiles`. */
export function createTemporaryDirectory(contentsByPath = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'reelbeam-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  writeFiles(directory, contentsByPath);
  return directory;
}

/** Writes each value of `contentsByPath` at its key, a path relative to `directory`. */
export function writeFiles(directory, contentsByPath) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = join(directory, relativePath);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

/** Returns the bytes of a small, seekable H.264 and AAC video. */
export function generateVideo({ extension = 'mp4', durationSec = 2 } = {}) {
  const outputPath = join(createTemporaryDirectory(), `video.${extension}`);
  const options = [
    ['-loglevel', 'error'],
    ['-f', 'lavfi', '-i', 'color=size=64x48:rate=5'],
    ['-f', 'lavfi', '-i', 'anullsrc=sample_rate=8000:channel_layout=mono'],
    ['-t', String(durationSec)],
    ['-c:v', 'libx264', '-pix_fmt', 'yuv420p', '-g', '5'],
    ['-c:a', 'aac'],
    ['-movflags', '+faststart'],
  ];
  execFileSync('ffmpeg', [...options.flat(), outputPath]);
  return readFileSync(outputPath);
}
