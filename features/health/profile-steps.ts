import type { WizardStep } from "@/components/forms";
import { readAmount } from "@/shared/core/typed-text";
import { useText } from "./text";

type Debts = Record<"debts" | "mortgageDebt", string | number>;

function asksMortgage({ debts, mortgageDebt }: Debts): boolean {
  return [debts, mortgageDebt].some((typed) => readAmount(String(typed)));
}

/** The questions on household and money, which onboarding asks and Profile lets the user change. */
export function useProfileSteps(values: Debts, asksName = false): WizardStep[] {
  const t = useText();
  return [
    {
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
    {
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
    {
      title: t("onboarding.wealth.title"),
      text: t("onboarding.wealth.text"),
      fields: [
        { type: "money", name: "savings", label: t("onboarding.savings"), hint: t("onboarding.savingsHint") },
        { type: "money", name: "debts", label: t("onboarding.debts"), hint: t("onboarding.debtsHint") },
        asksMortgage(values) && { type: "money", name: "mortgageDebt", label: t("onboarding.mortgageDebt") },
      ],
    },
  ];
}

/** With no debts the mortgage is not asked for, so its empty field means none. */
export function withoutUnasked(values: Debts): unknown {
  return asksMortgage(values) ? values : { ...values, mortgageDebt: 0 };
}
