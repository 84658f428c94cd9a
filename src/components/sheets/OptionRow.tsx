import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { INPUT_HEIGHT, SPACING } from '../../constants/layout';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ label, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Typography variant="row" font={isSelected ? 'bold' : 'regular'}>
        {label}
      </Typography>
      {isSelected && <Icon source={Check} color="success" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: INPUT_HEIGHT,
    paddingVertical: SPACING.sm,
  },
});
