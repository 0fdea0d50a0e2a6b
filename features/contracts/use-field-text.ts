import type { Choice } from "@/components/forms";
import { useFormat, useLanguage } from "@/hooks/use-language";
import {
  CONTRACT_TYPES,
  type FieldName,
  type LimitField,
  PAYMENT_FREQUENCIES,
  PERIOD_MONTHS,
  TYPE_NAMES,
} from "@/shared/contracts/details";
import { CATEGORIES, CATEGORY_NAMES, formatLimit, LIMIT_LABELS } from "@/shared/insurance";
import { useText } from "./text";

const CONTROLS = {
  type: "select",
  category: "select",
  paymentFrequency: "select",
  periodMonths: "select",
  provider: "text",
  providerEmail: "text",
  contractNumber: "text",
  startDate: "day",
  endDate: "day",
  renewalDate: "day",
  fixationEnd: "day",
  deductiblePercent: "percent",
  interestRate: "percent",
  premium: "money",
  deductible: "money",
  loanAmount: "money",
  instalment: "money",
  contribution: "money",
  employerContribution: "money",
} as const satisfies Record<Exclude<FieldName, LimitField>, string>;

function isLimit(name: FieldName): name is LimitField {
  return name in LIMIT_LABELS;
}

export function getControl(name: FieldName): (typeof CONTROLS)[keyof typeof CONTROLS] {
  return isLimit(name) ? "money" : CONTROLS[name];
}

interface FieldText {
  getLabel: (name: FieldName) => string;
  getOptions: (name: FieldName) => Choice[];
  formatValue: (name: FieldName, value: string) => string;
}

/** Labels and values of the fields of a contract in `category`. */
export function useFieldText(category: string | null): FieldText {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const options: Partial<Record<FieldName, Choice[]>> = {
    type: CONTRACT_TYPES.map((value) => ({ value, label: TYPE_NAMES[value][language] })),
    category: CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value][language] })),
    paymentFrequency: PAYMENT_FREQUENCIES.map((value) => ({ value, label: t(`frequencies.${value}`) })),
    periodMonths: PERIOD_MONTHS.map((count) => ({ value: String(count), label: t("months", { count }) })),
  };

  function getLabel(name: FieldName): string {
    if (isLimit(name)) return LIMIT_LABELS[name][language];
    return t(name === "premium" && category === "travel" ? "fields.tripPremium" : `fields.${name}`);
  }

  function formatValue(name: FieldName, value: string): string {
    if (isLimit(name)) return formatLimit(name, Number(value), language);
    switch (CONTROLS[name]) {
      case "money":
        return format.money(Number(value));
      case "percent":
        return format.percent(Number(value), 2);
      case "day":
        return format.shortDay(value);
      default:
        return options[name]?.find((option) => option.value === value)?.label ?? value;
    }
  }

  return { getLabel, formatValue, getOptions: (name) => options[name] ?? [] };
}
