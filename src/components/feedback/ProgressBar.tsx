import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../themes/themes';

interface ProgressBarProps {
  value: number;
  maxValue: number;
  /** Draws one segment for each unit of `maxValue`. */
  isSegmented?: boolean;
}

export function ProgressBar({ value, maxValue, isSegmented }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const fillRatios = isSegmented
    ? Array.from({ length: maxValue }, (_, index) => (index < value ? 1 : 0))
    : [value / maxValue];

  return (
    <View aria-hidden style={styles.bar}>
      {fillRatios.map((ratio, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.controlBackground }]}>
          <View style={{ backgroundColor: colors.primary, width: `${ratio * 100}%` }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  track: {
    borderRadius: RADIUS.pill,
    flex: 1,
    flexDirection: 'row',
    height: 5,
    overflow: 'hidden',
  },
});
