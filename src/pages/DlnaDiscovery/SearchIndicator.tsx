import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { usePulseAnimation } from '@/hooks/usePulseAnimation';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, radii, spacing } from '@/theme/tokens';

export function SearchIndicator({
  isSearching,
}: {
  isSearching: boolean;
}): ReactNode {
  const pulse = usePulseAnimation({ transform: [{ scale: 1.08 }] });
  return (
    <View style={styles.container}>
      <Animated.View aria-hidden style={[styles.ring, isSearching && pulse]}>
        <View style={styles.ring}>
          <View style={styles.center}>
            <Icon source="access-point-network" size={iconSizes.xl} />
          </View>
        </View>
      </Animated.View>
      <Text variant="titleMedium" aria-live="polite" style={styles.title}>
        {isSearching ? 'Searching your network…' : 'Search finished'}
      </Text>
      <Text variant="bodyMedium" style={commonStyles.secondaryText}>
        {isSearching
          ? 'Pick a server as soon as it appears.'
          : 'Pick the server that holds your films.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.sm },
  ring: {
    padding: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  center: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  title: { marginTop: spacing.lg, textAlign: 'center' },
});
