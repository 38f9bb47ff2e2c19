import { XMLParser } from 'fast-xml-parser';
import { ALIEN } from '@test/support/cast/protocolTesting';
import { formatDidlMetadata } from './formatDidlMetadata';

function parseItem(media) {
  const parser = new XMLParser({ ignoreAttributes: false });
  return parser.parse(formatDidlMetadata(media), true)['DIDL-Lite'].item;
}

test('keeps markup characters in the title and the URLs as text', () => {
  const title = 'Tom & "Léon" </dc:title><res>';
  const url = 'http://192.168.1.20/stream?id=1&format=mp4';
  const posterUrl = 'http://192.168.1.20/art?id=1&size=2';

  expect(parseItem({ ...ALIEN, title, url, posterUrl })).toMatchObject({
    'dc:title': title,
    'upnp:albumArtURI': posterUrl,
    res: { '#text': url },
  });
});

test('declares the MIME type and byte-range seeking', () => {
  expect(parseItem(ALIEN).res['@_protocolInfo']).toContain(
    'http-get:*:video/mp4:DLNA.ORG_OP=01;',
  );
});
