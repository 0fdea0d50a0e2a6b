import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

/** Android's vibrator is too coarse for a tap. */
export function lightTap(): void {
  if (Platform.OS === "ios") void impactAsync(ImpactFeedbackStyle.Light);
}
