import type { AdviceRule } from "@/shared/health/advice";
import { leftEachMonth, otherDebt, savingTarget } from "@/shared/health/areas";

export const savingsAdvice: AdviceRule[] = [
  {
    id: "savings-nothing-left",
    advise: ({ profile }) =>
      profile.monthlyExpenses > 0 &&
      leftEachMonth(profile) <= 0 && {
        cs: () => [
          "Výdaje spolknou celý příjem",
          "Projděte výpisy za tři měsíce a začněte u pravidelných plateb. Energie, tarify a předplatné stačí změnit jednou a šetří každý měsíc.",
        ],
        en: () => [
          "Expenses take all of your income",
          "Go through three months of statements and start with the regular payments. Energy, phone plans and subscriptions are changed once and save every month.",
        ],
      },
  },
  {
    id: "savings-a-fifth",
    target: ["lesson", "compounding"],
    advise({ profile }) {
      const left = leftEachMonth(profile);
      const gap = savingTarget(profile) - left;
      return (
        left > 0 &&
        gap > 0 && {
          cs: ({ money }) => [
            `Zkuste odkládat o ${money(gap)} víc`,
            `Teď vám zbývá ${money(left)} měsíčně. K pětině příjmu se dostanete nejsnáz tak, že odložíte polovinu každého přidání.`,
          ],
          en: ({ money }) => [
            `Try to put aside ${money(gap)} more`,
            `You now have ${money(left)} left a month. The easiest way to a fifth of your income is to save half of every pay rise.`,
          ],
        }
      );
    },
  },
  {
    id: "savings-put-to-work",
    target: ["goal", "retirement"],
    advise: ({ profile, areas }) =>
      areas.reserve === 100 &&
      otherDebt(profile) === 0 &&
      leftEachMonth(profile) >= 500 && {
        cs: ({ money }) => [
          "Dejte penězům cíl",
          `Rezervu máte a drahé dluhy ne. Část z ${money(leftEachMonth(profile))}, které vám měsíčně zbývají, může pracovat na vzdálenější sny.`,
        ],
        en: ({ money }) => [
          "Give your money a goal",
          `You have a reserve and no dear debt. Part of the ${money(leftEachMonth(profile))} left each month can work towards something further off.`,
        ],
      },
  },
  {
    id: "savings-retirement",
    target: ["lesson", "pension-savings"],
    advise: ({ profile }) =>
      profile.age < 55 &&
      leftEachMonth(profile) >= 2000 && {
        cs: () => [
          "Využijte státní podporu na důchod",
          "K penzijnímu spoření stát přidává příspěvek a vklady na dlouhodobý investiční produkt snižují daň. Peníze jsou za to vázané nejméně do šedesáti.",
        ],
        en: () => [
          "Use the state’s help for retirement",
          "The state tops up pension savings, and payments into a long-term investment product lower your tax. In return the money is tied up until at least sixty.",
        ],
      },
  },
];
