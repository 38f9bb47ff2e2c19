import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStyles } from '@/theme/commonStyles';
import { colors, layout, spacing } from '@/theme/tokens';

/** The bar at the bottom of a page that holds its main actions. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <View style={[commonStyles.contentColumn, styles.buttons]}>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.bar,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  buttons: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: layout.pageInset,
    paddingVertical: spacing.md,
  },
});
