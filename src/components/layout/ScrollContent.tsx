import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
  type ViewInstance,
  type ViewProps,
} from 'react-native';
import { SPACING } from '../../constants/layout';
import { FocusedInputContext } from '../inputs/focused-input-context';

interface ScrollContentProps {
  children: ReactNode;
  isScrollEnabled?: boolean;
  style?: ViewProps['style'];
}

/** The scrolling body of a screen. It keeps the focused input visible when the keyboard opens. */
export function ScrollContent({
  children,
  isScrollEnabled = true,
  style,
}: ScrollContentProps): ReactElement {
  const scrollView = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const focusedInput = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!content.current) {
      return;
    }
    focusedInput.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + SPACING.xl - viewportHeight;
      if (requiredOffset > scrollOffset.current) {
        scrollView.current?.scrollTo({ y: Math.min(requiredOffset, top) });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={16}
    >
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <FocusedInputContext value={focusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
