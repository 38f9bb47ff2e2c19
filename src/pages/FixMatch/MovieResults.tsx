import { type ReactNode, useCallback, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { Poster } from '@/components/Poster';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusView } from '@/components/StatusView';
import { formatCount, formatTitleWithYear } from '@/domain/formatting';
import type { MovieSummary } from '@/domain/metadata';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useRequest } from '@/hooks/useRequest';
import { waitForDelay } from '@/services/cancellation';
import { searchMovies, setManualMatch } from '@/store/lookup/manualMatch';
import { snackbarShown } from '@/store/snackbar/slice';
import { commonStyles } from '@/theme/commonStyles';
import { layout } from '@/theme/tokens';

interface MovieResultsProps {
  filmId: string;
  query: string;
  currentExternalId: string | undefined;
  onMatched: () => void;
}

const DEBOUNCE_MS = 300;

export function MovieResults({
  filmId,
  query,
  currentExternalId,
  onMatched,
}: MovieResultsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { request: search, startRequest: startSearch } =
    useRequest<MovieSummary[]>();
  const { request: match, startRequest: startMatch } = useRequest<void>();

  const runSearch = useCallback(() => {
    void startSearch(async signal => {
      await waitForDelay(DEBOUNCE_MS, signal);
      return dispatch(searchMovies(query, signal));
    });
  }, [dispatch, query, startSearch]);
  useEffect(runSearch, [runSearch]);

  async function chooseMovie(movie: MovieSummary): Promise<void> {
    Keyboard.dismiss();
    const outcome = await startMatch(signal =>
      dispatch(setManualMatch(filmId, movie.externalId, signal)),
    );
    if (outcome.status === 'succeeded') {
      dispatch(snackbarShown(`Matched to ${formatTitleWithYear(movie)}`));
      onMatched();
    } else if (outcome.status === 'failed') {
      dispatch(snackbarShown('The movie database couldn’t be reached.'));
    }
  }

  if (search.status === 'failed') {
    return (
      <StatusView
        icon="cloud-off-outline"
        tone="warning"
        title="Can’t search right now"
        message="The movie database didn’t answer. Check your internet connection and your key."
        actions={[{ label: 'Retry', icon: 'refresh', onPress: runSearch }]}
      />
    );
  }
  if (search.status !== 'succeeded')
    return (
      <SkeletonRows
        label="Searching…"
        leading={<Poster url={undefined} width={layout.thumbnailWidth} />}
      />
    );
  if (search.result.length === 0) {
    return (
      <StatusView
        icon="movie-search-outline"
        title="No films found"
        message="Check the spelling, or try the film’s original title."
      />
    );
  }

  const isSaving = match.status === 'pending';
  return (
    <Section label={formatCount(search.result.length, 'result')}>
      <View aria-busy={isSaving} style={isSaving && commonStyles.disabled}>
        <RowGroup>
          {search.result.map(movie => (
            <Row
              key={movie.externalId}
              isBold
              leading={
                <Poster url={movie.posterUri} width={layout.thumbnailWidth} />
              }
              title={formatTitleWithYear(movie)}
              description={movie.plot}
              isSelected={movie.externalId === currentExternalId}
              onPress={() => chooseMovie(movie)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
