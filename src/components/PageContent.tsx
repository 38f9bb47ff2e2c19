import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles } from '@/theme/commonStyles';
import { layout, spacing } from '@/theme/tokens';

interface PageContentProps {
  /** The height of whatever overlaps the bottom of the page. */
  bottomInset?: number;
  children: ReactNode;
}

export function PageContent({
  bottomInset = 0,
  children,
}: PageContentProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        commonStyles.contentColumn,
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: layout.pageInset,
    paddingTop: spacing.xs,
  },
});
