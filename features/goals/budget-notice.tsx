import type { ReactNode } from "react";
import { Notice, Text } from "@/components/ui";
import type { BudgetOverrun } from "@/shared/goals/budget";
import { useText } from "./text";

interface BudgetNoticeProps {
  overrun: BudgetOverrun;
  advice?: string;
  onPress?: () => void;
}

export function BudgetNotice({ overrun, advice, onPress }: BudgetNoticeProps): ReactNode {
  const t = useText();
  return (
    <Notice
      tone="warning"
      title={t("budget.title")}
      text={t("budget.text", { ...overrun })}
      onPress={onPress}
    >
      {advice ? <Text variant="detail">{advice}</Text> : null}
    </Notice>
  );
}
