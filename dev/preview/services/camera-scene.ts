import { getFrameSize } from '../../../src/services/camera/frame';
import { PHOTO_WIDTH } from '../../specimens/svg';
import { createCanvasContext, encodeJpeg, loadImage } from '../canvas';

interface ViewSize {
  width: number;
  height: number;
}

/**
 * Returns a JPEG data URI with the aspect ratio of `viewSize`: a dark desk, with the image at
 * `imageUri` centred and as wide as the document frame. A null `imageUri` leaves the desk blank.
 */
export async function renderScene(imageUri: string | null, viewSize: ViewSize): Promise<string> {
  const scale = PHOTO_WIDTH / getFrameSize('card_front', viewSize.width).width;
  const context = createCanvasContext(viewSize.width * scale, viewSize.height * scale);
  drawDesk(context);
  if (imageUri !== null) {
    drawDocument(context, await loadImage(imageUri));
  }
  return encodeJpeg(context.canvas);
}

function drawDesk(context: CanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  const [centerX, centerY] = [width / 2, height / 2];
  const gradient = context.createRadialGradient(centerX, centerY, 0, centerX, centerY, centerY);
  gradient.addColorStop(0, '#4a3f38');
  gradient.addColorStop(1, '#0d0c0b');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

function drawDocument(context: CanvasRenderingContext2D, image: HTMLImageElement): void {
  const width = PHOTO_WIDTH;
  const height = (width * image.height) / image.width;
  // Whole-pixel offsets prevent resampling, which would blur the text.
  const x = Math.round((context.canvas.width - width) / 2);
  const y = Math.round((context.canvas.height - height) / 2);
  context.drawImage(image, x, y, width, height);
}
