import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/themes';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';

interface ChipProps {
  tone: Tone;
  label: string;
  icon?: LucideIcon;
}

export function Chip({ tone, label, icon }: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Background`] }]}>
      {icon && <Icon source={icon} color={tone} size={14} />}
      <Typography variant="chip" color={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
