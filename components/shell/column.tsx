import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";

/** Centres the app in a wide window. */
export function Column({ isWide, children }: { isWide?: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      role="main"
      className={classes(
        "w-full flex-1 self-center border-border sm:border-x",
        isWide ? "max-w-[1200px]" : "max-w-column",
      )}
    >
      {children}
    </View>
  );
}
