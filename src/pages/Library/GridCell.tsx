import {
  type ReactNode,
  type RefAttributes,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after its cell was recycled, and FlashList throws
 * if the old index has left the list. So the event goes to the latest handler.
 */
export function GridCell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & RefAttributes<View>): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
}
