import { sum } from "@/shared/core/money";
import { RETIREMENT_AGE } from "@/shared/health";
import { MEDICAL_NEEDS, MIN_PERSONAL_LIABILITY_CZK } from "@/shared/insurance";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

/** A limit of at most this share of the recommended one is a risk rather than a warning. */
const RISK_PERCENT = 30;
const EUROPE_MEDICAL_CZK = MEDICAL_NEEDS.europe.minLimit;

function getLimitSeverity(limitCzk: number, recommendedCzk: number): RuleResult["severity"] {
  return 100 * limitCzk <= RISK_PERCENT * recommendedCzk ? "risk" : "warn";
}

export function checkPersonalLiability({
  details: { category, liability },
  otherCovers,
}: InspectionInput): RuleResult | undefined {
  const recommendedCzk = MIN_PERSONAL_LIABILITY_CZK;
  if ((category !== "liability" && category !== "property") || !liability || liability >= recommendedCzk)
    return undefined;
  if (
    otherCovers.some(
      (cover) => cover.category === "liability" && (cover.limits.liability ?? 0) >= recommendedCzk,
    )
  )
    return undefined;
  return {
    severity: getLimitSeverity(liability, recommendedCzk),
    field: "liability",
    text: {
      cs: "Limit odpovědnosti nestačí na vážný úraz",
      en: "The liability limit will not cover a serious injury",
    },
    reason: {
      cs: `Odškodné může dosáhnout ${cs.shortMoney(recommendedCzk)}. S limitem ${cs.shortMoney(liability)} byste ${cs.shortMoney(recommendedCzk - liability)} platili ze svého.`,
      en: `Damages can reach ${en.shortMoney(recommendedCzk)}. With a limit of ${en.shortMoney(liability)} you would pay ${en.shortMoney(recommendedCzk - liability)} yourself.`,
    },
    action: {
      cs: `Zvolte limit ${cs.shortMoney(recommendedCzk)} nebo vyšší.`,
      en: `Choose a limit of ${en.shortMoney(recommendedCzk)} or more.`,
    },
  };
}

export function checkMedicalLimit({ details: { medical } }: InspectionInput): RuleResult | undefined {
  if (medical === null || medical >= EUROPE_MEDICAL_CZK) return undefined;
  return {
    severity: getLimitSeverity(medical, EUROPE_MEDICAL_CZK),
    field: "medical",
    text: { cs: "Limit léčebných výloh je nízký", en: "Medical cover is thin" },
    reason: {
      cs: `Pojišťovna zaplatí nejvýše ${cs.shortMoney(medical)}. Nemocnice a letecký převoz domů mohou stát víc a zbytek je na vás.`,
      en: `The insurer pays at most ${en.shortMoney(medical)}. A hospital stay and a flight home can cost more, and the rest is yours to pay.`,
    },
    action: {
      cs: `Do Evropy mějte alespoň ${cs.shortMoney(EUROPE_MEDICAL_CZK)}, do zámoří několikanásobek.`,
      en: `Have at least ${en.shortMoney(EUROPE_MEDICAL_CZK)} for Europe, and several times that overseas.`,
    },
  };
}

export function checkDeathSum({
  details: { death },
  profile,
  otherCovers,
}: InspectionInput): RuleResult | undefined {
  if (death === null || !profile) return undefined;
  const coverCzk = death + sum(otherCovers.map(({ limits }) => limits.death ?? 0));
  const gapCzk = profile.debts - coverCzk;
  if (gapCzk <= 0) return undefined;
  return {
    severity: "risk",
    field: "death",
    text: { cs: "Pojištění by nesplatilo vaše dluhy", en: "Your life cover would not clear your debts" },
    reason: {
      cs: `Dlužíte ${cs.money(profile.debts)} a pojištění vyplatí ${cs.money(coverCzk)}. Blízkým by zůstal dluh ${cs.money(gapCzk)}.`,
      en: `You owe ${en.money(profile.debts)} and your cover pays ${en.money(coverCzk)}. Your family would be left owing ${en.money(gapCzk)}.`,
    },
    action: {
      cs: `Zvyšte částku pro případ smrti alespoň o ${cs.money(gapCzk)}.`,
      en: `Raise the sum paid on death by at least ${en.money(gapCzk)}.`,
    },
  };
}

export function checkDisabilityCover({
  details,
  profile,
  otherCovers,
}: InspectionInput): RuleResult | undefined {
  if (details.disability !== 0 || !profile?.monthlyIncome || profile.age >= RETIREMENT_AGE) return undefined;
  if (otherCovers.some(({ limits }) => limits.disability)) return undefined;
  return {
    severity: "warn",
    field: "disability",
    text: { cs: "Chybí pojištění invalidity", en: "Disability is not covered" },
    reason: {
      cs: `Z příjmu ${cs.money(profile.monthlyIncome)} měsíčně by invalidní důchod nahradil jen část, a to na dlouhé roky.`,
      en: `A state disability pension would replace only part of your ${en.money(profile.monthlyIncome)} a month, for many years.`,
    },
    action: {
      cs: "Přidejte invaliditu následkem nemoci i úrazu.",
      en: "Add disability cover for both illness and injury.",
    },
  };
}
