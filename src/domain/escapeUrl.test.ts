import { escapeUrl } from './escapeUrl';

test.each([
  ['http://nas/A%20[HD].mkv', 'http://nas/A%20%5BHD%5D.mkv'],
  ['http://nas/a|b^c.mp4?id={1}', 'http://nas/a%7Cb%5Ec.mp4?id=%7B1%7D'],
  ['http://nas/100% Wolf.mp4', 'http://nas/100%25%20Wolf.mp4'],
  ['http://[fd00::1]:8080/[a].mp4', 'http://[fd00::1]:8080/%5Ba%5D.mp4'],
])('escapes %s', (url, expected) => {
  expect(escapeUrl(url)).toBe(expected);
});

test.each([
  "http://nas/L%C3%A9on%20&%20Ted's+(1).mp4?a=1&b=2",
  'file:///downloads/Alien%20%5bHD%5d.mp4',
])('leaves %s unchanged', url => {
  expect(escapeUrl(url)).toBe(url);
});
