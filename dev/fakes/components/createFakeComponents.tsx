import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from 'react-native-paper';
import type {
  NativeButtonProps,
  NativeComponents,
  VideoViewProps,
} from '@/services/nativeComponents/types';
import { commonStyles } from '@/theme/commonStyles';
import { iconSizes } from '@/theme/tokens';
import type { Fakes } from '../createFakes';
import { ScrollPager } from './ScrollPager';

export function createFakeComponents({
  origin,
  googleCast,
}: Fakes): NativeComponents {
  function StillVideoView({ style }: VideoViewProps): ReactNode {
    return (
      <View style={style}>
        <Image
          source={`${origin}/artwork/blade-runner-backdrop.jpg`}
          style={commonStyles.fill}
        />
      </View>
    );
  }

  function CastButton({
    tintColor,
    accessibilityLabel,
    style,
  }: NativeButtonProps): ReactNode {
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => googleCast.showNativeDialog()}
        style={[style, commonStyles.centered]}
      >
        <Icon source="cast" size={iconSizes.lg} color={tintColor} />
      </Pressable>
    );
  }

  return { Pager: ScrollPager, VideoView: StillVideoView, CastButton };
}
