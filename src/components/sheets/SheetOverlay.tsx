import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  PanResponder,
  type PanResponderGestureState,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useBackButton } from '../../hooks/use-back-button';
import { useMountAnimation } from '../../hooks/use-mount-animation';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import type { CloseSheet } from '../../hooks/use-sheet';
import { useColors } from '../../themes/themes';
import { DoubleTapGuard } from '../layout/DoubleTapGuard';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';

interface SheetOverlayProps<Result> {
  renderContent(close: CloseSheet<Result>): ReactNode;
  onClosed(result?: Result): void;
}

const OPEN_DURATION_MS = 250;
const CLOSE_DURATION_MS = 180;
const SWIPE_DISTANCE = 48;
const EDGE_WIDTH = 24;

/** A swipe down, or iOS's back swipe from the left edge. */
function isDismissSwipe({ dx, dy, moveX }: PanResponderGestureState): boolean {
  return dy > SWIPE_DISTANCE || (dx > SWIPE_DISTANCE && moveX - dx < EDGE_WIDTH);
}

export function SheetOverlay<Result>({
  renderContent,
  onClosed,
}: SheetOverlayProps<Result>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useMountAnimation(OPEN_DURATION_MS);
  const isClosing = useRef(false);

  function closeSheet(result?: Result): void {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    Keyboard.dismiss();
    const config = { toValue: 0, duration: CLOSE_DURATION_MS, useNativeDriver: true };
    Animated.timing(progress, config).start(() => onClosed(result));
  }

  function dismissSheet(): void {
    closeSheet();
  }

  useBackButton(dismissSheet);
  const [swipeResponder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (_, gesture) => isDismissSwipe(gesture),
      // Not on grant: React Native reports a grant even when a scrolling list keeps the gesture.
      onPanResponderRelease: dismissSheet,
    }),
  );

  const outputRange = [isMotionReduced ? 0 : height / 2, 0];
  const panelStyle = {
    backgroundColor: colors.surface,
    opacity: progress,
    paddingBottom: insets.bottom,
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange }) }],
  };

  return (
    <View
      aria-modal
      onAccessibilityEscape={dismissSheet}
      style={[StyleSheet.absoluteFill, styles.overlay]}
      {...swipeResponder.panHandlers}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: progress }]}
      />
      <KeyboardSafeView>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={dismissSheet}
          style={[styles.dismissArea, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View role="dialog" style={[styles.panel, panelStyle]}>
          {renderContent(closeSheet)}
        </Animated.View>
      </KeyboardSafeView>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  dismissArea: { flexGrow: 1 },
  panel: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, flexShrink: 1 },
});
