import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import {
  colors,
  iconSizes,
  radii,
  spacing,
  type Tone,
  tones,
} from '@/theme/tokens';
import type { Action } from './ActionButton';
import { ProgressBar } from './ProgressBar';
import { TextButton } from './TextButton';

interface NoticeProps {
  /** Without one, the notice shows a spinner. */
  icon?: string;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  /** From 0 to 1. */
  progress?: number;
}

/** A banner within a page. */
export function Notice({
  icon,
  tone,
  title,
  message,
  action,
  progress,
}: NoticeProps): ReactNode {
  return (
    <View style={styles.card}>
      <View
        style={[styles.content, tone && { backgroundColor: tones[tone].tint }]}
      >
        {icon ? (
          <Icon
            source={icon}
            size={iconSizes.lg}
            color={tone && tones[tone].color}
          />
        ) : (
          <ActivityIndicator
            color={colors.accent}
            style={commonStyles.iconFrame}
          />
        )}
        <View accessible aria-live={tone && 'polite'} style={styles.texts}>
          <Text variant="labelMedium">{title}</Text>
          {!!message && (
            <Text variant="bodySmall" style={commonStyles.secondaryText}>
              {message}
            </Text>
          )}
        </View>
        {action && <TextButton {...action} />}
      </View>
      {progress !== undefined && <ProgressBar progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.group,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, padding: spacing.md },
});
