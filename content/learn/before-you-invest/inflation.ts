import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, calculateRealValue, combineReturns, selectYears } from "@/shared/learn/tools";

const savingsCzk = 300_000;
const priceRisePercent = combineReturns(
  selectYears(MARKET_HISTORY, 2021, 2023).map((year) => year.inflationPercent),
);
const balanceCzk = applyReturns(savingsCzk, [3, 3, 3]);
const kitchenPriceCzk = applyReturns(savingsCzk, [priceRisePercent]);

export const inflation: LessonSource = {
  id: "inflation",
  title: { cs: "Co inflace dělá s úsporami", en: "What inflation does to savings" },
  summary: {
    cs: "Proč můžete chudnout, i když z účtu nezmizí ani koruna.",
    en: "How you can get poorer without losing a single koruna.",
  },
  values: {
    savingsCzk,
    priceRisePercent: Math.round(priceRisePercent),
    cashGapCzk: kitchenPriceCzk - savingsCzk,
    calmDecadePercent: Math.round(combineReturns(Array(10).fill(2))),
  },
  cards: [
    {
      kind: "situation",
      icon: "countertops",
      title: { cs: "Kuchyň, která utekla", en: "The kitchen that got away" },
      text: {
        cs: "Hana z Jihlavy měla v roce 2020 našetřeno {savingsCzk}, přesně na novou kuchyň i se spotřebiči. Rekonstrukci ale odložila. Peníze nechala na účtu, protože tam se jim přece nemůže nic stát.\n\nO tři roky později přišla do stejného studia se stejným plánkem. Na účtu nechyběla ani koruna, a přesto odcházela s nabídkou bez trouby, myčky a lednice. Nikdo ji neokradl. Jen se mezitím změnilo, co se za korunu dá koupit.",
        en: "In 2020 Hana from Jihlava had {savingsCzk} put by, just enough for a new kitchen with all its appliances. Then she postponed the work. She left the money in the bank, where surely nothing could happen to it.\n\nThree years later she took the same drawing to the same showroom. Every koruna was still there, yet she left with a quote that had no oven, dishwasher or fridge. Nobody had robbed her. A koruna simply bought less than it used to.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Počítejte v nákupech", en: "Count in shopping baskets" },
      text: {
        cs: "[Inflace](inflation) je průměrné zdražení věcí a služeb za rok. Číslo na výpisu nemění, ale ukrajuje z jeho [kupní síly](purchasing-power).\n\nProto má každý výnos dvě podoby. [Nominální výnos](nominal-return) vidíte v bance. [Reálný výnos](real-return) je to, co z něj zbude po zdražení. Když účet připíše tři procenta a ceny stoupnou o pět, máte víc korun, ale koupíte za ně zhruba o dvě procenta méně.\n\nA protože jde o průměr, vaše osobní inflace může být jiná. Kdo platí nájem a denně dojíždí autem, cítí zdražování jinak než ten, kdo bydlí ve svém a chodí pěšky.",
        en: "[Inflation](inflation) is the average rise in the price of goods and services over a year. It leaves the number on your statement alone and eats into its [purchasing power](purchasing-power).\n\nSo every return comes in two versions. The [nominal return](nominal-return) is the one the bank shows you. The [real return](real-return) is what remains once prices have risen. If your account pays three per cent and prices go up by five, you own more koruna and can buy about two per cent less.\n\nSince it is an average, your own inflation may differ. A tenant who drives to work feels price rises differently from a homeowner who walks.",
      },
      keyPoint: {
        cs: "Reálný výnos je přibližně úrok minus inflace.",
        en: "Your real return is roughly the interest minus inflation.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Většinou potichu, občas prudce", en: "Usually quiet, sometimes fierce" },
      text: {
        cs: "Ve většině let se u nás zdražovalo o jedno až tři procenta a málokdo si toho všiml. Pak přišly roky 2021 až 2023 a ceny stouply dohromady o **{priceRisePercent}**.\n\nŽádný sloupec přitom nemíří dolů. Když [ČNB](cnb) oznámí, že inflace klesla, neznamená to návrat starých cen. Jen se zdražuje pomaleji.",
        en: "In most years Czech prices rose by one to three per cent, and few people noticed. Then came 2021 to 2023, when they climbed by **{priceRisePercent}** in all.\n\nNot one column points down. When the [Czech National Bank](cnb) announces that inflation has fallen, the old prices are not coming back. They are only rising more slowly.",
      },
      visual: {
        kind: "columns",
        caption: { cs: "Roční inflace v Česku", en: "Yearly inflation in Czechia" },
        firstYear: 2001,
        values: MARKET_HISTORY.map((year) => year.inflationPercent),
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "example",
      title: { cs: "Zachránil by ji spořicí účet?", en: "Would a savings account have saved her?" },
      text: {
        cs: "Řekněme, že Hana měla peníze celé tři roky na [spořicím účtu](savings-account) s úrokem 3 % po zdanění a že kuchyň zdražovala stejně jako všechno ostatní.",
        en: "Suppose Hana had kept the money in a [savings account](savings-account) paying 3% after tax for all three years, and the kitchen went up in price like everything else.",
      },
      rows: [
        { label: { cs: "Úspory s úroky", en: "Savings with interest" }, value: balanceCzk },
        { label: { cs: "Kuchyň v roce 2023", en: "The kitchen in 2023" }, value: kitchenPriceCzk },
        { label: { cs: "Chybí", en: "Shortfall" }, value: kitchenPriceCzk - balanceCzk },
      ],
      conclusion: {
        cs: "Bez úroku by jí chybělo {cashGapCzk}. Spořicí účet tedy ztrátu zmírnil, ale nezastavil. I tak má smysl: přesunout peníze z běžného účtu trvá pět minut a pojištěné zůstanou stejně.",
        en: "With no interest she would have been {cashGapCzk} short. The savings account softened the loss without stopping it. It is still worth having: moving money out of a current account takes five minutes, and it stays insured just the same.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "guess",
      title: { cs: "Co vezme víc?", en: "Which takes more?" },
      text: {
        cs: "Dva sourozenci zdědili stejnou částku a oba ji nechali ležet bez úroku. Bratr ji utratil po jediném divokém roce, kdy ceny vyskočily o 15 %. Sestra čekala deset klidných let s inflací 2 %. Kdo přišel o víc?",
        en: "A brother and sister inherit the same sum, and both leave it earning nothing. He spends his after one wild year in which prices jump by 15%. She waits through ten calm years of 2% inflation. Who loses more?",
      },
      options: [
        {
          text: { cs: "Sestra", en: "The sister" },
          isCorrect: true,
          explanation: {
            cs: "Deset malých zdražení zvedlo ceny o {calmDecadePercent}, aniž by se o tom psalo v novinách.",
            en: "Ten small rises lifted prices by {calmDecadePercent} without ever making the news.",
          },
        },
        {
          text: { cs: "Bratr", en: "The brother" },
          explanation: {
            cs: "Jeho ztráta víc bolela, protože přišla naráz. Menší ale byla.",
            en: "His loss hurt more because it came all at once, but it was the smaller one.",
          },
        },
        {
          text: { cs: "Oba stejně", en: "Both the same" },
          explanation: {
            cs: "Už prostý součet dává sestře dvacet procent, a zdražení se navíc vrší na sebe.",
            en: "Simple addition already gives her twenty per cent, and the rises also pile on top of each other.",
          },
        },
      ],
    },
    {
      kind: "tool",
      toolId: "inflation",
      title: { cs: "Co zbude z vašich úspor", en: "What will be left of your savings" },
      text: {
        cs: "Nastavte mírnou inflaci a přidávejte roky. Sledujte, jak se částka na výpisu vzdaluje od toho, co si za ni koupíte. Potom zkuste najít úrok, při kterém o nic nepřijdete. Dává vám ho vaše banka?",
        en: "Start with mild inflation and keep adding years. Watch the sum on your statement drift away from what it buys. Then find the interest rate at which you lose nothing. Does your bank pay it?",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Z jednoho extrému do druhého", en: "From one extreme to the other" },
      quote: {
        cs: "Na účtu peníze ztrácejí, tak je rychle všechny zainvestuju.",
        en: "Money loses value in the bank, so I’d better invest all of it now.",
      },
      text: {
        cs: "Strach z inflace je oblíbený prodejní argument. Jenže investice umí za rok ztratit víc, než běžná inflace vezme za deset let. Peníze, které budete brzy potřebovat, proto na účet patří a malá ztráta je cena za jistotu. Inflaci řešte u těch, které by jinak ležely roky.",
        en: "Fear of inflation is a favourite sales pitch. But an investment can lose more in one year than ordinary inflation takes in ten. Money you will need soon belongs in the bank, and the small loss is the price of certainty. Worry about inflation for the money that would otherwise sit there for years.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Důležité není, kolik korun máte, ale co si za ně koupíte.",
          en: "What matters is what your koruna buy, not how many you have.",
        },
        {
          cs: "Úrok vždy porovnejte s inflací. Teprve rozdíl je váš skutečný výnos.",
          en: "Always set the interest against inflation. Only the difference is really yours.",
        },
        {
          cs: "Nejvíc škodí inflace penězům, které leží dlouho. Právě o nich je tento kurz.",
          en: "The longer money sits idle, the more inflation takes. That long-term money is what this course is about.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "real-return",
      kind: "choice",
      prompt: {
        cs: "Účet vám za rok připsal 4 % a ceny stouply o 6 %. Jak na tom jste?",
        en: "Your account paid 4% this year and prices rose by 6%. Where does that leave you?",
      },
      options: [
        {
          text: { cs: "Koupím asi o 4 % víc", en: "I can buy about 4% more" },
          explanation: {
            cs: "O 4 % víc máte jen korun. Zboží zdražilo rychleji.",
            en: "You only have 4% more koruna. Prices rose faster.",
          },
        },
        {
          text: { cs: "Koupím asi o 2 % méně", en: "I can buy about 2% less" },
          isCorrect: true,
          explanation: {
            cs: "Úrok 4 % minus inflace 6 % dává zhruba −2 %.",
            en: "Interest of 4% minus inflation of 6% is roughly −2%.",
          },
        },
        {
          text: { cs: "Koupím asi o 6 % méně", en: "I can buy about 6% less" },
          explanation: {
            cs: "Tak by dopadla hotovost v šuplíku. Úrok část zdražení vyrovnal.",
            en: "That is the fate of cash in a drawer. The interest made up part of the rise.",
          },
        },
      ],
    },
    {
      id: "twenty-years",
      kind: "estimate",
      prompt: {
        cs: "Necháte 100 000 Kč dvacet let bez úroku a inflace je 3 % ročně. Jakou budou mít hodnotu v dnešních cenách?",
        en: "You leave 100,000 CZK for twenty years with no interest and 3% inflation. What is it worth in today’s prices?",
      },
      unit: "czk",
      min: 30_000,
      max: 100_000,
      step: 1_000,
      answer: calculateRealValue(100_000, 3, 20),
      tolerance: 7_000,
      explanation: {
        cs: "Každé zdražení se počítá z už zdražených cen, takže za dvacet let zmizí skoro polovina kupní síly.",
        en: "Each rise builds on prices that have already risen, so twenty years take almost half of the purchasing power.",
      },
    },
    {
      id: "best-year",
      kind: "order",
      prompt: {
        cs: "Seřaďte roky od nejlepšího pro střadatele po nejhorší.",
        en: "Put these years in order, from best for a saver to worst.",
      },
      items: [
        {
          text: { cs: "Úrok 2 %, inflace 1 %", en: "Interest 2%, inflation 1%" },
          explanation: {
            cs: "Reálně asi +1 %, přestože úrok vypadá skromně.",
            en: "About +1% in real terms, modest as the interest looks.",
          },
        },
        {
          text: { cs: "Úrok 0 %, inflace 2 %", en: "Interest 0%, inflation 2%" },
          explanation: { cs: "Reálně asi −2 %.", en: "About −2% in real terms." },
        },
        {
          text: { cs: "Úrok 6 %, inflace 15 %", en: "Interest 6%, inflation 15%" },
          explanation: {
            cs: "Nejvyšší úrok, a přitom reálně asi −8 %.",
            en: "The highest interest, and yet about −8% in real terms.",
          },
        },
      ],
    },
    {
      id: "falling-inflation",
      kind: "choice",
      prompt: {
        cs: "Ve zprávách slyšíte, že inflace klesla z 10 % na 2 %. Co čekat v obchodě?",
        en: "The news says that inflation has dropped from 10% to 2%. What should you expect in the shops?",
      },
      options: [
        {
          text: { cs: "Ceny se vrátí tam, kde byly", en: "Prices return to where they were" },
          explanation: {
            cs: "Na to by inflace musela být záporná, a to se stává zřídka.",
            en: "That would take negative inflation, which is rare.",
          },
        },
        {
          text: { cs: "Ceny klesnou o 8 %", en: "Prices fall by 8%" },
          explanation: {
            cs: "Kleslo tempo zdražování, ne ceny samotné.",
            en: "The pace of the rises has fallen, not the prices.",
          },
        },
        {
          text: { cs: "Ceny porostou pomaleji", en: "Prices rise more slowly" },
          isCorrect: true,
          explanation: {
            cs: "Loňské zdražení zůstává a přibudou k němu další 2 %.",
            en: "Last year’s rise stays, and another 2% comes on top.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zkontrolovat své úspory", en: "Check your savings" },
    text: {
      cs: "Kalkulačky v kurzu vycházejí z vašich čísel. Ověřte, že platí.",
      en: "The course’s tools start from your own numbers. Make sure they are current.",
    },
    href: "/profile/finances",
  },
};
