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
      <View aria-hidden style={styles.boxContainer}>
        <Checkbox
          value={isChecked}
          color={isChecked ? colors.checkbox : colors.textSecondary}
          style={styles.box}
        />
      </View>
      <Typography variant="row">{label}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  boxContainer: { pointerEvents: 'none' },
  box: { borderRadius: RADIUS.small, height: 24, width: 24 },
});
