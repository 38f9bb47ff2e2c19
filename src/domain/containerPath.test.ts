import { decodeContainerPath, encodeContainerPath } from './containerPath';

const CASES = [
  { titles: [], path: '' },
  { titles: [''], path: '/' },
  { titles: ['Video', 'Films'], path: '/Video/Films' },
  { titles: ['AC/DC', '100% Kids'], path: '/AC%2FDC/100%25 Kids' },
];

test.each(CASES)('encodes $titles as "$path"', ({ titles, path }) => {
  expect(encodeContainerPath(titles)).toBe(path);
});

test.each(CASES)('decodes "$path" as $titles', ({ titles, path }) => {
  expect(decodeContainerPath(path)).toEqual(titles);
});
