import { getLimits } from "@/shared/contracts/details";
import { formats } from "@/shared/core/format";
import { inBoth, type Wording } from "@/shared/core/language";
import { formatLimit, LIMIT_LABELS, type LimitKey } from "@/shared/insurance";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

export function checkCompleteness({ details }: InspectionInput): RuleResult | undefined {
  const { type, interestRate, loanAmount, contribution } = details;
  if (type === "investment" || type === "other") {
    return {
      severity: "info",
      text: { cs: "Smlouva je bezpečně uložená", en: "The contract is safely stored" },
      reason: {
        cs: "Automaticky hodnotíme pojištění, hypotéky, úvěry a penzijní spoření.",
        en: "We assess insurance, mortgages, loans and pension savings automatically.",
      },
      action: {
        cs: "Chcete-li projít poplatky a podmínky, zeptejte se poradce.",
        en: "Ask an adviser if you would like to go through its fees and terms.",
      },
    };
  }
  const hasKeyFigures =
    Object.values(getLimits(details)).some(Boolean) || (interestRate !== null && loanAmount) || contribution;
  if (hasKeyFigures) return undefined;
  return {
    severity: "info",
    text: { cs: "K posouzení nám chybí údaje", en: "We need more details to judge it" },
    reason: {
      cs: "Bez částek ze smlouvy nepoznáme, zda je dobrá.",
      en: "Without the amounts in the contract we cannot tell whether it is good.",
    },
    action: {
      cs: "Doplňte je v údajích smlouvy a zkontrolujeme ji znovu.",
      en: "Add them to the contract's details and we will check it again.",
    },
  };
}

function describeStrengths({ details, marketPrice }: InspectionInput): Wording {
  const { interestRate, contribution, premium } = details;
  if (interestRate !== null)
    return {
      cs: `Sazba ${cs.rate(interestRate)} je přiměřená a žádný termín se neblíží.`,
      en: `The rate of ${en.rate(interestRate)} is reasonable, and no deadline is near.`,
    };
  if (contribution)
    return {
      cs: `S ${cs.money(contribution)} měsíčně dostáváte nejvyšší státní příspěvek.`,
      en: `With ${en.money(contribution)} a month you get the full state top-up.`,
    };
  const limits = (Object.entries(getLimits(details)) as [LimitKey, number][]).filter(
    ([, limit]) => limit > 0,
  );
  const list = inBoth((language) =>
    formats[language].list(
      limits.map(
        ([key, limit]) => `${LIMIT_LABELS[key][language].toLowerCase()} ${formatLimit(key, limit, language)}`,
      ),
    ),
  );
  const price =
    premium && marketPrice
      ? {
          cs: ` Cena ${cs.money(premium)} ročně obstojí proti našim nabídkám.`,
          en: ` At ${en.money(premium)} a year it stands up to our offers.`,
        }
      : { cs: "", en: "" };
  return {
    cs: `V krytí jsme nenašli mezeru: ${list.cs}.${price.cs}`,
    en: `We found no gap in the cover: ${list.en}.${price.en}`,
  };
}

export function describeGoodContract(input: InspectionInput): RuleResult {
  return {
    severity: "info",
    text: { cs: "Tohle je dobrá smlouva", en: "This is a good contract" },
    reason: describeStrengths(input),
    action: {
      cs: "Ponechte si ji. Každý rok ji zkontrolujeme znovu.",
      en: "Keep it. We will check it again every year.",
    },
  };
}
