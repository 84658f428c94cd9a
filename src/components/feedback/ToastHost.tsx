import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SPACING } from '../../constants/layout';
import { useMountAnimation } from '../../hooks/use-mount-animation';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/themes';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';

interface ToastCardProps {
  tone: Tone;
  message?: string;
}

const TONE_ICONS = { success: CircleCheck, warning: Info, error: CircleAlert };
const ICON_ANIMATION_MS = 600;

function ToastCard({ tone, message }: ToastCardProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const scale = useMountAnimation(ICON_ANIMATION_MS).interpolate({
    inputRange: [0, 0.7, 1],
    outputRange: isMotionReduced ? [1, 1, 1] : [0, 1.3, 1],
  });
  const toneColors = { backgroundColor: colors[`${tone}Background`], borderColor: colors[tone] };

  return (
    <View accessible role="alert" style={[styles.card, toneColors]}>
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon source={TONE_ICONS[tone]} color={tone} size={26} />
      </Animated.View>
      <Typography font="medium">{message}</Typography>
    </View>
  );
}

// A hidden toast is unmounted, so that screen readers do not find its text.
function renderToast({ isVisible, type, text1 }: ToastConfigParams<unknown>): ReactElement | null {
  return isVisible ? <ToastCard key={text1} tone={type as Tone} message={text1} /> : null;
}

const TOAST_CONFIG = { success: renderToast, warning: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    minHeight: 66,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    // The toast covers the header, whose buttons must keep working.
    pointerEvents: 'none',
  },
});
