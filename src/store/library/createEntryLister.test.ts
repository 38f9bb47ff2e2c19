import fc from 'fast-check';
import { applyChanges, EMPTY_TABLE } from '../catalog/table';
import { createEntryLister } from './createEntryLister';

const titleArbitrary = fc.constantFrom('Alien', 'alien', 'Jaws', 'Moon');
const movieIdArbitrary = fc.constantFrom('1', '2', '3');
const optional = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 3 });

const changeArbitrary = fc.record({
  filmId: fc.constantFrom('a/1', 'a/2', 'a/3', 'a/4', 'b/1'),
  film: optional(
    fc.record({
      parsedTitle: titleArbitrary,
      metadataId: optional(movieIdArbitrary),
    }),
  ),
  movieId: movieIdArbitrary,
  movie: optional(
    fc.record({
      title: titleArbitrary,
      year: fc.integer({ min: 1978, max: 1980 }),
    }),
  ),
  manualMatchIds: fc.dictionary(
    fc.constantFrom('a/1', 'a/2'),
    movieIdArbitrary,
  ),
});

function applyChange(inputs, { filmId, film, movieId, movie, manualMatchIds }) {
  const record = film && { ...film, id: filmId, sourceId: filmId[0] };
  return {
    sourceId: 'a',
    films: applyChanges(inputs.films, [[filmId, record]]),
    movies: applyChanges(inputs.movies, [[movieId, movie]]),
    manualMatchIds,
  };
}

test('after any sequence of changes, the updated list equals a list built anew', () => {
  fc.assert(
    fc.property(
      fc.array(changeArbitrary, { minLength: 10, maxLength: 20 }),
      changes => {
        const listEntries = createEntryLister();
        let inputs = { films: EMPTY_TABLE, movies: EMPTY_TABLE };

        for (const change of changes) {
          inputs = applyChange(inputs, change);

          expect(listEntries(inputs)).toEqual(createEntryLister()(inputs));
        }
      },
    ),
    { seed: 1979 },
  );
});
