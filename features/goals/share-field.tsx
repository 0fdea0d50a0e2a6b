import type { ReactNode } from "react";
import { SliderField, useField } from "@/components/forms";
import { Card, Notice, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { percentOf } from "@/shared/core/money";
import type { Goal, GoalList } from "@/shared/goals";
import { getAvailableSharePercent } from "@/shared/goals/limits";
import { useText } from "./text";

export function ShareField({ list, editedGoal }: { list: GoalList; editedGoal?: Goal }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { value: sharePercent } = useField<number>("accountSharePercent");
  if (!list.account) return null;
  const availablePercent = getAvailableSharePercent(list, editedGoal);
  if (availablePercent === 0) return <Notice tone="muted" text={t("form.shareTaken")} />;
  return (
    <Card className="gap-0">
      <SliderField
        name="accountSharePercent"
        label={t("form.share")}
        min={0}
        max={availablePercent}
        step={5}
        show={format.percent}
      />
      <Text variant="detail" color="muted">
        {t("form.shareHint", { amount: percentOf(list.account.valueCzk, sharePercent) })}
      </Text>
    </Card>
  );
}
