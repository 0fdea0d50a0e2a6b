import { type ReactNode, useState } from "react";
import { Dimensions, View } from "react-native";
import type { IconName } from "./icon";
import { Illustration } from "./illustration";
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

/** In a shorter window the illustration would push form fields below the fold. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

interface IntroProps {
  title: string;
  text?: string;
  /** Rendered as an illustration above `title`. */
  icon?: IconName;
}

/** A screen's headline and its optional description. */
export function Intro({ title, text, icon }: IntroProps): ReactNode {
  // Measured once, so that the layout does not shift when the keyboard resizes the window.
  const [isWindowTall] = useState(() => Dimensions.get("window").height >= MIN_ILLUSTRATED_WINDOW_HEIGHT);
  return (
    <View className="gap-1.5">
      {icon && isWindowTall && (
        <View className="pb-2">
          <Illustration icon={icon} />
        </View>
      )}
      <Text variant="title">{title}</Text>
      {text ? <Text color="muted">{text}</Text> : null}
    </View>
  );
}
