import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { healthEndpoints } from "@/shared/health";
import { leftEachMonth, reserveTarget } from "@/shared/health/areas";
import { AREA_ICONS } from "./icons";
import { useText } from "./text";

const fieldSchemas = healthEndpoints.saveProfile.body.shape;

interface FeedbackProps {
  /** Unparsed form input. Nothing is rendered while a required amount is empty or invalid. */
  values: Record<"monthlyIncome" | "monthlyExpenses" | "savings", string>;
}

export function MonthlyBalanceFeedback({ values }: FeedbackProps): ReactNode {
  const t = useText();
  const monthlyIncome = fieldSchemas.monthlyIncome.safeParse(values.monthlyIncome).data;
  const monthlyExpenses = fieldSchemas.monthlyExpenses.safeParse(values.monthlyExpenses).data;
  if (monthlyIncome === undefined || monthlyExpenses === undefined) return null;

  const balanceCzk = leftEachMonth({ monthlyIncome, monthlyExpenses });
  const hasDeficit = balanceCzk < 0;
  return (
    <Notice
      tone={hasDeficit ? "warning" : "primary"}
      icon={AREA_ICONS.savings}
      title={t(hasDeficit ? "feedback.deficit" : "feedback.surplus", { amount: Math.abs(balanceCzk) })}
      text={t("feedback.savingRule")}
    />
  );
}

export function ReserveFeedback({ values }: FeedbackProps): ReactNode {
  const t = useText();
  const monthlyExpenses = fieldSchemas.monthlyExpenses.safeParse(values.monthlyExpenses).data;
  const savings = fieldSchemas.savings.safeParse(values.savings).data;
  if (monthlyExpenses === undefined || savings === undefined) return null;

  const targetCzk = reserveTarget({ monthlyExpenses });
  const isFull = savings >= targetCzk;
  return (
    <Notice
      tone={isFull ? "success" : "primary"}
      icon={AREA_ICONS.reserve}
      title={isFull ? t("feedback.fullReserve") : t("feedback.reserveGap", { amount: targetCzk - savings })}
      text={t("feedback.reserveRule", { amount: targetCzk })}
    />
  );
}
