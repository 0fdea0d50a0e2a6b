import type { ReactNode } from "react";
import { ChoiceField, MoneyField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { type Goal, goalEndpoints } from "@/shared/goals";
import { ENTRY_KINDS, entryInputSchema } from "@/shared/goals/goal";
import { cacheGoal } from "./queries";
import { useText } from "./text";

export function EntrySheet({ goal, onClose }: { goal: Goal; onClose: () => void }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const form = useForm({
    schema: entryInputSchema,
    initialValues: {
      kind: "deposit",
      amountCzk: Math.min(goal.monthlyPlanCzk, goal.targetCzk - goal.savedCzk),
    },
    async onSubmit(body, idempotencyKey) {
      cacheGoal(await request(goalEndpoints.addEntry, { params: { id: goal.id }, body, idempotencyKey }));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={goal.name} submitLabel={common("save")} onClose={onClose}>
      <ChoiceField
        name="kind"
        label={t("entries.kind")}
        options={ENTRY_KINDS.map((value) => ({ value, label: t(`entries.${value}`) }))}
      />
      <MoneyField
        name="amountCzk"
        label={t("entries.amount")}
        hint={t(goal.accountId ? "entries.linkedHint" : "entries.hint")}
      />
    </FormSheet>
  );
}
