import fc from 'fast-check';
import {
  ALIEN,
  createFileNames,
  createScannedLibrary,
  MOON,
} from '@test/support/testStore';
import { createMailtoUrl } from '@/domain/filmListEmail';
import { sortOrderChanged } from '../settings/slice';
import { emailFilmList } from './thunks';

function parseMailtoUrl(url) {
  const fields = url.replace('mailto:?', '').split('&');
  return Object.fromEntries(
    fields.map(field => field.split('=').map(decodeURIComponent)),
  );
}

test('opens the mail app with one line per film, sorted by title', async () => {
  const { store, sharing } = await createScannedLibrary([
    MOON,
    ALIEN,
    'Zoo.trip.2001.mp4',
  ]);
  store.dispatch(sortOrderChanged('year'));

  await store.dispatch(emailFilmList());

  expect(parseMailtoUrl(sharing.openedUrls[0])).toEqual({
    subject: 'Films on Home NAS',
    body: [
      'Alien (1979) – 117 min – Horror, Science Fiction',
      'Moon (2009) – 97 min – Science Fiction, Drama',
      'Zoo trip (2001)',
    ].join('\r\n'),
  });
});

test('offers the share sheet when there is no mail app', async () => {
  const { store, sharing } = await createScannedLibrary([ALIEN]);
  sharing.canOpenUrls = false;

  await store.dispatch(emailFilmList());

  expect(sharing.sharedItems).toEqual([
    {
      subject: 'Films on Home NAS',
      text: 'Alien (1979) – 117 min – Horror, Science Fiction',
    },
  ]);
});

test('shares a list that is too long for a link as a whole text file', async () => {
  const { store, sharing } = await createScannedLibrary(createFileNames(4000));

  await store.dispatch(emailFilmList());

  const [{ fileName, text }] = sharing.sharedItems;
  expect(fileName).toBe('Films.txt');
  expect(text.split('\r\n')).toHaveLength(4000);
});

test('any subject and body survive the mailto URL as text', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (subject, body) => {
      expect(parseMailtoUrl(createMailtoUrl(subject, body))).toEqual({
        subject,
        body,
      });
    }),
    { seed: 1979, numRuns: 300 },
  );
});

test('an emoji survives the mailto URL at any offset of a long body', () => {
  const body = 'a🎬'.repeat(2000);

  expect(parseMailtoUrl(createMailtoUrl('', body)).body).toBe(body);
});
