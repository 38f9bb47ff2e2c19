import fc from 'fast-check';
import { createDownloadFileName } from './downloadFileName';

test.each([
  ['Amélie (2001)', 'a.mp4', 'Amélie (2001).mp4'],
  ['Face/Off: Uncut?', 'a.MKV', 'Face Off Uncut.mkv'],
  ['../../Library/prefs', 'a.m4v', 'Library prefs.mp4'],
  ['%2e%2e%2f', 'a.mp4', '2e 2e 2f.mp4'],
  ['千と千尋の神隠し', 'a.mp4', '千と千尋の神隠し.mp4'],
  ['..', 'a.mp4', 'Film.mp4'],
])('names "%s" from %s as "%s"', (title, sourceFileName, expected) => {
  expect(createDownloadFileName(title, sourceFileName, [])).toBe(expected);
});

test('avoids a used name that differs only in case or Unicode form', () => {
  const usedFileNames = ['léon.mp4'.normalize('NFD'), 'LÉON 2.MP4'];

  expect(createDownloadFileName('Léon', 'a.mp4', usedFileNames)).toBe(
    'Léon 3.mp4',
  );
});

test('any title gives one visible file name of at most 255 bytes', () => {
  const titleArbitrary = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary', minLength: 300 }),
  );
  fc.assert(
    fc.property(titleArbitrary, title => {
      const fileName = createDownloadFileName(title, 'a.mp4', []);

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.mp4$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1979 },
  );
});
