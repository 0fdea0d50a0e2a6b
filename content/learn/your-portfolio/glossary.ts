import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [
  {
    id: "asset-class",
    name: { cs: "Třída aktiv", en: "Asset class" },
    definition: {
      cs: "Skupina investic, které se chovají podobně, například akcie, dluhopisy, nemovitosti nebo hotovost.",
      en: "A group of investments that behave alike, such as shares, bonds, property or cash.",
    },
  },
  {
    id: "asset-allocation",
    name: { cs: "Alokace aktiv", en: "Asset allocation" },
    definition: {
      cs: "Rozdělení peněz mezi akcie, dluhopisy a další třídy aktiv. Určuje většinu výkyvů portfolia.",
      en: "How your money is split among shares, bonds and other asset classes. It drives most of a portfolio’s swings.",
    },
  },
  {
    id: "lump-sum",
    name: { cs: "Jednorázová investice", en: "Lump sum" },
    definition: {
      cs: "Větší částka investovaná najednou, třeba z dědictví nebo prémie.",
      en: "A larger amount invested in one go, perhaps from an inheritance or a bonus.",
    },
  },
  {
    id: "regular-investing",
    name: { cs: "Pravidelné investování", en: "Regular investing" },
    definition: {
      cs: "Stejná částka investovaná každý měsíc bez ohledu na ceny. Když je levně, koupí víc podílů, před ztrátou ale nechrání.",
      en: "Investing the same amount every month, whatever the price. It buys more units when they are cheap, but does not prevent losses.",
    },
  },
  {
    id: "standing-order",
    name: { cs: "Trvalý příkaz", en: "Standing order" },
    definition: {
      cs: "Pokyn vaší bance, aby pravidelně posílala stejnou částku. Můžete ho kdykoli změnit nebo zrušit.",
      en: "An instruction to your bank to send the same amount regularly. You can change or cancel it at any time.",
    },
  },
  {
    id: "portfolio-drift",
    name: { cs: "Odchylka od cílového poměru", en: "Drift" },
    definition: {
      cs: "Samovolná změna složení portfolia, když jedna jeho část roste rychleji než ostatní.",
      en: "The way a portfolio’s mix changes by itself when one part grows faster than the rest.",
    },
  },
  {
    id: "rebalancing",
    name: { cs: "Rebalancování", en: "Rebalancing" },
    definition: {
      cs: "Návrat portfolia ke zvolenému poměru. Dokoupíte, čeho je málo, případně prodáte, čeho je moc.",
      en: "Bringing a portfolio back to its chosen mix by buying what has fallen behind and, if need be, selling what has grown too large.",
    },
  },
  {
    id: "tolerance-band",
    name: { cs: "Toleranční pásmo", en: "Tolerance band" },
    definition: {
      cs: "Rozmezí kolem cílového poměru, ve kterém do portfolia nezasahujete.",
      en: "The range around your target mix within which you leave the portfolio alone.",
    },
  },
  {
    id: "percentage-point",
    name: { cs: "Procentní bod", en: "Percentage point" },
    definition: {
      cs: "Rozdíl dvou údajů v procentech. Z 60 % na 65 % je to pět procentních bodů.",
      en: "The difference between two percentages. From 60% to 65% is five percentage points.",
    },
  },
  {
    id: "total-return",
    name: { cs: "Celkový výnos", en: "Total return" },
    definition: {
      cs: "Změna ceny investice spolu se vším, co vyplatila, tedy s dividendami nebo úroky.",
      en: "The change in an investment’s price together with everything it paid out, such as dividends or interest.",
    },
  },
  {
    id: "distributing-fund",
    name: { cs: "Distribuční fond", en: "Distributing fund" },
    definition: {
      cs: "Fond, který přijaté dividendy a úroky vyplácí investorům. V názvu mívá zkratku Dist.",
      en: "A fund that pays the dividends and interest it receives out to investors. Its name often includes “Dist”.",
    },
  },
  {
    id: "accumulating-fund",
    name: { cs: "Akumulační fond", en: "Accumulating fund" },
    definition: {
      cs: "Fond, který dividendy a úroky nevyplácí, ale sám je znovu investuje. V názvu mívá zkratku Acc.",
      en: "A fund that reinvests dividends and interest instead of paying them out. Its name often includes “Acc”.",
    },
  },
  {
    id: "dividend-yield",
    name: { cs: "Dividendový výnos", en: "Dividend yield" },
    definition: {
      cs: "Roční dividenda dělená dnešní cenou akcie. Roste i tehdy, když cena padá.",
      en: "A year’s dividend divided by today’s share price. It also rises when the price falls.",
    },
  },
  {
    id: "time-weighted-return",
    name: { cs: "Časově vážený výnos", en: "Time-weighted return" },
    definition: {
      cs: "Výnos očištěný o vliv vkladů a výběrů. Ukazuje, jak si vedla samotná investice.",
      en: "A return with the effect of deposits and withdrawals removed. It shows how the investment itself did.",
    },
  },
  {
    id: "money-weighted-return",
    name: { cs: "Peněžně vážený výnos", en: "Money-weighted return" },
    definition: {
      cs: "Výnos, který zohledňuje, kdy a kolik jste vložili či vybrali. Ukazuje, jak si vedly vaše peníze.",
      en: "A return that allows for when and how much you paid in or took out. It shows how your own money did.",
    },
  },
  {
    id: "annualised-return",
    name: { cs: "Průměrný roční výnos (p. a.)", en: "Annualised return (p.a.)" },
    definition: {
      cs: "Stálý roční výnos, který by při složeném úročení vedl ke stejnému výsledku jako skutečný kolísavý vývoj.",
      en: "The steady yearly return that would compound to the same result as the real, bumpy path.",
    },
  },
  {
    id: "benchmark",
    name: { cs: "Srovnávací index (benchmark)", en: "Benchmark" },
    definition: {
      cs: "Index s podobným složením a rizikem, podle kterého poznáte, zda si fond vede dobře.",
      en: "An index with similar holdings and risk, against which you can judge a fund.",
    },
  },
];
