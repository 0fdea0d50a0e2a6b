import { TOOL_REFERENCE } from "@/content/learn";
import { calculatePensionTopUp } from "@/shared/learn";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

const { limits } = TOOL_REFERENCE;

function calculateYearlyTopUp(monthlyCzk: number): number {
  return 12 * calculatePensionTopUp(monthlyCzk, limits);
}

export function checkMissingTopUp({
  details: { type, contribution },
}: InspectionInput): RuleResult | undefined {
  const minCzk = limits.topUpMinDepositCzk;
  if (type !== "pension" || !contribution || contribution >= minCzk) return undefined;
  return {
    severity: "warn",
    field: "contribution",
    text: { cs: "Od státu nedostáváte nic", en: "You get nothing from the state" },
    reason: {
      cs: `Spoříte ${cs.money(contribution)} měsíčně a státní příspěvek začíná na ${cs.money(minCzk)}. Nepobíráte-li starobní důchod, přicházíte nejméně o ${cs.money(calculateYearlyTopUp(minCzk))} ročně.`,
      en: `You save ${en.money(contribution)} a month, and the top-up starts at ${en.money(minCzk)}. Unless you draw an old-age pension, you miss at least ${en.money(calculateYearlyTopUp(minCzk))} a year.`,
    },
    action: {
      cs: `Zvyšte příspěvek alespoň na ${cs.money(minCzk)}.`,
      en: `Raise your payment to at least ${en.money(minCzk)}.`,
    },
  };
}

export function checkPartialTopUp({
  details: { type, contribution },
}: InspectionInput): RuleResult | undefined {
  const maxCzk = limits.topUpMaxDepositCzk;
  if (type !== "pension" || !contribution || contribution < limits.topUpMinDepositCzk) return undefined;
  const [currentCzk, fullCzk] = [calculateYearlyTopUp(contribution), calculateYearlyTopUp(maxCzk)];
  if (currentCzk === fullCzk) return undefined;
  return {
    severity: "info",
    field: "contribution",
    text: {
      cs: `Stát by přidal o ${cs.money(fullCzk - currentCzk)} ročně víc`,
      en: `The state would add ${en.money(fullCzk - currentCzk)} more a year`,
    },
    reason: {
      cs: `K vašim ${cs.money(contribution)} měsíčně přidává ${cs.money(currentCzk)} ročně. Nejvyšší příspěvek je ${cs.money(fullCzk)}.`,
      en: `Your ${en.money(contribution)} a month earns a top-up of ${en.money(currentCzk)} a year. The most that it pays is ${en.money(fullCzk)}.`,
    },
    action: {
      cs: `Pokud můžete, zvyšte příspěvek na ${cs.money(maxCzk)}.`,
      en: `If you can, raise your payment to ${en.money(maxCzk)}.`,
    },
  };
}
