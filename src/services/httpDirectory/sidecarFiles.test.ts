import {
  createEmptyFiles,
  scanResources,
} from '@test/support/httpDirectory/scanResources';

const createNfo = plot => `<movie><plot>${plot}</plot></movie>`;

/** Returns `field` of each film, relative to the source. */
async function listImages(paths, field = 'posterUrl') {
  const { files, baseUrl } = await scanResources(createEmptyFiles(paths));
  return files.map(file => file[field]?.replace(baseUrl, ''));
}

test.each([
  ['poster.jpg', 'posterUrl'],
  ['Folder.JPG', 'posterUrl'],
  ['cover.png', 'posterUrl'],
  ['ALIEN-poster.jpeg', 'posterUrl'],
  ['Alien-folder.jpg', 'posterUrl'],
  ['Alien.jpg', 'posterUrl'],
  ['fanart.jpg', 'backdropUrl'],
  ['backdrop.webp', 'backdropUrl'],
  ['Alien-fanart.jpg', 'backdropUrl'],
])('uses %s as the %s', async (imageName, field) => {
  expect(await listImages(['Alien.mp4', imageName], field)).toEqual([
    imageName,
  ]);
});

test.each([
  ['Alien-poster.jpg', 'poster.jpg'],
  ['poster.jpg', 'folder.jpg'],
])('prefers %s to %s', async (preferredName, otherName) => {
  expect(await listImages(['Alien.mp4', otherName, preferredName])).toEqual([
    preferredName,
  ]);
});

test.each([
  [
    ['Alien.mp4', 'Heat.mp4'],
    [undefined, undefined],
  ],
  [
    ['Dune.1984.mp4', 'Dune.2021.mp4'],
    [undefined, undefined],
  ],
  [
    ['Alien.mp4', 'Alien-trailer.mp4'],
    ['poster.jpg', undefined],
  ],
  [['Alien.mp4', '._Alien.mp4'], ['poster.jpg']],
  [
    ['Alien.1979.cd1.mp4', 'Alien.1979.cd2.mp4'],
    ['poster.jpg', 'poster.jpg'],
  ],
  [['Alien/Alien.mp4'], [undefined]],
  [
    ['heat.mp4', 'the-big-short.mp4'],
    [undefined, undefined],
  ],
  [
    ['Alien (1979).mp4', 'Aliens (1986)/Aliens.mp4'],
    [undefined, undefined],
  ],
  [['Alien (1979).mp4', 'Subs/en.srt'], ['poster.jpg']],
  [
    ['Gandhi - part1.mp4', 'Gandhi - part2.mp4'],
    ['poster.jpg', 'poster.jpg'],
  ],
])('applies a bare poster.jpg beside %j as %j', async (paths, expected) => {
  expect(await listImages([...paths, 'poster.jpg'])).toEqual(expected);
});

test.each(['Léon.nfo', 'LÉON.NFO', 'Léon.nfo'.normalize('NFD'), 'Movie.nfo'])(
  'reads %s',
  async nfoName => {
    const { files } = await scanResources({
      'Léon.mp4': '',
      [nfoName]: createNfo('Test plot'),
    });

    expect(files[0].nfo).toEqual({ plot: 'Test plot' });
  },
);

test('gives each part of a split film the files named after the film', async () => {
  const { files, baseUrl } = await scanResources({
    'Shoah-cd1.mp4': '',
    'Shoah-cd2.mp4': '',
    'Shoah-poster.jpg': '',
    'Shoah.nfo': createNfo('Test plot'),
  });

  const expected = {
    posterUrl: `${baseUrl}Shoah-poster.jpg`,
    nfo: { plot: 'Test plot' },
  };
  expect(files).toMatchObject([expected, expected]);
});

test('ignores movie.nfo in a directory of several films', async () => {
  const { files } = await scanResources({
    'Alien.mp4': '',
    'Alien.nfo': createNfo('Own'),
    'Heat.mp4': '',
    'movie.nfo': createNfo('Bare'),
  });

  expect(files.map(file => file.nfo)).toEqual([{ plot: 'Own' }, undefined]);
});

test.each([
  [createNfo('Own'), 'Own'],
  ['Release notes without a link', 'Bare'],
])(
  'with movie.nfo and an own .nfo of %s, the plot is %s',
  async (ownNfo, plot) => {
    const { files } = await scanResources({
      'Alien.mp4': '',
      'Alien.nfo': ownNfo,
      'movie.nfo': createNfo('Bare'),
    });

    expect(files[0].nfo).toEqual({ plot });
  },
);

test('uses an image that the .nfo names only if it is listed', async () => {
  const { files, baseUrl } = await scanResources({
    'Alien.mp4': '',
    'Alien.nfo':
      '<movie><thumb>front.jpg</thumb><fanart>missing.jpg</fanart></movie>',
    'front.jpg': '',
  });

  expect(files[0].nfo).toEqual({ posterUrl: `${baseUrl}front.jpg` });
});

test('requests only the listed .nfo files of films', async () => {
  const { requests } = await scanResources(
    createEmptyFiles(['a.mp4', 'a.nfo', 'a.jpg', 'b.mp4', 'c.nfo']),
  );

  expect(requests.map(request => request.path)).toEqual(['', 'a.nfo']);
});

test.each([
  ['a.nfo', 1_000_001, 'nfo'],
  ['poster.jpg', 20_000_001, 'posterUrl'],
])(
  'skips %s when it is listed with %d bytes',
  async (name, sizeBytes, field) => {
    const { files } = await scanResources({
      '': `<pre><a href="a.mp4">a</a>\n<a href="${name}">b</a> 01-Jan-2024 12:00 ${sizeBytes}\n</pre>`,
      'a.nfo': createNfo('Test plot'),
    });

    expect(files[0][field]).toBeUndefined();
  },
);
