import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/services/nativeComponents/types';

/** Reports a page only once the swipe has settled, since the caller may then remount the pager. */
export function Pager({
  initialPage,
  onPageSelected,
  children,
}: PagerProps): ReactElement {
  const selectedPage = useRef(initialPage);
  const reportedPage = useRef(initialPage);
  // Android also emits a selection while it mounts, so there only a scroll counts.
  const hasSettled = useRef(Platform.OS !== 'android');

  // On iOS the selection and the idle state can arrive in either order.
  function reportSettledPage(): void {
    if (!hasSettled.current) return;
    if (selectedPage.current === reportedPage.current) return;
    reportedPage.current = selectedPage.current;
    onPageSelected(selectedPage.current);
  }

  return (
    <PagerView
      style={styles.pager}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent }) => {
        selectedPage.current = nativeEvent.position;
        reportSettledPage();
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        hasSettled.current = nativeEvent.pageScrollState === 'idle';
        reportSettledPage();
      }}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
