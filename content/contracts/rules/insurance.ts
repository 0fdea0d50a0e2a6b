import { yearsBetween } from "@/shared/core/days";
import { percentOf } from "@/shared/core/money";
import type { Cover } from "@/shared/health";
import { LIMIT_LABELS } from "@/shared/insurance";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

const HIGH_DEDUCTIBLE_CZK = { car: 20_000, other: 10_000 };
const HIGH_DEDUCTIBLE_PERCENT = 15;
const EXAMPLE_LOSS_CZK = 50_000;
/** A smaller saving is not worth changing insurer for. */
const MIN_SAVING_PERCENT = 5;
const OLD_CONTRACT_YEARS = 5;

export function checkDeductible({ details }: InspectionInput): RuleResult | undefined {
  const [minCzk, percent] = [details.deductible ?? 0, details.deductiblePercent ?? 0];
  const thresholdCzk = HIGH_DEDUCTIBLE_CZK[details.category === "car" ? "car" : "other"];
  if (minCzk < thresholdCzk && percent < HIGH_DEDUCTIBLE_PERCENT) return undefined;
  const ownShareCzk = Math.min(EXAMPLE_LOSS_CZK, Math.max(minCzk, percentOf(EXAMPLE_LOSS_CZK, percent)));
  return {
    severity: "warn",
    field: minCzk ? "deductible" : "deductiblePercent",
    text: { cs: "Spoluúčast je vysoká", en: "The deductible is high" },
    reason: {
      cs: `Ze škody za ${cs.money(EXAMPLE_LOSS_CZK)} zaplatíte ${cs.money(ownShareCzk)} sami.`,
      en: `Of a loss of ${en.money(EXAMPLE_LOSS_CZK)} you pay ${en.money(ownShareCzk)} yourself.`,
    },
    action: {
      cs: "Zeptejte se na cenu s nižší spoluúčastí, nebo mějte tuto částku stranou.",
      en: "Ask what a lower deductible costs, or keep that amount aside.",
    },
  };
}

/** Life cover is absent because every life policy pays in full. */
function findSharedCover(
  { details, asset }: InspectionInput,
  otherCover: Cover,
): keyof typeof LIMIT_LABELS | undefined {
  const isPersonal = (category: string | null): boolean =>
    category === "liability" || category === "property";
  if (
    isPersonal(details.category) &&
    isPersonal(otherCover.category) &&
    details.liability &&
    otherCover.limits.liability
  )
    return "liability";
  if (!asset || otherCover.assetId !== asset.id) return undefined;
  return (["building", "contents", "liability", "collision"] as const).find(
    (key) => details[key] && otherCover.limits[key],
  );
}

export function checkDuplicateCover(input: InspectionInput): RuleResult | undefined {
  const otherCover = input.otherCovers.find((cover) => findSharedCover(input, cover));
  const key = otherCover && findSharedCover(input, otherCover);
  if (!otherCover || !key) return undefined;
  const otherLimitCzk = otherCover.limits[key] ?? 0;
  return {
    severity: "warn",
    text: {
      cs: `Platíte dvakrát za totéž: ${LIMIT_LABELS[key].cs.toLowerCase()}`,
      en: `You pay twice for ${LIMIT_LABELS[key].en.toLowerCase()} cover`,
    },
    reason: {
      cs: `Stejné krytí na ${cs.shortMoney(otherLimitCzk)} máte i v další pojistce (${otherCover.provider}). Jednu škodu dostanete zaplacenou jen jednou.`,
      en: `Your policy with ${otherCover.provider} covers the same, up to ${en.shortMoney(otherLimitCzk)}. One loss is paid only once.`,
    },
    action: {
      cs: "Ponechte si lepší z obou krytí a druhé zrušte.",
      en: "Keep the better of the two and cancel the other.",
    },
  };
}

export function checkPrice({
  details: { premium, category },
  marketPrice,
}: InspectionInput): RuleResult | undefined {
  if (!premium || !marketPrice) return undefined;
  const { provider, premiumCzk, liabilityPremiumCzk } = marketPrice;
  const savingCzk = premium - premiumCzk;
  if (100 * savingCzk < MIN_SAVING_PERCENT * premium) return undefined;
  const liabilityNote = liabilityPremiumCzk
    ? {
        cs: ` V tom je až ${cs.money(liabilityPremiumCzk)} za samostatné pojištění odpovědnosti.`,
        en: ` That allows up to ${en.money(liabilityPremiumCzk)} for a separate liability policy.`,
      }
    : { cs: "", en: "" };
  return {
    severity: "warn",
    field: "premium",
    text: {
      cs: `Stejné krytí stojí jinde o ${cs.money(savingCzk)} ročně méně`,
      en: `The same cover costs ${en.money(savingCzk)} a year less elsewhere`,
    },
    reason: {
      cs: `Smlouva stojí ${cs.money(premium)} ročně. ${provider} nabízí stejné nebo lepší krytí za ${cs.money(premiumCzk)}.${liabilityNote.cs}`,
      en: `The contract costs ${en.money(premium)} a year. ${provider} offers the same cover or better for ${en.money(premiumCzk)}.${liabilityNote.en}`,
    },
    action:
      category === "life"
        ? {
            cs: "Zjistěte, zda smlouva obsahuje spoření. Zrušte ji, až nová pojišťovna přijme váš zdravotní stav.",
            en: "Check whether the contract includes savings. Cancel it only once the new insurer has accepted your health answers.",
          }
        : {
            cs: "Požádejte svou pojišťovnu o slevu, nebo přejděte k výročí jinam.",
            en: "Ask your insurer to match it, or switch at the anniversary.",
          },
  };
}

export function checkContractAge({
  details: { category, startDate },
  today,
}: InspectionInput): RuleResult | undefined {
  if (!category || category === "travel" || !startDate) return undefined;
  const years = yearsBetween(startDate, today);
  if (years < OLD_CONTRACT_YEARS) return undefined;
  return {
    severity: category === "property" ? "warn" : "info",
    field: "startDate",
    text: { cs: `Smlouva je ${years} let stará`, en: `The contract is ${years} years old` },
    reason: {
      cs: `Platí od ${cs.day(startDate)} a o žádné aktualizaci nevíme. Ceny oprav i odškodnění od té doby vzrostly.`,
      en: `It dates from ${en.day(startDate)} and we know of no update. Repairs and damages have become dearer since.`,
    },
    action: {
      cs: "Nechte si smlouvu přepočítat na dnešní částky a podmínky.",
      en: "Have it recalculated for today's sums and terms.",
    },
  };
}
