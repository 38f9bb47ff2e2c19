import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '@/theme/commonStyles';
import { layout } from '@/theme/tokens';
import { BarTitle } from './BarTitle';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
}

export function TabHeader(props: TabHeaderProps): ReactNode {
  return (
    <View
      style={[commonStyles.header, commonStyles.contentColumn, styles.inset]}
    >
      <BarTitle variant="headlineSmall" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: layout.pageInset },
});
