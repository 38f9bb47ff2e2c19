import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Metadata } from '@/domain/metadata';
import { isUnidentified } from '@/domain/resolveMetadata';
import { commonStyles } from '@/theme/commonStyles';
import { colors, coverColors, iconSizes, spacing } from '@/theme/tokens';

/** A title card for a film without a cover. An unidentified file gets a grey one. */
export function CoverPlaceholder({
  metadata,
}: {
  metadata: Metadata;
}): ReactNode {
  const { title, year = 0 } = metadata;
  if (isUnidentified(metadata)) {
    return (
      <>
        <Icon
          source="filmstrip"
          size={iconSizes.xl}
          color={colors.textDisabled}
        />
        <Text
          variant="bodySmall"
          numberOfLines={3}
          style={[styles.title, commonStyles.secondaryText]}
        >
          {title}
        </Text>
      </>
    );
  }

  const color = coverColors[(title.length + year) % coverColors.length];
  return (
    <LinearGradient
      colors={[color ?? colors.raised, colors.sheet]}
      style={[StyleSheet.absoluteFill, commonStyles.centered]}
    >
      <Icon source="filmstrip" size={iconSizes.lg} color={colors.track} />
      <Text
        variant="titleLarge"
        numberOfLines={4}
        allowFontScaling={false}
        style={styles.title}
      >
        {title}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%', padding: spacing.md, textAlign: 'center' },
});
