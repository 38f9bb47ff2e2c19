import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatMinutes, joinCaptionParts } from '@/domain/formatting';
import type { Metadata } from '@/domain/metadata';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { commonStyles } from '@/theme/commonStyles';
import { colors, radii, spacing } from '@/theme/tokens';

const MAX_SHORT_TITLE_LENGTH = 16;
const PHONE_VARIANTS = { short: 'headlineMedium', long: 'titleLarge' } as const;
const TABLET_VARIANTS = {
  short: 'displaySmall',
  long: 'headlineMedium',
} as const;

export function FilmHeading({ metadata }: { metadata: Metadata }): ReactNode {
  const { title, year, runtimeMin, genres } = metadata;
  const variants = useIsWideWindow() ? TABLET_VARIANTS : PHONE_VARIANTS;
  const caption = joinCaptionParts([
    year,
    runtimeMin && formatMinutes(runtimeMin),
  ]);

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={
          title.length > MAX_SHORT_TITLE_LENGTH ? variants.long : variants.short
        }
      >
        {title}
      </Text>
      {caption !== '' && (
        <Text variant="bodyMedium" style={commonStyles.secondaryText}>
          {caption}
        </Text>
      )}
      <View style={styles.genres}>
        {genres.map(genre => (
          <Text key={genre} variant="labelSmall" style={styles.genre}>
            {genre}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  genres: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  genre: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.pressed,
    overflow: 'hidden',
  },
});
