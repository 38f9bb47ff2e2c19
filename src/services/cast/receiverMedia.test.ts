import { prepareReceiverMedia } from './receiverMedia';

const DEVICE = { host: '192.168.1.30' };
const MEDIA = { url: 'http://192.168.1.20/Alien.mp4', headers: {} };

const matchFailure = kind => expect.objectContaining({ failure: { kind } });

test.each([
  'http://localhost:8080/a.mp4',
  'http://LOCALHOST./a.mp4',
  'http://films.localhost/a.mp4',
  'http://127.0.0.1/a.mp4',
  'http://127.8.9.10/a.mp4',
  'http://127.1/a.mp4',
  'http://0.0.0.0/a.mp4',
  'http://[::1]/a.mp4',
  'http://[::ffff:127.0.0.1]/a.mp4',
  'file:///films/a.mp4',
  'smb://nas/a.mp4',
])('rejects the URL %s', url => {
  expect(() => prepareReceiverMedia(DEVICE, { ...MEDIA, url })).toThrow(
    matchFailure('loopbackUrl'),
  );
});

test.each([
  'http://192.168.1.127/a.mp4',
  'http://127.example.com/a.mp4',
  'https://localhost.example.com/a.mp4',
  'http://[fd00::1]/a.mp4',
])('accepts the URL %s', url => {
  expect(prepareReceiverMedia(DEVICE, { ...MEDIA, url }).url).toBe(url);
});

test.each(['localhost', '127.0.0.1', '::1'])(
  'accepts a loopback URL for a receiver at %s',
  host => {
    const url = 'http://localhost/a.mp4';

    expect(prepareReceiverMedia({ host }, { ...MEDIA, url }).url).toBe(url);
  },
);

test.each([
  { headers: { Authorization: 'Basic YTpi' } },
  { headers: { authorization: 'Basic YTpi' } },
  { url: 'http://a:b@192.168.1.20/a.mp4' },
])('rejects media with credentials: %j', changes => {
  expect(() => prepareReceiverMedia(DEVICE, { ...MEDIA, ...changes })).toThrow(
    matchFailure('receiverCannotAuthenticate'),
  );
});

test.each([
  ['https://example.com/p.jpg', 'https://example.com/p.jpg'],
  ['file:///cache/p.jpg', undefined],
  ['http://localhost/p.jpg', undefined],
])('maps the poster URL %s to %s', (posterUrl, expectedUrl) => {
  expect(prepareReceiverMedia(DEVICE, { ...MEDIA, posterUrl }).posterUrl).toBe(
    expectedUrl,
  );
});
