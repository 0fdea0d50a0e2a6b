import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, ListCard, Text } from "@/components/ui";
import { ExpandableRow } from "@/components/ui/expandable-row";
import { useText } from "@/features/negotiation/text";
import type { Plan } from "@/shared/negotiation/plan";

const EFFECT_ICONS = {
  strong: { name: "check-circle", color: "success" },
  weak: { name: "error-outline", color: "warning" },
  opportunity: { name: "lightbulb", color: "primary" },
} as const;

/** Only the factors that the user can act on start expanded. */
export function FactorList({ factors }: Pick<Plan, "factors">): ReactNode {
  const t = useText();
  return (
    <ListCard>
      {factors.map(({ id, title, text, effect }) => (
        <ExpandableRow
          key={id}
          title={title}
          isInitiallyExpanded={effect !== "strong"}
          leading={
            <View accessible role="img" aria-label={t(`plan.effects.${effect}`)}>
              <Icon {...EFFECT_ICONS[effect]} />
            </View>
          }
        >
          <Text variant="detail" color="muted" className="-mt-2.5 pb-3 pl-[34px]">
            {text}
          </Text>
        </ExpandableRow>
      ))}
    </ListCard>
  );
}
