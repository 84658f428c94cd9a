import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { useColors } from '../../themes/themes';

interface IconProps {
  source: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ source: Source, color = 'text', size = 22 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
}
