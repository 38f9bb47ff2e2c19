import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before going back from a form that has unsaved changes. */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed hasn’t been saved."
      actions={[
        { label: 'Discard', onPress: () => navigation.dispatch(blockedAction) },
      ]}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
