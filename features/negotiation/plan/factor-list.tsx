import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, ListCard, Row } from "@/components/ui";
import { useText } from "@/features/negotiation/text";
import type { Plan } from "@/shared/negotiation/plan";

const EFFECT_ICONS = {
  strong: { name: "check-circle", color: "success" },
  weak: { name: "error-outline", color: "warning" },
  opportunity: { name: "lightbulb", color: "primary" },
} as const;

export function FactorList({ factors }: Pick<Plan, "factors">): ReactNode {
  const t = useText();
  return (
    <ListCard>
      {factors.map(({ id, title, text, effect }) => (
        <Row
          key={id}
          title={title}
          detail={text}
          leading={
            <View accessible role="img" aria-label={t(`plan.effects.${effect}`)}>
              <Icon {...EFFECT_ICONS[effect]} />
            </View>
          }
        />
      ))}
    </ListCard>
  );
}
