import { VideoAirPlayButton } from 'expo-video';
import type { ReactElement } from 'react';
import type { NativeButtonProps } from '@/services/nativeComponents/types';

export function AirPlayButton({
  tintColor,
  ...viewProps
}: NativeButtonProps): ReactElement {
  return <VideoAirPlayButton tint={tintColor} {...viewProps} />;
}
