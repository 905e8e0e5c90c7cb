import { useWindowDimensions } from "react-native";

const MIN_ROOMY_WIDTH = 330;

/** Whether the screen is narrow for the size of its text, so that a row should give up secondary columns. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROOMY_WIDTH;
}
