import type { WizardStep } from "@/components/forms";
import { readAmount } from "@/shared/core/typed-text";
import { AREA_ICONS } from "./icons";
import { useText } from "./text";

type Debts = Record<"debts" | "mortgageDebt", string | number>;

function asksMortgage({ debts, mortgageDebt }: Debts): boolean {
  return [debts, mortgageDebt].some((typed) => readAmount(String(typed)));
}

/** The form steps shared by onboarding and the profile editor, in display order. */
export function useProfileSteps(
  values: Debts,
  asksName = false,
): Record<"household" | "month" | "wealth", WizardStep> {
  const t = useText();
  return {
    household: {
      icon: AREA_ICONS.incomeProtection,
      title: t("onboarding.household.title"),
      text: t("onboarding.household.text"),
      fields: [
        asksName && { type: "text", name: "fullName", label: t("onboarding.fullName"), keyboard: "name" },
        { type: "number", name: "age", label: t("onboarding.age") },
        {
          type: "count",
          name: "householdSize",
          label: t("onboarding.householdSize"),
          hint: t("onboarding.householdHint"),
          min: 1,
          max: 20,
        },
        {
          type: "count",
          name: "dependants",
          label: t("onboarding.dependants"),
          hint: t("onboarding.dependantsHint"),
          max: 20,
        },
      ],
    },
    month: {
      icon: "calendar-month",
      title: t("onboarding.month.title"),
      text: t("onboarding.month.text"),
      fields: [
        { type: "money", name: "monthlyIncome", label: t("onboarding.monthlyIncome") },
        {
          type: "money",
          name: "monthlyExpenses",
          label: t("onboarding.monthlyExpenses"),
          hint: t("onboarding.expensesHint"),
        },
      ],
    },
    wealth: {
      icon: AREA_ICONS.savings,
      title: t("onboarding.wealth.title"),
      text: t("onboarding.wealth.text"),
      fields: [
        { type: "money", name: "savings", label: t("onboarding.savings"), hint: t("onboarding.savingsHint") },
        { type: "money", name: "debts", label: t("onboarding.debts"), hint: t("onboarding.debtsHint") },
        asksMortgage(values) && { type: "money", name: "mortgageDebt", label: t("onboarding.mortgageDebt") },
      ],
    },
  };
}

/** With no debts the mortgage is not asked for, so its empty field means none. */
export function withoutUnasked(values: Debts): unknown {
  return asksMortgage(values) ? values : { ...values, mortgageDebt: 0 };
}
