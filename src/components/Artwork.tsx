import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCachedImage } from '@/hooks/useCachedImage';
import { durations } from '@/theme/tokens';

interface ArtworkProps {
  url: string | undefined;
  /** Shown until the image is cached, and if it is missing or broken. */
  placeholder?: ReactNode;
  blurRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Artwork({
  url,
  placeholder,
  blurRadius,
  style,
}: ArtworkProps): ReactNode {
  const uri = useCachedImage(url);
  const [brokenUri, setBrokenUri] = useState<string>();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== brokenUri ? (
        <Image
          testID="artwork"
          source={{ uri }}
          recyclingKey={uri}
          // The app has its own disk cache, whose size it can limit and show.
          cachePolicy="memory"
          blurRadius={blurRadius}
          transition={isMotionReduced ? 0 : durations.fadeMs}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
