import { useWindowDimensions } from 'react-native';

/** The narrowest window, divided by the font scale, in which a label and a control fit side by side. */
const MIN_SCALED_WIDTH = 280;

/** Whether the system font scale is so large for this screen that rows must wrap or stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
