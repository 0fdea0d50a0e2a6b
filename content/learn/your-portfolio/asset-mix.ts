import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, runBacktest, selectYears, summarizeMix } from "@/shared/learn/tools";

function getGrowthPath(equityPercent: number): number[] {
  return runBacktest(MARKET_HISTORY, { equityPercent, initialCzk: 100_000 }).points.map(
    ({ valueCzk }) => valueCzk,
  );
}

const equityAfterCrashCzk = applyReturns(240_000, [-50]);
const year2022 = selectYears(MARKET_HISTORY, 2022, 2022);

export const assetMix: LessonSource = {
  id: "asset-mix",
  title: { cs: "Kolik akcií, kolik dluhopisů", en: "The mix of shares and bonds" },
  summary: {
    cs: "Jedno číslo, na kterém záleží víc než na výběru fondu.",
    en: "One number that matters more than your choice of fund.",
  },
  values: {
    equityFallPercent: Math.round(summarizeMix(MARKET_HISTORY, 100).maxDrawdownPercent),
    mixFallPercent: Math.round(summarizeMix(MARKET_HISTORY, 60).maxDrawdownPercent),
    equityFall2022Percent: summarizeMix(year2022, 100).maxDrawdownPercent,
    bondFall2022Percent: summarizeMix(year2022, 0).maxDrawdownPercent,
  },
  cards: [
    {
      kind: "situation",
      icon: "table-chart",
      title: { cs: "Tři večery nad tabulkou", en: "Three evenings with a spreadsheet" },
      text: {
        cs: "Libor z Tábora chce investovat 400 000 Kč. Už třetí večer porovnává čtrnáct akciových fondů a nemůže se rozhodnout mezi dvěma, které se loni lišily o půl procenta.\n\nJeho žena Iva se mu podívá přes rameno a zeptá se: „A o kolik z toho můžeme přijít?“ Takový sloupec v tabulce není. Libor totiž vybírá značku dřív, než se rozhodl, co vlastně kupuje.",
        en: "Libor from Tábor has 400,000 CZK to invest. For the third evening running he is comparing fourteen share funds, torn between two whose results last year differed by half a per cent.\n\nHis wife Iva looks over his shoulder and asks, “How much of it could we lose?” The spreadsheet has no such column. Libor is choosing a brand before he has decided what he is buying.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Motor a tlumiče", en: "Engine and shock absorbers" },
      text: {
        cs: "Akcie a dluhopisy jsou dvě různé [třídy aktiv](asset-class) a každá má jinou práci. Poměru mezi nimi se říká [alokace](asset-allocation). Zápis 60/40 znamená šedesát procent v akciích a čtyřicet v dluhopisech.\n\nDva široké akciové fondy spadnou v krizi skoro stejně. Zato mezi pětinou a čtyřmi pětinami peněz v akciích je rozdíl, který poznáte na vlastním spánku. Poměr proto volte podle svého [horizontu](time-horizon) a podle ztráty, kterou unesete. Složité to být nemusí: celé portfolio mohou tvořit dva levné fondy, jeden se světovými akciemi a druhý s korunovými státními dluhopisy.",
        en: "Shares and bonds are two different [asset classes](asset-class), each with its own job. The split between them is your [asset allocation](asset-allocation). The shorthand 60/40 means sixty per cent in shares and forty in bonds.\n\nTwo broad share funds will fall by much the same amount in a crisis. But the gap between holding one fifth and four fifths in shares is one you will notice at night. So choose the split from your [time horizon](time-horizon) and the loss you can take. It need not be complicated: two cheap funds can make a whole portfolio, one of world shares and one of koruna government bonds.",
      },
      visual: {
        kind: "comparison",
        items: [
          {
            label: { cs: "Akcie", en: "Shares" },
            icon: "rocket-launch",
            tone: "primary",
            points: [
              { cs: "Mají táhnout dlouhodobý růst", en: "There to drive long-term growth" },
              { cs: "Umějí spadnout o víc než polovinu", en: "Can fall by more than half" },
            ],
          },
          {
            label: { cs: "Kvalitní dluhopisy", en: "High-quality bonds" },
            icon: "shield",
            tone: "success",
            points: [
              { cs: "Mají tlumit otřesy", en: "There to absorb shocks" },
              { cs: "Škodí jim inflace a růst sazeb", en: "Hurt by inflation and rising rates" },
            ],
          },
        ],
      },
      keyPoint: {
        cs: "Nejdřív poměr, teprve potom konkrétní fondy.",
        en: "Settle the mix first and the funds second.",
      },
    },
    {
      kind: "example",
      title: { cs: "Odpověď pro Ivu", en: "An answer for Iva" },
      text: {
        cs: "Stačí hrubý odhad: představte si, že akcie spadnou na polovinu a dluhopisy zůstanou stát. Takto by dopadlo Liborových 400 000 Kč v poměru 60/40.",
        en: "The back of an envelope will do: imagine that shares halve while bonds stand still. Here is Libor’s 400,000 CZK in a 60/40 mix.",
      },
      rows: [
        {
          label: { cs: "Akcie po pádu z 240 000 Kč", en: "Shares, down from 240,000 CZK" },
          value: equityAfterCrashCzk,
        },
        { label: { cs: "Dluhopisy beze změny", en: "Bonds, unchanged" }, value: 160_000 },
        { label: { cs: "Zůstane na účtu", en: "Left in the account" }, value: equityAfterCrashCzk + 160_000 },
      ],
      conclusion: {
        cs: "Celek klesl o 30 %. Je to pravidlo z lekce o únosném riziku, jen v procentech: **snesitelná ztráta krát dvě** dává hrubý strop pro podíl akcií. Záruka to ovšem není.",
        en: "The whole has fallen by 30%. This is the rule from the lesson on bearable risk, now in percentages: **twice the loss you can take** is a rough ceiling for shares. It is no guarantee.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Druhý strop určuje kalendář", en: "The calendar sets a second ceiling" },
      text: {
        cs: "Libor s Ivou se shodnou, že pokles o 30 % by vydrželi. Pak ale vyjde najevo, že za ty peníze chtějí za pět let přistavět patro.\n\nV kurzu používáme jednoduchou pomůcku: do tří let žádné akcie a za každý další rok nejvýše desetina peněz navíc. Kolik akcií si tedy mohou dovolit?",
        en: "Libor and Iva agree that they could sit through a fall of 30%. Then it emerges that they want the money for a loft conversion in five years.\n\nThis course uses a simple rule of thumb: no shares up to three years, then at most another tenth of the money for each further year. So how much can they hold in shares?",
      },
      options: [
        {
          text: { cs: "Nejvýše 60 %", en: "60% at most" },
          explanation: {
            cs: "Tolik by snesly jejich nervy, ale termín ne. Po velkém propadu by pět let na zotavení stačit nemuselo.",
            en: "Their nerves could take that, but their deadline could not. Five years may be too short to recover from a big fall.",
          },
        },
        {
          text: { cs: "Nejvýše 40 %", en: "40% at most" },
          explanation: {
            cs: "Stropy se neprůměrují. Pevné nervy jim čas navíc nekoupí.",
            en: "Ceilings cannot be averaged. Strong nerves will not buy them more time.",
          },
        },
        {
          text: { cs: "Nejvýše 20 %", en: "20% at most" },
          isCorrect: true,
          explanation: {
            cs: "Ze dvou stropů platí vždy ten nižší. Na důchod přitom mohou mít úplně jiný poměr, protože každý cíl má svůj vlastní.",
            en: "The lower of the two ceilings always applies. Their retirement money can have quite a different mix, because every goal gets its own.",
          },
        },
      ],
    },
    {
      kind: "picture",
      title: { cs: "Tři cesty stejnými roky", en: "Three routes through the same years" },
      text: {
        cs: "Kdo měl od roku 2001 všechno v amerických akciích, zažil v korunách [propad](drawdown) o {equityFallPercent}. Směs 60/40 klesla nejvýše o {mixFallPercent} a skončila jen o kousek níž.\n\nNeberte to jako recept. Období začíná dvěma krizemi a mimořádně dobrými roky dluhopisů. Při startu v roce 2009 by samotné akcie vyhrály s velkým náskokem.",
        en: "Someone who held only American shares from 2001 went through a [drawdown](drawdown) of {equityFallPercent} in koruna. A 60/40 mix fell by {mixFallPercent} at most, and finished only a little lower.\n\nDo not take that as a recipe. The period opens with two crises and unusually good years for bonds. Starting in 2009, shares alone would have won by a mile.",
      },
      visual: {
        kind: "line",
        unit: "czk",
        caption: { cs: "Vývoj 100 000 Kč ke konci roku", en: "100,000 CZK at each year end" },
        firstYear: 2000,
        series: [
          { label: { cs: "Jen akcie", en: "Shares only" }, values: getGrowthPath(100) },
          { label: { cs: "Směs 60/40", en: "60/40 mix" }, values: getGrowthPath(60) },
          { label: { cs: "Jen dluhopisy", en: "Bonds only" }, values: getGrowthPath(0), isDashed: true },
        ],
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "tool",
      toolId: "time-machine",
      sourceIds: ["marketHistory"],
      title: { cs: "Stroj času", en: "The time machine" },
      text: {
        cs: "Vyberte si poměr a vyrazte do roku 2001. Pak zkuste roky 2009 a 2022. Sledujte i hodnotu po inflaci a nejhlubší propad: vydrželi byste ho?",
        en: "Pick a mix and set off for 2001. Then try 2009 and 2022. Watch the value after inflation and the worst fall as well: would you have sat through it?",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Tlumič není pojistka", en: "A cushion is not insurance" },
      quote: {
        cs: "Když klesnou akcie, dluhopisy mě vždycky podrží.",
        en: "When shares fall, my bonds will always hold me up.",
      },
      text: {
        cs: "Často ano, vždycky ne. V roce 2022 vyskočila inflace i úrokové sazby. Akcie tehdy ztratily {equityFall2022Percent} a dlouhé české státní dluhopisy {bondFall2022Percent}. Ani opatrná směs proto nenahradí [rezervu](reserve) na spořicím účtu. A dluhopis jedné malé firmy s vysokým úrokem netlumí vůbec nic.",
        en: "Often, but not always. In 2022 inflation and interest rates both jumped. Shares lost {equityFall2022Percent} and long Czech government bonds lost {bondFall2022Percent}. Even a cautious mix is no substitute for a [reserve](reserve) in a savings account. And a high-interest bond from one small company cushions nothing at all.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "O výkyvech portfolia rozhoduje hlavně podíl akcií.",
          en: "How much a portfolio swings depends mainly on how much is in shares.",
        },
        {
          cs: "Než si poměr vyberete, přepočtěte pád akcií na polovinu na své koruny.",
          en: "Before you pick a mix, work out what a halving of shares would cost you in koruna.",
        },
        {
          cs: "Dobrá směs je ta, u které vydržíte. S blížícím se cílem akcií ubírejte.",
          en: "A good mix is one you will stick with. Cut back on shares as your goal nears.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "mix-loss",
      kind: "estimate",
      prompt: {
        cs: "Máte 500 000 Kč, z toho 70 % v akciích. Akcie klesnou o 40 % a dluhopisy stojí. O kolik přijdete?",
        en: "You have 500,000 CZK, 70% of it in shares. Shares fall by 40% and bonds stand still. How much do you lose?",
      },
      unit: "czk",
      min: 0,
      max: 400_000,
      step: 10_000,
      answer: 350_000 - applyReturns(350_000, [-40]),
      tolerance: 20_000,
      explanation: {
        cs: "Klesá jen akciová část, tedy 350 000 Kč. Dvě pětiny z ní jsou 28 % celého portfolia.",
        en: "Only the 350,000 CZK in shares falls. Two fifths of that is 28% of the whole portfolio.",
      },
    },
    {
      id: "equity-ceiling",
      kind: "choice",
      prompt: {
        cs: "Alena snese pokles nejvýše o pětinu. Kolik nejvýš smí mít v akciích, když mohou spadnout na polovinu a zbytek se nepohne?",
        en: "Alena can take a fall of one fifth at most. What is the most that she can hold in shares, if they may halve while the rest stands still?",
      },
      options: [
        {
          text: { cs: "Asi 20 % portfolia", en: "About 20% of the portfolio" },
          explanation: {
            cs: "Pád akcií na polovinu by ji stál jen desetinu. Smí být opatrnější, ale strop to není.",
            en: "A halving would cost her only a tenth. She may be this cautious, but it is not the ceiling.",
          },
        },
        {
          text: { cs: "Asi 40 % portfolia", en: "About 40% of the portfolio" },
          isCorrect: true,
          explanation: {
            cs: "Polovina ze 40 % je právě pětina celku.",
            en: "Half of 40% is exactly one fifth of the whole.",
          },
        },
        {
          text: { cs: "Asi 80 % portfolia", en: "About 80% of the portfolio" },
          explanation: {
            cs: "Přišla by o 40 %, tedy o dvojnásobek toho, co snese.",
            en: "She would lose 40%, twice what she can take.",
          },
        },
      ],
    },
    {
      id: "goals-by-equity",
      kind: "order",
      prompt: {
        cs: "Seřaďte cíle podle toho, kolik akcií snesou, od nejmenšího podílu.",
        en: "Order these goals by how much they can hold in shares, least first.",
      },
      items: [
        {
          text: { cs: "Nová střecha příští léto", en: "A new roof next summer" },
          explanation: {
            cs: "Na zotavení není čas. Tyto peníze patří na účet.",
            en: "There is no time to recover. This money belongs in the bank.",
          },
        },
        {
          text: { cs: "Vysoká škola desetileté dcery", en: "University for a ten-year-old" },
          explanation: {
            cs: "Devět let dovolí směs, ale termín se posunout nedá.",
            en: "Nine years allow a mix, but the date cannot move.",
          },
        },
        {
          text: { cs: "Důchod třicátníka", en: "Retirement for a thirty-year-old" },
          explanation: {
            cs: "Desítky let dávají prostor přečkat několik krizí.",
            en: "Decades leave room to sit out several crises.",
          },
        },
      ],
    },
    {
      id: "reduce-swings",
      kind: "choice",
      prompt: {
        cs: "Máte vše v jednom světovém akciovém fondu a výkyvy vás děsí. Co je zmenší nejvíc?",
        en: "Everything you have is in one world share fund, and the swings scare you. What reduces them most?",
      },
      options: [
        {
          text: { cs: "Část dát do státních dluhopisů", en: "Move part into government bonds" },
          isCorrect: true,
          explanation: {
            cs: "Jen tím snížíte podíl akcií, na kterém výkyvy závisejí.",
            en: "Only this lowers the part in shares, which is what drives the swings.",
          },
        },
        {
          text: { cs: "Rozdělit to do tří světových fondů", en: "Split it among three world share funds" },
          explanation: {
            cs: "Drží téměř stejné firmy, a tak spadnou společně.",
            en: "They hold nearly the same companies, so they fall together.",
          },
        },
        {
          text: { cs: "Přejít do loni nejlepšího fondu", en: "Switch to last year’s best fund" },
          explanation: {
            cs: "Loňský vítěz často vyhrál právě díky většímu riziku.",
            en: "Last year’s winner often won by taking more risk.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zjistit, jaký poměr mi sedí", en: "See which mix suits you" },
    text: {
      cs: "Dotazník projde váš horizont i vztah ke ztrátě. K ničemu vás nezavazuje.",
      en: "The questionnaire looks at your horizon and how you take losses. It commits you to nothing.",
    },
    href: "/invest/questionnaire",
  },
};
