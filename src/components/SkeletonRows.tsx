import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import { RowGroup } from './RowGroup';
import { Section } from './Section';
import { Skeleton, SkeletonLines } from './Skeleton';

const ROW_COUNT = 5;

export function SkeletonRows({ label }: { label: string }): ReactNode {
  return (
    <Section label={label}>
      <Skeleton label={label}>
        <RowGroup>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.circle} />
              <SkeletonLines />
            </View>
          ))}
        </RowGroup>
      </Skeleton>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: colors.field,
  },
});
