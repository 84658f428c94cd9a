import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INPUT_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  isProminent?: boolean;
  onPress?(): unknown;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isProminent,
  onPress,
}: BannerProps): ReactElement {
  const colors = useColors();
  const content = (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon source={icon} color={tone} size={isProminent ? 28 : 22} />
      <View style={styles.text}>
        <Typography
          variant={isProminent ? 'heading' : 'body'}
          font={isProminent ? 'bold' : 'medium'}
          color={tone}
        >
          {title}
        </Typography>
        {message ? <Typography variant="caption">{message}</Typography> : null}
      </View>
      {onPress && <Icon source={ChevronRight} color={tone} size={18} />}
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
