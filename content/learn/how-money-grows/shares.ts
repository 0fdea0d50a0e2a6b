import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { summarizeMix } from "@/shared/learn/tools";

const { annualReturnPercent, lossYearCount } = summarizeMix(MARKET_HISTORY, 100);
const holding = { shareCount: 20, purchasePriceCzk: 1_000, salePriceCzk: 1_050, dividendCzk: 40 };
const investedCzk = holding.shareCount * holding.purchasePriceCzk;
const dividendsCzk = holding.shareCount * holding.dividendCzk;
const priceGainCzk = holding.shareCount * holding.salePriceCzk - investedCzk;

export const shares: LessonSource = {
  id: "shares",
  title: { cs: "Co je doopravdy akcie", en: "What a share really is" },
  summary: {
    cs: "Za blikajícím číslem je kus skutečné firmy.",
    en: "Behind the flickering number is a piece of a real business.",
  },
  values: {
    ...holding,
    annualReturnPercent,
    lossYearCount,
    yearCount: MARKET_HISTORY.length,
    gainPercent: (100 * (dividendsCzk + priceGainCzk)) / investedCzk,
  },
  cards: [
    {
      kind: "situation",
      icon: "bakery-dining",
      title: { cs: "Tisícina pekárny", en: "A thousandth of a bakery" },
      text: {
        cs: "Paní Marta peče v Litomyšli chleba, na který se stojí fronty. Chtěla by druhou pec, ale nechce se zadlužit. Rozdělí proto pekárnu na tisíc stejných dílů a část jich nabídne sousedům.\n\nNic jim neslibuje. Když se bude dařit, připadne na každý díl tisícina zisku. Když naproti otevřou supermarket a fronty zmizí, nedostanou nic. Soused Pavel si pár dílů koupí. Ráno nevstává k peci, a přesto mu od té doby patří kousek z každého prodaného bochníku.",
        en: "Marta bakes bread in Litomyšl that people queue for. She would like a second oven but does not want a loan. So she divides the bakery into a thousand equal parts and offers some to her neighbours.\n\nShe promises them nothing. If things go well, each part gets a thousandth of the profit. If a supermarket opens opposite and the queues vanish, they get nothing. Her neighbour Pavel buys a few. He never gets up to light the oven, yet a crumb of every loaf sold is now his.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Jste spolumajitel", en: "You are a part-owner" },
      text: {
        cs: "Přesně takový díl je [akcie](share), nejznámější [cenný papír](security). Velké firmy jich mají miliony a obchoduje se s nimi na [burze](stock-exchange), kde je obvykle nekupujete od firmy, ale od jiného investora.\n\nVydělat můžete dvojím způsobem. Část zisku vám firma může vyplatit jako [dividendu](dividend). Zbytek si nechá na další růst, a pokud s ním naloží dobře, váš díl bude mít vyšší cenu. Když zkrachuje, přijdete o vložené peníze, ale její dluhy za ni neplatíte.",
        en: "A [share](share) is exactly such a part, and the best-known kind of [security](security). Big companies have millions of them, traded on a [stock exchange](stock-exchange), where you normally buy from another investor and not from the company.\n\nYou can earn in two ways. The company may pay out some of its profit as a [dividend](dividend). It keeps the rest in order to grow, and if it uses that well, your part becomes worth more. If it goes bust, you lose what you put in, but you never have to pay its debts.",
      },
      keyPoint: {
        cs: "Akcie je nárok na budoucí zisky firmy. Nikdo vám je nezaručuje.",
        en: "A share is a claim on a company’s future profits. Nobody guarantees them.",
      },
    },
    {
      kind: "example",
      title: { cs: "Pavlův první rok", en: "Pavel’s first year" },
      text: {
        cs: "Pavel koupil {shareCount} dílů po {purchasePriceCzk}. Pekárna vyplatila {dividendCzk} na díl, a protože nová pec jede naplno, nabízí mu jiný soused za každý {salePriceCzk}.",
        en: "Pavel bought {shareCount} parts at {purchasePriceCzk} each. The bakery paid out {dividendCzk} a part, and with the new oven running flat out, another neighbour is offering him {salePriceCzk} for each.",
      },
      rows: [
        { label: { cs: "Dividendy", en: "Dividends" }, value: dividendsCzk },
        { label: { cs: "Růst ceny", en: "Rise in price" }, value: priceGainCzk },
        { label: { cs: "Výnos před zdaněním", en: "Return before tax" }, value: dividendsCzk + priceGainCzk },
      ],
      conclusion: {
        cs: "To je {gainPercent} za rok. Dividendu má Pavel v kapse. Růst ceny je zatím jen sousedův názor a ten se může do zítřka změnit.",
        en: "That is {gainPercent} in a year. The dividend is in Pavel’s pocket. The rise in price is so far only the neighbour’s opinion, and it could change by tomorrow.",
      },
    },
    {
      kind: "sort",
      title: { cs: "Kam se pohne cena?", en: "Which way will the price move?" },
      text: {
        cs: "V ceně akcie už je započítané všechno, co investoři čekají. Nehýbou s ní tedy dobré a špatné zprávy, ale překvapení. Odhadněte nejpravděpodobnější reakci.",
        en: "A share’s price already includes everything that investors expect. What moves it is therefore not good or bad news, but surprise. Pick the most likely reaction.",
      },
      groups: [
        { cs: "Nahoru", en: "Up" },
        { cs: "Skoro nikam", en: "Hardly at all" },
        { cs: "Dolů", en: "Down" },
      ],
      items: [
        {
          text: {
            cs: "Firma nečekaně získala obří zakázku",
            en: "The company wins a huge order out of the blue",
          },
          groupIndex: 0,
          explanation: {
            cs: "Budoucí zisky jsou vyšší, než se včera myslelo.",
            en: "Future profits are higher than anyone thought yesterday.",
          },
        },
        {
          text: {
            cs: "Zisk vzrostl o desetinu, čekala se třetina",
            en: "Profit is up by a tenth; a third was expected",
          },
          groupIndex: 2,
          explanation: {
            cs: "Dobrý výsledek, ale zaplaceno bylo za lepší.",
            en: "A good result, but people had paid for a better one.",
          },
        },
        {
          text: {
            cs: "Hračkářství mělo silný prosinec jako každý rok",
            en: "A toy shop has a strong December, as it does every year",
          },
          groupIndex: 1,
          explanation: { cs: "O Vánocích věděli všichni předem.", en: "Everybody saw Christmas coming." },
        },
        {
          text: {
            cs: "Ztráta je poloviční, než se všichni báli",
            en: "The loss is half of what everyone feared",
          },
          groupIndex: 0,
          explanation: {
            cs: "Špatná zpráva může být příjemným překvapením.",
            en: "Bad news can be a pleasant surprise.",
          },
        },
        {
          text: {
            cs: "Vláda zčistajasna zavedla daň pro celý obor",
            en: "The government springs a new tax on the industry",
          },
          groupIndex: 2,
          explanation: {
            cs: "Akcionářům ze zisku zbude méně.",
            en: "Less of the profit will be left for shareholders.",
          },
        },
      ],
    },
    {
      kind: "mistake",
      title: { cs: "Skvělá firma, drahá akcie", en: "A great company at a steep price" },
      quote: {
        cs: "Jejich výrobky kupuje každý, na tom se nedá prodělat.",
        en: "Everyone buys their products, so I can’t lose.",
      },
      text: {
        cs: "Že je firma skvělá, ví i ten, kdo vám akcii prodává, a řekne si podle toho o cenu. Kdyby Pavel zaplatil za díl pekárny pětkrát víc, chleba by chutnal stejně, ale jeho výnos by byl mizerný. Abyste výběrem akcií porazili ostatní, nestačí mít pravdu. Musíte vědět něco, co tisíce profesionálů přehlédly.\n\nNenechte se zmást ani cenou za kus. Akcie za padesát korun není levnější než ta za pět tisíc. Firma je možná jen nakrájená na víc dílů, a z pizzy také nemáte víc, když ji rozdělíte na šestnáctiny.",
        en: "The person selling you the share also knows that the company is great, and charges accordingly. Had Pavel paid five times as much for his part of the bakery, the bread would taste the same but his return would be miserable. To beat others at picking shares, being right is not enough. You must know something that thousands of professionals have missed.\n\nDo not be misled by the price per share either. One at fifty koruna is no cheaper than one at five thousand. The company may just be cut into more pieces, and a pizza does not grow when you slice it into sixteenths.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Průměrný rok skoro neexistuje", en: "The average year hardly ever happens" },
      text: {
        cs: "Pět set velkých amerických firem vyneslo českému investorovi v průměru **{annualReturnPercent} ročně**. Jednotlivé roky ale vypadaly úplně jinak a {lossYearCount} z {yearCount} skončilo ztrátou. Krátkodobě cenou hýbe nálada, dlouhodobě zisky. Amerika přitom patřila k nejúspěšnějším trhům, jinde to bývalo horší.",
        en: "Five hundred large American companies earned a Czech investor **{annualReturnPercent} a year** on average. Single years looked nothing like that, and {lossYearCount} of the {yearCount} ended in a loss. Mood moves prices in the short run, profits in the long run. America was also among the most successful markets; many others did worse.",
      },
      visual: {
        kind: "columns",
        caption: {
          cs: "Roční výnos amerických akcií v korunách",
          en: "Yearly return of American shares in koruna",
        },
        firstYear: 2001,
        values: MARKET_HISTORY.map((year) => year.equityReturnPercent),
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "S akcií vlastníte kus firmy, jejích zisků i jejích potíží.",
          en: "A share gives you a piece of a company, of its profits and of its troubles.",
        },
        {
          cs: "Výnos tvoří dividendy a změna ceny dohromady.",
          en: "Your return is the dividends and the change in price together.",
        },
        { cs: "Co vědí všichni, to už je v ceně.", en: "Whatever everyone knows is already in the price." },
      ],
    },
  ],
  quiz: [
    {
      id: "record-profit",
      kind: "choice",
      prompt: {
        cs: "Firma ohlásí rekordní zisk a její akcie ten den klesne. Jaké vysvětlení je nejpravděpodobnější?",
        en: "A company reports a record profit and its shares fall that day. What is the likeliest explanation?",
      },
      options: [
        {
          text: { cs: "Trh si zprávy ještě nevšiml", en: "The market has not noticed yet" },
          explanation: {
            cs: "Výsledky velkých firem čtou profesionálové hned, jak vyjdou.",
            en: "Professionals read a large company’s results the moment they come out.",
          },
        },
        {
          text: { cs: "Po rekordu zisk obvykle klesá", en: "Profit falls after a record" },
          explanation: {
            cs: "Rostoucí firma hlásí rekord skoro každý rok. Sám o sobě varováním není.",
            en: "A growing company sets a record almost every year. That alone is no warning.",
          },
        },
        {
          text: { cs: "Investoři čekali ještě víc", en: "Investors expected even more" },
          isCorrect: true,
          explanation: {
            cs: "Cena reaguje na rozdíl mezi očekáváním a skutečností.",
            en: "Prices react to the gap between expectation and fact.",
          },
        },
      ],
    },
    {
      id: "total-return",
      kind: "estimate",
      prompt: {
        cs: "Koupili jste akcii za 500 Kč. Za rok vyplatila 30 Kč a stojí 420 Kč. Jaký je váš výnos před zdaněním?",
        en: "You bought a share for 500 CZK. A year on it has paid 30 CZK and costs 420 CZK. What is your return before tax?",
      },
      unit: "percent",
      min: -25,
      max: 25,
      step: 1,
      answer: (100 * (420 + 30 - 500)) / 500,
      tolerance: 2,
      explanation: {
        cs: "Cena vzala 80 Kč a dividenda vrátila 30 Kč. Vysoká dividenda před ztrátou nechrání.",
        en: "The price took 80 CZK and the dividend gave back 30 CZK. A high dividend is no shield against a loss.",
      },
    },
    {
      id: "shareholder-rights",
      kind: "sort",
      prompt: {
        cs: "Máte pár akcií velké firmy. S čím můžete počítat?",
        en: "You own a few shares in a large company. True or false?",
      },
      groups: [
        { cs: "Platí", en: "True" },
        { cs: "Neplatí", en: "False" },
      ],
      items: [
        {
          text: {
            cs: "Když firma vyplatí dividendu, dostanu svůj díl",
            en: "If it pays a dividend, I get my part",
          },
          groupIndex: 0,
          explanation: {
            cs: "Na každou akcii stejného druhu připadá stejně.",
            en: "Every share of the same class gets the same.",
          },
        },
        {
          text: { cs: "Firma mi na požádání vrátí vklad", en: "It will return my money if I ask" },
          groupIndex: 1,
          explanation: {
            cs: "Akcie můžete jen prodat za cenu, kterou někdo nabídne.",
            en: "You can only sell, at whatever price someone offers.",
          },
        },
        {
          text: { cs: "Můžu přijít o vše, co jsem vložil", en: "I can lose all I put in" },
          groupIndex: 0,
          explanation: {
            cs: "Při krachu jsou majitelé na řadě poslední.",
            en: "In a bankruptcy the owners are last in line.",
          },
        },
        {
          text: { cs: "Při krachu doplácím její dluhy", en: "If it fails, I must pay its debts" },
          groupIndex: 1,
          explanation: {
            cs: "Akcionář za dluhy firmy neručí.",
            en: "Shareholders are not liable for the company’s debts.",
          },
        },
      ],
    },
    {
      id: "cheaper-company",
      kind: "choice",
      prompt: {
        cs: "Dvě firmy mají stejný zisk, dluhy i vyhlídky. První vydala milion akcií a jedna stojí 500 Kč, druhá deset milionů po 100 Kč. Která je levnější?",
        en: "Two companies have the same profit, debts and prospects. The first has a million shares at 500 CZK each, the second ten million at 100 CZK. Which is cheaper?",
      },
      options: [
        {
          text: { cs: "První, o polovinu", en: "The first, by half" },
          isCorrect: true,
          explanation: {
            cs: "Celá stojí půl miliardy, druhá miliardu. Za stejné peníze tak získáte dvojnásobný díl zisku.",
            en: "The whole company costs half a billion and the second a billion, so your money buys twice as much profit.",
          },
        },
        {
          text: { cs: "Druhá, pětkrát", en: "The second, by far" },
          explanation: {
            cs: "Pětkrát levnější je jen jedna její akcie. Připadá na ni ale desetkrát menší díl firmy.",
            en: "One of its shares costs a fifth as much, but gives you only a tenth as much of the company.",
          },
        },
        {
          text: { cs: "Obě jsou stejně drahé", en: "They cost the same" },
          explanation: {
            cs: "Stejně vydělávají, ale stejně nestojí. Vynásobte cenu akcie jejich počtem.",
            en: "They earn the same but do not cost the same. Multiply the share price by the number of shares.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Podívat se na portfolia", en: "Look at the portfolios" },
    text: {
      cs: "Všimněte si, jak velkou část v nich tvoří akcie. K ničemu se tím nezavazujete.",
      en: "Notice how much of each is held in shares. Looking commits you to nothing.",
    },
    href: "/invest",
  },
};
