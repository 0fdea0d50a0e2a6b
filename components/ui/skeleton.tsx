import type { ReactNode } from "react";
import { View } from "react-native";
import { useCommonText } from "@/hooks/use-language";

export function Skeleton(): ReactNode {
  const t = useCommonText();
  return (
    <View role="progressbar" aria-label={t("loading")} className="gap-4">
      <View className="h-40 rounded-hero bg-surface" />
      {["w-3/5", "w-2/5", "w-1/2"].map((width) => (
        <View key={width} className="flex-row items-center gap-3 rounded-card bg-surface p-4">
          <View className="h-10 w-10 rounded-xl bg-border" />
          <View className={`h-3.5 rounded-full bg-border ${width}`} />
        </View>
      ))}
    </View>
  );
}
