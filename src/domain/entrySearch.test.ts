import { createEntrySearch } from './entrySearch';

const ENTRIES = ['Alien', 'Aliens', 'All Is Lost'].map(title => ({
  metadata: { title, genres: [], plot: '' },
}));

test.each([
  ['typing on', ['al', 'ali', 'aliens'], ['Aliens']],
  ['adding a term', ['al', 'al ', 'al s'], ['Aliens', 'All Is Lost']],
  ['deleting', ['al', 'aliens', 'alien'], ['Alien', 'Aliens']],
  ['editing the middle', ['a s', 'a st', 'alien s'], ['Aliens']],
  ['clearing', ['lost', ''], ['Alien', 'Aliens', 'All Is Lost']],
])(
  'after %s, the result depends on the last query alone',
  (_, queries, expectedTitles) => {
    const searchEntries = createEntrySearch(ENTRIES);

    const results = queries.map(query => searchEntries(query));

    expect(results.at(-1).map(entry => entry.metadata.title)).toEqual(
      expectedTitles,
    );
  },
);
