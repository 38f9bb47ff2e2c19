import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/theme/tokens';
import { type Action, ActionButton } from './ActionButton';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  /** The first is the main action. Cancel follows the last. */
  actions: Action[];
  onDismiss: () => void;
}

export function ConfirmSheet({
  actions,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <ActionButton
            key={action.label}
            {...action}
            isPrimary={index === 0}
            onPress={() => {
              sheetProps.onDismiss();
              action.onPress();
            }}
          />
        ))}
        <ActionButton label="Cancel" onPress={sheetProps.onDismiss} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.md,
    paddingHorizontal: layout.pageInset,
    paddingTop: spacing.lg,
  },
});
