import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Action } from '@/components/ActionButton';
import { StatusView } from '@/components/StatusView';
import { describeFailure } from '@/domain/describeFailure';
import type { Failure } from '@/domain/failure';
import { getSourceId } from '@/domain/film';
import { formatPosition } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import { reconnectCast } from '@/store/cast/rejoinCast';
import { stopPlayback, transferPlayback } from '@/store/playback/session';
import type { PlaybackSession } from '@/store/playback/slice';
import { selectSource } from '@/store/sources/slice';
import { FailedPoster } from './FailedPoster';

interface CastErrorProps {
  session: PlaybackSession;
  failure: Failure;
}

interface ErrorContent {
  title: string;
  message: string;
  actions: Action[];
}

export function CastError({ session, failure }: CastErrorProps): ReactNode {
  const dispatch = useAppDispatch();
  const { actions, ...texts } = useErrorContent(session, failure);
  return (
    <StatusView
      illustration={<FailedPoster url={session.item.posterUri} />}
      {...texts}
      actions={[
        ...actions,
        { label: 'Close', onPress: () => dispatch(stopPlayback()) },
      ]}
    />
  );
}

function useErrorContent(
  { item, device, positionSec }: PlaybackSession,
  failure: Failure,
): ErrorContent {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const source = useAppSelector(state =>
    selectSource(state, item.filmId && getSourceId(item.filmId)),
  );
  const message = describeFailure(failure);

  function editAddress(): void {
    if (source?.mode === 'http') {
      navigation.navigate('AddHttpSource', { sourceId: source.id });
    } else {
      openTab('Sources');
    }
    dispatch(stopPlayback());
  }

  const playHere: Action = {
    label: 'Play here',
    icon: 'cellphone-play',
    onPress: () => dispatch(transferPlayback()),
  };

  switch (failure.kind) {
    case 'connectionLost':
      return {
        title: 'Connection lost',
        message: `The TV stopped answering at ${formatPosition(positionSec)}.`,
        actions: [
          { ...playHere, label: 'Resume on this device' },
          { label: 'Reconnect', onPress: () => dispatch(reconnectCast()) },
        ],
      };
    case 'loopbackUrl':
    case 'receiverCannotResolveHost':
      return {
        title: 'The TV can’t find the film',
        message,
        actions: [
          { label: 'Edit address', icon: 'lan', onPress: editAddress },
          playHere,
        ],
      };
    case 'receiverCannotAuthenticate':
      return { title: 'The TV can’t log in', message, actions: [playHere] };
    default:
      return {
        title: 'Can’t cast this film',
        message,
        actions: [
          playHere,
          { label: 'Retry', onPress: () => dispatch(transferPlayback(device)) },
        ],
      };
  }
}
