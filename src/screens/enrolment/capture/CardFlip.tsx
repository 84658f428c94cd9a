import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { IdCardIllustration } from '../../../components/illustrations/IdCardIllustration';
import { RADIUS } from '../../../constants/layout';
import { useMountAnimation } from '../../../hooks/use-mount-animation';
import { useReducedMotion } from '../../../hooks/use-reduced-motion';
import { useColors } from '../../../themes/themes';

interface CardFlipProps {
  finalSide: 'front' | 'back';
}

const DURATION_MS = 2000;
const CARD_WIDTH = 200;

/** A card that turns over once and fades out. */
export function CardFlip({ finalSide }: CardFlipProps): ReactElement | null {
  const colors = useColors();
  const progress = useMountAnimation(DURATION_MS);
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return null;
  }

  const opacity = progress.interpolate({ inputRange: [0, 0.9, 1], outputRange: [1, 1, 0] });
  return (
    <Animated.View style={[styles.backdrop, { backgroundColor: colors.backdrop, opacity }]}>
      {(['front', 'back'] as const).map(side => {
        const rotateY = progress.interpolate({
          inputRange: [0.05, 0.6],
          outputRange: side === finalSide ? ['-180deg', '0deg'] : ['0deg', '180deg'],
          extrapolate: 'clamp',
        });
        const transform = [{ perspective: 800 }, { rotateY }];
        return (
          <Animated.View key={side} style={[styles.face, { transform }]}>
            <IdCardIllustration side={side} width={CARD_WIDTH} />
          </Animated.View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', borderRadius: RADIUS.card, flex: 1, justifyContent: 'center' },
  face: { backfaceVisibility: 'hidden', position: 'absolute' },
});
