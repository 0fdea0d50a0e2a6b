import type { ReactNode } from "react";
import { type IconName, ListCard, Text, type Tone } from "@/components/ui";
import { ExpandableRow } from "@/components/ui/expandable-row";
import { useText } from "@/features/negotiation/text";
import { useFormat } from "@/hooks/use-language";
import { calculateInstalment } from "@/shared/mortgage";
import { createLoan } from "@/shared/negotiation/loan-context";
import type { Plan } from "@/shared/negotiation/plan";

const RATE_STYLES: Record<string, { icon: IconName; tone: Tone }> = {
  current: { icon: "lock", tone: "success" },
  market: { icon: "storefront", tone: "primary" },
  open: { icon: "record-voice-over", tone: "primary" },
  aim: { icon: "flag", tone: "success" },
  switch: { icon: "logout", tone: "warning" },
};

export function RateList({ rates, basis }: Pick<Plan, "rates" | "basis">): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <ListCard>
      {rates.map(({ id, title, text, ratePct }) => (
        <ExpandableRow
          key={id}
          {...RATE_STYLES[id]}
          title={`${title} ${format.rate(ratePct)}`}
          detail={t("plan.instalment", { amount: calculateInstalment(createLoan(basis, ratePct)) })}
        >
          <Text variant="detail" className="-mt-1 pb-3">
            {text}
          </Text>
        </ExpandableRow>
      ))}
    </ListCard>
  );
}
