import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { PillButton } from './PillButton';

interface ButtonPairProps {
  secondary: ComponentProps<typeof PillButton>;
  primary: ComponentProps<typeof PillButton>;
}

/** Side by side, or stacked when the labels do not fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <PillButton {...secondary} variant="secondary" style={styles.secondary} />
      <PillButton {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
