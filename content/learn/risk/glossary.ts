import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [
  {
    id: "risk",
    name: { cs: "Riziko", en: "Risk" },
    definition: {
      cs: "Možnost, že investice dopadne hůř, než čekáte, včetně ztráty části nebo všech peněz.",
      en: "The chance that an investment turns out worse than you expect, including the loss of some or all of the money.",
    },
  },
  {
    id: "volatility",
    name: { cs: "Volatilita", en: "Volatility" },
    definition: {
      cs: "Míra kolísání ceny. Čím je vyšší, tím větší výkyvy nahoru i dolů můžete čekat.",
      en: "How much a price swings. The higher it is, the bigger the moves you can expect, both up and down.",
    },
  },
  {
    id: "risk-premium",
    name: { cs: "Riziková prémie", en: "Risk premium" },
    definition: {
      cs: "Výnos navíc, který investoři očekávají za to, že nesou riziko. Je to očekávání, ne nárok.",
      en: "The extra return that investors expect for carrying risk. It is an expectation, not an entitlement.",
    },
  },
  {
    id: "diversification",
    name: { cs: "Diverzifikace", en: "Diversification" },
    definition: {
      cs: "Rozložení peněz mezi mnoho různých investic, aby neúspěch jedné z nich nenapáchal velkou škodu.",
      en: "Spreading money over many different investments so that the failure of one does little harm.",
    },
  },
  {
    id: "portfolio",
    name: { cs: "Portfolio", en: "Portfolio" },
    definition: {
      cs: "Všechny vaše investice brané jako jeden celek.",
      en: "All your investments, taken as one whole.",
    },
  },
  {
    id: "concentration-risk",
    name: { cs: "Riziko koncentrace", en: "Concentration risk" },
    definition: {
      cs: "Riziko plynoucí z toho, že velká část majetku závisí na jedné firmě, oboru nebo zemi.",
      en: "The risk that comes from having much of your wealth depend on one company, industry or country.",
    },
  },
  {
    id: "market-risk",
    name: { cs: "Tržní riziko", en: "Market risk" },
    definition: {
      cs: "Riziko, že klesne celý trh najednou. Větším počtem akcií se odstranit nedá.",
      en: "The risk that a whole market falls at once. Owning more shares cannot remove it.",
    },
  },
  {
    id: "home-bias",
    name: { cs: "Sklon k domácímu trhu", en: "Home bias" },
    definition: {
      cs: "Zvyk investovat hlavně ve vlastní zemi, protože známé firmy působí bezpečněji.",
      en: "The habit of investing mostly in your own country because familiar companies feel safer.",
    },
  },
  {
    id: "drawdown",
    name: { cs: "Propad", en: "Drawdown" },
    definition: {
      cs: "Pokles hodnoty od posledního vrcholu ke dnu. Ukazuje, kolik by ztratil ten, kdo koupil i prodal v nejhorší chvíli.",
      en: "The fall in value from the last peak to the bottom. It shows what you would lose by buying and selling at the worst moments.",
    },
  },
  {
    id: "bear-market",
    name: { cs: "Medvědí trh", en: "Bear market" },
    definition: {
      cs: "Pokles trhu alespoň o pětinu od vrcholu. Dlouhému růstu se naopak říká býčí trh.",
      en: "A market fall of at least a fifth from its peak. A long rise is called a bull market.",
    },
  },
  {
    id: "paper-loss",
    name: { cs: "Nerealizovaná ztráta", en: "Paper loss" },
    definition: {
      cs: "Pokles hodnoty investice, kterou stále držíte. Konečnou se stane prodejem; do té doby se může zmenšit i zvětšit.",
      en: "A fall in the value of an investment you still hold. Selling makes it final; until then it can shrink or grow.",
    },
  },
  {
    id: "exchange-rate",
    name: { cs: "Měnový kurz", en: "Exchange rate" },
    definition: {
      cs: "Cena jedné měny v jiné. Když koruna posiluje, stojí dolar nebo euro méně korun.",
      en: "The price of one currency in another. When the koruna strengthens, a dollar or a euro costs fewer koruna.",
    },
  },
  {
    id: "currency-risk",
    name: { cs: "Měnové riziko", en: "Currency risk" },
    definition: {
      cs: "Možnost, že změna kurzu sníží korunovou hodnotu zahraniční investice.",
      en: "The chance that a change in the exchange rate lowers the koruna value of a foreign investment.",
    },
  },
  {
    id: "currency-hedging",
    name: { cs: "Měnové zajištění", en: "Currency hedging" },
    definition: {
      cs: "Smlouvy, kterými fond omezuje vliv kurzu na výsledek. Tlumí kurzové ztráty i zisky a něco stojí.",
      en: "Contracts with which a fund limits the effect of exchange rates. It damps both currency losses and gains, and has a cost.",
    },
  },
  {
    id: "risk-capacity",
    name: { cs: "Schopnost nést ztrátu", en: "Risk capacity" },
    definition: {
      cs: "Jak velkou ztrátu vydrží váš rozpočet, aniž by ohrozila běžný život nebo důležité cíle.",
      en: "How big a loss your finances can take without endangering daily life or important goals.",
    },
  },
  {
    id: "risk-tolerance",
    name: { cs: "Tolerance k riziku", en: "Risk tolerance" },
    definition: {
      cs: "Jak velké kolísání snesete psychicky, aniž byste opustili svůj plán.",
      en: "How big a fall your nerves can stand before you abandon your plan.",
    },
  },
  {
    id: "suitability-test",
    name: { cs: "Investiční dotazník", en: "Suitability questionnaire" },
    definition: {
      cs: "Povinné otázky na vaše znalosti, finance a cíle. Poradce nebo správce podle nich posuzuje, která investice je pro vás vhodná.",
      en: "Compulsory questions about your knowledge, finances and goals, from which an adviser or manager judges which investment suits you.",
    },
  },
];
