import { parseRuntime } from './parseRuntime';

test.each([
  ['117', 117],
  ['117 min', 117],
  ['117min.', 117],
  ['117.0', 117],
  ['117:20', 117],
  ['1h 57m', 117],
  ['1 hour 57 minutes', 117],
  ['1:57', 117],
  ['01:57:00', 117],
  ['2h', 120],
  ['1.5 hours', 90],
  ['0', undefined],
  ['-1', undefined],
  ['N/A', undefined],
  ['7020000', undefined],
])('reads %j as %s', (text, expected) => {
  expect(parseRuntime(text)).toBe(expected);
});
