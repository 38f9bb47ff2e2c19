import type { ReactNode } from 'react';
import type { Action } from '@/components/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { formatCount } from '@/domain/formatting';
import type { Source } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSourceDownloads } from '@/store/downloads/selectors';
import { deleteSource } from '@/store/sources/thunks';

interface DeleteSourceSheetProps {
  source: Source;
  onDismiss: () => void;
}

const MESSAGE =
  'Its films, highlights and watch history are removed from Reelbeam. Nothing on the server changes.';

export function DeleteSourceSheet({
  source,
  onDismiss,
}: DeleteSourceSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const downloadCount = useAppSelector(
    state => selectSourceDownloads(state, source.id).length,
  );

  function createAction(label: string, deleteFiles: boolean): Action {
    return {
      label,
      isDestructive: deleteFiles,
      onPress: () => dispatch(deleteSource(source.id, { deleteFiles })),
    };
  }

  const hasDownloads = downloadCount > 0;
  return (
    <ConfirmSheet
      title={`Delete ${source.name}?`}
      message={
        hasDownloads
          ? `${MESSAGE} You have copied ${formatCount(downloadCount, 'film')} from it to this device.`
          : MESSAGE
      }
      actions={
        hasDownloads
          ? [
              createAction('Delete, keep copies', false),
              createAction('Delete source and copies', true),
            ]
          : [createAction('Delete source', false)]
      }
      onDismiss={onDismiss}
    />
  );
}
