import { router } from "expo-router";
import type { ReactNode } from "react";
import { ExistingMortgageScreen, NewLoanScreen } from "@/features/mortgage";
import type { MortgageCase } from "@/shared/mortgage";
import { useText } from "./text";

function replaceWithPlan({ id }: MortgageCase): void {
  router.replace(`/negotiation/plan/${id}`);
}

export function NewLoanPlanScreen(): ReactNode {
  const t = useText();
  return <NewLoanScreen onSaved={replaceWithPlan} submitLabel={t("start.submit")} />;
}

export function ExistingLoanPlanScreen(): ReactNode {
  const t = useText();
  return <ExistingMortgageScreen onSaved={replaceWithPlan} submitLabel={t("start.submit")} />;
}
