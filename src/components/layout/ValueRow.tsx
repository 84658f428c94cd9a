import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Typography } from '../text/Typography';

interface ValueRowProps {
  label: string;
  value: string;
  isCode?: boolean;
}

export function ValueRow({ label, value, isCode }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography color="textSecondary">{label}</Typography>
      <Typography selectable font={isCode ? 'mono' : 'regular'}>
        {value || '—'}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
});
