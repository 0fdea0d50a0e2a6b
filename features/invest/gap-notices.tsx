import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import type { StatementGap } from "@/shared/invest/operations";
import { useOperationsText } from "./text";

export function GapNotices({ gaps }: { gaps: StatementGap[] }): ReactNode {
  const t = useOperationsText();
  return gaps.map((gap) => (
    <Notice key={gap.after} tone="warning" title={t("gap.title")} text={t("gap.text", gap)} />
  ));
}
