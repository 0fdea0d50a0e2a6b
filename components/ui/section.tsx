import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section" className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

/** A screen's own headline, with a line that explains it. */
export function Intro({ title, text }: { title: string; text?: string }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="title">{title}</Text>
      {text ? <Text color="muted">{text}</Text> : null}
    </View>
  );
}
