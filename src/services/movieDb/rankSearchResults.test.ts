import { rankSearchResults } from './rankSearchResults';

const RESULTS = [
  { id: 1, title: 'Dune: Part Two', release_date: '2024-02-27' },
  { id: 2, title: 'Dune', release_date: '2021-09-15' },
  { id: 3, title: 'Dune', release_date: '' },
  { id: 4, title: 'Dune', release_date: '1984-12-14' },
];

function listRankedIds(results, query) {
  return rankSearchResults(results, query).map(movie => movie.id);
}

test('moves the exact title and year to the front', () => {
  const query = { title: 'Dune', year: 1984 };

  expect(listRankedIds(RESULTS, query)).toEqual([4, 1, 2, 3]);
});

test('ranks an adjacent year after the exact year', () => {
  const results = [
    ...RESULTS,
    { id: 5, title: 'Dune', release_date: '1985-01-01' },
  ];
  const query = { title: 'Dune', year: 1985 };

  expect(listRankedIds(results, query)).toEqual([5, 4, 1, 2, 3]);
});

test('moves every exact title to the front when the query has no year', () => {
  expect(listRankedIds(RESULTS, { title: 'Dune' })).toEqual([2, 3, 4, 1]);
});

test('keeps the order when no title is exact', () => {
  expect(listRankedIds(RESULTS, { title: 'Dune 2' })).toEqual([1, 2, 3, 4]);
});

test.each([
  ['amelie', { title: 'Amélie' }],
  ['WALL-E', { title: 'WALL·E' }],
  ['Oceans Eleven', { title: 'Ocean’s Eleven' }],
  ['Thelma and Louise', { title: 'Thelma & Louise' }],
  ['Alien 3', { title: 'Alien³' }],
  ['七人の侍', { title: 'Seven Samurai', original_title: '七人の侍' }],
])('treats %s as the exact title of %j', (title, fields) => {
  const results = [RESULTS[0], { id: 2, ...fields }];

  expect(listRankedIds(results, { title })).toEqual([2, 1]);
});
