import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { formatBytes } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import {
  selectSpaceShortage,
  spaceShortageChanged,
} from '@/store/downloads/statusSlice';

/** Explains a download that was refused for lack of space, above any page. */
export function SpaceShortageSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const shortage = useAppSelector(selectSpaceShortage);
  if (!shortage) return null;

  const { requiredBytes, availableBytes } = shortage;
  return (
    <ConfirmSheet
      title="Not enough space"
      message={`This copy needs ${formatBytes(requiredBytes)}, and ${formatBytes(availableBytes)} is available. Free up ${formatBytes(requiredBytes - availableBytes)} and try again.`}
      actions={[
        {
          label: 'Manage downloads',
          icon: 'download',
          onPress: () => openTab('Downloads'),
        },
      ]}
      onDismiss={() => dispatch(spaceShortageChanged(undefined))}
    />
  );
}
