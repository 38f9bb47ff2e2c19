import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, radii, spacing } from '@/theme/tokens';
import { type Action, ActionButton } from './ActionButton';

interface StatusViewProps {
  icon?: string;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: Action[];
}

const MIN_TALL_WINDOW_HEIGHT = 600;

/** An empty or error state: what happened, and what to do next. */
export function StatusView({
  icon,
  illustration,
  title,
  message,
  actions = [],
}: StatusViewProps): ReactNode {
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {illustration}
      {icon !== undefined && <StatusIcon icon={icon} hasRings={!isShort} />}
      <View aria-live="polite" style={styles.texts}>
        <Text
          variant="titleLarge"
          role="heading"
          style={commonStyles.centeredText}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text
            variant="bodyLarge"
            style={[commonStyles.centeredText, commonStyles.secondaryText]}
          >
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <ActionButton
            key={action.label}
            isPrimary={index === 0}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

function StatusIcon({
  icon,
  hasRings,
}: {
  icon: string;
  hasRings: boolean;
}): ReactNode {
  return (
    <View aria-hidden style={hasRings && styles.ring}>
      <View style={hasRings && styles.ring}>
        <Icon source={icon} size={iconSizes.xl} color={colors.accentText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
  shortContainer: { gap: spacing.md, paddingVertical: 0 },
  ring: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
