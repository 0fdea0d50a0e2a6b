import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, runBacktest, selectYears } from "@/shared/learn/tools";

function getFinalValue(startYear: number, endYear: number): number {
  return runBacktest(selectYears(MARKET_HISTORY, startYear, endYear), {
    equityPercent: 100,
    initialCzk: 100_000,
  }).final.valueCzk;
}

export const marketTiming: LessonSource = {
  id: "market-timing",
  title: { cs: "Čekání na správnou chvíli", en: "Timing the market" },
  summary: {
    cs: "Proč nestačí mít pravdu, že přijde propad.",
    en: "Why being right about the crash is not enough.",
  },
  values: { badStartCzk: getFinalValue(2001, 2008) },
  cards: [
    {
      kind: "situation",
      icon: "hourglass-top",
      title: { cs: "Muž, který měl pravdu", en: "The man who was right" },
      text: {
        cs: "Vladimír z Ostravy měl v lednu 2015 připraveno 100 000 Kč. Akcie ale rostly už šest let a v novinách stálo, že jsou předražené. Rozhodl se počkat na propad a nakoupit levně.\n\nNa jaře 2020 propad opravdu přišel. Jenže byly zavřené hranice i obchody a zdálo se jasné, že bude ještě hůř. Než se rozhoupal, ceny byly zpátky. Nakoupil tedy až po špatném roce 2022 a byl na sebe pyšný, jak trpělivě si na slevu počkal.",
        en: "In January 2015 Vladimír from Ostrava had 100,000 CZK ready. But shares had been rising for six years and the papers called them overpriced. He decided to wait for a crash and buy cheaply.\n\nIn spring 2020 the crash duly came. But borders and shops were shut, and it seemed obvious that worse was to follow. By the time he had made up his mind, prices were back. So he bought only after the bad year of 2022, proud of how patiently he had waited for his discount.",
      },
    },
    {
      kind: "example",
      title: { cs: "Sleva z vyšší ceny", en: "A discount on a higher price" },
      text: {
        cs: "Srovnejme ho se sousedkou, která stejnou částku vložila do amerických akcií hned v lednu 2015 a oba propady prostě protrpěla. Tolik měli na konci roku 2024.",
        en: "Compare him with his neighbour, who put the same sum into American shares in January 2015 and simply suffered through both falls. This is what they had at the end of 2024.",
      },
      rows: [
        {
          label: { cs: "Sousedka, od roku 2015", en: "His neighbour, from 2015" },
          value: getFinalValue(2015, 2024),
        },
        {
          label: { cs: "Vladimír, od roku 2023", en: "Vladimír, from 2023" },
          value: getFinalValue(2023, 2024),
        },
        {
          label: { cs: "Cena čekání", en: "The cost of waiting" },
          value: getFinalValue(2015, 2024) - getFinalValue(2023, 2024),
        },
      ],
      conclusion: {
        cs: "Nákup načasoval výborně, a přesto platil mnohem víc než ona. Úroky ze spořicího účtu, které tu nepočítáme, by z rozdílu umazaly jen malou část.",
        en: "He timed his purchase very well and still paid far more than she did. Savings interest, which we have left out, would have closed only a small part of the gap.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "idea",
      title: { cs: "Musíte se trefit dvakrát", en: "You have to be right twice" },
      text: {
        cs: "[Časování trhu](market-timing) je snaha odejít před poklesem a vrátit se před růstem. Potíž je v tom, že všechno, co víte ze zpráv, vědí i ostatní a už podle toho nakoupili nebo prodali. Cenami hýbe teprve překvapení.\n\nBěhem čekání navíc platíte [náklady ušlé příležitosti](opportunity-cost), které na žádném výpisu neuvidíte. A na druhé straně vašeho obchodu obvykle sedí profesionál, který má stejné zprávy dřív a došel k opačnému závěru.",
        en: "[Market timing](market-timing) means trying to leave before a fall and return before the rise. The trouble is that whatever you know from the news, others know too, and they have already bought or sold on it. Only surprises move prices.\n\nWhile you wait you also pay an [opportunity cost](opportunity-cost), which appears on no statement. And on the other side of your trade there is usually a professional who had the same news earlier and reached the opposite conclusion.",
      },
      keyPoint: {
        cs: "Odejít je snadné. Těžké je vrátit se, dokud jsou zprávy ještě hrozné.",
        en: "Leaving is easy. The hard part is coming back while the news is still dreadful.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Najdete v tom pravidlo?", en: "Can you find the pattern?" },
      text: {
        cs: "Po ztrátovém roce 2001 přišel ještě horší. Po ztrátových letech 2008 a 2022 naopak následoval silný růst. A když Vladimírovi v roce 2015 připadal [býčí trh](bull-market) příliš starý, čekalo akcie v korunách ještě sedm ziskových let v řadě.\n\nZpětně vypadá každý zlom samozřejmě, protože už známe vysvětlení. Zakryjte si ale pravou část grafu prstem a zkuste uhodnout další sloupec.",
        en: "The losing year of 2001 was followed by a worse one. The losing years of 2008 and 2022 were followed by strong gains. And when the [bull market](bull-market) looked too old to Vladimír in 2015, seven more years of gains in koruna lay ahead.\n\nIn hindsight every turn looks obvious, because we know the explanation. But cover the right of the chart with a finger and try to guess the next column.",
      },
      visual: {
        kind: "columns",
        caption: {
          cs: "Roční výnosy amerických akcií v korunách",
          en: "Yearly returns of American shares in koruna",
        },
        firstYear: 2001,
        values: MARKET_HISTORY.map(({ equityReturnPercent }) => equityReturnPercent),
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "tool",
      toolId: "missed-years",
      sourceIds: ["marketHistory"],
      title: { cs: "Když chybíte v nesprávný rok", en: "Away in the wrong year" },
      text: {
        cs: "Velká část celého výnosu vznikla v několika málo letech. Vynechte je a sledujte výsledek.\n\nPoctivě zkuste i opak: vyhnout se nejhorším rokům by bylo skvělé. Předem ale nevíte, který druh roku právě vynecháváte, a ziskových bylo mnohem víc.",
        en: "Much of the whole return came in just a few years. Leave them out and watch the result.\n\nTo be fair, try the opposite too: dodging the worst years would have been wonderful. But you never know in advance which kind you are sitting out, and there were far more good ones.",
      },
    },
    {
      kind: "guess",
      title: { cs: "A co když mám smůlu?", en: "What if I am unlucky?" },
      text: {
        cs: "Někdy se čekání vyplatí. Kdo investoval 100 000 Kč na začátku roku 2001, měl po osmi letech jen {badStartCzk}. Jak se proti takovému startu bránit, když ho neumíte předpovědět?",
        en: "Sometimes waiting does pay. Someone who invested 100,000 CZK at the start of 2001 had only {badStartCzk} eight years later. How do you guard against a start like that when you cannot foresee it?",
      },
      options: [
        {
          text: { cs: "Sledovat víc analytiků", en: "Follow more analysts" },
          explanation: {
            cs: "Krizi každý rok někdo ohlašuje. Kdo měl pravdu, se ukáže až potom.",
            en: "Somebody predicts a crisis every year. You find out who was right only afterwards.",
          },
        },
        {
          text: { cs: "Směsí a průběžnými vklady", en: "Hold a mix and keep paying in" },
          isCorrect: true,
          explanation: {
            cs: "Dluhopisy pád ztlumí a další vklady nakoupí levněji. Ani jedno nevyžaduje předpověď.",
            en: "Bonds soften the fall and later deposits buy more cheaply. Neither needs a forecast.",
          },
        },
        {
          text: { cs: "Nekupovat na rekordu", en: "Never buy at a record high" },
          explanation: {
            cs: "Rostoucí trh láme rekordy běžně a pod některé se už nikdy nevrátil.",
            en: "A rising market sets records all the time, and has never gone back below some of them.",
          },
        },
      ],
      sourceIds: ["marketHistory"],
    },
    {
      kind: "mistake",
      title: { cs: "Brzda, která se sama neodbrzdí", en: "A brake that never lets go" },
      quote: {
        cs: "Nastavím si automatický prodej při poklesu o desetinu a velký propad mě mine.",
        en: "I’ll sell automatically if it drops by a tenth, so the big crash will miss me.",
      },
      text: {
        cs: "Takový pokyn nepozná krach od běžného zakolísání. Často prodá těsně před obratem a nikdy vám neřekne, kdy se vrátit. Každý planý poplach tak stojí poplatky, možná daň a obvykle i dražší nákup zpět.\n\nPokud vás představa propadu ochromuje, nejspíš plánujete víc akcií, než snesete. Změňte poměr, ne datum.",
        en: "An order like that cannot tell a crash from an ordinary wobble. It often sells just before the rebound, and it never tells you when to get back in. Each false alarm costs you fees, perhaps tax, and usually a higher price to buy back.\n\nIf the thought of a crash paralyses you, you are probably planning to hold more in shares than you can stand. Change the mix, not the date.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Propad přijde, ale jeho dno může ležet výš než dnešní cena.",
          en: "A crash will come, but its bottom may be higher than today’s price.",
        },
        {
          cs: "I čekání v hotovosti je sázka a něco stojí.",
          en: "Waiting in cash is a bet too, and it has a cost.",
        },
        {
          cs: "Načasování ať určuje váš život, ne titulky.",
          en: "Let your life set the timing, not the headlines.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "price-after-crash",
      kind: "estimate",
      prompt: {
        cs: "Podíl stojí 1 000 Kč a vy čekáte na propad. Cena vzroste o 80 % a pak o 25 % spadne. Za kolik nakoupíte?",
        en: "A unit costs 1,000 CZK and you wait for a crash. It rises by 80%, then drops by 25%. What do you pay?",
      },
      unit: "czk",
      min: 500,
      max: 1_800,
      step: 50,
      answer: applyReturns(1_000, [80, -25]),
      tolerance: 100,
      explanation: {
        cs: "Čtvrtina se odečítá z 1 800 Kč. Dočkali jste se, a přesto platíte víc než na začátku.",
        en: "The quarter comes off 1,800 CZK. Your crash arrived, and you still pay more than at the start.",
      },
    },
    {
      id: "timing-or-planning",
      kind: "sort",
      prompt: {
        cs: "Je to časování trhu, nebo obyčejné plánování?",
        en: "Is it market timing, or ordinary planning?",
      },
      groups: [
        { cs: "Časování", en: "Timing" },
        { cs: "Plánování", en: "Planning" },
      ],
      items: [
        {
          text: {
            cs: "Prodám akcie, za dva roky kupuji byt",
            en: "Selling shares two years before buying a flat",
          },
          groupIndex: 1,
          explanation: {
            cs: "Rozhoduje váš termín, ne odhad cen.",
            en: "Your deadline decides, not a view on prices.",
          },
        },
        {
          text: { cs: "Do voleb zastavím trvalý příkaz", en: "Pausing deposits until the election" },
          groupIndex: 0,
          explanation: {
            cs: "Sázíte na výsledek i na to, jak na něj trh zareaguje.",
            en: "You are betting on the result and on how the market will take it.",
          },
        },
        {
          text: { cs: "Každý leden srovnám poměr na 60/40", en: "Resetting to 60/40 every January" },
          groupIndex: 1,
          explanation: {
            cs: "Pravidlo je dané předem a nic nepředpovídá.",
            en: "The rule is set in advance and predicts nothing.",
          },
        },
        {
          text: { cs: "Po třech dobrých letech raději prodám", en: "Selling because three years were good" },
          groupIndex: 0,
          explanation: {
            cs: "Trh nikomu pokles nedluží. Růst může trvat mnohem déle.",
            en: "The market is never due a fall. A rise can last much longer.",
          },
        },
      ],
    },
    {
      id: "known-news",
      kind: "choice",
      prompt: {
        cs: "Všechna média měsíc píšou, že přijde recese. Co z toho plyne pro ceny akcií?",
        en: "For a month all the media have said that a recession is coming. What does that mean for share prices?",
      },
      options: [
        {
          text: { cs: "Klesnou v den, kdy recese začne", en: "They will fall on the day it begins" },
          explanation: {
            cs: "Investoři nečekají na úřední potvrzení. Jednají předem.",
            en: "Investors do not wait for official confirmation. They act ahead of it.",
          },
        },
        {
          text: { cs: "Obavy už v cenách nejspíš jsou", en: "They probably reflect the fear already" },
          isCorrect: true,
          explanation: {
            cs: "Dál rozhodne, zda bude skutečnost horší, nebo lepší než očekávání.",
            en: "What matters next is whether things turn out worse or better than expected.",
          },
        },
        {
          text: {
            cs: "Porostou, protože dav se vždy mýlí",
            en: "They will rise, as the crowd is always wrong",
          },
          explanation: {
            cs: "Dělat opak davu je také jen předpověď. Dav má někdy pravdu.",
            en: "Doing the opposite of the crowd is just another forecast. Sometimes the crowd is right.",
          },
        },
      ],
    },
    {
      id: "two-calls",
      kind: "choice",
      prompt: {
        cs: "Odchod z trhu trefíte v šesti případech z deseti a návrat, nezávisle na tom, také. Jak často vyjde obojí?",
        en: "You time your exit well six times in ten and, independently, your return just as often. How often do both come off?",
      },
      options: [
        {
          text: { cs: "Zhruba ve třetině případů", en: "About a third of the time" },
          isCorrect: true,
          explanation: {
            cs: "Šest desetin ze šesti desetin je 36 %, a to ještě před poplatky a daní.",
            en: "Six tenths of six tenths is 36%, and that is before fees and tax.",
          },
        },
        {
          text: { cs: "V šesti případech z deseti", en: "Six times out of every ten" },
          explanation: {
            cs: "To platí pro jedno rozhodnutí. Vy potřebujete dvě po sobě.",
            en: "That holds for one decision. You need two in a row.",
          },
        },
        {
          text: { cs: "Zhruba v polovině případů", en: "About half of the time" },
          explanation: {
            cs: "Šance se násobí, takže klesají rychleji, než by člověk čekal.",
            en: "The chances multiply, so they shrink faster than you would expect.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Jak rozložit nákup", en: "See how to spread a purchase" },
    text: {
      cs: "Leží vám peníze na účtu? Připomeňte si, jak je investovat v pevných termínech.",
      en: "Is your money sitting in cash? See again how to invest it on fixed dates.",
    },
    href: "/learn/lesson/regular-or-lump-sum",
  },
};
