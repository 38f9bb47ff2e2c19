import fc from 'fast-check';
import { createMalformedTextArbitrary } from '@test/support/upnp/malformedText';
import {
  formatContainer,
  formatDidl,
  formatItem,
  formatResource,
} from '@test/support/upnp/upnpDocuments';
import { getFailure } from '@/domain/failure';
import { parseDidl } from './parseDidl';

const CONTEXT = { containerId: '64', baseUrl: 'http://nas.test/control' };
const ALBUM_ART = '<upnp:albumArtURI>http://nas.test/1.jpg</upnp:albumArtURI>';
const TRANSCODE = formatResource({ url: '/t.mp4', flags: 'DLNA.ORG_CI=1' });

function parseItem(title, content) {
  return parseDidl(formatDidl([formatItem(title, content)]), CONTEXT).files[0];
}

test('reads a film', () => {
  const attributes = 'size="7675374555" duration="1:56:37.000"';

  expect(parseItem('Alien.1979', formatResource({ attributes }))).toEqual({
    relativePath: 'Alien.1979.mp4',
    fileName: 'Alien.1979.mp4',
    streamUrl: 'http://nas.test/1.mp4',
    mimeType: 'video/mp4',
    containerId: '64',
    sizeBytes: 7675374555,
    runtimeMin: 117,
  });
});

test('reads a container', () => {
  const container =
    '<container id="64$0" childCount="3"><dc:title>1917</dc:title></container>';

  expect(parseDidl(formatDidl([container]), CONTEXT).containers).toEqual([
    { id: '64$0', title: '1917', childCount: 3 },
  ]);
});

test('omits system containers', () => {
  const didl = formatDidl([formatContainer('1', '@eaDir')]);

  expect(parseDidl(didl, CONTEXT).containers).toEqual([]);
});

test.each(['', '<DIDL-Lite/>', '<DIDL-Lite>\n</DIDL-Lite>'])(
  'reads %j as empty',
  didl => {
    expect(parseDidl(didl, CONTEXT).objectIds).toEqual([]);
  },
);

test.each([
  ['b.MKV', '/file.MKV', 'video/x-matroska', 'b.MKV'],
  ['b', '/2.MKV?session=1', 'video/x-matroska', 'b.mkv'],
  ['d.m4v', '/3.mp4', 'video/mp4', 'd.m4v'],
  ['Heat.1995.DivX', '/4.mkv', 'video/x-matroska', 'Heat.1995.DivX.mkv'],
  ['Heat', '/resource/5/MEDIA_ITEM', 'video/x-mkv', 'Heat.mkv'],
  ['Ame\u0301lie', '/6', 'VIDEO/X-M4V', 'Am\u00e9lie.m4v'],
  ['c', '/7.avi', 'video/x-msvideo', undefined],
  ['c.mp4', '/8.avi', 'video/x-msvideo', undefined],
  ['c.mov', '/9', 'video/mp4', undefined],
  ['c', '/10.mov', 'video/mp4', undefined],
  ['Song', '/11.mp4', 'audio/mp4', undefined],
  ['._Alien.mp4', '/12.mp4', 'video/mp4', undefined],
])(
  'names the item %s at %s of type %s %p',
  (title, url, mimeType, expected) => {
    expect(parseItem(title, formatResource({ url, mimeType }))?.fileName).toBe(
      expected,
    );
  },
);

test('omits an .avi file that has an MP4 transcode', () => {
  const original = formatResource({ url: '/1.avi', mimeType: 'video/avi' });

  expect(parseItem('Heat', original + TRANSCODE)).toBeUndefined();
});

test('chooses the original resource after a transcode', () => {
  expect(parseItem('Heat', TRANSCODE + formatResource()).streamUrl).toBe(
    'http://nas.test/1.mp4',
  );
});

test.each(['file:///1.mp4', 'rtsp://nas.test/1.mp4', ''])(
  'omits an item at %j',
  url => {
    expect(parseItem('Heat', formatResource({ url }))).toBeUndefined();
  },
);

test('identifies an item without a title by its size', () => {
  expect(parseItem('')).toMatchObject({
    fileName: 'Untitled.mp4',
    relativePath: 'Untitled (100 bytes).mp4',
  });
});

test('treats a negative size and a zero duration as unknown', () => {
  const attributes = 'size="-1" duration="0:00:00"';

  expect(parseItem('Heat', formatResource({ attributes }))).toMatchObject({
    sizeBytes: undefined,
    runtimeMin: undefined,
  });
});

test.each([
  ['album art', ALBUM_ART],
  [
    'an image resource',
    formatResource({ url: '/1.jpg', mimeType: 'image/jpeg' }),
  ],
])('makes the URL of %s specific to the file', (_, artwork) => {
  expect(parseItem('Heat', formatResource() + artwork).thumbnailUrl).toBe(
    'http://nas.test/1.jpg#Heat.mp4%2F100%20bytes',
  );
});

test('ignores artwork that is not at an http(s) URL', () => {
  const artwork = '<upnp:albumArtURI>file:///1.jpg</upnp:albumArtURI>';

  expect(
    parseItem('Heat', formatResource() + artwork).thumbnailUrl,
  ).toBeUndefined();
});

test('gives a result or invalidResponse for any input', () => {
  const validDidl = formatDidl([
    formatContainer('1'),
    formatItem('Heat', formatResource() + ALBUM_ART),
  ]);

  fc.assert(
    fc.property(createMalformedTextArbitrary(validDidl), didl => {
      try {
        const { files } = parseDidl(didl, CONTEXT);
        return files.every(file => /^https?:/.test(file.streamUrl));
      } catch (error) {
        return getFailure(error).kind === 'invalidResponse';
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});
