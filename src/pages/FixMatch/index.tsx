import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { SearchField } from '@/components/SearchField';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import { formatTitleWithYear } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/routes';
import { selectIsOffline } from '@/store/app/slice';
import { selectFilm } from '@/store/catalog/selectors';
import { undoManualMatch } from '@/store/lookup/manualMatch';
import { selectApiKeyStatus } from '@/store/lookup/slice';
import { MovieResults } from './MovieResults';

export function FixMatchPage({
  route,
  navigation,
}: PageProps<'FixMatch'>): ReactNode {
  const { filmId } = route.params;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const film = useAppSelector(state => selectFilm(state, filmId));
  const isOffline = useAppSelector(selectIsOffline);
  const hasApiKey = useAppSelector(selectApiKeyStatus) === 'present';
  const [query, setQuery] = useState(film?.parsedTitle ?? '');

  function renderResults(): ReactNode {
    if (isOffline) {
      return (
        <StatusView
          icon="wifi-off"
          tone="warning"
          title="You’re offline"
          message="The search continues as soon as this device is back online."
        />
      );
    }
    if (!hasApiKey) {
      return (
        <StatusView
          icon="key"
          title="Add a movie database key"
          message="Searching for a film needs a free key from TMDB."
          actions={[
            { label: 'Add key', onPress: () => navigation.navigate('ApiKey') },
          ]}
        />
      );
    }
    if (query.trim() === '') {
      return (
        <StatusView
          icon="movie-search-outline"
          title="Which film is this?"
          message="Type its title. Add the year to narrow it down."
        />
      );
    }
    return (
      <MovieResults
        filmId={filmId}
        query={query}
        currentExternalId={film?.metadata.externalId}
        onMatched={navigation.goBack}
      />
    );
  }

  return (
    <Page>
      <StackHeader title="Fix match" subtitle={film?.fileName} />
      <PageContent bottomInset={insets.bottom}>
        <SearchField
          label="Search the movie database"
          placeholder="Title and year"
          value={query}
          onChangeText={setQuery}
        />
        {film?.manualMatchId !== undefined && (
          <Notice
            icon="pencil"
            title="You chose this match"
            message={formatTitleWithYear(film.metadata)}
            action={{
              label: 'Undo',
              onPress: () => dispatch(undoManualMatch(filmId)),
            }}
          />
        )}
        {renderResults()}
      </PageContent>
    </Page>
  );
}
