import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../../themes/themes';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { onPrimary, primary } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path
        d="M20 34v-6a8 8 0 0 1 8-8h6M62 20h6a8 8 0 0 1 8 8v6M76 62v6a8 8 0 0 1-8 8h-6M34 76h-6a8 8 0 0 1-8-8v-6"
        fill="none"
        stroke={onPrimary}
        strokeLinecap="round"
        strokeWidth={6}
      />
      <Circle cx={48} cy={35} r={6.5} fill={onPrimary} />
      <Rect x={42.5} y={46} width={11} height={22} rx={5.5} fill={onPrimary} />
    </Svg>
  );
}
