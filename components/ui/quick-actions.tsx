import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

export interface QuickAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function QuickActions({ actions }: { actions: QuickAction[] }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {actions.map(({ label, icon, ...props }) => (
        <Tappable
          key={label}
          aria-label={label}
          className="min-h-[66px] flex-1 items-center gap-1 rounded-card bg-primary-soft px-1 py-2.5"
          {...props}
        >
          <Icon name={icon} size={24} color="primary" />
          <Text
            color="primary"
            strong
            maxFontSizeMultiplier={1.3}
            className="text-center text-[13px] leading-[17px]"
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
