import type { AdviceRule } from "@/shared/health/advice";
import { leftEachMonth, reserveTarget } from "@/shared/health/areas";
import { czechPlural } from "@/shared/core/language";

export const reserveAdvice: AdviceRule[] = [
  {
    id: "reserve-first-month",
    target: ["lesson", "reserve-first"],
    advise: ({ profile: { savings, monthlyExpenses } }) =>
      savings < monthlyExpenses && {
        cs: ({ money }) => [
          "Začněte jedním měsícem",
          `Do výše měsíčních výdajů vám chybí ${money(monthlyExpenses - savings)}. I malý polštář stačí, abyste si na rozbitou pračku nemuseli půjčovat.`,
        ],
        en: ({ money }) => [
          "Start with one month",
          `You are ${money(monthlyExpenses - savings)} short of one month’s expenses. Even a small cushion means that a broken washing machine needs no loan.`,
        ],
      },
  },
  {
    id: "reserve-build",
    target: ["goal", "reserve"],
    advise({ profile }) {
      const gap = reserveTarget(profile) - profile.savings;
      const left = leftEachMonth(profile);
      const months = Math.ceil(gap / left);
      return (
        gap > 0 && {
          cs: ({ money }) => [
            `Dospořte ${money(gap)}`,
            left > 0
              ? `Měsíčně vám zbývá ${money(left)}. S trvalým příkazem hned po výplatě budete mít rezervu celou za ${months} ${czechPlural(months, "měsíc", "měsíce", "měsíců")}.`
              : "Z příjmu vám teď nic nezbývá. Posílejte do rezervy aspoň peníze navíc, třeba odměny nebo přeplatek na dani.",
          ],
          en: ({ money }) => [
            `Save another ${money(gap)}`,
            left > 0
              ? `You have ${money(left)} left each month. A standing order on payday completes the reserve in ${months} ${months === 1 ? "month" : "months"}.`
              : "Nothing is left from your income for now. Send any extra money to the reserve, such as a bonus or a tax refund.",
          ],
        }
      );
    },
  },
  {
    id: "reserve-family",
    target: ["lesson", "reserve-first"],
    advise: ({ profile, areas }) =>
      areas.reserve === 100 &&
      profile.savings < 6 * profile.monthlyExpenses &&
      (profile.dependants > 0 || profile.mortgageDebt > 0) && {
        cs: ({ money }) => [
          "Zvažte rezervu na půl roku",
          `Tři měsíce máte. S rodinou nebo hypotékou se výdaje škrtají hůř, a tak dává větší klid ${money(6 * profile.monthlyExpenses)}.`,
        ],
        en: ({ money }) => [
          "Consider six months",
          `You have three. With a family or a mortgage it is harder to cut back, so ${money(6 * profile.monthlyExpenses)} would be safer.`,
        ],
      },
  },
  {
    id: "reserve-idle",
    target: ["lesson", "inflation"],
    advise: ({ profile: { savings, monthlyExpenses } }) =>
      monthlyExpenses > 0 &&
      savings > 12 * monthlyExpenses && {
        cs: ({ money }) => [
          "Máte víc, než rezerva potřebuje",
          `Nad půlroční výdaje máte ${money(savings - 6 * monthlyExpenses)}. Pokud tyto peníze leží na účtu a roky je nebudete potřebovat, ukrajuje z nich inflace.`,
        ],
        en: ({ money }) => [
          "You hold more than a reserve needs",
          `You have ${money(savings - 6 * monthlyExpenses)} beyond six months’ expenses. If it sits in an account and you will not need it for years, inflation eats into it.`,
        ],
      },
  },
];
