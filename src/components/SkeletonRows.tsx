import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import { RowGroup } from './RowGroup';
import { Section } from './Section';
import { Skeleton, SkeletonLines } from './Skeleton';

interface SkeletonRowsProps {
  label: string;
  /** The placeholder at the start of each row. Defaults to the circle of an icon. */
  leading?: ReactNode;
}

const ROW_COUNT = 4;

export function SkeletonRows({ label, leading }: SkeletonRowsProps): ReactNode {
  return (
    <Section label={label}>
      <Skeleton label={label}>
        <RowGroup>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.leading}>
                {leading ?? <View style={styles.circle} />}
              </View>
              <SkeletonLines />
            </View>
          ))}
        </RowGroup>
      </Skeleton>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { paddingLeft: spacing.lg, paddingVertical: spacing.md },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: colors.field,
  },
});
