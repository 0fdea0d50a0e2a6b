import { DOCUMENT_TEXTS } from "@/content/insurance/documents";
import { formatAddress, formatPhone } from "@/shared/core/contact-fields";
import { formats } from "@/shared/core/format";
import { inBoth, type Language, type Wording } from "@/shared/core/language";
import {
  CATEGORY_NAMES,
  formatDeductible,
  formatLimit,
  LIMIT_KEYS,
  LIMIT_LABELS,
  type Offer,
  type Policy,
} from "@/shared/insurance";
import type { LabelledValue } from "@/shared/insurance/describe-answers";
import type { Order } from "@/shared/insurance/order";

export function formatPolicyTitle({ category, provider }: Pick<Policy, "category" | "provider">): Wording {
  return inBoth((language) => `${CATEGORY_NAMES[category][language]} · ${provider}`);
}

export function omitEmptyValues(rows: [label: string, value: string | null | undefined][]): LabelledValue[] {
  return rows.filter((row): row is LabelledValue => Boolean(row[1]));
}

export function formatRowsAsText(rows: LabelledValue[]): string {
  return rows.map(([label, value]) => `${label}: ${value}`).join("\n");
}

export function describeHolder({ holder, travellerNames }: Order, language: Language): LabelledValue[] {
  const { fields } = DOCUMENT_TEXTS[language];
  return omitEmptyValues([
    [fields.fullName, holder.fullName],
    [fields.birthDate, formats[language].day(holder.birthDate)],
    [fields.address, formatAddress(holder.address)],
    [fields.phone, formatPhone(holder.phone)],
    [fields.travellers, travellerNames.join(", ")],
  ]);
}

export function describeOffer(offer: Offer, language: Language): LabelledValue[] {
  const { fields } = DOCUMENT_TEXTS[language];
  const covers = LIMIT_KEYS[offer.category].map((key): LabelledValue => {
    const limit = formatLimit(key, offer.limits[key], language);
    const deductible = offer.deductibles[key];
    return [
      LIMIT_LABELS[key][language],
      deductible ? `${limit} (${fields.deductible} ${formatDeductible(deductible, language)})` : limit,
    ];
  });
  return [
    [fields.provider, offer.provider],
    [fields.plan, offer.plan],
    [
      offer.category === "travel" ? fields.tripPremium : fields.premium,
      formats[language].money(offer.yearlyPremium),
    ],
    ...covers,
  ];
}
