import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, so the box itself takes no touch and no focus. */
export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View
        aria-hidden
        style={[
          styles.outline,
          { borderColor: isChecked ? colors.checkbox : colors.textSecondary },
        ]}
      >
        <Checkbox
          value={isChecked}
          color={colors.checkbox}
          style={[styles.box, !isChecked && styles.unchecked]}
        />
      </View>
      <Typography variant="row">{label}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  outline: { borderRadius: RADIUS.small, borderWidth: 2, pointerEvents: 'none' },
  box: { height: 20, width: 20 },
  unchecked: { opacity: 0 },
});
