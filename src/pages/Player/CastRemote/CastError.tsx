import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Action } from '@/components/ActionButton';
import { StatusView } from '@/components/StatusView';
import { describeFailure } from '@/domain/describeFailure';
import type { Failure } from '@/domain/failure';
import { getSourceId } from '@/domain/film';
import { formatPosition } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { reconnectCast } from '@/store/cast/rejoinCast';
import { stopPlayback, transferPlayback } from '@/store/playback/session';
import type { PlaybackSession } from '@/store/playback/slice';
import { selectSource } from '@/store/sources/slice';

interface CastErrorProps {
  session: PlaybackSession;
  failure: Failure;
}

export function CastError({ session, failure }: CastErrorProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const source = useAppSelector(state =>
    selectSource(
      state,
      session.item.filmId && getSourceId(session.item.filmId),
    ),
  );

  function editAddress(): void {
    if (source?.mode === 'http') {
      navigation.navigate('AddHttpSource', { sourceId: source.id });
    } else {
      navigation.navigate('Tabs', { screen: 'Sources' }, { pop: true });
    }
    dispatch(stopPlayback());
  }

  const playHere: Action = {
    label: 'Play here',
    icon: 'cellphone-play',
    onPress: () => dispatch(transferPlayback()),
  };
  const stop: Action = {
    label: 'Stop',
    icon: 'stop',
    onPress: () => dispatch(stopPlayback()),
  };

  switch (failure.kind) {
    case 'connectionLost':
      return (
        <StatusView
          title="Connection lost"
          message={`The TV stopped answering at ${formatPosition(session.positionSec)}.`}
          actions={[
            { ...playHere, label: 'Resume on this device' },
            {
              label: 'Reconnect',
              icon: 'cast',
              onPress: () => dispatch(reconnectCast()),
            },
            stop,
          ]}
        />
      );
    case 'loopbackUrl':
    case 'receiverCannotResolveHost':
      return (
        <StatusView
          title="The TV can’t find the film"
          message={describeFailure(failure)}
          actions={[
            { label: 'Edit address', icon: 'lan', onPress: editAddress },
            playHere,
            stop,
          ]}
        />
      );
    case 'receiverCannotAuthenticate':
      return (
        <StatusView
          title="The TV can’t log in"
          message={describeFailure(failure)}
          actions={[playHere, stop]}
        />
      );
    default:
      return (
        <StatusView
          title={`Can’t cast ${session.item.title}`}
          message={describeFailure(failure)}
          actions={[
            playHere,
            {
              label: 'Retry',
              icon: 'refresh',
              onPress: () => dispatch(transferPlayback(session.device)),
            },
            stop,
          ]}
        />
      );
  }
}
