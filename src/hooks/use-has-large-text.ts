import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the system's text size leaves no room for two columns. */
export function useHasLargeText(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
