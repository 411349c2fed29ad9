import { useWindowDimensions } from 'react-native';

/** Whether the screen is small for the person's text size. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < 280, isShort: height / fontScale < 760 };
}
