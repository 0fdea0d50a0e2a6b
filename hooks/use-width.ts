import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, 0 until it is laid out. A hidden screen keeps its last width, so it returns already drawn. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
