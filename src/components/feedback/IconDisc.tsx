import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/themes';
import { Icon } from '../text/Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

const ICON_RATIO = 0.46;

export function IconDisc({ icon, tone, size = 104 }: IconDiscProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Background`];
  return (
    <View style={[styles.disc, { backgroundColor, height: size, width: size }]}>
      <Icon source={icon} color={tone} size={size * ICON_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});
