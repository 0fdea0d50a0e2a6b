import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Icon, IconTile, ListCard, ProgressBar, Tappable, Text } from "@/components/ui";
import { AREAS, type HealthReport } from "@/shared/health";
import { AREA_ICONS } from "./icons";
import { useText } from "./text";

/** The five areas, the weakest first. */
export function AreaList({ report: { areas, risks } }: { report: HealthReport }): ReactNode {
  const t = useText();
  return (
    <ListCard>
      {[...AREAS]
        .sort((one, other) => areas[one] - areas[other])
        .map((area) => {
          const atRisk = risks.includes(area);
          const tone = atRisk ? "error" : "primary";
          return (
            <Tappable
              key={area}
              onPress={() => router.push(`/health/${area}`)}
              className="flex-row items-center gap-3 py-3"
            >
              <IconTile name={AREA_ICONS[area]} tone={tone} />
              <View className="flex-1 gap-2">
                <View className="flex-row items-start gap-2">
                  <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
                    <Text strong className="text-[15px]">
                      {t(`areas.${area}`)}
                    </Text>
                    {atRisk && <Badge tone="error" label={t("atRisk")} />}
                  </View>
                  <Text strong tabular color={atRisk ? "error" : "foreground"}>
                    {areas[area]}
                  </Text>
                </View>
                <ProgressBar percent={areas[area]} tone={tone} label={t(`areas.${area}`)} />
              </View>
              <Icon name="chevron-right" color="muted" />
            </Tappable>
          );
        })}
    </ListCard>
  );
}
