import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';
import { RadioSurface } from './RadioSurface';

interface ChoiceChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactElement {
  return (
    <RadioSurface isSelected={isSelected} onPress={onPress} style={styles.chip}>
      {icon && <Icon source={icon} size={18} />}
      <Typography font="medium">{label}</Typography>
    </RadioSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.pill,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
