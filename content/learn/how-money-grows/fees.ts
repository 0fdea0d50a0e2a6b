import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { calculateFutureValue, projectGrowth } from "@/shared/learn/tools";

const plan = { monthlyCzk: 3_000, annualReturnPercent: 6, years: 30 };
const fee = { lowPercent: 0.5, highPercent: 2 };
const months = 12 * plan.years;
const lowFeeValueCzk = calculateFutureValue({ ...plan, months, annualFeePercent: fee.lowPercent });
const highFeeValueCzk = calculateFutureValue({ ...plan, months, annualFeePercent: fee.highPercent });
const paidInCzk = months * plan.monthlyCzk;

function listValues(annualFeePercent: number): number[] {
  return projectGrowth({ ...plan, annualFeePercent }).map((point) => point.valueCzk);
}

export const fees: LessonSource = {
  id: "fees",
  title: { cs: "Kolik vezmou poplatky", en: "What fees take" },
  summary: {
    cs: "Dvě procenta znějí jako nic. Za třicet let je z nich nové auto.",
    en: "Two per cent sounds like nothing. In thirty years it is a new car.",
  },
  values: {
    ...plan,
    ...fee,
    paidInCzk,
    prepaidFeeCzk: percentOf(paidInCzk, 3),
    lostSharePercent: Math.round(100 - (100 * highFeeValueCzk) / lowFeeValueCzk),
  },
  cards: [
    {
      kind: "mistake",
      title: { cs: "Dvě procenta z čeho?", en: "Two per cent of what?" },
      quote: {
        cs: "Fond si bere dvě procenta? To mi pořád zůstane devadesát osm procent výnosu.",
        en: "The fund charges two per cent? That still leaves me ninety-eight per cent of the gains.",
      },
      text: {
        cs: "Poplatek se nepočítá z výnosu, ale ze všeho, co ve fondu máte, a to každý rok znovu. Když trh vydělá šest procent, dvě procenta jsou **třetina výnosu**. Po tříprocentní inflaci zbudou ze šesti procent jen tři: dvě pro správce a jedno pro vás. A platíte i v letech, kdy fond prodělá.",
        en: "The fee is charged not on your gains but on everything you have in the fund, and again every year. If the market makes six per cent, two per cent is **a third of the return**. After three per cent inflation, only three of the six are left: two for the manager and one for you. And you pay in losing years too.",
      },
    },
    {
      kind: "situation",
      icon: "water-drop",
      title: { cs: "Účet, který nikdy nepřijde", en: "The bill that never arrives" },
      text: {
        cs: "Jirka z Liberce jezdí tankovat přes půl města, protože tam mají benzin o korunu levnější. Kvůli poplatku za vedení účtu změnil banku. Když se ho ale zeptáte, kolik platí za svůj podílový fond, řekne, že nic. Žádná faktura mu přece nikdy nepřišla.\n\nMá v něm půl milionu a ve skutečnosti platí deset tisíc ročně. Fond si je strhává po drobných každý den přímo z hodnoty investice, takže to vypadá jen jako o něco slabší výnos.",
        en: "Jirka from Liberec drives across town to fill up where petrol is a koruna cheaper. He changed banks over an account fee. But ask what he pays for his mutual fund and he will tell you it is free. He has never been sent an invoice.\n\nHe has half a million in it and really pays ten thousand a year. The fund takes it in small change every day, straight from the value of his investment, so it just looks like a slightly weaker return.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Tři místa, kde se platí", en: "Three places where you pay" },
      text: {
        cs: "[Vstupní poplatek](entry-fee) se strhne z vkladu dřív, než začne pracovat. [Průběžné náklady](ongoing-charges) platíte každý rok z celé hodnoty, a proto časem váží nejvíc. Některé fondy si navíc berou [výkonnostní poplatek](performance-fee), tedy díl ze zisku. Na ztrátě se nepodílejí.\n\nVšechny najdete v krátkém [sdělení klíčových informací](kid), které musíte dostat před nákupem. Přičtěte k nim i to, co si účtuje poradce nebo aplikace, přes kterou investujete.",
        en: "An [entry fee](entry-fee) comes off your deposit before it starts to work. [Ongoing charges](ongoing-charges) are taken every year from the whole value, so in time they weigh the most. Some funds also take a [performance fee](performance-fee), a cut of the gains. They take no cut of the losses.\n\nYou will find them all in the short [key information document](kid) that you must be given before you buy. Add whatever is charged by the adviser or app you invest through.",
      },
      keyPoint: {
        cs: "Výnos si nevyberete. Náklady ano.",
        en: "You cannot choose your return. You can choose your costs.",
      },
    },
    {
      kind: "example",
      title: { cs: "Stejný trh, jiný ceník", en: "Same market, different price list" },
      text: {
        cs: "Jirka a jeho sestra investují každý {monthlyCzk} měsíčně po dobu {years} let. Trh oběma vynese {annualReturnPercent} ročně. Ona platí celkem {lowPercent}, on {highPercent}.",
        en: "Jirka and his sister each invest {monthlyCzk} a month for {years} years. The market gives both {annualReturnPercent} a year. She pays {lowPercent} in all, and he pays {highPercent}.",
      },
      rows: [
        { label: { cs: "Sestra bude mít", en: "His sister ends with" }, value: lowFeeValueCzk },
        { label: { cs: "Jirka bude mít", en: "Jirka ends with" }, value: highFeeValueCzk },
        {
          label: { cs: "Dražší fond ho stál", en: "The higher fee cost him" },
          value: lowFeeValueCzk - highFeeValueCzk,
        },
      ],
      conclusion: {
        cs: "Jirka vložil stejně, riskoval stejně a má o {lostSharePercent} méně. Tolik by na benzinu neušetřil za několik životů.",
        en: "Jirka paid in the same, took the same risk and has {lostSharePercent} less. He would not save that on petrol in several lifetimes.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Složené úročení pozpátku", en: "Compounding in reverse" },
      text: {
        cs: "Prvních deset let rozdíl skoro nevidíte, a proto ho málokdo řeší. Každá koruna zaplacená na poplatku ale zároveň přestane vydělávat. Přicházíte tedy o ni i o všechno, co by do konce stihla přinést.",
        en: "For the first ten years you can hardly see the difference, which is why few people bother about it. But each koruna paid in fees also stops earning. You lose both that koruna and all it would have brought in by the end.",
      },
      visual: {
        kind: "line",
        unit: "czk",
        firstYear: 0,
        caption: {
          cs: "Stejné vklady, stejný výnos trhu",
          en: "The same deposits and the same market return",
        },
        series: [
          {
            label: { cs: "Náklady {lowPercent}", en: "Costs of {lowPercent}" },
            values: listValues(fee.lowPercent),
          },
          {
            label: { cs: "Náklady {highPercent}", en: "Costs of {highPercent}" },
            values: listValues(fee.highPercent),
          },
        ],
      },
    },
    {
      kind: "guess",
      title: { cs: "Poplatek předem", en: "The fee paid up front" },
      text: {
        cs: "Poradce Jirkovi nabídne smlouvu s cílovou částkou {paidInCzk} a „zvýhodněným“ vstupním poplatkem 3 % placeným předem. Jirka po dvou letech a vložených 72 000 Kč skončí. Kolik ho vstup stál?",
        en: "An adviser offers Jirka a contract with a target sum of {paidInCzk} and a “discounted” entry fee of 3%, paid up front. Jirka stops after two years, having paid in 72,000 CZK. What did the entry cost him?",
      },
      options: [
        {
          text: { cs: "2 160 Kč", en: "2,160 CZK" },
          explanation: {
            cs: "Tolik by zaplatil, kdyby se poplatek strhával průběžně z každého vkladu.",
            en: "That is what he would pay if the fee came off each deposit as he went.",
          },
        },
        {
          text: { cs: "{prepaidFeeCzk}", en: "{prepaidFeeCzk}" },
          isCorrect: true,
          explanation: {
            cs: "Předplacený poplatek se počítá z celé cílové částky a obvykle se nevrací. Spolkl skoro polovinu vkladů.",
            en: "A prepaid fee is charged on the whole target sum and is usually not refunded. It swallowed almost half of his deposits.",
          },
        },
        {
          text: { cs: "Nic, vrátí se", en: "It is refunded" },
          explanation: {
            cs: "Na to nespoléhejte. Z poplatku se platí provize prodejci.",
            en: "Do not count on it. The fee pays the seller’s commission.",
          },
        },
      ],
    },
    {
      kind: "tool",
      toolId: "fees",
      title: { cs: "Váš vlastní účet", en: "Your own bill" },
      text: {
        cs: "Dosaďte poplatek fondu, který máte nebo který vám nabízejí. Pak ho snižte o jediný procentní bod.\n\nPlatit za službu není chyba. Poradce, který vás v krizi udrží od prodeje, si svou odměnu zaslouží. Jen máte vědět, kolik vás ta služba stojí v korunách, a říct si, jestli byste mu stejnou částku poslali i složenkou.",
        en: "Put in the fee of a fund you own or have been offered. Then lower it by a single percentage point.\n\nPaying for a service is no mistake. An adviser who stops you selling in a crisis has earned their keep. You should just know the price in koruna, and ask whether you would pay the same sum if it came as a bill.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Roční poplatek se platí z celé hodnoty, v dobrých i špatných letech.",
          en: "A yearly fee is charged on the whole value, in good years and bad.",
        },
        {
          cs: "Chtějte znát celkové náklady v korunách, včetně poradce a platformy.",
          en: "Ask for the total cost in koruna, including the adviser and the platform.",
        },
        {
          cs: "Než drahý fond opustíte, ověřte si výstupní poplatek a daň. Nové vklady můžete jinam posílat hned.",
          en: "Before leaving an expensive fund, check the exit fee and the tax. New deposits can go elsewhere straight away.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "fee-in-a-flat-year",
      kind: "estimate",
      prompt: {
        cs: "Ve fondu máte 800 000 Kč, průběžné náklady jsou 1,8 % a trh letos nevydělal nic. Kolik zhruba zaplatíte?",
        en: "You have 800,000 CZK in a fund with ongoing charges of 1.8%, and the market made nothing this year. Roughly what do you pay?",
      },
      unit: "czk",
      min: 0,
      max: 20_000,
      step: 200,
      answer: percentOf(800_000, 1.8),
      tolerance: 1_500,
      explanation: {
        cs: "Poplatek se počítá z hodnoty investice. Na výnosu nezáleží.",
        en: "The fee is charged on the value of the investment, whatever the return.",
      },
    },
    {
      id: "entry-or-ongoing",
      kind: "choice",
      prompt: {
        cs: "Investujete jednorázově na 20 let. Tři fondy drží totéž. Který vyjde nejlevněji?",
        en: "You are investing a lump sum for 20 years. Three funds hold the same things. Which works out cheapest?",
      },
      options: [
        {
          text: { cs: "Vstup 0 %, ročně 1,5 %", en: "0% to enter, 1.5% a year" },
          explanation: {
            cs: "Vstup zdarma láká, ale roční poplatek vezme za dvacet let asi čtvrtinu.",
            en: "Free entry is tempting, but the yearly fee takes about a quarter over twenty years.",
          },
        },
        {
          text: { cs: "Vstup 1 %, ročně 1,0 %", en: "1% to enter, 1.0% a year" },
          explanation: {
            cs: "Dohromady přijdete skoro o pětinu.",
            en: "Altogether you lose almost a fifth.",
          },
        },
        {
          text: { cs: "Vstup 2 %, ročně 0,3 %", en: "2% to enter, 0.3% a year" },
          isCorrect: true,
          explanation: {
            cs: "Celkem necelých osm procent. Vstup platíte jednou, správu dvacetkrát.",
            en: "Just under eight per cent in all. You pay to enter once, and to stay twenty times.",
          },
        },
      ],
    },
    {
      id: "losing-year",
      kind: "sort",
      prompt: {
        cs: "Celý rok posíláte peníze do fondu a ten skončí ve ztrátě. Které z jeho poplatků zaplatíte?",
        en: "You pay into a fund all year and it ends with a loss. Which of its fees do you pay?",
      },
      groups: [
        { cs: "Zaplatím", en: "I pay it" },
        { cs: "Nezaplatím", en: "I do not" },
      ],
      items: [
        {
          text: { cs: "Průběžné náklady", en: "Ongoing charges" },
          groupIndex: 0,
          explanation: {
            cs: "Běží pořád a ztrátu ještě prohloubí.",
            en: "They never stop, and they deepen the loss.",
          },
        },
        {
          text: { cs: "Podíl ze zisku fondu", en: "A cut of the fund’s gains" },
          groupIndex: 1,
          explanation: { cs: "Bez zisku není z čeho.", en: "With no gain there is nothing to cut." },
        },
        {
          text: { cs: "Vstupní poplatek z nových vkladů", en: "The entry fee on new deposits" },
          groupIndex: 0,
          explanation: { cs: "Strhává se hned při nákupu.", en: "It comes off as you buy." },
        },
        {
          text: { cs: "Výstupní poplatek", en: "The exit fee" },
          groupIndex: 1,
          explanation: { cs: "Platí se až při prodeji.", en: "It is due only when you sell." },
        },
      ],
    },
    {
      id: "fee-layers",
      kind: "choice",
      prompt: {
        cs: "Aplikace si účtuje 1 % ročně a nakupuje vám ETF s náklady 0,2 % ročně. Kolik platíte celkem?",
        en: "An app charges 1% a year and buys you ETFs that cost 0.2% a year. What do you pay in all?",
      },
      options: [
        {
          text: { cs: "1,2 % ročně", en: "1.2% a year" },
          isCorrect: true,
          explanation: {
            cs: "Každá vrstva si bere své a náklady se sčítají.",
            en: "Each layer takes its own, and the costs add up.",
          },
        },
        {
          text: { cs: "1,0 % ročně", en: "1.0% a year" },
          explanation: {
            cs: "Náklady ETF se strhávají uvnitř fondu, navíc k poplatku aplikace.",
            en: "The ETF’s costs come off inside the fund, on top of the app’s fee.",
          },
        },
        {
          text: { cs: "0,2 % ročně", en: "0.2% a year" },
          explanation: { cs: "To je jen cena samotného fondu.", en: "That is the price of the fund alone." },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Nechat si zkontrolovat smlouvu", en: "Have a contract checked" },
    text: {
      cs: "Máte fond nebo penzijní spoření? Uložte si smlouvu a najděte v ní poplatky.",
      en: "Have a fund or pension savings? Store the contract and find its fees.",
    },
    href: "/contracts",
  },
};
