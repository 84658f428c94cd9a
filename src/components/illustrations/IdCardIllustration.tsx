import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '../../themes/colors';

interface IdCardIllustrationProps {
  side: 'front' | 'back';
  width: number;
}

const FRONT_ARTWORK = (
  <G strokeLinecap="round">
    <Rect x={8} y={8} width={19} height={13} rx={2} fill={COLORS.flag} />
    <Path d="M35 11h67" stroke={COLORS.portrait} strokeWidth={4} />
    <Rect x={8} y={32} width={46} height={58} rx={5} fill={COLORS.portraitBackground} />
    <Circle cx={31} cy={53} r={10} fill={COLORS.portrait} />
    <Path d="M13 90v-4a18 18 0 0 1 36 0v4z" fill={COLORS.portrait} />
    <Path
      d="M35 19h44M64 35h20M64 50h20M64 65h20M64 80h20"
      stroke={COLORS.cardLabel}
      strokeWidth={3}
    />
    <Path d="M64 41h48M64 56h34M64 71h70M64 86h52" stroke={COLORS.cardText} strokeWidth={4} />
  </G>
);

const BACK_ARTWORK = (
  <G>
    <Path d="M10 12h32" stroke={COLORS.cardLabel} strokeLinecap="round" strokeWidth={3} />
    <Path d="M10 19h58" stroke={COLORS.cardText} strokeLinecap="round" strokeWidth={4} />
    <Path
      d="M9 40h94"
      stroke={COLORS.cardText}
      strokeDasharray="2 1 1 2 3 1 1 1"
      strokeWidth={16}
    />
    <Path d="M0 60h160v32a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8z" fill={COLORS.cardZone} />
    <Path
      d="M9 70h142M9 80h142M9 90h142"
      stroke={COLORS.cardText}
      strokeDasharray="3.2 1.6"
      strokeWidth={5}
    />
  </G>
);

export function IdCardIllustration({ side, width }: IdCardIllustrationProps): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width / 1.6} viewBox="0 0 160 100">
      <Rect width={160} height={100} rx={8} fill={COLORS.card} />
      {side === 'front' ? FRONT_ARTWORK : BACK_ARTWORK}
    </Svg>
  );
}
