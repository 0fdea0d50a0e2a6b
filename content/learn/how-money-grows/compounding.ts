import type { LessonSource } from "@/content/learn/types";
import { applyReturns, calculateFutureValue, calculateRealValue, projectGrowth } from "@/shared/learn/tools";

const plan = { monthlyCzk: 2_000, annualReturnPercent: 6 };
const growth = projectGrowth({ ...plan, years: 25 });

function calculateValueAfter(years: number, monthlyCzk = plan.monthlyCzk): number {
  return calculateFutureValue({ ...plan, monthlyCzk, months: 12 * years });
}

export const compounding: LessonSource = {
  id: "compounding",
  title: { cs: "Výnosy z výnosů", en: "Growth on growth" },
  summary: {
    cs: "Proč posledních deset let vydělá víc než prvních patnáct.",
    en: "Why the last ten years earn more than the first fifteen.",
  },
  values: {
    ...plan,
    firstFifteenYearsCzk: calculateValueAfter(15),
    lastTenYearsCzk: calculateValueAfter(25) - calculateValueAfter(15),
    threeYearGainCzk: calculateValueAfter(3) - 36 * plan.monthlyCzk,
    finalCzk: calculateValueAfter(25),
    thirtyYearCzk: Math.round(applyReturns(100_000, Array(30).fill(6)) / 10_000) * 10_000,
    finalRealCzk: calculateRealValue(calculateValueAfter(25), 2.5, 25),
  },
  cards: [
    {
      kind: "guess",
      title: { cs: "Třicet let bez dotyku", en: "Thirty years untouched" },
      text: {
        cs: "Vložíte 100 000 Kč a pro ukázku počítejme, že každý rok přibude 6 %. První rok je to tedy šest tisíc. Nic nevybíráte ani nepřidáváte. Kolik tam bude za třicet let?",
        en: "You put in 100,000 CZK and, for the sake of the example, it grows by 6% a year, so the first year brings six thousand. You add nothing and take nothing out. How much is there after thirty years?",
      },
      options: [
        {
          text: { cs: "180 000 Kč", en: "180,000 CZK" },
          explanation: {
            cs: "Tolik by dělaly samotné výnosy, kdybyste je každý rok vybrali.",
            en: "That is what the gains alone would total if you took them out each year.",
          },
        },
        {
          text: { cs: "280 000 Kč", en: "280,000 CZK" },
          explanation: {
            cs: "Třicetkrát šest tisíc a k tomu vklad. Takhle počítá většina lidí.",
            en: "Thirty times six thousand, plus the deposit. Most people reckon this way.",
          },
        },
        {
          text: { cs: "{thirtyYearCzk}", en: "{thirtyYearCzk}" },
          isCorrect: true,
          explanation: {
            cs: "Skoro šestinásobek vkladu. Víc než polovinu tvoří výnosy z dřívějších výnosů.",
            en: "Almost six times your deposit. More than half of it is growth on earlier growth.",
          },
        },
      ],
    },
    {
      kind: "idea",
      title: { cs: "I výnos jde do práce", en: "The gains go to work too" },
      text: {
        cs: "Druhý rok už nevydělává sto tisíc, ale sto šest. Třetí rok ještě víc. Tomu se říká [složené úročení](compounding): co jste vydělali a nevybrali, vydělává dál.\n\nNa odhad z hlavy stačí [pravidlo 72](rule-of-72). Vydělte číslo 72 ročním výnosem a vyjde vám, za kolik let se částka zdvojnásobí. Při šesti procentech za dvanáct let, při třech za čtyřiadvacet. Stejně bohužel rostou i dluhy a ceny.",
        en: "In the second year it is no longer a hundred thousand that is earning, but a hundred and six. In the third it is more again. This is [compounding](compounding): whatever you earn and leave alone goes on earning.\n\nFor a quick estimate, use the [rule of 72](rule-of-72). Divide 72 by the yearly return and you get the years it takes to double. At six per cent that is twelve years; at three, twenty-four. Sadly, debts and prices grow the same way.",
      },
      keyPoint: {
        cs: "Každé zdvojnásobení přidá víc než všechna předchozí dohromady.",
        en: "Each doubling adds more than all the earlier ones put together.",
      },
    },
    {
      kind: "situation",
      icon: "ac-unit",
      title: { cs: "To nemá cenu", en: "Hardly worth it" },
      text: {
        cs: "Klára z Olomouce si od pětadvaceti odkládá {monthlyCzk} měsíčně. Její spolužák Tomáš se tomu směje. Z takových drobných prý nikdy nic nebude. On počká, až bude pořádně vydělávat, a pak to dožene dvojnásobkem.\n\nKdo někdy stavěl sněhuláka, tuší, v čem se Tomáš plete. První otočky koule skoro nic nepřidají. Čím je ale větší, tím víc sněhu nabere na každém dalším metru. Nejvíc nakonec záleží na tom, jak dlouhou máte zahradu.",
        en: "Klára from Olomouc has been putting away {monthlyCzk} a month since she was twenty-five. Her classmate Tomáš laughs at her. Small change like that will never amount to anything, he says. He will wait until he earns proper money and then catch up by paying in double.\n\nAnyone who has built a snowman can guess his mistake. The first turns of the ball add almost nothing. The bigger it gets, the more snow it picks up with every metre. In the end, what matters most is the length of your garden.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Dlouho nic, a potom hodně", en: "Nothing for ages, then a lot" },
      text: {
        cs: "Za prvních patnáct let Klára nashromáždí {firstFifteenYearsCzk}. Dalších deset přidá {lastTenYearsCzk}, ačkoli posílá pořád stejně. Mezera mezi oběma čarami je práce, kterou za ni odvedl čas.",
        en: "In her first fifteen years Klára builds up {firstFifteenYearsCzk}. The next ten add {lastTenYearsCzk}, on the very same monthly deposit. The gap between the two lines is the work that time did for her.",
      },
      visual: {
        kind: "line",
        unit: "czk",
        firstYear: 0,
        caption: {
          cs: "{monthlyCzk} měsíčně při výnosu {annualReturnPercent} ročně",
          en: "{monthlyCzk} a month at {annualReturnPercent} a year",
        },
        series: [
          { label: { cs: "Hodnota", en: "Value" }, values: growth.map((point) => point.valueCzk) },
          {
            label: { cs: "Vloženo", en: "Paid in" },
            values: growth.map((point) => point.paidInCzk),
            isDashed: true,
          },
        ],
      },
    },
    {
      kind: "example",
      title: { cs: "Dožene to Tomáš?", en: "Does Tomáš catch up?" },
      text: {
        cs: "Klára posílá své dva tisíce čtyřicet let. Tomáš začne v pětačtyřiceti a dvacet let posílá čtyři. Oba vloží přesně stejně a oběma počítáme výnos {annualReturnPercent}.",
        en: "Klára pays in her two thousand for forty years. Tomáš starts at forty-five and pays four thousand for twenty. Both put in exactly the same, and we give both a return of {annualReturnPercent}.",
      },
      rows: [
        { label: { cs: "Každý vloží", en: "Each pays in" }, value: 40 * 12 * plan.monthlyCzk },
        { label: { cs: "Klára v 65 letech", en: "Klára at 65" }, value: calculateValueAfter(40) },
        { label: { cs: "Tomáš v 65 letech", en: "Tomáš at 65" }, value: calculateValueAfter(20, 4_000) },
        {
          label: { cs: "Cena čekání", en: "The price of waiting" },
          value: calculateValueAfter(40) - calculateValueAfter(20, 4_000),
        },
      ],
      conclusion: {
        cs: "Je vám víc než Kláře? I Tomáš své vklady skoro zdvojnásobil. Pozdě je pořád mnohem lepší než vůbec.",
        en: "Older than Klára? Even Tomáš nearly doubled his money. Late is still far better than never.",
      },
    },
    {
      kind: "tool",
      toolId: "compounding",
      title: { cs: "Nejtěžší práci udělá čas", en: "Time does the heavy lifting" },
      text: {
        cs: "Přidávejte roky a sledujte, jak se nůžky rozevírají.\n\nVelká čísla ale berte střízlivě: Klářiných {finalCzk} bude mít za pětadvacet let při inflaci 2,5 % hodnotu dnešních {finalRealCzk}.",
        en: "Add more years and watch the gap open.\n\nStay sober about the big numbers, though: after twenty-five years of 2.5% inflation, Klára’s {finalCzk} will buy what {finalRealCzk} buys today.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Odchod před druhým poločasem", en: "Leaving at half-time" },
      quote: {
        cs: "Po třech letech to skoro nic nevydělalo. Končím.",
        en: "Three years in and it’s made next to nothing. I give up.",
      },
      text: {
        cs: "Klára má po třech letech navíc jen {threeYearGainCzk}, a to jde všechno podle plánu. Skutečné výnosy navíc nechodí hladce jako v grafu, takže může být klidně ve ztrátě. Začátek je nudný pro každého. Kdo vybere a později začne znovu, prožije tu nudnou část dvakrát a tu zajímavou nikdy.",
        en: "After three years Klára is only {threeYearGainCzk} ahead, and that is with everything going to plan. Actual returns are never as smooth as in the chart, so she could easily be behind. The start is dull for everyone. Cash out and begin again later, and you live through the dull part twice and never reach the good one.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Na začátku táhnete vy", en: "At first, your deposits do the work" },
      text: {
        cs: "Dokud máte naspořeno dvacet tisíc, přinese procento výnosu navíc dvě stovky ročně. Pětistovka přidaná k měsíčnímu vkladu přinese šest tisíc. V prvních letech proto neztrácejte večery hledáním dokonalého fondu. Nastavte [trvalý příkaz](standing-order) na den po výplatě a zvedněte ho pokaždé, když dostanete přidáno.",
        en: "While you have twenty thousand saved, one extra per cent of return brings two hundred koruna a year. Five hundred added to your monthly deposit brings six thousand. So do not spend the early years hunting for the perfect fund. Set up a [standing order](standing-order) for the day after payday, and increase it with every pay rise.",
      },
      keyPoint: {
        cs: "Nejdřív rozhoduje, kolik vkládáte. Později, jak dlouho vydržíte.",
        en: "Early on, what counts is how much you pay in. Later, it is how long you stay.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Výnosy, které nevyberete, vydělávají další výnosy.",
          en: "Gains you leave alone earn gains of their own.",
        },
        {
          cs: "Malá částka brzy dokáže víc než velká částka pozdě.",
          en: "A small amount early can do more than a large amount late.",
        },
        {
          cs: "Hladká křivka je jen ilustrace. Skutečná cesta vede nahoru i dolů.",
          en: "The smooth curve is only an illustration. The real path goes down as well as up.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "doubling-time",
      kind: "estimate",
      prompt: {
        cs: "Za kolik let se zhruba zdvojnásobí částka, která roste o 4 % ročně?",
        en: "Roughly how many years does a sum take to double at 4% a year?",
      },
      unit: "number",
      min: 5,
      max: 50,
      step: 1,
      answer: 72 / 4,
      tolerance: 2,
      explanation: {
        cs: "72 děleno čtyřmi. Bez výnosů z výnosů by to trvalo 25 let.",
        en: "72 divided by four. Without growth on growth it would take 25 years.",
      },
    },
    {
      id: "same-deposits",
      kind: "order",
      prompt: {
        cs: "Každý ze tří střadatelů vloží celkem 360 000 Kč se stejným kladným výnosem. Seřaďte je od toho, kdo bude mít nejvíc.",
        en: "Three savers each pay in 360,000 CZK in all, at the same positive return. Order them by what they end up with, most first.",
      },
      items: [
        {
          text: { cs: "1 000 Kč měsíčně 30 let", en: "1,000 CZK a month for 30 years" },
          explanation: {
            cs: "Průměrná koruna pracuje patnáct let.",
            en: "The average koruna works for fifteen years.",
          },
        },
        {
          text: { cs: "2 000 Kč měsíčně 15 let", en: "2,000 CZK a month for 15 years" },
          explanation: {
            cs: "Průměrná koruna pracuje sedm a půl roku.",
            en: "The average koruna works for seven and a half years.",
          },
        },
        {
          text: { cs: "6 000 Kč měsíčně 5 let", en: "6,000 CZK a month for 5 years" },
          explanation: {
            cs: "Na výnosy z výnosů skoro nezbude čas.",
            en: "There is hardly any time for growth on growth.",
          },
        },
      ],
    },
    {
      id: "withdrawing-gains",
      kind: "choice",
      prompt: {
        cs: "Strýc si každý rok vybere celý výnos a zaplatí z něj dovolenou. Jak se při stálém výnosu vyvíjí jeho investice?",
        en: "Each year your uncle takes out his whole gain to pay for a holiday. At a steady return, what happens to his investment?",
      },
      options: [
        {
          text: { cs: "Roste, jen o něco pomaleji", en: "It grows, just more slowly" },
          explanation: {
            cs: "Růst nemá z čeho, všechen přírůstek odchází.",
            en: "It has nothing to grow from, as every gain leaves.",
          },
        },
        {
          text: { cs: "V korunách stojí na místě", en: "It stays level in koruna" },
          isCorrect: true,
          explanation: {
            cs: "Vydělává pořád stejný základ a inflace z něj ukrajuje.",
            en: "The same base keeps earning, while inflation wears it down.",
          },
        },
        {
          text: { cs: "Postupně klesne na nulu", en: "It dwindles to zero" },
          explanation: {
            cs: "Vybírá jen výnos, vkladu se nedotýká.",
            en: "He takes only the gain and never touches the deposit.",
          },
        },
      ],
    },
    {
      id: "third-doubling",
      kind: "choice",
      prompt: {
        cs: "Z 50 000 Kč je po dvanácti letech 100 000 Kč. Kolik to bude stejným tempem po dalších 24 letech?",
        en: "50,000 CZK has become 100,000 CZK in twelve years. At the same pace, what will it be after another 24?",
      },
      options: [
        {
          text: { cs: "400 000 Kč", en: "400,000 CZK" },
          isCorrect: true,
          explanation: { cs: "Částka se zdvojnásobí ještě dvakrát.", en: "The sum doubles twice more." },
        },
        {
          text: { cs: "300 000 Kč", en: "300,000 CZK" },
          explanation: {
            cs: "Poslední zdvojnásobení nepřidá sto tisíc, ale dvě stě.",
            en: "The last doubling adds two hundred thousand, not one.",
          },
        },
        {
          text: { cs: "200 000 Kč", en: "200,000 CZK" },
          explanation: {
            cs: "Tolik by to bylo, kdyby vydělával jen původní vklad.",
            en: "That would be so if only the first deposit earned anything.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Založit cíl na penzi", en: "Start a retirement goal" },
    text: {
      cs: "Nejvzdálenější cíl dostane od času nejvíc.",
      en: "Your most distant goal gets the most help from time.",
    },
    href: "/goals/new?idea=retirement",
  },
};
