import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, iconSizes, radii, spacing } from '@/theme/tokens';

const ASPECT_RATIO = 1050 / 780;
const MAX_HEIGHT = 340;
/** A header, the texts, two buttons and the tab bar. */
const OTHER_CONTENT_HEIGHT = 440;

/** Three fanned covers, as large as the window leaves room for. */
export function CoversIllustration({
  badgeIcon,
}: {
  badgeIcon?: string;
}): ReactNode {
  const window = useWindowDimensions();
  const height = Math.min(
    MAX_HEIGHT,
    window.width / ASPECT_RATIO,
    Math.max(0, window.height - OTHER_CONTENT_HEIGHT),
  );

  return (
    <View aria-hidden>
      <Image
        source={require('../../assets/welcome.png')}
        style={{ height, width: height * ASPECT_RATIO }}
      />
      {badgeIcon !== undefined && (
        <View style={styles.badge}>
          <Icon source={badgeIcon} size={iconSizes.lg} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
});
