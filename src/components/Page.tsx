import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStyles } from '@/theme/commonStyles';
import { colors } from '@/theme/tokens';

/** Keeps its content clear of the status bar, the side cut-outs and the keyboard. */
export function Page({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView edges={['top', 'left', 'right']} style={commonStyles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
