import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { commonStyles } from '@/theme/commonStyles';

/** Continues the native splash screen, with the same image at the same size. */
export function Splash(): ReactNode {
  return (
    <View style={[commonStyles.fill, commonStyles.centered]}>
      <Image
        accessible
        accessibilityLabel="Reelbeam is starting"
        source={require('../../../assets/splash-icon.png')}
        fadeDuration={0}
        style={styles.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 200, height: 200 },
});
