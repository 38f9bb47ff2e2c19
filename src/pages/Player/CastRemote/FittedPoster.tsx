import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Poster } from '@/components/Poster';
import { commonStyles } from '@/theme/commonStyles';
import { layout } from '@/theme/tokens';

const MAX_WIDTH = 400;
const FILL_FRACTION = 0.92;

/** A cover that takes whatever space the controls leave. */
export function FittedPoster({ url }: { url: string | undefined }): ReactNode {
  const [posterWidth, setPosterWidth] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const fittingWidth = Math.min(width, height * layout.posterAspectRatio);
    setPosterWidth(Math.min(MAX_WIDTH, fittingWidth * FILL_FRACTION));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, commonStyles.centered]}>
        {posterWidth > 0 && <Poster url={url} width={posterWidth} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 110 },
});
