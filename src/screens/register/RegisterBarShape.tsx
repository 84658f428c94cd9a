import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '../../themes/themes';

interface RegisterBarShapeProps {
  width: number;
  height: number;
  /** The distance to the bar's top edge, over which the list fades out. */
  edgeOffset: number;
}

/** The bar's background, with a notch 120 points wide for the round button. */
export function RegisterBarShape({
  width,
  height,
  edgeOffset,
}: RegisterBarShapeProps): ReactElement {
  const colors = useColors();
  const edgePath = `M0 ${edgeOffset}H${width / 2 - 60}c20 0 16 46 60 46s40-46 60-46H${width}`;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.shape]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={edgeOffset / height} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#fade)" />
        <Path d={`${edgePath}V${height}H0z`} fill={colors.barBackground} />
        <Path d={edgePath} fill="none" stroke={colors.border} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { pointerEvents: 'none' },
});
