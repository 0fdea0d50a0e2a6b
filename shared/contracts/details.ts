import * as z from "zod";
import { email } from "@/shared/core/contact-fields";
import { czk, day, optional, percent, text, wholeNumber } from "@/shared/core/fields";
import type { Wording } from "@/shared/core/language";
import { says } from "@/shared/core/problems";
import { CATEGORIES, type Category, CATEGORY_NAMES, type LimitKey, type Limits } from "@/shared/insurance";

export const CONTRACT_TYPES = ["insurance", "mortgage", "loan", "pension", "investment", "other"] as const;
export type ContractType = (typeof CONTRACT_TYPES)[number];

export const TYPE_NAMES: Record<ContractType, Wording> = {
  insurance: { cs: "Pojištění", en: "Insurance" },
  mortgage: { cs: "Hypotéka", en: "Mortgage" },
  loan: { cs: "Úvěr", en: "Loan" },
  pension: { cs: "Penzijní spoření", en: "Pension savings" },
  investment: { cs: "Investice", en: "Investment" },
  other: { cs: "Jiná smlouva", en: "Other contract" },
};

export const PAYMENT_FREQUENCIES = ["yearly", "halfYearly", "quarterly", "monthly", "single"] as const;
export const PAYMENT_MONTHS = { yearly: 12, halfYearly: 6, quarterly: 3, monthly: 1, single: 0 };

export const PERIOD_MONTHS = [12, 6, 3, 1];

/** The limits that a stored contract records, under the keys that policies and offers use. */
export const CONTRACT_LIMITS = {
  car: ["liability", "collision", "glass"],
  property: ["building", "contents", "flood", "liability"],
  liability: ["liability"],
  travel: ["medical", "liability", "luggage"],
  life: ["death", "disability", "illness", "injury"],
} as const satisfies Record<Category, LimitKey[]>;
export type LimitField = (typeof CONTRACT_LIMITS)[Category][number];

/** The covers that the contract's deductible applies to, the most important first. */
export const DEDUCTIBLE_COVERS: Record<Category, LimitField[]> = {
  car: ["collision"],
  property: ["building", "contents"],
  liability: ["liability"],
  travel: [],
  life: [],
};

const MAX_PAYMENT_CZK = 10_000_000;
const limit = optional(czk());
const payment = optional(czk({ min: 1, max: MAX_PAYMENT_CZK }));
const periodMonths = wholeNumber().refine(
  (months) => PERIOD_MONTHS.includes(months),
  says({
    cs: "Pojistné období má 1, 3, 6 nebo 12 měsíců.",
    en: "An insurance period is 1, 3, 6 or 12 months.",
  }),
);

/** Null means unknown. A limit of 0 means not covered. */
export const contractDetailsSchema = z.object({
  type: z.enum(CONTRACT_TYPES).default("other"),
  category: optional(z.enum(CATEGORIES)),
  provider: optional(text(100)),
  providerEmail: optional(email),
  contractNumber: optional(text(40)),
  /** Yearly and after discounts, or the price of a single trip. */
  premium: payment,
  paymentFrequency: optional(z.enum(PAYMENT_FREQUENCIES)),
  /** The insurance period, which sets the notice deadline. It can differ from `paymentFrequency`. */
  periodMonths: optional(periodMonths),
  startDate: optional(day),
  endDate: optional(day),
  /** The first day of any insurance period after the first. */
  renewalDate: optional(day),
  liability: limit,
  collision: limit,
  glass: limit,
  building: limit,
  contents: limit,
  flood: limit,
  medical: limit,
  luggage: limit,
  death: limit,
  disability: limit,
  illness: limit,
  injury: limit,
  deductible: optional(czk({ max: 1_000_000 })),
  deductiblePercent: optional(percent()),
  loanAmount: optional(czk({ min: 1000, max: 100_000_000 })),
  interestRate: optional(percent()),
  /** Monthly, like both contributions. */
  instalment: payment,
  fixationEnd: optional(day),
  contribution: payment,
  employerContribution: optional(czk({ max: MAX_PAYMENT_CZK })),
});
export type ContractDetails = z.infer<typeof contractDetailsSchema>;
export type FieldName = keyof ContractDetails;

export const fieldNameSchema = contractDetailsSchema.keyof();
export const EMPTY_DETAILS = contractDetailsSchema.parse({});

type ContractKind = Pick<ContractDetails, "type" | "category">;

export const FIELD_GROUPS = ["identity", "payments", "cover", "dates"] as const;
type FieldGroups = Record<(typeof FIELD_GROUPS)[number], FieldName[]>;

/** The fields that a contract of this `type` and `category` has, in display order. */
export function getFieldGroups({ type, category }: ContractKind): FieldGroups {
  const parties: FieldName[] = ["provider", "contractNumber", "providerEmail"];
  const groups: FieldGroups = {
    identity: ["type", ...parties],
    payments: [],
    cover: [],
    dates: ["startDate"],
  };
  const loanPayments: FieldName[] = ["loanAmount", "interestRate", "instalment"];
  switch (type) {
    case "insurance": {
      const deductibles: FieldName[] =
        category && DEDUCTIBLE_COVERS[category].length > 0 ? ["deductible", "deductiblePercent"] : [];
      return {
        identity: ["type", "category", ...parties],
        payments: ["premium", "paymentFrequency"],
        cover: category ? [...CONTRACT_LIMITS[category], ...deductibles] : [],
        dates:
          category === "travel" ? ["startDate", "endDate"] : ["startDate", "renewalDate", "periodMonths"],
      };
    }
    case "mortgage":
      return { ...groups, payments: loanPayments, dates: ["startDate", "fixationEnd"] };
    case "loan":
      return { ...groups, payments: loanPayments };
    case "pension":
      return { ...groups, payments: ["contribution", "employerContribution"] };
    default:
      return { ...groups, payments: ["contribution"] };
  }
}

export function getFieldNames(kind: ContractKind): FieldName[] {
  return Object.values(getFieldGroups(kind)).flat();
}

export function getContractTitle({ type, category }: ContractKind): Wording {
  return type === "insurance" && category ? CATEGORY_NAMES[category] : TYPE_NAMES[type];
}

/** The known limits of an insurance contract. */
export function getLimits(details: ContractDetails): Limits {
  const names: readonly LimitField[] = details.category ? CONTRACT_LIMITS[details.category] : [];
  return Object.fromEntries(
    names.filter((name) => details[name] !== null).map((name) => [name, details[name]]),
  );
}

/** A trip is paid once, so it has no yearly cost. */
export function calculateYearlyCost({ premium, endDate, instalment, contribution }: ContractDetails): number {
  return endDate ? 0 : (premium ?? 12 * (instalment ?? contribution ?? 0));
}
