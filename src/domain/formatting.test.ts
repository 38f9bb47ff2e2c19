import {
  formatAge,
  formatBytes,
  formatCount,
  formatMinutes,
  formatPosition,
  formatTimeLeft,
  joinCaptionParts,
} from './formatting';

test.each([
  [0, '0 KB'],
  [64_000, '64 KB'],
  [999_700, '1 MB'],
  [86_400_000, '86 MB'],
  [4_200_000_000, '4.2 GB'],
  [41_000_000_000, '41 GB'],
  [2_500_000_000_000, '2.5 TB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0 films'],
  [1, '1 film'],
  [2000, '2,000 films'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'film')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [117, '1 h 57 min'],
  [120, '2 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [0, '1 min left'],
  [61, '2 min left'],
  [5730, '1 h 36 min left'],
])('formats %d remaining seconds as %s', (remainingSec, expected) => {
  expect(formatTimeLeft(remainingSec)).toBe(expected);
});

test('omits the missing parts of a caption', () => {
  expect(joinCaptionParts([1979, undefined, '', '4.2 GB'])).toBe(
    '1979 · 4.2 GB',
  );
});

test.each([
  [-1, '0:00'],
  [65.9, '1:05'],
  [3605, '1:00:05'],
])('formats the position %d as %s', (positionSec, expected) => {
  expect(formatPosition(positionSec)).toBe(expected);
});

test.each([
  [59_000, 'just now'],
  [60_000, '1 minute ago'],
  [9_000_000, '2 hours ago'],
  [259_200_000, '3 days ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});
