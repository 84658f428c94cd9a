import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import type { ColorName } from '../../themes/colors';
import { useColors } from '../../themes/themes';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

interface PillButtonProps {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'controlBackground', content: 'text' },
  destructive: { background: 'errorBackground', content: 'error' },
  link: { content: 'success' },
};

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'textSecondary' : content;
  const backgroundColor = background && colors[isDisabled ? 'controlBackground' : background];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, variant === 'link' && styles.link, { backgroundColor }, style]}
    >
      {icon && !isBusy && <Icon source={icon} color={contentColor} size={20} />}
      <Typography
        variant={variant === 'link' ? 'body' : 'action'}
        font={variant === 'primary' ? 'bold' : 'medium'}
        color={contentColor}
        isCentered
        style={isBusy && styles.hiddenLabel}
      >
        {label}
      </Typography>
      {isBusy && <ActivityIndicator color={colors[contentColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  link: { minHeight: MIN_TOUCH_SIZE },
  hiddenLabel: { opacity: 0 },
});
