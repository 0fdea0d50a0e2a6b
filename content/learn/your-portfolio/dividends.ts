import { FIGURES } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { compareDividendUse } from "@/shared/learn/tools";

const dividendTaxPercent = FIGURES.withholdingTaxPercent.value;
const netDividendCzk = 5_000 - percentOf(5_000, dividendTaxPercent);
const outcome = compareDividendUse({
  initialCzk: 100_000,
  priceGrowthPercent: 4,
  dividendYieldPercent: 3,
  dividendTaxPercent,
  years: 30,
});

export const dividends: LessonSource = {
  id: "dividends",
  title: { cs: "Dividendy a co s nimi", en: "Dividends and reinvesting" },
  summary: {
    cs: "Proč dividenda není dárek a kdy ji nechat pracovat.",
    en: "Why a dividend is no gift, and when to put it back to work.",
  },
  values: { paidOutCzk: outcome.paidOutCzk },
  cards: [
    {
      kind: "situation",
      icon: "outdoor-grill",
      title: { cs: "Pět procent za jednu noc", en: "Five per cent overnight" },
      text: {
        cs: "Strýc Mirek má u grilu každé léto stejné téma. Jeho akcie mu zase poslaly [dividendu](dividend) a on za ni jede do Chorvatska. „Akcie mám pořád a dovolenou zadarmo,“ říká.\n\nSynovce Vojtu napadne vylepšení. Koupí akcie poslední den, kdy na dividendu vzniká nárok, hned nato je prodá a peníze si nechá. Žádná práce, žádné čekání. Diví se jen tomu, že to nedělají všichni.",
        en: "Every summer Uncle Mirek brings the same story to the barbecue. His shares have paid their [dividend](dividend) again, and it is taking him to Croatia. “I still have the shares, and the holiday is free,” he says.\n\nHis nephew Vojta thinks of an improvement. He will buy on the last day that qualifies for the dividend, sell straight afterwards and keep the cash. No work and no waiting. He only wonders why everybody is not doing it.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Ráno poté", en: "The morning after" },
      text: {
        cs: "Akcie stojí 1 000 Kč a firma vyplatí 50 Kč na kus. Za kolik se bude obchodovat první den bez nároku na dividendu, když se nic jiného nestane?",
        en: "A share costs 1,000 CZK and the company is paying out 50 CZK on each. If nothing else happens, what will it trade at on the first day without the dividend?",
      },
      options: [
        {
          text: { cs: "Asi za 950 Kč", en: "About 950 CZK" },
          isCorrect: true,
          explanation: {
            cs: "Z firmy odejde padesát korun na akcii, a o tolik má menší hodnotu.",
            en: "Fifty koruna a share leaves the company, so it is worth that much less.",
          },
        },
        {
          text: { cs: "Dál za 1 000 Kč", en: "Still 1,000 CZK" },
          explanation: {
            cs: "Nový kupec už dividendu nedostane, a tak stejnou cenu nezaplatí.",
            en: "A new buyer no longer gets the dividend, and will not pay the same price.",
          },
        },
        {
          text: { cs: "Asi za 1 050 Kč", en: "About 1,050 CZK" },
          explanation: {
            cs: "O výplatě se vědělo předem a firmě peníze ubývají.",
            en: "The payout was known in advance, and the company is losing cash.",
          },
        },
      ],
    },
    {
      kind: "example",
      title: { cs: "Z kapsy do kapsy", en: "From one pocket to the other" },
      text: {
        cs: "Vojta koupí sto akcií za 100 000 Kč. Z české dividendy mu firma rovnou strhne [srážkovou daň](withholding-tax) {@withholdingTaxPercent}. Co má potom?",
        en: "Vojta buys a hundred shares for 100,000 CZK. A Czech dividend arrives with {@withholdingTaxPercent} [withholding tax](withholding-tax) already taken off. What does he have afterwards?",
      },
      rows: [
        { label: { cs: "Sto akcií po 950 Kč", en: "A hundred shares at 950 CZK" }, value: 95_000 },
        { label: { cs: "Dividenda po dani", en: "The dividend after tax" }, value: netDividendCzk },
        { label: { cs: "Dohromady", en: "Together" }, value: 95_000 + netDividendCzk },
      ],
      conclusion: {
        cs: "Na triku prodělal přesně daň. Dividenda jen přesouvá část vašeho majetku z firmy na váš účet. Hodnotu vytvářejí zisky firmy, ne jejich výplata.",
        en: "The trick has cost him exactly the tax. A dividend only moves part of what you own from the company to your account. Value comes from earning profits, not from paying them out.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Počítá se součet", en: "It is the sum that counts" },
      text: {
        cs: "Změna ceny a dividendy dávají dohromady [celkový výnos](total-return). Jen podle něj má smysl investice srovnávat.\n\nU fondů si můžete vybrat, co se s dividendami stane. [Distribuční fond](distributing-fund) vám je posílá. [Akumulační fond](accumulating-fund) je investuje uvnitř, takže vám nic nechodí a roste cena podílu. V názvu ho obvykle poznáte podle zkratky Acc.\n\nVyplacené zahraniční dividendy patří do daňového přiznání, i když za ně hned znovu nakoupíte. Zaměstnanec ale přiznání zpravidla podávat nemusí, dokud jeho zdanitelné vedlejší příjmy nepřesáhnou {@filingThresholdCzk} za rok.",
        en: "The change in price and the dividends together make up the [total return](total-return). It is the only fair basis for comparing investments.\n\nWith funds you can choose what happens to the dividends. A [distributing fund](distributing-fund) sends them to you. An [accumulating fund](accumulating-fund) invests them internally, so nothing arrives and the unit price grows instead. Its name usually includes “Acc”.\n\nForeign dividends paid to you belong in your tax return, even if you reinvest them at once. An employee usually need not file a return, though, until their taxable side income passes {@filingThresholdCzk} a year.",
      },
      keyPoint: {
        cs: "Dokud z investic nežijete, bývá akumulační fond jednodušší.",
        en: "Until you live off your investments, an accumulating fund is usually simpler.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Cena třiceti dovolených", en: "The price of thirty holidays" },
      text: {
        cs: "Vezměme 100 000 Kč, růst ceny o 4 % ročně a tříprocentní dividendu. Kdo ji třicet let utrácí, užije si po zdanění celkem {paidOutCzk}. Kdo za ni přikupuje, dostává příště dividendu i z nových akcií.\n\nStrýc nedělá nic špatného, peníze jsou k užívání. Jen ta dovolená není zadarmo.",
        en: "Take 100,000 CZK, price growth of 4% a year and a dividend of 3%. Spend it for thirty years and you enjoy {paidOutCzk} in all, after tax. Reinvest it, and next year’s dividend comes from the new shares too.\n\nMirek is doing nothing wrong; money is there to be used. The holiday just is not free.",
      },
      visual: {
        kind: "bars",
        unit: "czk",
        items: [
          {
            label: { cs: "Akcie, když dividendy utratíte", en: "Shares, with dividends spent" },
            value: outcome.sharesOnlyCzk,
            tone: "muted",
          },
          {
            label: { cs: "Totéž i s vybranými penězi", en: "The same plus the cash taken" },
            value: outcome.sharesOnlyCzk + outcome.paidOutCzk,
          },
          {
            label: { cs: "Akcie s reinvestováním", en: "Shares, with dividends reinvested" },
            value: outcome.reinvestedCzk,
            tone: "success",
          },
        ],
      },
      sourceIds: ["withholdingTax"],
    },
    {
      kind: "tool",
      toolId: "dividends",
      sourceIds: ["withholdingTax"],
      title: { cs: "Utratit, nebo vrátit do hry?", en: "Spend it or put it back?" },
      text: {
        cs: "Zkuste nejdřív pět let a potom třicet. Rozdíl je dlouho nenápadný a většina ho vznikne až ke konci.",
        en: "Try five years, then thirty. The gap stays small for a long time, and most of it opens near the end.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Lákavých dvanáct procent", en: "A tempting twelve per cent" },
      quote: {
        cs: "Vyberu akcie s nejvyšší dividendou a mám lepší spořicí účet.",
        en: "I’ll pick the highest dividends and have a better savings account.",
      },
      text: {
        cs: "[Dividendový výnos](dividend-yield) je minulá dividenda dělená dnešní cenou. Když cena spadne na polovinu, protože má firma potíže, výnos se na papíře zdvojnásobí. Příští dividendu přitom nikdo neslíbil: firma ji může snížit nebo úplně zrušit.",
        en: "The [dividend yield](dividend-yield) is the last dividend divided by today’s price. When the price halves because the company is in trouble, the yield doubles on paper. And nobody has promised the next dividend: the company can cut it or scrap it.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Renta i bez dividend", en: "An income without dividends" },
      text: {
        cs: "A co až budete chtít z investic žít? Nemusíte kvůli tomu přestupovat k dividendovým akciím. Stačí jednou za čas prodat pár podílů. Kusů vám sice ubude, ale každý zbylý v sobě nese dividendy, které fond nevyplatil.\n\nČástku i termín si navíc určujete sami a prodej po splnění [časového testu](time-test) je od daně osvobozený. Ani jedna cesta ovšem není bezedná. Kdo dlouho vybírá víc, než portfolio vydělá, ten ho postupně spotřebuje.",
        en: "What about when you want to live off your investments? You need not switch to dividend shares for that. Just sell a few units now and then. You will own fewer, but each one that remains carries the dividends that the fund did not pay out.\n\nYou also choose the amount and the date yourself, and a sale that passes the [time test](time-test) is free of tax. Neither route is bottomless, though. Take out more than the portfolio earns for long enough and you will use it up.",
      },
      keyPoint: {
        cs: "Záleží na hodnotě portfolia, ne na počtu kusů.",
        en: "What counts is the portfolio’s value, not the number of units.",
      },
      sourceIds: ["taxExemptions"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "O vyplacenou dividendu klesne hodnota akcie.",
          en: "A share loses the value of the dividend that it pays.",
        },
        {
          cs: "Srovnávejte celkový výnos, ne výši dividendy.",
          en: "Compare total returns, not the size of the dividend.",
        },
        {
          cs: "Další výnosy vám dividendy přinesou, jen když je znovu investujete.",
          en: "Dividends compound only if you reinvest them.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "total-return",
      kind: "order",
      prompt: {
        cs: "Seřaďte akcie od té, která za rok vydělala nejvíc. Daně nepočítejte.",
        en: "Order these shares by what they earned over the year, most first. Ignore tax.",
      },
      items: [
        {
          text: { cs: "Bez dividendy, cena +7 %", en: "No dividend, price +7%" },
          explanation: {
            cs: "Celkem 7 %, přestože na účet nic nepřišlo.",
            en: "7% in total, though no cash arrived.",
          },
        },
        {
          text: { cs: "Dividenda 3 %, cena +2 %", en: "Dividend 3%, price +2%" },
          explanation: { cs: "Obě části dají dohromady 5 %.", en: "The two parts add up to 5%." },
        },
        {
          text: { cs: "Dividenda 9 %, cena −8 %", en: "Dividend 9%, price −8%" },
          explanation: {
            cs: "Nejštědřejší výplata, ale celkem jen 1 %.",
            en: "The most generous payout, but only 1% in total.",
          },
        },
      ],
    },
    {
      id: "fund-class",
      kind: "choice",
      prompt: {
        cs: "Klára investuje na 25 let a chce s tím mít co nejméně práce. Která varianta stejného fondu jí sedí?",
        en: "Klára is investing for 25 years and wants as little work as possible. Which version of the same fund suits her?",
      },
      options: [
        {
          text: { cs: "Distribuční, má výnos navíc", en: "Distributing, for the extra return" },
          explanation: {
            cs: "Obě varianty dostávají stejné dividendy. Liší se jen tím, kam jdou.",
            en: "Both versions receive the same dividends. They differ only in where those go.",
          },
        },
        {
          text: { cs: "Akumulační, reinvestuje sama", en: "Accumulating, as it reinvests" },
          isCorrect: true,
          explanation: {
            cs: "Nemusí dividendy znovu investovat ani je řešit v přiznání.",
            en: "She has no dividends to reinvest or to declare.",
          },
        },
        {
          text: { cs: "Akumulační, nemůže prodělat", en: "Accumulating, as it cannot lose" },
          explanation: {
            cs: "Drží stejné akcie, takže klesá úplně stejně.",
            en: "It holds the same shares, so it falls just as far.",
          },
        },
      ],
    },
    {
      id: "net-dividend",
      kind: "estimate",
      prompt: {
        cs: "Máte 400 českých akcií a dividenda je 50 Kč na kus. Kolik vám přijde na účet?",
        en: "You own 400 Czech shares and the dividend is 50 CZK each. How much reaches your account?",
      },
      unit: "czk",
      min: 10_000,
      max: 20_000,
      step: 500,
      answer: 20_000 - percentOf(20_000, dividendTaxPercent),
      tolerance: 500,
      explanation: {
        cs: "Z hrubých 20 000 Kč se ještě před výplatou srazí daň {@withholdingTaxPercent}.",
        en: "Tax of {@withholdingTaxPercent} comes off the gross 20,000 CZK before it is paid.",
      },
    },
    {
      id: "yield-jump",
      kind: "choice",
      prompt: {
        cs: "Dividendový výnos akcie vyskočil ze 4 % na 12 %, ale dividenda se nezměnila. Co se stalo?",
        en: "A share’s dividend yield has jumped from 4% to 12%, but the dividend is unchanged. What happened?",
      },
      options: [
        {
          text: { cs: "Firma ztrojnásobila svůj zisk", en: "The company tripled its profit" },
          explanation: {
            cs: "Zisk se ve výpočtu vůbec neobjevuje.",
            en: "Profit does not enter the calculation at all.",
          },
        },
        {
          text: { cs: "O akcii je mnohem větší zájem", en: "The share is in far greater demand" },
          explanation: {
            cs: "Zájem by cenu zvedl a výnos naopak snížil.",
            en: "Demand would lift the price and so lower the yield.",
          },
        },
        {
          text: { cs: "Cena akcie spadla na třetinu", en: "The price fell to one third" },
          isCorrect: true,
          explanation: {
            cs: "Stejnou dividendu dělíte třetinovou cenou. Trh nejspíš čeká potíže.",
            en: "The same dividend is divided by a third of the price. The market probably expects trouble.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zjistit, co se daní", en: "Find out what is taxed" },
    text: {
      cs: "Dividendy a prodeje mají v Česku úplně jiná daňová pravidla.",
      en: "In Czechia, dividends and sales follow quite different tax rules.",
    },
    href: "/learn/lesson/tax",
  },
};
