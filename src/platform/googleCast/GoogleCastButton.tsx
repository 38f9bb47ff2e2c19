import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CastButton } from 'react-native-google-cast';
import type { NativeButtonProps } from '@/services/nativeComponents/types';

const DEFAULT_SIZE_DP = 48;

/** Opens Google's device dialog by itself. Inside a Pressable it receives no touches. */
export function GoogleCastButton({
  style,
  ...props
}: NativeButtonProps): ReactElement {
  return <CastButton {...props} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  // The native view has no intrinsic size.
  button: { width: DEFAULT_SIZE_DP, height: DEFAULT_SIZE_DP },
});
