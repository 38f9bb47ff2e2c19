import { getVideoMimeType, isSystemEntry, isVideoFileName } from './videoFile';

test.each([
  ['a.mp4', true],
  ['b.MKV', true],
  ['c.M4v', true],
  ['d.avi', false],
  ['e.mp4.part', false],
  ['mp4', false],
])('isVideoFileName(%s) is %s', (fileName, expected) => {
  expect(isVideoFileName(fileName)).toBe(expected);
});

test.each([
  ['a.mp4', 'video/mp4'],
  ['b.m4v', 'video/mp4'],
  ['c.MKV', 'video/x-matroska'],
])('the MIME type of %s is %s', (fileName, expected) => {
  expect(getVideoMimeType(fileName)).toBe(expected);
});

test.each([
  ['._Alien.mp4', true],
  ['@eaDir', true],
  ['$RECYCLE.BIN', true],
  ['...And Justice for All (1979).mkv', false],
  ['#Alive (2020)', false],
])('isSystemEntry(%s) is %s', (entryName, expected) => {
  expect(isSystemEntry(entryName)).toBe(expected);
});
