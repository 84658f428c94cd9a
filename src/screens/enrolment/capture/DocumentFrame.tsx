import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { SPACING } from '../../../constants/layout';
import type { CaptureTarget } from '../../../domain/document';
import { getFrameSize } from '../../../services/camera/frame';
import type { ColorName } from '../../../themes/colors';
import { useColors } from '../../../themes/themes';

interface DocumentFrameProps {
  target: CaptureTarget;
  color: ColorName;
  above: ReactNode;
  below: ReactNode;
  children: ReactNode;
}

const FRAME_PADDING = 10;

/** Dims the viewfinder around a centred window in the shape of the document. */
export function DocumentFrame({
  target,
  color,
  above,
  below,
  children,
}: DocumentFrameProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const frameSize = getFrameSize(target, width);
  const left = (width - frameSize.width) / 2 - FRAME_PADDING;
  const top = (height - frameSize.height) / 2 - FRAME_PADDING;
  const right = width - left;
  const bottom = height - top;

  // Four brackets, clockwise from the top left. Joined by lines, they outline the window.
  const corners = [
    `${left} ${top + 44}v-24a20 20 0 0 1 20-20h24`,
    `${right - 44} ${top}h24a20 20 0 0 1 20 20v24`,
    `${right} ${bottom - 44}v24a20 20 0 0 1-20 20h-24`,
    `${left + 44} ${bottom}h-24a20 20 0 0 1-20-20v-24`,
  ];

  return (
    <View
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 0H${width}V${height}H0zM${corners.join('L')}z`}
          fill={colors.backdrop}
          fillRule="evenodd"
        />
        <Path
          d={`M${corners.join('M')}`}
          fill="none"
          stroke={colors[color]}
          strokeLinecap="round"
          strokeWidth={4}
        />
      </Svg>
      <View style={[styles.margin, styles.above]}>{above}</View>
      <View style={[styles.window, frameSize]}>{children}</View>
      <View style={styles.margin}>{below}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xl, pointerEvents: 'none' },
  margin: { alignItems: 'center', flex: 1, paddingHorizontal: SPACING.lg },
  above: { justifyContent: 'flex-end' },
  window: { alignSelf: 'center' },
});
