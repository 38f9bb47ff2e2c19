import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Portal, Text } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '@/theme/commonStyles';
import { colors, durations, layout, radii, spacing } from '@/theme/tokens';

interface SheetProps {
  title: string;
  message?: string;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

const ANIMATION = { duration: durations.sheetMs };

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  message,
  footer,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const sideMargin = Math.max(0, (width - layout.maxContentWidth) / 2);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <Animated.View
        aria-modal
        onAccessibilityEscape={onDismiss}
        exiting={FadeOut.duration(durations.fadeMs)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // By default a screen reader would treat the whole sheet as one element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onDismiss}
          animationConfigs={ANIMATION}
          maxDynamicContentSize={height - insets.top - spacing.xxxl}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleIndicatorStyle={styles.handle}
          style={{ marginHorizontal: sideMargin }}
        >
          <BottomSheetScrollView>
            <View style={styles.header}>
              <Text variant="titleLarge" role="heading">
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="bodyLarge" style={commonStyles.secondaryText}>
                  {message}
                </Text>
              )}
            </View>
            {children}
            {/* The sheet takes its height from this content, which the footer overlaps. */}
            <View
              style={{
                height: (footer ? footerHeight : insets.bottom) + spacing.lg,
              }}
            />
          </BottomSheetScrollView>
          {footer !== undefined && (
            <View
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
              style={[
                styles.footer,
                {
                  paddingBottom: insets.bottom + spacing.md,
                  marginTop: -footerHeight,
                },
              ]}
            >
              {footer}
            </View>
          )}
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: layout.pageInset,
    paddingTop: spacing.md,
    backgroundColor: colors.sheet,
  },
  handle: { width: 36, backgroundColor: colors.textDisabled },
  header: {
    gap: spacing.sm,
    paddingHorizontal: layout.pageInset,
    paddingBottom: spacing.sm,
  },
});
