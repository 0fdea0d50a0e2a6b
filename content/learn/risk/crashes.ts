import { FIGURES } from "@/content/learn/figures";
import { MARKET_HISTORY } from "@/content/learn/market-history";
import { listYearEndValues } from "@/content/learn/market-statistics";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, runBacktest, selectYears } from "@/shared/learn/tools";

const investedCzk = 500_000;
const regularSaving = runBacktest(MARKET_HISTORY, { equityPercent: 100, yearlyCzk: 12_000 });

/** The value at the end of 2014 of an investment made in January 2008 that spent `cashYears` in cash. */
function calculateFinalValue(cashYears: number[]): number {
  const investedYears = selectYears(MARKET_HISTORY, 2008, 2014).filter(
    ({ year }) => !cashYears.includes(year),
  );
  return applyReturns(
    investedCzk,
    investedYears.map((year) => year.equityReturnPercent),
  );
}

const holderCzk = calculateFinalValue([]);
const sellerCzk = calculateFinalValue([2009, 2010, 2011, 2012]);

export const crashes: LessonSource = {
  id: "crashes",
  title: { cs: "Krachy a zotavení", en: "Crashes and recoveries" },
  summary: {
    cs: "Prožijte si propad nanečisto, dokud nic nestojí.",
    en: "Rehearse a crash while it costs you nothing.",
  },
  values: {
    investedCzk,
    lumpSumRecoveryYears: listYearEndValues(MARKET_HISTORY, 100, investedCzk).findIndex(
      (valueCzk) => valueCzk > investedCzk,
    ),
    regularRecoveryYears: regularSaving.points.findIndex((point) => point.valueCzk > point.paidInCzk),
  },
  cards: [
    {
      kind: "situation",
      icon: "thunderstorm",
      title: { cs: "Půl třetí ráno", en: "Half past two in the morning" },
      text: {
        cs: "Je říjen 2008 a Michal z Českých Budějovic nemůže spát. V Americe padají banky, ve zprávách se mluví o konci finančního systému a z jeho úspor zmizelo od ledna tolik, kolik odkládal čtyři roky.\n\nKdyž začínal, četl, že poklesy jsou normální, a souhlasil. Na grafu to byly jen malé zuby, za kterými čára vždycky pokračovala nahoru. Teď ale sedí na konci grafu a napravo od něj není nic. Prst má na tlačítku Prodat.",
        en: "It is October 2008 and Michal from České Budějovice cannot sleep. Banks are failing in America, the news talks of the end of the financial system, and since January his savings have lost what took him four years to put by.\n\nWhen he started, he read that falls were normal, and he agreed. On the chart they were little notches, after which the line always carried on upwards. But now he is sitting at the end of the chart with nothing to the right of him. His finger is on the Sell button.",
      },
    },
    {
      kind: "tool",
      toolId: "crash",
      sourceIds: ["marketHistory"],
      title: { cs: "Teď jste na řadě vy", en: "Now it is your turn" },
      text: {
        cs: "Projděte skutečný propad rok po roku. Víte jen to, co lidé věděli tehdy. Rozhodujte se poctivě, jako by šlo o vaše peníze, a na konci uvidíte, kam by vedly ostatní cesty.",
        en: "Go through a real crash one year at a time. You know only what people knew then. Decide honestly, as if the money were yours, and at the end you will see where the other paths led.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Nebylo to poprvé ani naposled", en: "Neither the first nor the last" },
      text: {
        cs: "Poklesu o pětinu a víc se říká [medvědí trh](bear-market). Kdo investuje třicet let, téměř jistě jich zažije několik. Tohle jsou čtyři velké [propady](drawdown) amerických akcií, v dolarech a včetně dividend. U každého je doba od vrcholu do návratu na původní hodnotu.\n\nPříčin bylo vždy víc a o jejich váze se dodnes vedou spory. Svou roli sehrály postupně spekulace na dluh, drahá ropa, internetová bublina a špatné hypotéky. A pokaždé měli lidé přesvědčivé důvody věřit, že tentokrát se trh už nezvedne.",
        en: "A fall of a fifth or more is called a [bear market](bear-market). Invest for thirty years and you will almost certainly meet several. Here are four big [drawdowns](drawdown) of American shares, in dollars and with dividends. Each shows how long it took to get back to the previous peak.\n\nNone had a single cause, and economists still argue over them. Speculation on credit, expensive oil, the internet bubble and bad mortgages each played a part in turn. And each time people had convincing reasons to believe that this time the market would never recover.",
      },
      visual: {
        kind: "bars",
        unit: "percent",
        items: [
          {
            label: {
              cs: "1929: zpět za {@crash1929RecoveryYears} roku",
              en: "1929: back in {@crash1929RecoveryYears} years",
            },
            value: -FIGURES.crash1929FallPercent.value,
          },
          {
            label: {
              cs: "1973: zpět za {@crash1973RecoveryYears} roku",
              en: "1973: back in {@crash1973RecoveryYears} years",
            },
            value: -FIGURES.crash1973FallPercent.value,
          },
          {
            label: {
              cs: "2000: zpět za {@crash2000RecoveryYears} roku",
              en: "2000: back in {@crash2000RecoveryYears} years",
            },
            value: -FIGURES.crash2000FallPercent.value,
          },
          {
            label: {
              cs: "2007: zpět za {@crash2007RecoveryYears} roku",
              en: "2007: back in {@crash2007RecoveryYears} years",
            },
            value: -FIGURES.crash2007FallPercent.value,
          },
        ],
      },
    },
    {
      kind: "idea",
      title: { cs: "Co se v propadu opravdu děje", en: "What really happens in a crash" },
      text: {
        cs: "Vlastníte pořád stejný díl stejných firem. Jen za něj dnes ostatní nabízejí méně. Dokud neprodáte, je to [nerealizovaná ztráta](paper-loss): skutečná, ale ne konečná. To platí pro široký trh, jednotlivá firma se vrátit nemusí.\n\nČekání umí být dlouhé. Čech, který koupil americké akcie začátkem roku 2001, byl v korunách na svém až po {lumpSumRecoveryYears} letech, a to bez započtení inflace. Kdo místo toho přikupoval každý rok, dostal se do plusu po {regularRecoveryYears} letech, protože nakupoval i levně.",
        en: "You still own the same slice of the same companies. Others are simply offering less for it today. Until you sell, it is a [paper loss](paper-loss): real, but not final. That holds for a broad market; a single company may never come back.\n\nThe wait can be long. A Czech who bought American shares at the start of 2001 broke even in koruna only after {lumpSumRecoveryYears} years, and that is before inflation. Someone who bought a little every year instead was ahead after {regularRecoveryYears} years, having bought at the low prices too.",
      },
      keyPoint: {
        cs: "Propad není porucha plánu. Dobrý plán s ním počítá předem.",
        en: "A crash is not the plan going wrong. A good plan expects one.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "mistake",
      title: { cs: "Čekání na klid", en: "Waiting for calm" },
      quote: {
        cs: "Teď to prodám a vrátím se, až se situace uklidní.",
        en: "I’ll sell now and come back when things have settled.",
      },
      text: {
        cs: "Museli byste se trefit dvakrát, při odchodu i při návratu. Trhy se přitom obracejí ve chvíli, kdy jsou zprávy nejhorší. V roce 2009 akcie prudce rostly, zatímco firmy dál propouštěly. Než se situace opravdu uklidní, bývají ceny výš než v den, kdy jste prodali. A nakoupit dráž se vám pak nebude chtít.",
        en: "You would have to be right twice, on the way out and on the way back. Yet markets turn when the news is at its worst. In 2009 shares rose sharply while companies were still laying people off. By the time things have really settled, prices are usually higher than on the day you sold. And then you will not feel like buying back for more.",
      },
    },
    {
      kind: "example",
      title: { cs: "Dva Michalové", en: "Two Michals" },
      text: {
        cs: "Oba měli v lednu 2008 v akciích {investedCzk}. První šel spát a neudělal nic. Druhý na konci roku prodal, čtyři roky čekal s hotovostí na lepší zprávy a v lednu 2013 se vrátil. Takhle na tom byli na konci roku 2014.",
        en: "Both had {investedCzk} in shares in January 2008. The first went back to bed and did nothing. The second sold at the end of the year, sat on cash for four years waiting for better news, and returned in January 2013. Here they are at the end of 2014.",
      },
      rows: [
        { label: { cs: "Ten, který vydržel", en: "The one who held on" }, value: holderCzk },
        { label: { cs: "Ten, který čekal na klid", en: "The one who waited for calm" }, value: sellerCzk },
        { label: { cs: "Cena úlevy", en: "The price of relief" }, value: holderCzk - sellerCzk },
      ],
      conclusion: {
        cs: "Někdy prodej náhodou vyjde, třeba po roce 2001 se padalo dál. Předem ale nepoznáte, ve kterém příběhu jste.",
        en: "Sometimes selling happens to work; after 2001, for instance, prices kept falling. But you cannot tell in advance which story you are in.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "picture",
      title: { cs: "Požární cvičení", en: "A fire drill" },
      text: {
        cs: "Únikový východ se nehledá, až když hoří. Rozhodněte se dnes, co v příštím propadu uděláte, a napište si to. Ve tři ráno pak nebudete nic vymýšlet, jen si přečtete vzkaz od svého klidnějšího já.",
        en: "You do not look for the fire exit once the building is alight. Decide today what you will do in the next crash, and write it down. Then at three in the morning you will not have to think of anything, only read a note from your calmer self.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "savings",
            label: { cs: "Mám z čeho žít?", en: "Can I pay my bills?" },
            detail: { cs: "S rezervou nemusím nic prodávat.", en: "With a reserve, I do not have to sell." },
          },
          {
            icon: "event",
            label: { cs: "Změnil se můj cíl?", en: "Has my goal changed?" },
            detail: { cs: "Pokud ne, nemění se ani plán.", en: "If not, neither has the plan." },
          },
          {
            icon: "autorenew",
            tone: "success",
            label: { cs: "Trvalý příkaz běží dál", en: "The standing order keeps running" },
            detail: { cs: "A aplikaci otevřu zase za měsíc.", en: "And I will look again in a month." },
          },
        ],
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Počítejte s tím, že vaše akcie někdy ztratí polovinu hodnoty.",
          en: "Expect your shares to lose half their value at some point.",
        },
        {
          cs: "Světový trh se zatím pokaždé zotavil, někdy ale až po více než deseti letech.",
          en: "So far the world market has always recovered, though sometimes only after more than ten years.",
        },
        {
          cs: "O tom, co uděláte v propadu, rozhodněte dřív, než přijde.",
          en: "Decide what you will do in a crash before it comes.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "standing-order",
      kind: "choice",
      prompt: {
        cs: "Světový fond spadl o 30 %. Máte práci, rezervu a dvacet let do penze. Co s trvalým příkazem?",
        en: "Your global fund is down 30%. You have a job, a reserve and twenty years to retirement. What about your standing order?",
      },
      options: [
        {
          text: { cs: "Nechat ho běžet beze změny", en: "Leave it running as it is" },
          isCorrect: true,
          explanation: {
            cs: "Váš cíl se nezměnil a za stejné peníze teď kupujete víc.",
            en: "Your goal is unchanged, and the same money now buys more.",
          },
        },
        {
          text: { cs: "Zastavit ho, než trh začne růst", en: "Pause it until the market rises" },
          explanation: {
            cs: "Vynechali byste právě ty nejlevnější nákupy.",
            en: "You would skip exactly the cheapest purchases.",
          },
        },
        {
          text: { cs: "Přidat k němu celou rezervu", en: "Add my whole reserve" },
          explanation: {
            cs: "Trh může padat dál a práce v krizi jistá není.",
            en: "The market may keep falling, and no job is safe in a crisis.",
          },
        },
      ],
    },
    {
      id: "cheaper-units",
      kind: "estimate",
      prompt: {
        cs: "Za 3 000 Kč jste kupovali 30 podílů fondu. Jejich cena klesla o 40 %. Kolik jich za stejnou částku koupíte teď?",
        en: "3,000 CZK used to buy you 30 units of a fund. Their price has fallen by 40%. How many does the same sum buy now?",
      },
      unit: "number",
      min: 15,
      max: 60,
      step: 1,
      answer: 3_000 / applyReturns(100, [-40]),
      tolerance: 3,
      explanation: {
        cs: "Podíl zlevnil ze 100 na 60 Kč. Kdo teprve spoří, tomu nízké ceny pomáhají.",
        en: "A unit has gone from 100 to 60 CZK. Low prices help anyone who is still saving.",
      },
    },
    {
      id: "reason-to-sell",
      kind: "sort",
      prompt: {
        cs: "Trh padá. Co je dobrý důvod přehodnotit plán?",
        en: "The market is falling. Which of these is a good reason to rethink your plan?",
      },
      groups: [
        { cs: "Dobrý důvod", en: "A good reason" },
        { cs: "Jen strach", en: "Only fear" },
      ],
      items: [
        {
          text: {
            cs: "Peníze budu potřebovat o deset let dřív",
            en: "I will need the money ten years sooner",
          },
          groupIndex: 0,
          explanation: { cs: "Změnil se váš horizont.", en: "Your horizon has changed." },
        },
        {
          text: { cs: "Expert v televizi čeká další pád", en: "An expert on television expects worse" },
          groupIndex: 1,
          explanation: {
            cs: "Na jiném kanálu čeká jiný expert růst.",
            en: "On another channel, another expert expects a rise.",
          },
        },
        {
          text: {
            cs: "Jsem bez práce a rezerva dochází",
            en: "I am out of work and my reserve is running low",
          },
          groupIndex: 0,
          explanation: {
            cs: "Prodat potřebnou část je lepší než draze si půjčit.",
            en: "Selling what you need beats an expensive loan.",
          },
        },
        {
          text: { cs: "Všichni kolegové už prodali", en: "All my colleagues have sold" },
          groupIndex: 1,
          explanation: { cs: "O vašem cíli to neříká nic.", en: "That says nothing about your goal." },
        },
      ],
    },
    {
      id: "fallen-share",
      kind: "choice",
      prompt: {
        cs: "Známému spadla jediná akcie o 80 %. Chce ji držet, protože trh se zatím pokaždé zotavil. Co mu řeknete?",
        en: "A friend’s only share is down 80%. He plans to hold it, because the market has always recovered. What do you tell him?",
      },
      options: [
        {
          text: { cs: "Vydrž, stačí růst o 80 %", en: "Hold on; it only needs to gain 80%" },
          explanation: {
            cs: "Z pětiny původní ceny by musela vyrůst na pětinásobek, tedy o 400 %.",
            en: "From a fifth of its old price it would have to grow fivefold, which is 400%.",
          },
        },
        {
          text: { cs: "Pro jednu firmu to neplatí", en: "That is not true of one company" },
          isCorrect: true,
          explanation: {
            cs: "Trh se zotavuje i tím, že padlé firmy nahradí nové. Řada kdysi slavných se nevrátila nikdy.",
            en: "A market recovers partly because new companies replace the fallen. Many famous ones never came back.",
          },
        },
        {
          text: { cs: "Přikup, budeš dřív na nule", en: "Buy more to break even sooner" },
          explanation: {
            cs: "Snížil by si průměrnou cenu, ale na stejnou firmu v potížích by vsadil ještě víc.",
            en: "That lowers his average price, but stakes even more on the same troubled company.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Napsat si pravidlo pro propad", en: "Write your crash rule" },
    text: {
      cs: "Uložte si ho do plánu, dokud máte chladnou hlavu.",
      en: "Put it in your plan while your head is cool.",
    },
    href: "/learn/plan",
  },
};
