import type { AdviceRule } from "@/shared/health/advice";
import { EASY_MORTGAGE, otherDebt, reserveTarget } from "@/shared/health/areas";
import { percentOf } from "@/shared/core/money";

export const debtAdvice: AdviceRule[] = [
  {
    id: "debt-no-income",
    advise: ({ profile }) =>
      profile.debts > 0 &&
      profile.monthlyIncome === 0 && {
        cs: () => [
          "Ozvěte se věřitelům dřív, než vynecháte splátku",
          "Odklad nebo nižší splátky se domlouvají snáz předem. Starý dluh nesplácejte novou půjčkou; neziskové dluhové poradny pomáhají zdarma.",
        ],
        en: () => [
          "Talk to your lenders before you miss a payment",
          "A pause or lower instalments are easier to agree in advance. Do not repay an old debt with a new loan; non-profit debt advice is free.",
        ],
      },
  },
  {
    id: "debt-dear-first",
    target: ["lesson", "expensive-debt"],
    advise: ({ profile }) =>
      otherDebt(profile) > 0 && {
        cs: ({ money }) => [
          "Splácejte od nejdražšího dluhu",
          `Mimo hypotéku dlužíte ${money(otherDebt(profile))}. Seřaďte půjčky podle RPSN a každou korunu navíc pošlete na tu nejdražší, obvykle kreditku nebo kontokorent.`,
        ],
        en: ({ money }) => [
          "Repay the dearest debt first",
          `You owe ${money(otherDebt(profile))} apart from any mortgage. Sort the loans by APR and send every spare koruna to the dearest, usually a credit card or an overdraft.`,
        ],
      },
  },
  {
    id: "debt-from-savings",
    target: ["lesson", "expensive-debt"],
    advise({ profile }) {
      const spare = Math.min(otherDebt(profile), profile.savings - reserveTarget(profile));
      return (
        spare >= 5000 && {
          cs: ({ money }) => [
            `Z úspor můžete hned splatit ${money(spare)}`,
            "Tříměsíční rezerva vám zůstane. Úrok z půjčky bývá výrazně vyšší než úrok na spořicím účtu.",
          ],
          en: ({ money }) => [
            `Your savings could repay ${money(spare)} now`,
            "You would keep a three-month reserve. A loan usually costs much more than a savings account pays.",
          ],
        }
      );
    },
  },
  {
    id: "mortgage-rate",
    target: ["product", "mortgage"],
    advise({ profile: { mortgageDebt, monthlyIncome } }) {
      const isLarge = mortgageDebt > EASY_MORTGAGE * 12 * monthlyIncome;
      const yearly = percentOf(mortgageDebt, 0.1);
      return (
        mortgageDebt > 0 && {
          cs: ({ money }) => [
            isLarge ? "U takto velké hypotéky rozhoduje sazba" : "Před koncem fixace vyjednávejte",
            `Každá desetina procentního bodu vás stojí zhruba ${money(yearly)} ročně. Nabídky jiných bank začněte sbírat půl roku před koncem fixace.`,
          ],
          en: ({ money }) => [
            isLarge ? "On a mortgage this large, the rate matters" : "Negotiate before your fixation ends",
            `Each tenth of a point costs you about ${money(yearly)} a year. Start collecting other banks’ offers six months before the fixation ends.`,
          ],
        }
      );
    },
  },
];
