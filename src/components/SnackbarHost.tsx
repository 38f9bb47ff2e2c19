import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { selectSnackbar, snackbarDismissed } from '@/store/snackbar/slice';
import { commonStyles } from '@/theme/commonStyles';
import { layout, spacing } from '@/theme/tokens';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 45;

export function SnackbarHost(): ReactNode {
  const dispatch = useAppDispatch();
  const { text, sequenceNumber } = useAppSelector(selectSnackbar);
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();

  // VoiceOver has no live regions, so the text is announced explicitly.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, sequenceNumber]);

  if (!text) return null;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      accessibilityLiveRegion="none"
      duration={BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS}
      onDismiss={() => dispatch(snackbarDismissed())}
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={[
        commonStyles.contentColumn,
        { paddingBottom: bottomInset },
      ]}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: layout.pageInset, marginBottom: spacing.xl },
});
