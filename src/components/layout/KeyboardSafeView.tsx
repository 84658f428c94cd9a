import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window above the keyboard. An edge-to-edge Android window is not resized either. */
export function KeyboardSafeView({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, for which the content is already padded.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.view, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
