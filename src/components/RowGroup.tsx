import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, radii } from '@/theme/tokens';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radii.group,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
