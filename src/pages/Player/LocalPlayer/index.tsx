import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { useServices } from '@/hooks/useServices';
import type { VideoViewHandle } from '@/services/nativeComponents/types';
import type { PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { ControlsOverlay } from './ControlsOverlay';
import { MessageOverlay } from './MessageOverlay';
import { TapSurface } from './TapSurface';
import { useControlsVisibility } from './useControlsVisibility';
import { useFullScreen } from './useFullScreen';

export function LocalPlayer({
  session,
}: {
  session: PlaybackSession;
}): ReactNode {
  const { VideoView } = useServices().components;
  const videoViewRef = useRef<VideoViewHandle>(null);
  const { state } = session;
  const controls = useControlsVisibility(state === 'playing');
  useFullScreen(state);

  return (
    <View style={commonStyles.fill}>
      <StatusBar hidden />
      <VideoView ref={videoViewRef} style={styles.video} />
      {state === 'connecting' && <Backdrop {...session.item} />}
      {state === 'ended' || state === 'error' ? (
        <MessageOverlay session={session} />
      ) : (
        <>
          <TapSurface
            onTap={controls.toggleControls}
            onScreenReaderTap={controls.pinControls}
          />
          {controls.areVisible && (
            <ControlsOverlay
              session={session}
              onTouchChange={controls.setIsTouching}
              onPictureInPicture={() =>
                videoViewRef.current?.startPictureInPicture()
              }
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
