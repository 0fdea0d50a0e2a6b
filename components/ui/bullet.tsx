import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import type { Tone } from "./tones";

interface BulletProps {
  text: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

/** One point of a list, behind a small mark. */
export function Bullet({ text, detail, icon = "check-circle", tone = "success" }: BulletProps): ReactNode {
  return (
    <View className="flex-row items-start gap-2.5">
      <Icon name={icon} size={20} color={tone} />
      <View className="flex-1">
        <Text variant="detail" strong={Boolean(detail)}>
          {text}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
