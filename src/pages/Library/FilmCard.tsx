import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Artwork } from '@/components/Artwork';
import type { Film } from '@/domain/film';
import { joinCaptionParts } from '@/domain/formatting';
import { isUnidentified } from '@/domain/resolveMetadata';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFilm } from '@/store/catalog/selectors';
import { selectDownloadedFilmIds } from '@/store/downloads/selectors';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, layout, radii, spacing } from '@/theme/tokens';
import { CoverPlaceholder } from './CoverPlaceholder';
import { CELL_INSET } from './gridLayout';

/** Keeps a card without a caption as tall as its neighbours. */
const NO_BREAK_SPACE = '\u00A0';

export const FilmCard = memo(function FilmCard({
  filmId,
}: {
  filmId: string;
}): ReactNode {
  const navigation = useNavigation();
  const film = useAppSelector(state => selectFilm(state, filmId));
  const isDownloaded = useAppSelector(state =>
    selectDownloadedFilmIds(state).has(filmId),
  );
  if (!film) return null;

  const { title, posterUri } = film.metadata;
  return (
    <Pressable
      testID="film-card"
      role="button"
      aria-label={describeCard(film, isDownloaded)}
      onPress={() =>
        navigation.navigate('FilmDetails', { filmId, listName: 'library' })
      }
      style={({ pressed }) => [
        cardStyles.card,
        pressed && commonStyles.pressed,
      ]}
    >
      <Artwork
        url={posterUri}
        placeholder={<CoverPlaceholder metadata={film.metadata} />}
        style={cardStyles.cover}
      />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.captionRow}>
          <Text variant="bodySmall" numberOfLines={1} style={styles.caption}>
            {getCaption(film) || NO_BREAK_SPACE}
          </Text>
          {isDownloaded && (
            <Icon
              source="download-circle"
              size={iconSizes.sm}
              color={colors.textSecondary}
            />
          )}
        </View>
      </View>
      {film.highlighted && <View style={styles.highlightBorder} />}
      <View style={styles.badges}>
        {film.highlighted && (
          <View style={[styles.badge, styles.highlightBadge]}>
            <Icon source="star" size={iconSizes.sm} color={colors.page} />
          </View>
        )}
        {film.watched && (
          <View style={styles.badge}>
            <Icon source="check" size={iconSizes.sm} />
          </View>
        )}
      </View>
    </Pressable>
  );
});

function getCaption({ metadata }: Film): string {
  return joinCaptionParts([
    metadata.year,
    isUnidentified(metadata) ? 'No match' : undefined,
  ]);
}

function describeCard(film: Film, isDownloaded: boolean): string {
  return [
    film.metadata.title,
    getCaption(film),
    film.highlighted && 'highlighted',
    film.watched && 'watched',
    isDownloaded && 'on this device',
  ]
    .filter(Boolean)
    .join(', ');
}

/** The card's outline, which its loading placeholder shares. */
export const cardStyles = StyleSheet.create({
  card: {
    marginHorizontal: CELL_INSET,
    marginBottom: layout.gridGap,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  cover: {
    aspectRatio: layout.posterAspectRatio,
    backgroundColor: colors.raised,
  },
});

const styles = StyleSheet.create({
  texts: { padding: spacing.sm },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, color: colors.textSecondary },
  highlightBorder: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.highlight,
  },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.xs,
  },
  badge: {
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrimDark,
  },
  highlightBadge: { backgroundColor: colors.highlight },
});
