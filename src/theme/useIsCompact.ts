import { useWindowDimensions } from "react-native";

const REGULAR_WIDTH = 360;

/** Returns whether a small phone or large text leaves too little width for a full row. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WIDTH;
}
