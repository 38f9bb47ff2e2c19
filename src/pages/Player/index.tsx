import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/routes';
import { stopLocalPlayback } from '@/store/playback/session';
import { selectSession } from '@/store/playback/slice';
import { CastRemote } from './CastRemote';
import { LocalPlayer } from './LocalPlayer';

/** Shows the current session: the picture if it plays here, the remote if it plays on a TV. */
export function PlayerPage({ navigation }: PageProps<'Player'>): ReactNode {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const hasSession = session !== undefined;
  const isLocal = hasSession && !session.device;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!hasSession && isFocused) navigation.goBack();
  }, [hasSession, isFocused, navigation]);

  useEffect(() => {
    navigation.setOptions({
      navigationBarHidden: isLocal,
      autoHideHomeIndicator: isLocal,
    });
  }, [isLocal, navigation]);

  // However the page closes, a film on this device stops, and a cast continues.
  useEffect(() => () => dispatch(stopLocalPlayback()), [dispatch]);

  if (!session) return null;
  return session.device ? (
    <CastRemote session={session} device={session.device} />
  ) : (
    <LocalPlayer session={session} />
  );
}
