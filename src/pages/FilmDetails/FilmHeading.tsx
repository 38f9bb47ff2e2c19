import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Pill } from '@/components/Pill';
import { formatMinutes, joinCaptionParts } from '@/domain/formatting';
import type { Metadata } from '@/domain/metadata';
import { commonStyles } from '@/theme/commonStyles';
import { spacing } from '@/theme/tokens';

const MAX_LARGE_TITLE_LENGTH = 16;

export function FilmHeading({ metadata }: { metadata: Metadata }): ReactNode {
  const { title, year, runtimeMin, genres } = metadata;
  const caption = joinCaptionParts([
    year,
    runtimeMin && formatMinutes(runtimeMin),
  ]);

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={
          title.length > MAX_LARGE_TITLE_LENGTH
            ? 'titleLarge'
            : 'headlineMedium'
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
          <Pill key={genre} label={genre} />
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
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
