// Renders assets/clip.mp4 from the fan art, with ffmpeg: npx tsx dev/demo/renderClip.ts
import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SLUGS = [
  'blade-runner',
  'dune',
  '2001',
  'jurassic-park',
  'moon',
  'mad-max-fury-road',
  'spirited-away',
  'dune-1984',
  'gravity',
  'interstellar',
];
const DURATION_SEC = 150;
const SCENE_DURATION_SEC = DURATION_SEC / SLUGS.length;
const FADE_DURATION_SEC = 0.6;
const KEY_FRAME_INTERVAL_SEC = 5;
const FRAMES_PER_SEC = 15;

// A pan of exactly one pixel per frame costs the encoder almost nothing.
const PAN_FILTER = 'scale=1200:-1,format=yuv444p,crop=960:540:n:30';
const QUIET_CHORD =
  '0.02*(sin(2*PI*220*t)*sin(PI*t/15)+sin(2*PI*277*t)*sin(PI*t/10)+sin(2*PI*330*t)*sin(PI*t/6))';

function createSceneFilter(slug: string, index: number): string {
  const scene = `movie=${slug}-backdrop.jpg,loop=-1:1,settb=1/${FRAMES_PER_SEC},setpts=N,fps=${FRAMES_PER_SEC},trim=duration=${SCENE_DURATION_SEC + FADE_DURATION_SEC},${PAN_FILTER}`;
  if (index === 0) return `${scene}[video0]`;
  const offsetSec = index * SCENE_DURATION_SEC - FADE_DURATION_SEC;
  return `${scene}[scene${index}];[video${index - 1}][scene${index}]xfade=duration=${FADE_DURATION_SEC}:offset=${offsetSec}[video${index}]`;
}

execFileSync(
  'ffmpeg',
  [
    ['-y', '-loglevel', 'error'],
    ['-f', 'lavfi', '-i', `aevalsrc=${QUIET_CHORD}:sample_rate=16000`],
    ['-filter_complex', SLUGS.map(createSceneFilter).join(';')],
    ['-map', `[video${SLUGS.length - 1}]`, '-map', '0:a'],
    ['-c:v', 'libx264', '-preset', 'slow', '-crf', '35', '-pix_fmt', 'yuv420p'],
    ['-g', String(KEY_FRAME_INTERVAL_SEC * FRAMES_PER_SEC)],
    ['-c:a', 'aac', '-b:a', '10k'],
    ['-t', String(DURATION_SEC), '-movflags', '+faststart', 'clip.mp4'],
  ].flat(),
  { cwd: path.join(__dirname, 'assets'), stdio: 'inherit' },
);
