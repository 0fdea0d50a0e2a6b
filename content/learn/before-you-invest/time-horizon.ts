import { getMarketYear, summarizeEquityPeriods } from "@/content/learn/market-statistics";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns } from "@/shared/learn/tools";

const investedCzk = 400_000;
const returnsFrom2008 = [2008, 2009, 2010, 2011, 2012, 2013].map(
  (year) => getMarketYear(year).equityReturnPercent,
);
const afterOneYearCzk = applyReturns(investedCzk, returnsFrom2008.slice(0, 1));
const decades = summarizeEquityPeriods(10);

export const timeHorizon: LessonSource = {
  id: "time-horizon",
  title: { cs: "Váš časový horizont", en: "Your time horizon" },
  summary: {
    cs: "Neptejte se nejdřív, do čeho. Ptejte se, na kdy.",
    en: "Before you ask what to buy, ask when you need the money.",
  },
  values: {
    investedCzk,
    lossCzk: investedCzk - afterOneYearCzk,
    decadeCount: decades.periodCount,
    losingDecadeCount: decades.lossCount,
  },
  cards: [
    {
      kind: "situation",
      icon: "event",
      title: { cs: "Stejný fond, stejný den", en: "Same fund, same day" },
      text: {
        cs: "V lednu 2008 vložily sestry Jitka a Alena každá {investedCzk} do stejného fondu amerických akcií. Peníze měly z prodeje chalupy po babičce.\n\nJitka z nich chtěla za rok doplatit byt v Pardubicích, který se právě stavěl. Říkala si, že by byla škoda nechat je zatím zahálet. Alena žádný spěch neměla, odkládala si na penzi. Jedna z nich dodnes tvrdí, že akcie jsou podvod. Druhá na ně nedá dopustit. Přitom koupily přesně totéž.",
        en: "In January 2008 two sisters, Jitka and Alena, each put {investedCzk} into the same fund of American shares. The money came from selling their grandmother’s cottage.\n\nJitka needed hers a year later, for the last payment on a flat being built in Pardubice. It seemed a pity to leave it idle until then. Alena was in no hurry, as hers was for retirement. One of them still says that shares are a swindle. The other swears by them. Yet they bought exactly the same thing.",
      },
    },
    {
      kind: "example",
      title: { cs: "Rozhodlo datum výběru", en: "It all came down to the date" },
      text: {
        cs: "Na podzim přišla finanční krize. Takhle se vyvíjela hodnota každého z obou vkladů, v korunách a před poplatky.",
        en: "That autumn brought the financial crisis. This is how each sister’s money fared, in koruna and before fees.",
      },
      rows: [
        { label: { cs: "Leden 2008", en: "January 2008" }, value: investedCzk },
        {
          label: { cs: "Konec 2008: Jitka prodává", en: "End of 2008: Jitka sells" },
          value: afterOneYearCzk,
        },
        {
          label: { cs: "Konec 2011: Alena čeká", en: "End of 2011: Alena waits" },
          value: applyReturns(investedCzk, returnsFrom2008.slice(0, 4)),
        },
        {
          label: { cs: "Konec 2013: Alena má", en: "End of 2013: Alena has" },
          value: applyReturns(investedCzk, returnsFrom2008),
        },
      ],
      conclusion: {
        cs: "Jitka si chybějících {lossCzk} musela půjčit. Nebyla hloupější ani bázlivější než sestra. Jen neměla čas počkat, protože developer čekat nehodlal.",
        en: "Jitka had to borrow the missing {lossCzk}. She was no less clever or brave than her sister. She just could not wait, because the developer would not.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "idea",
      title: { cs: "Každá koruna má své datum", en: "Every koruna has a date" },
      text: {
        cs: "[Investiční horizont](time-horizon) je doba, po kterou peníze opravdu nebudete potřebovat. Nepatří k vám, ale k cíli. Třicátník může mít zároveň roční horizont na svatbu a pětatřicetiletý na penzi.\n\nZáleží i na tom, jak pevný termín je. Nové auto o dva roky odložíte, maturitu svého dítěte ne. Čím pevnější datum, tím opatrněji. Následující hranice berte jako orientační pravidlo, ne jako zákon.",
        en: "Your [time horizon](time-horizon) is how long you will truly not need the money. It belongs to the goal, not to you. A thirty-year-old can have a one-year horizon for a wedding and a thirty-five-year one for retirement.\n\nIt also matters how firm the date is. You can put off a new car for two years, but not your child’s last day of school. The firmer the date, the more careful you should be. Treat the limits below as a rule of thumb.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "savings",
            label: { cs: "Do tří let", en: "Up to three years" },
            detail: { cs: "Spořicí účet nebo termínovaný vklad", en: "A savings account or a term deposit" },
          },
          {
            icon: "balance",
            tone: "warning",
            label: { cs: "Tři až deset let", en: "Three to ten years" },
            detail: {
              cs: "Směs dluhopisů a akcií; čím blíž, tím méně akcií",
              en: "A mix of bonds and shares; the nearer, the fewer shares",
            },
          },
          {
            icon: "park",
            tone: "success",
            label: { cs: "Přes deset let", en: "Over ten years" },
            detail: { cs: "Akcie mohou tvořit většinu", en: "Shares can be the main part" },
          },
        ],
      },
      keyPoint: {
        cs: "Nejdřív určete datum. Produkt vybírejte až podle něj.",
        en: "Set the date first, and let it choose the product.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Když datum neznáte", en: "When you do not know the date" },
      text: {
        cs: "Martinovi je osmadvacet, bydlí v nájmu a tvrdí, že investuje na stáří. Mezi řečí ale zmíní, že by s přítelkyní možná do tří let koupili byt a na hypotéku by pak použil všechno, co má. S jakým horizontem má počítat?",
        en: "Martin is twenty-eight, rents a flat and says he is investing for old age. In passing he mentions that he and his girlfriend might buy a place within three years, and that he would then use everything he has. Which horizon should he plan for?",
      },
      options: [
        {
          text: { cs: "Přes třicet let", en: "Over thirty years" },
          explanation: {
            cs: "Nezáleží na tom, jak penězům říká, ale kdy na ně opravdu sáhne.",
            en: "What counts is when he will really reach for the money, not what he calls it.",
          },
        },
        {
          text: { cs: "Něco mezi", en: "In between" },
          explanation: {
            cs: "Průměr nepomůže. Když byt koupí, bude peníze potřebovat celé a hned.",
            en: "An average is no help. If they buy, he needs all of it at once.",
          },
        },
        {
          text: { cs: "Jen tři roky", en: "Only three years" },
          isCorrect: true,
          explanation: {
            cs: "Platí nejbližší pravděpodobné datum. Nejlépe udělá, když peníze rozdělí na dvě hromádky a do akcií dá jen tu, bez které se při koupi obejde.",
            en: "The earliest likely date wins. He would do best to split the money in two, and buy shares only with the part that the purchase can do without.",
          },
        },
      ],
    },
    {
      kind: "tool",
      toolId: "horizon",
      sourceIds: ["marketHistory"],
      title: { cs: "Přidávejte roky", en: "Keep adding years" },
      text: {
        cs: "Každý sloupec je jeden investor, který koupil akcie začátkem daného roku a vydržel zvolenou dobu. Najděte nejkratší horizont, při kterém neskončil ve ztrátě nikdo z nich.",
        en: "Each column is one investor who bought shares at the start of that year and held on for the time you choose. Find the shortest horizon at which none of them lost.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Čas pomáhá, ale neručí", en: "Time helps, but gives no guarantee" },
      text: {
        cs: "Často uslyšíte, že za deset let se na akciích prodělat nedá. Dá. Z {decadeCount} desetiletých období v našich datech skončila {losingDecadeCount} ve ztrátě. To nejhorší zasáhly dva krachy a k tomu prudce posílila koruna.\n\nVšechna patnáctiletá období už skončila v plusu, to nejslabší ovšem těsně nestačilo na inflaci. A budoucnost může být horší než čtvrtstoletí, které máme změřené.",
        en: "You will often hear that shares cannot lose over ten years. They can. Of the {decadeCount} ten-year periods in our data, {losingDecadeCount} ended in a loss. The worst was hit by two crashes and a sharply stronger koruna.\n\nEvery fifteen-year period did end ahead, though the weakest fell just short of inflation. And the future could be worse than the quarter of a century we have measured.",
      },
      visual: {
        kind: "bars",
        unit: "percent",
        items: [
          {
            label: { cs: "Nejhorší rok", en: "The worst year" },
            value: summarizeEquityPeriods(1).worstPercent,
          },
          {
            label: { cs: "Nejhorších pět let celkem", en: "The worst five years, in all" },
            value: summarizeEquityPeriods(5).worstPercent,
          },
          {
            label: { cs: "Nejhorších deset let celkem", en: "The worst ten years, in all" },
            value: decades.worstPercent,
          },
          {
            label: { cs: "Nejhorších patnáct let celkem", en: "The worst fifteen years, in all" },
            value: summarizeEquityPeriods(15).worstPercent,
            tone: "success",
          },
        ],
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "mistake",
      title: { cs: "Horizont se krátí", en: "Horizons shrink" },
      quote: {
        cs: "Dceři spořím na osmnáct let, tak to nechám v akciích až do konce.",
        en: "I’m saving for my daughter over eighteen years, so it can stay in shares to the end.",
      },
      text: {
        cs: "Osmnáct let jste měli před sebou, když se narodila. V den jejích patnáctých narozenin máte horizont tříletý a na účtu nejvíc peněz za celou dobu. Několik let před cílem proto začněte úspory po částech přesouvat do bezpečí.\n\nU penze to platí mírněji. Nevyberete ji v jeden den, takže část peněz má před sebou dalších dvacet let i v pětašedesáti.",
        en: "You had eighteen years on the day she was born. On her fifteenth birthday your horizon is three years, and the account holds more than it ever has. So start moving the money to safety, step by step, several years before the goal.\n\nRetirement is gentler. You will not spend it all in one day, so even at sixty-five some of the money has another twenty years ahead of it.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Peníze, které budete potřebovat do tří let, do akcií nepatří.",
          en: "Money you need within three years does not belong in shares.",
        },
        {
          cs: "Dlouhý horizont dává šanci přečkat propad. Záruku nedává.",
          en: "A long horizon gives you the chance to outlast a fall, not a promise that you will.",
        },
        {
          cs: "Jak se cíl blíží, ubírejte riziko, i když se trhům zrovna daří.",
          en: "Take less risk as the goal comes closer, even when markets are doing well.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "match-goals",
      kind: "sort",
      prompt: {
        cs: "Kam byste dali peníze na tyto cíle?",
        en: "Where would you put the money for these goals?",
      },
      groups: [
        { cs: "Do banky", en: "In the bank" },
        { cs: "Hlavně do akcií", en: "Mostly shares" },
      ],
      items: [
        {
          text: { cs: "Vlastní peníze k hypotéce za dva roky", en: "A deposit on a flat in two years" },
          groupIndex: 0,
          explanation: {
            cs: "Propad by nestihl odeznít a byt by vám utekl.",
            en: "There would be no time to recover from a fall, and you would lose the flat.",
          },
        },
        {
          text: { cs: "Penze za 25 let", en: "Retirement in 25 years" },
          groupIndex: 1,
          explanation: {
            cs: "Za takovou dobu je větší hrozbou inflace.",
            en: "Over that long, inflation is the greater threat.",
          },
        },
        {
          text: {
            cs: "Nová střecha, až stará doslouží, možná už letos",
            en: "A new roof when the old one fails, perhaps this year",
          },
          groupIndex: 0,
          explanation: {
            cs: "U neznámého data počítejte s tím nejbližším.",
            en: "When the date is unknown, assume the earliest one.",
          },
        },
        {
          text: {
            cs: "Start do života pro novorozeného vnuka",
            en: "A start in life for a newborn grandson",
          },
          groupIndex: 1,
          explanation: {
            cs: "Rozhoduje věk vnuka, ne dědečka.",
            en: "It is the grandson’s age that counts, not the grandfather’s.",
          },
        },
      ],
    },
    {
      id: "near-goal",
      kind: "choice",
      prompt: {
        cs: "Syn jde za dva roky studovat. Peníze máte v akciích a právě dosáhly cílové částky. Co uděláte?",
        en: "Your son starts university in two years. The money is in shares and has just reached your target. What do you do?",
      },
      options: [
        {
          text: { cs: "Nechám je tam, zatím se jim daří", en: "Leave it, since it is doing well" },
          explanation: {
            cs: "Zisk navíc nepotřebujete a ztrátu byste nestihli dohnat.",
            en: "You do not need the extra gain and could not make up a loss in time.",
          },
        },
        {
          text: { cs: "Prodám, až začnou klesat", en: "Sell once it starts to fall" },
          explanation: {
            cs: "Začátek propadu se od běžného výkyvu pozná až zpětně.",
            en: "Only hindsight tells the start of a crash from an ordinary dip.",
          },
        },
        {
          text: { cs: "Začnu je přesouvat do banky", en: "Start moving it to the bank" },
          isCorrect: true,
          explanation: {
            cs: "Z dlouhého horizontu se stal krátký.",
            en: "Your long horizon has become a short one.",
          },
        },
      ],
    },
    {
      id: "delayed-goal",
      kind: "estimate",
      prompt: {
        cs: "Našetřených 300 000 Kč na auto dáte na rok do akcií a ty klesnou o 30 %. Kolik měsíců budete ztrátu dohánět, když odkládáte 5 000 Kč měsíčně?",
        en: "You put the 300,000 CZK saved for a car into shares for a year, and they fall by 30%. Saving 5,000 CZK a month, how many months do you need to make up the loss?",
      },
      unit: "number",
      min: 0,
      max: 24,
      step: 1,
      answer: (300_000 - applyReturns(300_000, [-30])) / 5_000,
      tolerance: 2,
      explanation: {
        cs: "Chybí 90 000 Kč, tedy rok a půl spoření. Průměrný rok by vám přitom přidal jen zlomek této částky.",
        en: "You are 90,000 CZK short, which is a year and a half of saving. An average year would have added only a fraction of that.",
      },
    },
    {
      id: "retiree",
      kind: "choice",
      prompt: {
        cs: "Paní Věře je 65 let a úspory chce čerpat postupně do pětaosmdesáti. Jaký má horizont?",
        en: "Věra is 65 and plans to draw on her savings gradually until she is 85. What is her horizon?",
      },
      options: [
        {
          text: { cs: "Nulový, protože už je v penzi", en: "Zero, because she has retired" },
          explanation: {
            cs: "Většinu peněz utratí až za mnoho let.",
            en: "Most of the money will not be spent for many years.",
          },
        },
        {
          text: { cs: "Pro každou část peněz jiný", en: "A different one for each part" },
          isCorrect: true,
          explanation: {
            cs: "Peníze na nejbližší roky patří do banky, ty pozdější mohou pracovat.",
            en: "The next few years belong in the bank, while the later ones can keep working.",
          },
        },
        {
          text: { cs: "Dvacet let pro všechno", en: "Twenty years for all of it" },
          explanation: {
            cs: "Část potřebuje už letos a ta kolísat nesmí.",
            en: "She needs some of it this year, and that part must not fall.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Dát cíli datum", en: "Give a goal its date" },
    text: {
      cs: "Zadejte částku a termín a uvidíte, kolik měsíčně odkládat.",
      en: "Enter a sum and a date to see what to put aside each month.",
    },
    href: "/goals/new?idea=car",
  },
};
