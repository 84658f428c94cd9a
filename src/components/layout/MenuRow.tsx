import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { INPUT_HEIGHT, SPACING } from '../../constants/layout';
import { useColors } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  value?: string;
  color?: 'text' | 'error';
  /** Disables the row and says why. */
  disabledReason?: string;
  isBusy?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  value,
  color = 'text',
  disabledReason,
  isBusy = false,
}: MenuRowProps): ReactElement {
  const colors = useColors();
  const isDisabled = disabledReason !== undefined;
  const contentColor = isDisabled ? 'textSecondary' : color;

  return (
    <Touchable aria-busy={isBusy} disabled={isDisabled} onPress={onPress} style={styles.row}>
      <Icon source={icon} color={contentColor} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Typography variant="row" color={contentColor}>
            {label}
          </Typography>
          {value !== undefined && <Typography color="textSecondary">{value}</Typography>}
        </View>
        {isDisabled && (
          <Typography variant="caption" color="textSecondary">
            {disabledReason}
          </Typography>
        )}
      </View>
      {isBusy && <ActivityIndicator color={colors.textSecondary} />}
      {!isBusy && !isDisabled && <Icon source={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: INPUT_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  line: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
