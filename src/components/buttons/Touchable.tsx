import { type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children?: ReactNode;
  /** Presses are ignored until a returned promise settles, so a double tap acts once. */
  onPress(): unknown;
  style?: ViewProps['style'];
}

export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const isHandlingPress = useRef(false);

  async function handlePress(): Promise<void> {
    if (isHandlingPress.current) {
      return;
    }
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      onPress={() => {
        handlePress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
