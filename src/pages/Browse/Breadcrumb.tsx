import { Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Pill } from '@/components/Pill';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, layout, spacing } from '@/theme/tokens';

interface BreadcrumbProps {
  /** The container titles below the root. */
  titles: string[];
  onGoUp: (levelCount: number) => void;
}

export function Breadcrumb({ titles, onGoUp }: BreadcrumbProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <View style={[commonStyles.contentColumn, styles.bar]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.content}
      >
        {['Home', ...titles].map((title, depth) => {
          const levelCount = titles.length - depth;
          return (
            <Fragment key={depth}>
              {depth > 0 && (
                <Icon
                  source="chevron-right"
                  size={iconSizes.sm}
                  color={colors.textSecondary}
                />
              )}
              <Pill
                label={title}
                icon={depth === 0 ? 'home' : undefined}
                isSelected={levelCount === 0}
                onPress={levelCount > 0 ? () => onGoUp(levelCount) : undefined}
              />
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.sm },
  content: {
    minHeight: layout.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: layout.pageInset,
  },
});
