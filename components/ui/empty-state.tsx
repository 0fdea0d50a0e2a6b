import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button";
import { Illustration, type IllustrationProps } from "./illustration";
import { Text } from "./text";

interface EmptyStateProps extends IllustrationProps {
  title: string;
  text: string;
  /** The next step, unless the screen's footer already offers it. */
  action?: ButtonProps;
}

export function EmptyState({ title, text, action, ...picture }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Illustration {...picture} />
      <Text variant="section" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {text}
      </Text>
      {action && <Button variant="soft" className="mt-3 px-6" {...action} />}
    </View>
  );
}
