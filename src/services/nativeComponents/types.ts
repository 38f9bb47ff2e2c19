import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PagerProps {
  initialPage: number;
  onPageSelected: (pageIndex: number) => void;
  /** One keyed element per page. Their number and order are fixed while the pager is mounted. */
  children: ReactElement[];
}

export interface VideoViewHandle {
  startPictureInPicture(): Promise<void>;
}

export interface VideoViewProps {
  ref?: Ref<VideoViewHandle>;
  style?: StyleProp<ViewStyle>;
}

export interface NativeButtonProps {
  tintColor: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface NativeComponents {
  /** Fills its parent. */
  Pager: ComponentType<PagerProps>;
  /** Shows the picture of `Services.videoPlayer`, without controls. */
  VideoView: ComponentType<VideoViewProps>;
  CastButton: ComponentType<NativeButtonProps>;
  /** Absent on Android. */
  AirPlayButton?: ComponentType<NativeButtonProps>;
}
