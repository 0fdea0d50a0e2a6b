import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, View } from "react-native";
import { lightTap } from "@/lib/device/haptics";
import { palettes } from "@/theme.config";

const DURATION_MS = 1400;
const FALL_DISTANCE = 150;
const { warning, success, primary, error } = palettes.dark;
const COLORS = [warning, success, primary, error];
/** Final positions as [left in percent, top in points]. They avoid the arch and the text. */
const POSITIONS = [
  [4, 22],
  [13, 50],
  [5, 84],
  [18, 14],
  [24, 36],
  [34, 12],
  [3, 122],
  [64, 10],
  [74, 32],
  [82, 12],
  [86, 54],
  [94, 26],
  [93, 88],
  [95, 124],
] as const;

/** Falls once over a `Hero`. With "reduce motion" on, it appears in its final position. */
export function Confetti(): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    lightTap();
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [progress]);

  return (
    <View aria-hidden className="absolute inset-0">
      {POSITIONS.map(([leftPercent, top], index) => (
        <Animated.View
          key={leftPercent}
          style={{
            position: "absolute",
            left: `${leftPercent}%`,
            top,
            width: 6,
            height: 12,
            borderRadius: 2,
            backgroundColor: COLORS[index % COLORS.length],
            transform: [
              {
                translateY: progress.interpolate({
                  inputRange: [0, 1],
                  outputRange: [-FALL_DISTANCE - top, 0],
                }),
              },
              {
                rotate: progress.interpolate({
                  inputRange: [0, 1],
                  outputRange: ["0deg", `${200 + 47 * index}deg`],
                }),
              },
            ],
          }}
        />
      ))}
    </View>
  );
}
