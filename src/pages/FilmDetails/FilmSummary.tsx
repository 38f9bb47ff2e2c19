import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/Backdrop';
import { Poster } from '@/components/Poster';
import { StatusView } from '@/components/StatusView';
import type { Film } from '@/domain/film';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { selectFilm } from '@/store/catalog/selectors';
import { commonStyles } from '@/theme/commonStyles';
import { colors, layout, spacing } from '@/theme/tokens';
import { FileFacts } from './FileFacts';
import { FilmActions } from './FilmActions';
import { FilmHeading } from './FilmHeading';
import { FilmNotices } from './FilmNotices';
import { PlayButtons } from './PlayButtons';

/** One page of the pager. */
export const FilmSummary = memo(function FilmSummary({
  filmId,
}: {
  filmId: string;
}): ReactNode {
  const film = useAppSelector(state => selectFilm(state, filmId));
  const isLandscape = useIsLandscape();

  if (!film) {
    return (
      <StatusView
        icon="movie-off-outline"
        title="This film is no longer on the server"
        message="Its highlight and watch history return if the file does."
      />
    );
  }
  return (
    <View testID="film-summary" style={commonStyles.fill}>
      {isLandscape ? (
        <LandscapeLayout film={film} />
      ) : (
        <PortraitLayout film={film} />
      )}
    </View>
  );
});

function PortraitLayout({ film }: { film: Film }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { posterUri, backdropUri } = film.metadata;
  const hasArtwork = (backdropUri ?? posterUri) !== undefined;
  const posterWidth = Math.min(width * 0.29, 180);
  const backdropHeight = Math.max(height * (hasArtwork ? 0.42 : 0.28), 200);

  return (
    <ScrollView>
      <View style={{ height: backdropHeight, marginBottom: -posterWidth }}>
        <Backdrop {...film.metadata} />
        <LinearGradient
          colors={[colors.transparent, colors.scrim, colors.page]}
          locations={[0.45, 0.75, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[commonStyles.contentColumn, styles.portraitContent]}>
        <View style={styles.portraitHeading}>
          <Poster url={posterUri} width={posterWidth} />
          <View style={[styles.titleColumn, { paddingTop: posterWidth / 3 }]}>
            <FilmHeading metadata={film.metadata} />
          </View>
        </View>
        <FilmBody film={film} />
      </View>
    </ScrollView>
  );
}

function LandscapeLayout({ film }: { film: Film }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <>
      <Backdrop {...film.metadata} />
      <LinearGradient
        colors={[colors.transparent, colors.scrimDark, colors.page]}
        locations={[0.05, 0.42, 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView contentContainerStyle={styles.landscapeScrollContent}>
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={styles.landscapeContent}
        >
          <Poster url={film.metadata.posterUri} width={height * 0.39} />
          <View style={styles.landscapeText}>
            <FilmHeading metadata={film.metadata} />
            <View style={styles.playButtons}>
              <PlayButtons filmId={film.id} />
            </View>
            <FilmBody film={film} />
          </View>
        </SafeAreaView>
      </ScrollView>
    </>
  );
}

function FilmBody({ film }: { film: Film }): ReactNode {
  const { plot } = film.metadata;
  return (
    <>
      <FilmActions film={film} />
      <FilmNotices film={film} />
      {plot !== '' && <Text variant="bodyLarge">{plot}</Text>}
      <FileFacts film={film} />
    </>
  );
}

const styles = StyleSheet.create({
  portraitContent: {
    gap: spacing.md,
    paddingHorizontal: layout.pageInset,
    paddingBottom: spacing.lg,
  },
  portraitHeading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
  },
  titleColumn: { flex: 1, justifyContent: 'flex-end' },
  landscapeScrollContent: { flexGrow: 1, justifyContent: 'flex-end' },
  landscapeContent: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
    paddingTop: layout.headerHeight,
    paddingBottom: spacing.xxxl,
  },
  playButtons: {
    maxWidth: 400,
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  landscapeText: { flex: 1, maxWidth: layout.maxContentWidth, gap: spacing.md },
});
