import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Plan } from "@/shared/negotiation/plan";

export function RateList({ rates }: Pick<Plan, "rates">): ReactNode {
  const format = useFormat();
  return (
    <Card>
      {rates.map(({ id, title, text, ratePct }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <View className="gap-1">
            <View className="flex-row items-baseline justify-between gap-3">
              <Text strong className="shrink">
                {title}
              </Text>
              <Text
                strong
                tabular
                color={id === "switch" ? "warning" : "primary"}
                className="text-[19px] leading-[26px]"
              >
                {format.rate(ratePct)}
              </Text>
            </View>
            <Text variant="detail" color="muted">
              {text}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
