import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatDeductible, formatLimit, LIMIT_KEYS, LIMIT_LABELS } from "@/shared/insurance";
import { formatBoolean } from "@/shared/insurance/describe-answers";
import { calculateNetPremium, type OfferDetail } from "@/shared/insurance/offer";
import { useText } from "./text";

export interface ComparisonRow {
  label: string;
  isDifferent: boolean;
  cells: { text: string; isBest: boolean }[];
}

interface ComparisonGroup {
  title: string;
  rows: ComparisonRow[];
}

/** A higher `score` is better. A cell without one is never marked as the best. */
type CellBuilder = (offer: OfferDetail) => { text: string; score?: number };

export function useComparison(offers: OfferDetail[]): ComparisonGroup[] {
  const t = useText();
  const language = useLanguage();
  const format = useFormat();
  const [firstOffer] = offers;
  if (!firstOffer) return [];

  function buildRow(label: string, buildCell: CellBuilder): ComparisonRow {
    const cells = offers.map(buildCell);
    const isDifferent = new Set(cells.map(({ text }) => text)).size > 1;
    const bestScore = Math.max(...cells.map(({ score = -Infinity }) => score));
    return {
      label,
      isDifferent,
      cells: cells.map(({ text, score }) => ({ text, isBest: isDifferent && score === bestScore })),
    };
  }

  const keys = LIMIT_KEYS[firstOffer.category];
  return [
    {
      title: t("compare.price"),
      rows: [
        buildRow(t("compare.premium"), ({ yearlyPremium }) => ({
          text: format.money(yearlyPremium),
          score: -yearlyPremium,
        })),
        buildRow(t("offers.byNetPremium"), (offer) => ({
          text: format.money(calculateNetPremium(offer)),
          score: -calculateNetPremium(offer),
        })),
      ],
    },
    {
      title: t("offer.cover"),
      rows: [
        buildRow(t("offers.fits"), ({ fits }) => ({
          text: formatBoolean(fits, language),
          score: Number(fits),
        })),
        ...keys
          .filter((key) => offers.some(({ limits }) => limits[key]))
          .map((key) =>
            buildRow(LIMIT_LABELS[key][language], ({ limits }) => ({
              text: formatLimit(key, limits[key], language),
              score: limits[key],
            })),
          ),
      ],
    },
    {
      title: t("compare.deductibles"),
      rows: keys
        .filter((key) => offers.some(({ deductibles }) => deductibles[key]))
        .map((key) =>
          buildRow(LIMIT_LABELS[key][language], ({ limits, deductibles }) => ({
            text: limits[key] ? formatDeductible(deductibles[key], language) : "–",
          })),
        ),
    },
    {
      title: t("offer.claims"),
      rows: firstOffer.claims.map(({ title }, index) =>
        buildRow(title, ({ claims }) => {
          const paidCzk = claims[index]?.paidCzk ?? 0;
          return { text: format.shortMoney(paidCzk), score: paidCzk };
        }),
      ),
    },
  ];
}
