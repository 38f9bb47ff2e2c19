import { formatDuration, parseDuration } from './duration';

test.each([
  ['1:44:49', 6289],
  ['0:00:02.500', 2.5],
  [' 00:00:02.0 ', 2],
  ['0:00:02.1/4', 2],
  ['NOT_IMPLEMENTED', undefined],
  ['-0:00:01', undefined],
  [undefined, undefined],
])('parses %p as %p seconds', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each([
  [0, '00:00:00'],
  [59.9, '00:00:59'],
  [6289, '01:44:49'],
  [-5, '00:00:00'],
])('formats %p seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
