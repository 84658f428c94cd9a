import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, or when the system's text size makes a phone effectively small. */
export function useIsCompact(): boolean {
  const { fontScale, height, width } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
