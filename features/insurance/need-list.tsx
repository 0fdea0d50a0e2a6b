import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, IconTile, Notice, Text } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { formatLimit, LIMIT_LABELS } from "@/shared/insurance";
import type { LocalizedNeed } from "@/shared/insurance/offer";
import { LIMIT_ICONS } from "./icons";
import { useText } from "./text";

export function NeedList({ needs }: { needs: LocalizedNeed[] }): ReactNode {
  const t = useText();
  const language = useLanguage();
  if (needs.length === 0) return <Notice tone="success" text={t("wizard.noNeeds")} />;
  return needs.map(({ key, minLimit, reason }) => (
    <Card key={key} className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile name={LIMIT_ICONS[key]} />
        <View className="flex-1">
          <Text variant="detail" color="muted">
            {LIMIT_LABELS[key][language]}
          </Text>
          <Text strong className="text-[21px] leading-[26px]">
            {formatLimit(key, minLimit, language)}
          </Text>
        </View>
      </View>
      <Text variant="detail" color="muted">
        {reason}
      </Text>
    </Card>
  ));
}
