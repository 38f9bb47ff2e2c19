import { describeMediaFormat, mayCastWithoutSound } from './mediaFormat';

test.each([
  [
    { width: 1920, height: 800, videoCodec: 'H.264', audioCodec: 'AAC' },
    '1080p · H.264 · AAC',
  ],
  [{ width: 1440, height: 1080 }, '1080p'],
  [{ width: 3840, height: 1600, videoCodec: 'HEVC' }, '4K · HEVC'],
  [{ width: 720, height: 576 }, '576p'],
  [{}, ''],
])('describes %j as "%s"', (format, expected) => {
  expect(describeMediaFormat(format)).toBe(expected);
});

test.each([
  ['DTS', true],
  ['TrueHD', true],
  ['AC-3', false],
  ['AAC', false],
  [undefined, false],
])('mayCastWithoutSound for %s is %s', (audioCodec, expected) => {
  expect(mayCastWithoutSound({ audioCodec })).toBe(expected);
});
