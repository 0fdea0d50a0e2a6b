import type { ReactNode } from "react";
import { View } from "react-native";
import { type SliderProps, SliderTrack } from "./slider-track";
import { Text } from "./text";

export function Slider(props: SliderProps): ReactNode {
  return (
    <View className="-mb-2">
      <View className="-mb-1.5 flex-row items-baseline justify-between gap-3">
        <Text variant="detail" color="muted" className="shrink">
          {props.label}
        </Text>
        <Text variant="detail" strong tabular>
          {props.shown}
        </Text>
      </View>
      <SliderTrack {...props} />
    </View>
  );
}
