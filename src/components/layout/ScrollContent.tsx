import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type HostInstance,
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
  /** Takes the height of its content, as in a sheet, instead of all the available height. */
  isContentSized?: boolean;
  style?: ViewProps['style'];
}

/** The scrolling body of a screen. It keeps the focused input visible when the keyboard opens. */
export function ScrollContent({
  children,
  isScrollEnabled = true,
  isContentSized = false,
  style,
}: ScrollContentProps): ReactElement {
  const scrollView = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const focusedInput = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(Infinity);
  const sizeStyle = isContentSized ? styles.contentSized : styles.expanded;

  function revealFocusedInput(): void {
    if (!content.current) {
      return;
    }
    focusedInput.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + SPACING.xl - viewportHeight.current;
      if (requiredOffset > scrollOffset.current) {
        scrollView.current?.scrollTo({ y: Math.min(requiredOffset, top) });
      }
    });
  }

  function setFocusedInput(input: HostInstance | null): void {
    focusedInput.current = input;
    revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      contentContainerStyle={sizeStyle}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportHeight.current = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={16}
      style={sizeStyle}
    >
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  expanded: { flexGrow: 1 },
  contentSized: { flexGrow: 0 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
