import { addSizeToPath, listDistinctFiles } from './fileIdentity';

const FILE = { relativePath: 'Dune.MKV', fileName: 'Dune.MKV' };

test('adds the size to the path once, and keeps the file name', () => {
  expect(addSizeToPath(addSizeToPath({ ...FILE, sizeBytes: 100 }))).toEqual({
    relativePath: 'Dune (100 bytes).MKV',
    fileName: 'Dune.MKV',
    sizeBytes: 100,
  });
});

test('distinguishes files without a size by their runtime', () => {
  const files = listDistinctFiles(
    [137, 155, 137].map(runtimeMin => ({ ...FILE, runtimeMin })),
  );

  expect(files.map(file => file.relativePath)).toEqual([
    'Dune (137 min).MKV',
    'Dune (155 min).MKV',
  ]);
});
