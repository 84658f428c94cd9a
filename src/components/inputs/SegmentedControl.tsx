import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INPUT_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { useColors } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';
import type { InputColor } from './input-styles';

interface SegmentedControlProps<Value> {
  role: 'radio' | 'tab';
  values: Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
  color?: InputColor;
}

export function SegmentedControl<Value extends string>({
  role,
  values,
  selectedValue,
  getLabel,
  onSelect,
  color = 'inputBackground',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      style={[styles.track, hasLargeText && styles.wrapping, { backgroundColor: colors[color] }]}
    >
      {values.map((value, index) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              index > 0 && styles.shrinkable,
              isSelected && { backgroundColor: colors.text },
            ]}
          >
            <Typography
              font="medium"
              color={isSelected ? 'background' : 'textSecondary'}
              isCentered
              style={styles.label}
            >
              {getLabel(value)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: INPUT_HEIGHT / 2,
    flexDirection: 'row',
    padding: (INPUT_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  shrinkable: { flexShrink: 1 },
  label: { fontSize: 14, lineHeight: 18 },
});
