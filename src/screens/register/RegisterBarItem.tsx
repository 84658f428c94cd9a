import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/text/Icon';
import { Typography } from '../../components/text/Typography';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../themes/themes';

interface RegisterBarItemProps {
  icon: LucideIcon;
  label: string;
  /** Its label replaces the item's for screen readers. */
  badge?: { count: number; label: string };
  onPress(): void;
  style: ViewProps['style'];
}

/** The bar has a fixed height, as the system's bars do. */
export const BAR_FONT_SCALE = 1.3;

export function RegisterBarItem({
  icon,
  label,
  badge,
  onPress,
  style,
}: RegisterBarItemProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={badge?.label ?? label} onPress={onPress} style={[styles.item, style]}>
      <View style={styles.iconArea}>
        <Icon source={icon} size={24} />
        {badge && (
          <View style={[styles.badge, { backgroundColor: colors.badge }]}>
            <Typography variant="chip" font="bold" color="onBadge" allowFontScaling={false}>
              {badge.count}
            </Typography>
          </View>
        )}
      </View>
      <Typography variant="caption" maxFontSizeMultiplier={BAR_FONT_SCALE}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', justifyContent: 'center' },
  iconArea: { alignItems: 'center', width: 80 },
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    left: 46,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    position: 'absolute',
    top: -6,
  },
});
