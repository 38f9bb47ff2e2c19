import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import type { PagerProps } from '@/services/nativeComponents/types';

const SETTLE_DELAY_MS = 100;

/** Stands in for react-native-pager-view, which a browser cannot load. */
export function ScrollPager({
  initialPage,
  onPageSelected,
  children,
}: PagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const scrollViewRef = useRef<ScrollView>(null);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    scrollViewRef.current?.scrollTo({
      x: initialPage * width,
      animated: false,
    });
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    clearTimeout(settleTimerRef.current);
    const pageIndex = Math.round(nativeEvent.contentOffset.x / width);
    settleTimerRef.current = setTimeout(
      () => onPageSelected(pageIndex),
      SETTLE_DELAY_MS,
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      {children.map(page => (
        <View key={page.key} style={{ width, height }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
