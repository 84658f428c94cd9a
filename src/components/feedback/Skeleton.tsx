import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import { useColors } from '../../themes/themes';

interface SkeletonProps {
  rowCount: number;
  hasAvatars?: boolean;
}

const PULSE_DURATION_MS = 1400;

export function Skeleton({ rowCount, hasAvatars }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().controlBackground };
  const isMotionReduced = useReducedMotion();
  const phase = useAnimatedValue(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const config = { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true };
    const pulse = Animated.loop(Animated.timing(phase, config));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatars && <View style={[styles.avatar, fill]} />}
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  avatar: { borderRadius: RADIUS.pill, height: 42, width: 42 },
  lines: { flex: 1, gap: SPACING.sm },
  line: { borderRadius: RADIUS.pill, height: 12, width: '85%' },
  shortLine: { width: '50%' },
});
