import type { AdviceRule } from "@/shared/health/advice";
import { RETIREMENT_AGE } from "@/shared/health/areas";

export const incomeAdvice: AdviceRule[] = [
  {
    id: "life-unknown-sum",
    advise: ({ life, hasUnknownLifeSum }) =>
      hasUnknownLifeSum &&
      life.coverCzk < life.needCzk && {
        cs: () => [
          "Doplňte u životní pojistky částku",
          "Nevíme, kolik vyplatí v případě smrti, a tak ji nemůžeme započítat. Pojistku najdete ve Smlouvách.",
        ],
        en: () => [
          "Add the sum to your life policy",
          "We do not know what it pays on death, so we cannot count it yet. You will find the policy in Contracts.",
        ],
      },
  },
  {
    id: "life-none",
    mayHaveElsewhere: true,
    target: ["product", "life"],
    advise: ({ life, hasUnknownLifeSum }) =>
      life.needCzk > 0 &&
      !hasUnknownLifeSum &&
      life.coverCzk === 0 &&
      !life.pending && {
        cs: ({ money }) => [
          "Nevíme o žádném životním pojištění",
          `Kdyby váš příjem navždy vypadl, chybělo by vašim blízkým ${money(life.needCzk)}. Na to stačí rizikové pojištění bez spořicí složky.`,
        ],
        en: ({ money }) => [
          "We know of no life cover",
          `If your income stopped for good, those close to you would be ${money(life.needCzk)} short. Term cover with no savings part is enough for that.`,
        ],
      },
  },
  {
    id: "life-short",
    mayHaveElsewhere: true,
    target: ["product", "life"],
    advise: ({ life }) =>
      life.coverCzk > 0 &&
      life.coverCzk < life.needCzk &&
      !life.pending && {
        cs: ({ money }) => [
          "Pojistná částka nestačí",
          `Pojištění by vyplatilo ${money(life.coverCzk)}, tedy o ${money(life.needCzk - life.coverCzk)} méně, než je třeba. Smlouvu můžete navýšit, nebo k ní přidat druhou.`,
        ],
        en: ({ money }) => [
          "Your life cover falls short",
          `It would pay ${money(life.coverCzk)}, which is ${money(life.needCzk - life.coverCzk)} less than is needed. You can raise it or add a second policy.`,
        ],
      },
  },
  {
    id: "life-disability",
    mayHaveElsewhere: true,
    target: ["product", "life"],
    advise: ({ life, profile }) =>
      !life.hasDisabilityCover &&
      profile.monthlyIncome > 0 &&
      profile.age < RETIREMENT_AGE && {
        cs: ({ money }) => [
          "Myslete i na invaliditu",
          `Invalidní důchod nahradí jen část vašeho příjmu ${money(profile.monthlyIncome)} a o pojištění invalidity nevíme. Mělo by platit i při nemoci, ta je příčinou mnohem častěji než úraz.`,
        ],
        en: ({ money }) => [
          "Think of disability too",
          `The state pension replaces only part of your ${money(profile.monthlyIncome)} income, and we know of no disability cover. It should include illness, a far more common cause than accidents.`,
        ],
      },
  },
  {
    id: "life-excess",
    advise: ({ life }) =>
      life.coverCzk > 2 * life.needCzk + 500_000 && {
        cs: ({ money }) => [
          "Možná platíte za zbytečně vysoké krytí",
          `Pro případ smrti máte sjednáno ${money(life.coverCzk)}, potřeba vychází na ${money(life.needCzk)}. Zeptejte se pojišťovny, kolik by ušetřila nižší částka.`,
        ],
        en: ({ money }) => [
          "You may be paying for more than you need",
          `Your death cover is ${money(life.coverCzk)}, and the need comes to ${money(life.needCzk)}. Ask your insurer what a lower sum would save.`,
        ],
      },
  },
];
