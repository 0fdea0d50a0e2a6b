import type { ReactNode } from "react";
import { ListCard, Text } from "@/components/ui";
import { useText } from "@/features/negotiation/text";
import type { TipSummary } from "@/shared/negotiation/tips";
import { TipRow } from "./tip-row";

export function TipList({ tips, caseId }: { tips: readonly TipSummary[]; caseId?: string }): ReactNode {
  const t = useText();
  return (
    <>
      <ListCard>
        {tips.map((tip) => (
          <TipRow key={tip.id} tip={tip} caseId={caseId} />
        ))}
      </ListCard>
      {tips.some((tip) => tip.worthCzk !== null) && (
        <Text variant="caption" color="muted">
          {t("tips.overlap")}
        </Text>
      )}
    </>
  );
}
