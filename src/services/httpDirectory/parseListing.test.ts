import fc from 'fast-check';
import { parseListing } from './parseListing';

const DIRECTORY_URL = 'http://nas/films/';

test.each([
  [
    'nginx',
    22222,
    '<pre><a href="../">../</a>\r\n<a href="A%26B.mp4">A&amp;..&gt;</a>   01-Jan-2024 12:00   22222\r\n</pre>',
  ],
  [
    'nginx with rounded sizes',
    undefined,
    '<pre><a href="A%26B.mp4">A</a>   01-Jan-2024 12:00   22K\r\n</pre>',
  ],
  [
    'Apache plain',
    undefined,
    '<ul><li><a href="/"> Parent Directory</a></li><li><a href="A&amp;B.mp4"> A</a></li></ul>',
  ],
  [
    'Apache fancy',
    undefined,
    '<pre><a href="?C=N;O=D">Name</a><hr><a href="A&amp;B.mp4">A</a>  2024-01-01 12:00   22K  \n</pre>',
  ],
  [
    'lighttpd',
    undefined,
    '<table><tr><td><a href="A%26B.mp4">A</a></td><td class="s">21.7K</td></tr></table>',
  ],
  [
    'Caddy',
    22222,
    '<table><tr><td><a href="./A&amp;B.mp4"><svg><use xlink:href="#file"></use></svg><span>A</span></a></td><td data-order="22222">22 KiB</td></tr></table>',
  ],
  [
    'IIS',
    22222,
    '<pre><A HREF="/">[To Parent Directory]</A><br><br> 1/1/2024 12:00 PM    22222 <A HREF="/films/A&amp;B.mp4">A</A><br></pre>',
  ],
  [
    'a server with icon links',
    undefined,
    '<a href="A%26B.mp4"><img src="/icon.gif"></a> <a href="A%26B.mp4">A</a>',
  ],
])('reads a listing of %s, with sizeBytes=%s', async (_, sizeBytes, html) => {
  expect(await parseListing(html, DIRECTORY_URL)).toMatchObject([
    { name: 'A&B.mp4', isDirectory: false, sizeBytes },
  ]);
});

test('gives each IIS size to the link that follows it', async () => {
  const html =
    '<pre>1/1/2024 1:00 PM  10 <A HREF="a.mp4">a</A><br>1/1/2024 1:00 PM  &lt;dir&gt; <A HREF="b/">b</A><br>1/1/2024 1:00 PM  30 <A HREF="c.mp4">c</A></pre>';

  const entries = await parseListing(html, DIRECTORY_URL);

  expect(entries.map(entry => entry.sizeBytes)).toEqual([10, undefined, 30]);
});

test('reads the rows that span two chunks of a large listing', async () => {
  const indexes = [...Array(5000).keys()];
  const rows = indexes.map(
    index => `<a href="${index}&amp;.mp4">x</a> 01-Jan-2024 12:00 ${index}\r\n`,
  );

  const entries = await parseListing(
    `<pre>${rows.join('')}</pre>`,
    DIRECTORY_URL,
  );

  expect(entries.map(({ name, sizeBytes }) => `${name} ${sizeBytes}`)).toEqual(
    indexes.map(index => `${index}&.mp4 ${index}`),
  );
});

test.each([
  '<title>Index of /films/</title>',
  '<title>Directory listing for /films/</title><ul></ul>',
  '<title>nas - /films/</title><pre></pre>',
  '<title>films</title><a href="?sort=name&order=asc">Name</a>',
  '<a href="../">../</a>',
])('accepts the empty listing %s', async html => {
  expect(await parseListing(html, DIRECTORY_URL)).toEqual([]);
});

test('accepts an untitled listing of subdirectories', async () => {
  expect(
    await parseListing('<a href="Alien/">Alien/</a>', DIRECTORY_URL),
  ).toEqual([
    { name: 'Alien', url: 'http://nas/films/Alien/', isDirectory: true },
  ]);
});

test.each([
  '',
  '{"error":"maintenance"}',
  '<title>Welcome</title><a href="help/">Help</a><a href="about.html">About</a>',
  '<title>Sign in to /films/</title><input type="Password">',
  '<title>NAS</title><script src="desktop.js"></script>',
])('finds no listing in %j', async html => {
  expect(await parseListing(html, DIRECTORY_URL)).toBeUndefined();
});

test('returns only direct children for arbitrary markup', async () => {
  const token = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        '.',
        '..',
        '/',
        '\\',
        '%2e',
        '%2F',
        '%',
        '?',
        '#',
        ':',
        '&#46;',
        'http://nas',
        '/films/',
        'a.mp4',
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
  );
  const link = fc
    .string({ unit: token, maxLength: 5 })
    .map(href => `<a href="${href}">`);
  const markup = fc.string({ unit: fc.oneof(link, fc.string()) });

  await fc.assert(
    fc.asyncProperty(markup, async html => {
      const entries = await parseListing(
        `<title>Index of /</title>${html}`,
        DIRECTORY_URL,
      );
      for (const { url } of entries) {
        expect(new URL(url).href).toMatch(/^http:\/\/nas\/films\/[^/?#]+\/?$/);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
