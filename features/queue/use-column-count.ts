import { useWindowDimensions } from "react-native";

const TWO_COLUMN_MIN_WIDTH = 900;
const THREE_COLUMN_MIN_WIDTH = 1120;

/** How many of the desk's columns fit in the window: the queue, the item's panel and its details. */
export function useColumnCount(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}
