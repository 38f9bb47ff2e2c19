import { resolveHref } from './resolveHref';

const DIRECTORY_URL = 'http://nas/Sci-Fi%20(HD)/';

test.each([
  ['Alien.mp4', 'Alien.mp4', 'Alien.mp4'],
  ['./Tron:%20Legacy.mp4', 'Tron: Legacy.mp4', 'Tron:%20Legacy.mp4'],
  ['Romeo+Juliet.mp4', 'Romeo+Juliet.mp4', 'Romeo+Juliet.mp4'],
  ['a%2520b.mp4', 'a%20b.mp4', 'a%2520b.mp4'],
  ['Léon 1994.mp4', 'Léon 1994.mp4', 'L%C3%A9on%201994.mp4'],
  ['Le%cc%81on.mp4', 'Léon.mp4', 'Le%cc%81on.mp4'],
  ['L%E9on.mp4', 'Léon.mp4', 'L%E9on.mp4'],
  ['/Sci-Fi%20%28HD%29/Alien.mp4', 'Alien.mp4', 'Alien.mp4'],
  ['http://nas/Sci-Fi%20(HD)/Alien.mp4', 'Alien.mp4', 'Alien.mp4'],
  ['Alien/?C=N;O=D', 'Alien', 'Alien/'],
])('resolves %s to the entry %s', (href, name, segment) => {
  expect(resolveHref(href, DIRECTORY_URL)).toMatchObject({
    name,
    url: DIRECTORY_URL + segment,
  });
});

test.each([
  '',
  './',
  '..',
  '../',
  '%2e%2e/',
  'a%2F..%2F..%2F/',
  '/',
  '?C=N;O=D',
  '#file',
  'Alien/Alien.mp4',
  '/private/Alien.mp4',
  '//other/Sci-Fi%20(HD)/Alien.mp4',
  'http://nas:81/Sci-Fi%20(HD)/Alien.mp4',
  'file:///Sci-Fi%20(HD)/Alien.mp4',
  'javascript:Alien.mp4',
])('finds no direct child in %j', href => {
  expect(resolveHref(href, DIRECTORY_URL)).toBeUndefined();
});
