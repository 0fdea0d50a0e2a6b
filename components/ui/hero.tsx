import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { classes } from "@/lib/classes";
import { HERO_GRADIENT } from "@/theme.config";

/** The gradient card that holds a screen's answer. At most one a screen; its text is "on-hero". */
export function Hero({ children, className }: { children: ReactNode; className?: string }): ReactNode {
  return (
    <View
      className={classes("gap-2 overflow-hidden rounded-hero p-5", className)}
      style={{ backgroundColor: HERO_GRADIENT[0] }}
    >
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
      />
      {children}
    </View>
  );
}
