import { MARKET_HISTORY } from "@/content/learn/market-history";
import { getMarketYear } from "@/content/learn/market-statistics";
import type { LessonSource } from "@/content/learn/types";
import { calculateBondPrice, combineReturns } from "@/shared/learn/tools";

const bond = { faceValueCzk: 100_000, couponPercent: 2, marketRatePercent: 5 };
const priceCzk = calculateBondPrice({ ...bond, years: 8 });

export const bonds: LessonSource = {
  id: "bonds",
  title: { cs: "Dluhopisy a úrokové sazby", en: "Bonds and interest rates" },
  summary: {
    cs: "Jak může klesnout cena něčeho, co má pevný úrok.",
    en: "How something with a fixed rate can fall in price.",
  },
  values: {
    ...bond,
    shortBondPriceCzk: calculateBondPrice({ ...bond, years: 1 }),
    twoYearLossPercent: -Math.round(
      combineReturns([2021, 2022].map((year) => getMarketYear(year).bondReturnPercent)),
    ),
    return2008Percent: getMarketYear(2008).bondReturnPercent,
  },
  cards: [
    {
      kind: "situation",
      icon: "receipt-long",
      title: { cs: "Konzervativní, a v minusu", en: "Cautious, and in the red" },
      text: {
        cs: "Pan Zdeněk z Plzně nikdy nechtěl riskovat. V bance řekl, že akcie ani náhodou, a odešel s fondem dlouhodobých českých státních dluhopisů. Stát přece nezkrachuje.\n\nNa konci roku 2022 otevřel výpis a chyběla mu skoro pětina peněz. Stát přitom opravdu nezkrachoval a každý úrok zaplatil na den přesně. Jak se dá prodělat na půjčce, kterou dlužník řádně splácí? Odpověď se vyplatí znát dřív, než podobný výpis přijde vám.",
        en: "Zdeněk from Plzeň never wanted to take risks. He told his bank that shares were out of the question and left with a fund of long-term Czech government bonds. The state would hardly go bust, after all.\n\nAt the end of 2022 he opened his statement and almost a fifth of his money was missing. The state had indeed not gone bust, and had paid all its interest on the day. How can you lose on a loan that is being repaid properly? It is worth knowing before such a statement lands in your own letterbox.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Tentokrát jste banka vy", en: "This time you are the bank" },
      text: {
        cs: "[Dluhopis](bond) je půjčka, kterou lze prodat dál. Stát nebo firma, tedy [emitent](issuer), vám platí pravidelný úrok zvaný [kupon](coupon) a v den [splatnosti](maturity) vrátí půjčenou částku neboli [jmenovitou hodnotu](face-value).\n\nNa rozdíl od akcionáře nedostanete nic navíc, když se dlužníkovi daří. Zato jste na řadě před majiteli, když se mu nedaří. Možnosti, že nezaplatí vůbec, se říká [kreditní riziko](credit-risk). U českého státu je malé, u neznámé firmy může být obrovské.",
        en: "A [bond](bond) is a loan that can be sold on. A state or a company, the [issuer](issuer), pays you regular interest called the [coupon](coupon) and repays the sum borrowed, the [face value](face-value), at [maturity](maturity).\n\nUnlike a shareholder, you get nothing extra when the borrower does well. In return you stand ahead of the owners when it does badly. The chance that it will not pay at all is called [credit risk](credit-risk). For the Czech state it is small; for an unknown company it can be enormous.",
      },
      keyPoint: {
        cs: "Nápadně vysoký kupon znamená, že dlužníkovi nikdo nechce půjčit levněji.",
        en: "A strikingly high coupon means that nobody will lend to that borrower for less.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Houpačka", en: "The seesaw" },
      text: {
        cs: "Máte dluhopis s kuponem {couponPercent}. Sazby mezitím stouply a nové dluhopisy nesou {marketRatePercent}. Kdo by od vás koupil ten starý za plnou cenu? Nikdo. Musíte slevit tolik, aby na tom byl kupec stejně jako s novým.\n\nTomu se říká [úrokové riziko](interest-rate-risk). Funguje i obráceně: když sazby klesnou, o váš starý vyšší kupon bude zájem a cena stoupne.",
        en: "You hold a bond with a coupon of {couponPercent}. Rates have since risen and new bonds pay {marketRatePercent}. Who would buy your old one at full price? Nobody. You have to cut the price until the buyer does as well as with a new one.\n\nThis is [interest rate risk](interest-rate-risk). It works the other way too: when rates fall, your old, higher coupon is in demand and the price goes up.",
      },
      visual: {
        kind: "seesaw",
        rising: { cs: "Úrokové sazby rostou", en: "Interest rates rise" },
        falling: { cs: "Ceny starších dluhopisů klesají", en: "Prices of older bonds fall" },
      },
    },
    {
      kind: "example",
      title: { cs: "Kolik musíte slevit", en: "How big a discount?" },
      text: {
        cs: "Do splatnosti zbývá osm let. Kupec by u vás každý rok dostal o tři tisíce méně než jinde a tento rozdíl, přepočtený na dnešní peníze, si strhne z ceny.",
        en: "There are eight years to maturity. Each year the buyer would get three thousand less from your bond than from a new one, and takes that difference, in today’s money, off the price.",
      },
      rows: [
        { label: { cs: "Koupili jste za", en: "You paid" }, value: bond.faceValueCzk },
        { label: { cs: "Dnes prodáte za", en: "It sells today for" }, value: priceCzk },
        { label: { cs: "Rozdíl", en: "Difference" }, value: priceCzk - bond.faceValueCzk },
      ],
      conclusion: {
        cs: "Kdyby do splatnosti zbýval jediný rok, dostali byste {shortBondPriceCzk}. Čím delší dluhopis, tím dál od středu houpačky sedíte. U fondů tuto citlivost prozradí číslo zvané [durace](duration). Je-li pět, pak růst sazeb o jeden [procentní bod](percentage-point) srazí cenu zhruba o pět procent. Na blízké cíle se proto hodí jen krátké dluhopisy.",
        en: "With only one year to go, you would get {shortBondPriceCzk}. The longer the bond, the further from the middle of the seesaw you sit. A fund states this sensitivity as its [duration](duration). If that is five, a rise in rates of one [percentage point](percentage-point) cuts the price by about five per cent. That is why only short bonds suit a goal that is close.",
      },
    },
    {
      kind: "tool",
      toolId: "bond-price",
      title: { cs: "Zahýbejte sazbami", en: "Move the rates yourself" },
      text: {
        cs: "Zvedněte úrok nových dluhopisů a sledujte cenu toho svého. Pak zkraťte dobu do splatnosti a udělejte totéž znovu.\n\nKterý dluhopis byste chtěli držet, kdybyste peníze potřebovali za dva roky?",
        en: "Raise the rate on new bonds and watch the price of yours. Then shorten the time to maturity and do it again.\n\nWhich bond would you rather hold if you needed the money in two years?",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Dluhopis není vklad", en: "A bond is not a deposit" },
      quote: {
        cs: "Má to pevný úrok, takže je to jako termínovaný vklad.",
        en: "It has a fixed rate, so it’s just like a term deposit.",
      },
      text: {
        cs: "Vklad v bance je do limitu pojištěný a jeho hodnota nekolísá. Dluhopis pojištěný není a před splatností může stát méně. Když vydržíte do konce a dlužník zaplatí, dostanete všechny slíbené koruny, jen možná oslabené inflací.\n\nDluhopisový fond ale obvykle žádný den splatnosti nemá. Staré dluhopisy průběžně nahrazuje novými, takže ztrátu z růstu sazeb dohání postupně díky vyšším kuponům.",
        en: "A bank deposit is insured up to a limit, and its value never moves. A bond is not insured, and before maturity it can be worth less. If you hold on to the end and the borrower pays, you get every koruna promised, though inflation may have weakened them.\n\nA bond fund, however, usually has no maturity date. It keeps replacing old bonds with new ones, so it makes up a loss from rising rates gradually, through the higher coupons.",
      },
    },
    {
      kind: "picture",
      title: { cs: "K čemu tedy jsou", en: "So what are they for?" },
      text: {
        cs: "Pan Zdeněk zažil prudký růst sazeb: desetileté státní dluhopisy za dva roky ztratily {twoYearLossPercent}. Většinou ale kolísají mnohem méně než akcie a v krizích často drží. V roce 2008, kdy se akcie zřítily, vydělaly {return2008Percent}. V portfoliu proto slouží jako tlumič, ne jako motor.",
        en: "Zdeněk lived through a steep rise in rates: ten-year government bonds lost {twoYearLossPercent} in two years. Mostly, though, they swing far less than shares and often hold up in a crisis. In 2008, when shares collapsed, they earned {return2008Percent}. In a portfolio they are the shock absorber, not the engine.",
      },
      visual: {
        kind: "columns",
        caption: {
          cs: "Roční výnos desetiletých státních dluhopisů (model)",
          en: "Yearly return of ten-year Czech government bonds (model)",
        },
        firstYear: 2001,
        values: MARKET_HISTORY.map((year) => year.bondReturnPercent),
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Dluhopis je půjčka. Nejdřív se ptejte, komu půjčujete, a teprve potom za kolik.",
          en: "A bond is a loan. Ask who is borrowing before you ask what it pays.",
        },
        {
          cs: "Když sazby rostou, ceny dluhopisů klesají, a u dlouhých nejvíc.",
          en: "When rates rise, bond prices fall, and long bonds fall furthest.",
        },
        {
          cs: "Kvalitní dluhopisy výkyvy tlumí, ale bez rizika nejsou.",
          en: "Good bonds soften the swings, but they are not free of risk.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "falling-rates",
      kind: "choice",
      prompt: {
        cs: "Držíte státní dluhopis s kuponem 5 %. Nové teď nesou jen 3 %. Co se stane s tím vaším?",
        en: "You hold a government bond with a 5% coupon. New ones now pay only 3%. What happens to yours?",
      },
      options: [
        {
          text: { cs: "Jeho cena stoupne", en: "Its price goes up" },
          isCorrect: true,
          explanation: {
            cs: "Za vyšší kupon si kupci připlatí.",
            en: "Buyers will pay extra for the higher coupon.",
          },
        },
        {
          text: { cs: "Jeho cena klesne", en: "Its price drops" },
          explanation: {
            cs: "Cena se pohybuje proti sazbám, ne s nimi.",
            en: "The price moves against rates, not with them.",
          },
        },
        {
          text: { cs: "Kupon se sníží na 3 %", en: "Its coupon is cut to 3%" },
          explanation: {
            cs: "Pevný kupon platí až do splatnosti. Mění se jen cena.",
            en: "A fixed coupon stands until maturity. Only the price changes.",
          },
        },
      ],
    },
    {
      id: "rate-sensitivity",
      kind: "order",
      prompt: {
        cs: "Sazby vyskočí o dva procentní body. Seřaďte od největšího poklesu hodnoty.",
        en: "Rates jump by two percentage points. Order these from the biggest fall in value.",
      },
      items: [
        {
          text: { cs: "Dluhopis splatný za 15 let", en: "A bond maturing in 15 years" },
          explanation: {
            cs: "Nízký kupon ponese ještě patnáctkrát.",
            en: "It will pay its low coupon fifteen more times.",
          },
        },
        {
          text: { cs: "Dluhopis splatný za 5 let", en: "A bond maturing in 5 years" },
          explanation: {
            cs: "Sleva musí nahradit pět slabších kuponů.",
            en: "The discount has to make up for five weaker coupons.",
          },
        },
        {
          text: { cs: "Dluhopis splatný za rok", en: "A bond maturing next year" },
          explanation: {
            cs: "Brzy se vrátí celá částka, cena se skoro nehne.",
            en: "The full sum is due soon, so the price barely moves.",
          },
        },
        {
          text: { cs: "Spořicí účet", en: "A savings account" },
          explanation: {
            cs: "Nemá tržní cenu, takže neklesne vůbec.",
            en: "It has no market price, so it does not fall at all.",
          },
        },
      ],
    },
    {
      id: "bond-discount",
      kind: "estimate",
      prompt: {
        cs: "Dluhopis za 100 000 Kč nese 3 % a do splatnosti má pět let. Nové nesou 4 %. Za kolik ho zhruba prodáte?",
        en: "A 100,000 CZK bond pays 3% and has five years to run. New ones pay 4%. Roughly what will it sell for?",
      },
      unit: "czk",
      min: 70_000,
      max: 110_000,
      step: 500,
      answer: calculateBondPrice({ faceValueCzk: 100_000, couponPercent: 3, marketRatePercent: 4, years: 5 }),
      tolerance: 2_000,
      explanation: {
        cs: "Kupec přijde pětkrát o tisícovku, takže chce slevu necelých pět tisíc.",
        en: "The buyer misses out on a thousand five times, and so wants just under five thousand off.",
      },
    },
    {
      id: "high-coupon",
      kind: "choice",
      prompt: {
        cs: "Stát si půjčuje za 4 %. Neznámý developer vám nabízí dluhopis s pevnými 12 %. Proč asi?",
        en: "The state borrows at 4%. An unknown developer offers you a bond at a fixed 12%. Why might that be?",
      },
      options: [
        {
          text: { cs: "Jeho projekty víc vydělávají", en: "Its projects earn more" },
          explanation: {
            cs: "Ani velmi zisková firma neplatí na úrocích víc, než musí.",
            en: "Even a very profitable company pays no more interest than it has to.",
          },
        },
        {
          text: { cs: "Ušetří tím, že obejde banku", en: "It saves by cutting out the bank" },
          explanation: {
            cs: "Spolehlivé firmě by banka půjčila levněji. Drahé peníze od lidí jsou až náhradní řešení.",
            en: "A bank would lend to a sound company for less. Expensive money from the public is the fallback.",
          },
        },
        {
          text: { cs: "Levněji mu nikdo nepůjčí", en: "Nobody will lend to it for less" },
          isCorrect: true,
          explanation: {
            cs: "Rozdíl v úroku je cena za riziko, že peníze nevrátí.",
            en: "The extra interest is the price of the risk that it never pays you back.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Projít své smlouvy", en: "Look through your contracts" },
    text: {
      cs: "Máte penzijní spoření? Dluhopisy už nejspíš vlastníte. Podívejte se, jakou máte strategii.",
      en: "Have pension savings? You probably own bonds already. Check which strategy you are in.",
    },
    href: "/contracts",
  },
};
