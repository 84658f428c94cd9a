import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '../../themes/colors';

interface PassportIllustrationProps {
  width: number;
}

export function PassportIllustration({ width }: PassportIllustrationProps): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 120 96">
      <Rect x={25} width={70} height={96} rx={7} fill={COLORS.passportCover} />
      <G fill="none" stroke={COLORS.passportEmblem} strokeLinecap="round" strokeWidth={2.5}>
        <Circle cx={60} cy={41} r={15} />
        <Ellipse cx={60} cy={41} rx={6.5} ry={15} />
        <Path d="M45 41h30" />
        <Path d="M46 71h28" strokeWidth={4} />
      </G>
    </Svg>
  );
}
