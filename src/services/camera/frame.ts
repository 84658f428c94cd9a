import type { CaptureTarget } from '../../domain/document';

const HORIZONTAL_MARGIN = 28;

// ISO/IEC 7810: an ID-1 card is 85.6 × 53.98 mm, an ID-3 passport page 125 × 88 mm.
const CARD_ASPECT_RATIO = 85.6 / 53.98;
const PASSPORT_ASPECT_RATIO = 125 / 88;

/** The size at which the document should appear, centred in a viewfinder `viewWidth` wide. */
export function getFrameSize(
  target: CaptureTarget,
  viewWidth: number,
): { width: number; height: number } {
  const width = Math.max(0, viewWidth - 2 * HORIZONTAL_MARGIN);
  const aspectRatio = target === 'passport_page' ? PASSPORT_ASPECT_RATIO : CARD_ASPECT_RATIO;
  return { width, height: width / aspectRatio };
}
