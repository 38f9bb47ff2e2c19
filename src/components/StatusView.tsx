import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { iconSizes, radii, spacing, type Tone, tones } from '@/theme/tokens';
import { type Action, ActionButton } from './ActionButton';

interface StatusViewProps {
  icon?: string;
  tone?: Tone;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The first is the main action. The others share a row below it. */
  actions?: Action[];
}

const MIN_TALL_WINDOW_HEIGHT = 600;

/** An empty or error state: what happened, and what to do next. */
export function StatusView({
  icon,
  tone = 'neutral',
  illustration,
  title,
  message,
  actions = [],
}: StatusViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_TALL_WINDOW_HEIGHT;
  const isSingleRow = isShort && width > height;
  const [mainAction, ...otherActions] = actions;
  const ringStyle = !isShort && [
    styles.ring,
    { backgroundColor: tones[tone].tint },
  ];

  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {illustration}
      {icon !== undefined && (
        <View aria-hidden style={ringStyle}>
          <View style={ringStyle}>
            <Icon source={icon} size={iconSizes.xl} color={tones[tone].color} />
          </View>
        </View>
      )}
      <View aria-live="polite" style={styles.texts}>
        <Text
          variant={illustration ? 'headlineSmall' : 'titleLarge'}
          role="heading"
          style={commonStyles.centeredText}
        >
          {title}
        </Text>
        <Text
          variant="bodyLarge"
          style={[commonStyles.centeredText, commonStyles.secondaryText]}
        >
          {message}
        </Text>
      </View>
      {mainAction && (
        <View style={styles.actions}>
          <ActionButton
            {...mainAction}
            isPrimary
            style={isSingleRow ? styles.sharedWidth : styles.fullWidth}
          />
          {otherActions.map(action => (
            <ActionButton
              key={action.label}
              {...action}
              style={styles.sharedWidth}
            />
          ))}
        </View>
      )}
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
    gap: spacing.lg,
    padding: spacing.md,
  },
  shortContainer: { gap: spacing.sm, paddingVertical: 0 },
  ring: { padding: spacing.lg, borderRadius: radii.full },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
  fullWidth: { width: '100%' },
  sharedWidth: { flexBasis: '40%', flexGrow: 1 },
});
