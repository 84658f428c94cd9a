import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useColors } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';

interface RadioSurfaceProps {
  children: ReactNode;
  isSelected: boolean;
  onPress(): void;
  style: ViewProps['style'];
}

/** One option of a group: filled when idle, outlined in green when selected. */
export function RadioSurface({
  children,
  isSelected,
  onPress,
  style,
}: RadioSurfaceProps): ReactElement {
  const colors = useColors();
  const stateColors = isSelected
    ? { backgroundColor: colors.successBackground, borderColor: colors.success }
    : { backgroundColor: colors.inputBackground, borderColor: colors.inputBackground };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.surface, stateColors, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', borderWidth: 2, flexDirection: 'row', maxWidth: '100%' },
});
