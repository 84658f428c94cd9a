import type { CSSProperties, PointerEvent, ReactElement } from 'react';
import { useRef } from 'react';
import type { SignaturePadProps } from '../../../src/services/signature/signature-pad';
import { getCanvasContext } from '../canvas';

type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;

const PIXELS_PER_POINT = 2;
const PEN_WIDTH = 2.5;

export function SignaturePad({
  penColor,
  onStrokeStart,
  onStrokeEnd,
  onChange,
}: SignaturePadProps): ReactElement {
  const isBlank = useRef(true);

  function startStroke(event: CanvasPointerEvent): void {
    const canvas = event.currentTarget;
    const context = getCanvasContext(canvas);
    // Resizing clears a canvas, so it happens only before the first stroke.
    if (isBlank.current) {
      canvas.width = canvas.clientWidth * PIXELS_PER_POINT;
      canvas.height = canvas.clientHeight * PIXELS_PER_POINT;
      context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      isBlank.current = false;
    }
    context.strokeStyle = penColor;
    context.lineWidth = PEN_WIDTH;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.beginPath();
    context.moveTo(event.nativeEvent.offsetX, event.nativeEvent.offsetY);
    canvas.setPointerCapture(event.pointerId);
    extendStroke(event);
    onStrokeStart();
  }

  function extendStroke({ currentTarget, nativeEvent, pointerId }: CanvasPointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      const context = getCanvasContext(currentTarget);
      context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context.stroke();
    }
  }

  function endStroke({ currentTarget }: CanvasPointerEvent): void {
    onStrokeEnd();
    onChange(currentTarget.toDataURL('image/png').split(',')[1]);
  }

  return (
    <canvas
      data-testid="signature-canvas"
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={endStroke}
    />
  );
}

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
  touchAction: 'none',
};
