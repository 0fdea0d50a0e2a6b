import { FIGURES } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";

const investedCzk = 50_000;
const companyCount = 100;
const orderFeeCzk = 50;
const fundCostCzk = orderFeeCzk + percentOf(investedCzk, FIGURES.etfFeeMaxPercent.value);

export const fundsAndEtfs: LessonSource = {
  id: "funds-and-etfs",
  title: { cs: "Fondy a ETF", en: "Funds and ETFs" },
  summary: {
    cs: "Jak si jedním nákupem pořídit tisíc firem.",
    en: "How to buy a thousand companies in one go.",
  },
  values: { investedCzk, companyCount, orderFeeCzk },
  cards: [
    {
      kind: "situation",
      icon: "shopping-basket",
      title: { cs: "Na výroční zprávy není čas", en: "No time for annual reports" },
      text: {
        cs: "Petra je zdravotní sestra v Hradci Králové. Pochopila, že na penzi chce vlastnit akcie, a tak si po noční otevřela jejich seznam. Byly jich tisíce. Některé stály za jediný kus víc, než kolik odloží za čtvrt roku.\n\nMá snad po službách číst výroční zprávy a hádat, která automobilka přežije? Notebook zase zavřela a dva roky neudělala nic. Nikdo jí totiž neřekl, že vybírat vůbec nemusí.",
        en: "Petra is a nurse in Hradec Králové. She had worked out that she wanted to own shares for her retirement, so after a night shift she opened a list of them. There were thousands. Some cost more apiece than she saves in three months.\n\nWas she meant to read annual reports between shifts and guess which carmaker would survive? She closed the laptop and did nothing for two years. Nobody had told her that she did not have to choose at all.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Společný košík", en: "One shared basket" },
      text: {
        cs: "[Fond](fund) vybere peníze od mnoha lidí a nakoupí za ně stovky akcií nebo dluhopisů. Vy dostanete [podíly](fund-unit), tedy poměrnou část celého košíku, i když jste dali jen pětistovku.\n\n[Aktivní fond](active-fund) platí manažera, který se snaží vybrat vítěze. [Indexový fond](index-fund) nikoho nevybírá a koupí celý [index](index), tedy seznam firem sestavený podle pevných pravidel. [ETF](etf) je fond, který se kupuje na burze jako akcie. Většina ETF je indexových.",
        en: "A [fund](fund) collects money from many people and buys hundreds of shares or bonds with it. You get [units](fund-unit), your slice of the whole basket, even if you put in only five hundred koruna.\n\nAn [active fund](active-fund) pays a manager to try to pick the winners. An [index fund](index-fund) does no picking and buys a whole [index](index), which is a list of companies drawn up by fixed rules. An [ETF](etf) is a fund you buy on an exchange like a share. Most ETFs follow an index.",
      },
      visual: {
        kind: "comparison",
        items: [
          {
            label: { cs: "Aktivní fond", en: "Active fund" },
            icon: "person-search",
            tone: "warning",
            points: [
              { cs: "Chce trh porazit", en: "Tries to beat the market" },
              {
                cs: "Obvykle {@activeFundFeeMinPercent} až {@activeFundFeeMaxPercent} ročně",
                en: "Usually {@activeFundFeeMinPercent} to {@activeFundFeeMaxPercent} a year",
              },
            ],
          },
          {
            label: { cs: "Indexové ETF", en: "Index ETF" },
            icon: "public",
            tone: "primary",
            points: [
              { cs: "Kopíruje trh nahoru i dolů", en: "Follows the market up and down" },
              {
                cs: "Obvykle {@etfFeeMinPercent} až {@etfFeeMaxPercent} ročně",
                en: "Usually {@etfFeeMinPercent} to {@etfFeeMaxPercent} a year",
              },
            ],
          },
        ],
      },
      keyPoint: {
        cs: "Fond je jen obal. O riziku rozhoduje to, co je uvnitř.",
        en: "A fund is only a wrapper. What is inside decides the risk.",
      },
    },
    {
      kind: "example",
      title: { cs: "Sama, nebo přes fond", en: "Alone or through a fund" },
      text: {
        cs: "Petra chce rozložit {investedCzk} mezi {companyCount} firem. Dejme tomu, že za každý nákup zaplatí [obchodníkovi](broker) {orderFeeCzk} a že ETF stojí {@etfFeeMaxPercent} ročně.",
        en: "Petra wants to spread {investedCzk} over {companyCount} companies. Say that her [broker](broker) charges {orderFeeCzk} for each purchase and the ETF costs {@etfFeeMaxPercent} a year.",
      },
      rows: [
        {
          label: { cs: "Každá akcie zvlášť", en: "Each share separately" },
          value: companyCount * orderFeeCzk,
        },
        { label: { cs: "Jedno ETF a rok správy", en: "One ETF and a year’s charges" }, value: fundCostCzk },
        {
          label: { cs: "V prvním roce ušetří", en: "Saved in the first year" },
          value: companyCount * orderFeeCzk - fundCostCzk,
        },
      ],
      conclusion: {
        cs: "A nemusí nic hlídat. Když některá firma uvadne, z indexu časem vypadne a nahradí ji jiná. Fond za ni také vybere dividendy od všech firem a podle svých pravidel je buď vyplatí, nebo znovu investuje. Petře zbývá jediný úkol: jednou měsíčně poslat peníze.",
        en: "And she has nothing to keep an eye on. When a company withers, it eventually drops out of the index and another takes its place. The fund also collects the dividends from all the companies and, depending on its rules, pays them out or reinvests them. Petra is left with one job: sending the money once a month.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Nevybere odborník lépe?", en: "Surely an expert picks better?" },
      text: {
        cs: "Zní to rozumně, ale čísla říkají opak. Za deset let zaostalo za svým indexem **{@fundsBehindIndexPercent}** aktivních fondů světových akcií vedených v eurech.\n\nManažeři nejsou hloupí. Obchodují ale hlavně jeden s druhým, takže dohromady vydělají zhruba tolik co trh. Z toho se pak odečtou jejich poplatky. Pár jich vždy vyhraje, jenže předem nepoznáte kteří. Přehledy v reklamách navíc klamou, protože nejhorší fondy se potichu zavírají a v tabulkách zůstanou jen ty, které přežily.",
        en: "It sounds reasonable, but the numbers disagree. Over ten years, **{@fundsBehindIndexPercent}** of active global share funds priced in euros fell behind their index.\n\nThe managers are not stupid. But they trade mostly with each other, so together they earn about what the market does. Then their fees come off. A few always win, only you cannot tell in advance which. The tables in adverts flatter active funds too, because the worst funds are quietly closed and only the survivors remain on the list.",
      },
      visual: {
        kind: "dots",
        tone: "warning",
        count: Math.round(FIGURES.fundsBehindIndexPercent.value),
        caption: {
          cs: "Tolik aktivních fondů svůj index za deset let nepřekonalo.",
          en: "This many active funds failed to beat their index over ten years.",
        },
      },
    },
    {
      kind: "mistake",
      title: { cs: "Tři písmena nejsou záruka", en: "Three letters are no guarantee" },
      quote: { cs: "Je to ETF, takže je to bezpečné.", en: "It’s an ETF, so it’s safe." },
      text: {
        cs: "Když trh spadne o třetinu, indexový fond spadne s ním. A existují i ETF na jediný módní obor nebo taková, která denní pohyby násobí.\n\nChráněni jste proti něčemu jinému. Majetek regulovaného fondu je oddělený od majetku správce a hlídá ho [depozitář](depositary), takže krach správce vás o něj nepřipraví. Evropské fondy pro veřejnost často poznáte podle zkratky UCITS.",
        en: "When the market drops by a third, an index fund drops with it. There are also ETFs that hold one fashionable industry, and others that multiply each day’s move.\n\nWhat you are protected against is something else. A regulated fund’s assets are kept apart from its manager’s and watched by a [depositary](depositary), so the manager’s bankruptcy does not take them from you. European funds for the public often carry the label UCITS.",
      },
      sourceIds: ["fundAct"],
    },
    {
      kind: "sort",
      title: { cs: "Čtěte etiketu", en: "Read the label" },
      text: {
        cs: "Petra hledá fond, který může být základem jejích úspor na desítky let. Pomozte jí projít nabídku.",
        en: "Petra is looking for a fund that can be the core of her savings for decades. Help her go through the shelf.",
      },
      groups: [
        { cs: "Široký základ", en: "A broad core" },
        { cs: "Úzká sázka", en: "A narrow bet" },
      ],
      items: [
        {
          text: { cs: "ETF na akcie celého světa", en: "An all-world share ETF" },
          groupIndex: 0,
          explanation: {
            cs: "Tisíce firem z desítek zemí a všech oborů.",
            en: "Thousands of companies from dozens of countries and every industry.",
          },
        },
        {
          text: { cs: "ETF na vodíkové technologie", en: "A hydrogen technology ETF" },
          groupIndex: 1,
          explanation: {
            cs: "Pár desítek firem, které stojí a padají s jedním nápadem.",
            en: "A few dozen companies that stand or fall with one idea.",
          },
        },
        {
          text: { cs: "Fond akcií pražské burzy", en: "A Prague Stock Exchange fund" },
          groupIndex: 1,
          explanation: {
            cs: "Známá jména, ale jen hrstka, hlavně banky a energetika.",
            en: "Familiar names, but only a handful, mostly banks and energy.",
          },
        },
        {
          text: { cs: "Indexový fond vyspělých trhů", en: "A developed-markets index fund" },
          groupIndex: 0,
          explanation: {
            cs: "Přes tisíc velkých firem. Nemusí to být zrovna ETF.",
            en: "Over a thousand large companies. It does not have to be an ETF.",
          },
        },
        {
          text: { cs: "ETF, které denní pohyby ztrojnásobí", en: "An ETF that triples each day’s move" },
          groupIndex: 1,
          explanation: {
            cs: "Nástroj pro denní spekulace, který umí ztratit skoro všechno.",
            en: "A tool for day traders that can lose nearly everything.",
          },
        },
      ],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "S fondem vlastníte stovky firem už za pár stovek korun.",
          en: "A fund lets you own hundreds of companies for a few hundred koruna.",
        },
        {
          cs: "Většina aktivních fondů po poplatcích za indexem dlouhodobě zaostává.",
          en: "After fees, most active funds trail their index over the long run.",
        },
        {
          cs: "U každého fondu se ptejte, co drží a kolik stojí.",
          en: "Ask two things of any fund: what it holds and what it costs.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "fund-breadth",
      kind: "order",
      prompt: {
        cs: "Seřaďte fondy od nejšířeji rozloženého po nejužší.",
        en: "Order these funds from the most widely spread to the narrowest.",
      },
      items: [
        {
          text: { cs: "Akcie celého světa", en: "Shares of the whole world" },
          explanation: { cs: "Mnoho zemí i oborů.", en: "Many countries and many industries." },
        },
        {
          text: { cs: "Pět set velkých amerických firem", en: "Five hundred large American companies" },
          explanation: { cs: "Mnoho oborů, ale jedna země.", en: "Many industries, but one country." },
        },
        {
          text: { cs: "Američtí výrobci čipů", en: "American chipmakers" },
          explanation: { cs: "Jeden obor v jedné zemi.", en: "One industry in one country." },
        },
      ],
    },
    {
      id: "last-years-winner",
      kind: "choice",
      prompt: {
        cs: "Bankéř doporučuje aktivní fond, protože loni porazil index. Jakou váhu tomu dáte?",
        en: "A banker recommends an active fund because it beat the index last year. How much weight do you give that?",
      },
      options: [
        {
          text: { cs: "Velkou, manažer ukázal, že to umí", en: "A lot: the manager has shown skill" },
          explanation: {
            cs: "Z mnoha fondů každý rok některé vyhrají náhodou.",
            en: "Out of many funds, some win by luck every year.",
          },
        },
        {
          text: { cs: "Malou, jeden rok může být náhoda", en: "Little: one year can be pure luck" },
          isCorrect: true,
          explanation: {
            cs: "Náskok se opakovat nemusí. Poplatek se opakuje jistě.",
            en: "The lead may not come again. The fee certainly will.",
          },
        },
        {
          text: { cs: "Malou, důkazem jsou až dva roky", en: "Little: it takes two years to prove skill" },
          explanation: {
            cs: "Ze stovek fondů vyhrají dvakrát po sobě desítky čistou náhodou.",
            en: "Out of hundreds of funds, dozens will win twice in a row by luck alone.",
          },
        },
      ],
    },
    {
      id: "one-bankruptcy",
      kind: "estimate",
      prompt: {
        cs: "Ve fondu máte 200 000 Kč. Zkrachuje firma, která tvoří půl procenta fondu. O kolik přijdete?",
        en: "You have 200,000 CZK in a fund. A company that makes up half a per cent of it goes bust. How much do you lose?",
      },
      unit: "czk",
      min: 0,
      max: 12_000,
      step: 250,
      answer: percentOf(200_000, 0.5),
      tolerance: 500,
      explanation: {
        cs: "Půl procenta je méně, než o kolik se fond často pohne za obyčejný den.",
        en: "Half a per cent is less than the fund often moves on an ordinary day.",
      },
    },
    {
      id: "manager-fails",
      kind: "choice",
      prompt: {
        cs: "Zkrachuje společnost, která spravuje váš regulovaný fond. Co bude s akciemi ve fondu?",
        en: "The company that manages your regulated fund goes bankrupt. What happens to the shares in the fund?",
      },
      options: [
        {
          text: { cs: "Dál patří investorům fondu", en: "They still belong to its investors" },
          isCorrect: true,
          explanation: {
            cs: "Jsou oddělené. Fond převezme jiný správce, nebo se majetek prodá a vyplatí.",
            en: "They are held apart. Another manager takes over, or they are sold and paid out.",
          },
        },
        {
          text: { cs: "Rozeberou si je věřitelé správce", en: "The manager’s creditors share them out" },
          explanation: {
            cs: "Správci nikdy nepatřily, takže jimi neručí.",
            en: "They never belonged to the manager, so they do not back its debts.",
          },
        },
        {
          text: { cs: "Stát mi vrátí původní vklad", en: "The state refunds what I paid in" },
          explanation: {
            cs: "Fond není pojištěný vklad. Máte nárok na jeho aktuální hodnotu.",
            en: "A fund is not an insured deposit. You are entitled to its current value.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Nahlédnout do portfolia", en: "Look inside a portfolio" },
    text: {
      cs: "Položte i nám obě otázky: co drží a kolik stojí?",
      en: "Put both questions to us as well: what does it hold, and what does it cost?",
    },
    href: "/invest",
  },
};
