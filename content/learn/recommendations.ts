import { leftEachMonth, otherDebt, reserveTarget, RETIREMENT_AGE } from "@/shared/health";
import type { RecommendationRule } from "@/shared/learn/recommendation";

const IDLE_SAVINGS_MONTHS = 12;
const RETIREMENT_PLANNING_AGE = 40;

export const recommendationRules: RecommendationRule[] = [
  {
    lessonId: "reserve-first",
    area: "reserve",
    isRelevant: (profile) => profile.savings < reserveTarget(profile),
    getReason: (profile, { money }) => ({
      cs: `Do tříměsíční rezervy vám chybí ${money(reserveTarget(profile) - profile.savings)}.`,
      en: `You are ${money(reserveTarget(profile) - profile.savings)} short of a three-month reserve.`,
    }),
  },
  {
    lessonId: "expensive-debt",
    area: "debt",
    isRelevant: (profile) => otherDebt(profile) > 0,
    getReason: (profile, { money }) => ({
      cs: `Mimo hypotéku dlužíte ${money(otherDebt(profile))}. Splátka může vynést víc než investice.`,
      en: `You owe ${money(otherDebt(profile))} outside a mortgage. Repaying it may earn more than investing.`,
    }),
  },
  {
    lessonId: "risk-capacity",
    area: "incomeProtection",
    isRelevant: ({ dependants }, areaScore) => dependants > 0 && areaScore < 100,
    getReason: () => ({
      cs: "Na vašem příjmu závisejí další lidé, a to mění, kolik rizika unesete.",
      en: "Other people depend on your income, which changes how much risk you can bear.",
    }),
  },
  {
    lessonId: "inflation",
    area: "reserve",
    isRelevant: ({ savings, monthlyExpenses }) => savings > IDLE_SAVINGS_MONTHS * monthlyExpenses,
    getReason: ({ savings }, { money }) => ({
      cs: `Máte naspořeno ${money(savings)}, víc než na rok života. Podívejte se, co s tím dělá inflace.`,
      en: `You have saved ${money(savings)}, more than a year’s expenses. See what inflation does to it.`,
    }),
  },
  {
    lessonId: "compounding",
    area: "savings",
    isRelevant: (profile) => leftEachMonth(profile) > 0,
    getReason: (profile, { money }) => ({
      cs: `Měsíčně vám zbývá ${money(leftEachMonth(profile))}. Podívejte se, co čas dokáže i s částí těchto peněz.`,
      en: `You have ${money(leftEachMonth(profile))} left each month. See what time does with even part of it.`,
    }),
  },
  {
    lessonId: "saving-investing-gambling",
    area: "savings",
    isRelevant: (profile) => leftEachMonth(profile) <= 0,
    getReason: () => ({
      cs: "Z příjmu vám teď nic nezbývá. Právě tehdy lákají rychlé zisky nejvíc.",
      en: "Nothing is left from your income for now, which is when quick gains are most tempting.",
    }),
  },
  {
    lessonId: "pension-savings",
    area: "savings",
    isRelevant: ({ age }) => age >= RETIREMENT_PLANNING_AGE && age < RETIREMENT_AGE,
    getReason: () => ({
      cs: "Na penzi vám může přispívat stát i zaměstnavatel. Ověřte si, že o nic nepřicházíte.",
      en: "The state and your employer can both add to your pension. Check that you are not missing out.",
    }),
  },
  {
    lessonId: "time-horizon",
    area: "reserve",
    isRelevant: (profile) => profile.savings > 0 && profile.savings >= reserveTarget(profile),
    getReason: () => ({
      cs: "Tříměsíční rezervu máte. U dalších peněz záleží na tom, kdy je budete potřebovat.",
      en: "You have your three-month reserve. For any further money, what matters is when you will need it.",
    }),
  },
];
