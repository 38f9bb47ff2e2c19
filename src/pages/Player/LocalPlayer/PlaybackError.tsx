import type { ReactNode } from 'react';
import type { Action } from '@/components/ActionButton';
import { StatusView } from '@/components/StatusView';
import { describeFailure } from '@/domain/describeFailure';
import type { Failure } from '@/domain/failure';
import type { PlaybackItem } from '@/domain/playbackItem';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { castPromptOpened } from '@/store/cast/slice';
import { openInVlc } from '@/store/playback/openInVlc';
import { transferPlayback } from '@/store/playback/session';

interface PlaybackErrorProps {
  item: PlaybackItem;
  failure: Failure;
}

export function PlaybackError({
  item,
  failure,
}: PlaybackErrorProps): ReactNode {
  const dispatch = useAppDispatch();
  const { videoPlayer } = useServices();
  const isUnsupported = failure.kind === 'unsupportedFormat';

  const actions: Action[] = [];
  if (!isUnsupported) {
    actions.push({
      label: 'Retry',
      icon: 'refresh',
      onPress: () => dispatch(transferPlayback()),
    });
  }
  if (isUnsupported && item.filmId) {
    actions.push({
      label: 'Cast to a TV',
      icon: 'cast',
      onPress: () =>
        dispatch(castPromptOpened({ step: 'chooseDevice', request: {} })),
    });
  }
  // This is Matroska on iOS, the only platform with VLC's URL scheme.
  if (!videoPlayer.canPlayMimeType(item.mimeType)) {
    actions.push({
      label: 'Open in VLC',
      icon: 'open-in-new',
      onPress: () => dispatch(openInVlc(item)),
    });
  }

  return (
    <StatusView
      icon={isUnsupported ? 'file-cancel-outline' : 'alert-circle-outline'}
      tone="warning"
      title={isUnsupported ? 'This film can’t play here' : 'Playback stopped'}
      message={describeFailure(failure)}
      actions={actions}
    />
  );
}
