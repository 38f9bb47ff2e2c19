import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { spacing } from '@/theme/tokens';

interface SectionProps {
  label: string;
  children?: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="labelMedium" style={commonStyles.secondaryText}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
