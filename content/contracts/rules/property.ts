import { Decimal } from "decimal.js";
import { sum, wholeCzk } from "@/shared/core/money";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

/** A value is an estimate, so a sum insured of at least this share of it is not reported. */
const ADEQUATE_COVER_PERCENT = 90;
const EXAMPLE_BUILDING_LOSS_CZK = 400_000;
const EXAMPLE_CONTENTS_LOSS_CZK = 100_000;
/** The low end of the usual range. */
const MIN_CONTENTS_PER_M2_CZK = 8000;

/** Civil Code § 2854: the payout falls in the ratio of `sumCzk` to `valueCzk`. */
function calculatePayout(lossCzk: number, sumCzk: number, valueCzk: number): number {
  return Math.min(sumCzk, wholeCzk(Decimal.mul(lossCzk, sumCzk).div(valueCzk)));
}

function sumOtherCovers({ otherCovers, asset }: InspectionInput, key: "building" | "contents"): number {
  return sum(
    otherCovers
      .filter(({ assetId }) => !assetId || assetId === asset?.id)
      .map(({ limits }) => limits[key] ?? 0),
  );
}

export function checkBuildingSum(input: InspectionInput): RuleResult | undefined {
  const { details, asset } = input;
  if (!details.building || !asset?.valueCzk) return undefined;
  const sumCzk = details.building + sumOtherCovers(input, "building");
  const percent = Math.floor((100 * sumCzk) / asset.valueCzk);
  if (percent >= ADEQUATE_COVER_PERCENT) return undefined;
  const lossCzk = Math.min(EXAMPLE_BUILDING_LOSS_CZK, asset.valueCzk);
  const payoutCzk = calculatePayout(lossCzk, sumCzk, asset.valueCzk);
  return {
    severity: "risk",
    field: "building",
    text: {
      cs: `Váš ${asset.kind === "house" ? "dům" : "byt"} je pojištěný jen na ${cs.percent(percent)} hodnoty`,
      en: `Your ${asset.kind} is insured for ${en.percent(percent)} of its value`,
    },
    reason: {
      cs: `Pojistná částka je ${cs.money(sumCzk)}, hodnota ${cs.money(asset.valueCzk)}. Při škodě za ${cs.money(lossCzk)} může pojišťovna vyplatit jen ${cs.money(payoutCzk)}.`,
      en: `The sum insured is ${en.money(sumCzk)} against a value of ${en.money(asset.valueCzk)}. On a loss of ${en.money(lossCzk)} the insurer may pay only ${en.money(payoutCzk)}.`,
    },
    action: {
      cs: `Zvyšte pojistnou částku na ${cs.money(asset.valueCzk)}.`,
      en: `Raise the sum insured to ${en.money(asset.valueCzk)}.`,
    },
  };
}

export function checkContentsSum({
  details: { contents },
  floorArea,
}: InspectionInput): RuleResult | undefined {
  const valueCzk = (floorArea ?? 0) * MIN_CONTENTS_PER_M2_CZK;
  if (!contents || 100 * contents >= ADEQUATE_COVER_PERCENT * valueCzk) return undefined;
  const payoutCzk = calculatePayout(EXAMPLE_CONTENTS_LOSS_CZK, contents, valueCzk);
  return {
    severity: "warn",
    field: "contents",
    text: { cs: "Vybavení je nejspíš podpojištěné", en: "Your contents are probably underinsured" },
    reason: {
      cs: `Vybavit znovu ${floorArea} m² stojí obvykle alespoň ${cs.money(valueCzk)}, pojištěno máte ${cs.money(contents)}. Ze škody za ${cs.money(EXAMPLE_CONTENTS_LOSS_CZK)} byste mohli dostat jen ${cs.money(payoutCzk)}.`,
      en: `Furnishing ${floorArea} m² again usually costs at least ${en.money(valueCzk)}, and you are insured for ${en.money(contents)}. A loss of ${en.money(EXAMPLE_CONTENTS_LOSS_CZK)} might pay only ${en.money(payoutCzk)}.`,
    },
    action: {
      cs: "Sečtěte, co by stálo koupit vše nové, a částku upravte.",
      en: "Add up what everything would cost new, and adjust the sum.",
    },
  };
}

export function checkContentsCover(input: InspectionInput): RuleResult | undefined {
  const { building, contents } = input.details;
  if (!building || contents !== 0 || sumOtherCovers(input, "contents") > 0) return undefined;
  return {
    severity: "info",
    field: "contents",
    text: { cs: "Vybavení domácnosti pojištěné není", en: "Your contents are not covered" },
    reason: {
      cs: `Částka ${cs.money(building)} platí jen pro zdi, okna a podlahy. Za nábytek a elektroniku byste po požáru nedostali nic.`,
      en: `The ${en.money(building)} is only for walls, windows and floors. After a fire you would get nothing for furniture or electronics.`,
    },
    action: {
      cs: "Pokud tam bydlíte, připojistěte domácnost.",
      en: "If you live there, add contents cover.",
    },
  };
}
