import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [
  {
    id: "time-test",
    name: { cs: "Časový test", en: "Time test" },
    definition: {
      cs: "Pravidlo, které od daně osvobozuje prodej cenných papírů držených déle než {@timeTestYears} roky. Lhůta běží každému nákupu zvlášť.",
      en: "The rule that exempts a sale of securities held for more than {@timeTestYears} years. Each purchase has its own holding period.",
    },
  },
  {
    id: "value-test",
    name: { cs: "Hodnotový test", en: "Value test" },
    definition: {
      cs: "Pravidlo, které od daně osvobozuje prodeje cenných papírů, pokud za ně v kalendářním roce utržíte nejvýše {@valueTestCzk}.",
      en: "The rule that exempts sales of securities when they fetch no more than {@valueTestCzk} in a calendar year.",
    },
  },
  {
    id: "acquisition-cost",
    name: { cs: "Pořizovací cena", en: "Acquisition cost" },
    definition: {
      cs: "Částka, za kterou jste investici koupili. Při zdanění prodeje ji odečtete od příjmu, a proto si doklady schovejte.",
      en: "What you paid for an investment. You deduct it from the proceeds when a sale is taxed, so keep the records.",
    },
  },
  {
    id: "withholding-tax",
    name: { cs: "Srážková daň", en: "Withholding tax" },
    definition: {
      cs: "Daň, kterou banka nebo firma strhne z úroku či dividendy ještě před výplatou.",
      en: "Tax that a bank or company takes off interest or a dividend before paying it to you.",
    },
  },
  {
    id: "dip",
    name: { cs: "Dlouhodobý investiční produkt (DIP)", en: "Long-term investment product (DIP)" },
    definition: {
      cs: "Účet na stáří, jehož vklady si můžete odečíst od základu daně. Při předčasném výběru úlevu vracíte.",
      en: "A retirement account whose deposits you can deduct from taxable income. If you withdraw early, you repay the relief.",
    },
  },
  {
    id: "tax-deduction",
    name: { cs: "Daňový odpočet", en: "Tax deduction" },
    definition: {
      cs: "Částka, o kterou si snížíte základ daně. Neušetříte ji celou, ale jen daň, kterou byste z ní zaplatili.",
      en: "An amount taken off your taxable income. You save only the tax you would have paid on it.",
    },
  },
  {
    id: "pension-savings",
    name: { cs: "Doplňkové penzijní spoření (penzijko)", en: "Supplementary pension savings" },
    definition: {
      cs: "Spoření na stáří ve fondech penzijní společnosti, na které přispívá stát a často i zaměstnavatel.",
      en: "Saving for old age in a pension company’s funds, with contributions from the state and often an employer. Czechs call it penzijko.",
    },
  },
  {
    id: "state-contribution",
    name: { cs: "Státní příspěvek", en: "State top-up" },
    definition: {
      cs: "Peníze, které stát přidává k vašim měsíčním vkladům do penzijka. Při předčasném zrušení o ně přijdete.",
      en: "Money that the state adds to your monthly pension savings. You lose it if you cancel early.",
    },
  },
  {
    id: "transformed-fund",
    name: { cs: "Transformovaný fond", en: "Transformed fund" },
    definition: {
      cs: "Fond starého penzijního připojištění. Nesmí připsat ztrátu, ale jeho výnos často nestačí na inflaci. Nově do něj vstoupit nelze.",
      en: "A fund of the old pension scheme, closed to newcomers. It is not allowed to pass a loss on to savers, but its return often trails inflation.",
    },
  },
  {
    id: "surrender-value",
    name: { cs: "Odbytné", en: "Surrender value" },
    definition: {
      cs: "Co dostanete při předčasném ukončení penzijka: naspořené peníze bez státních příspěvků a po zdanění výnosů.",
      en: "What you get on ending pension savings early: your savings without the state’s top-ups, and after tax on the gains.",
    },
  },
  {
    id: "deposit-insurance",
    name: { cs: "Pojištění vkladů", en: "Deposit insurance" },
    definition: {
      cs: "Zákonná ochrana peněz na účtech při krachu banky, do {@depositInsuranceEur} eur na osobu a banku.",
      en: "Legal protection for money in accounts when a bank fails, up to {@depositInsuranceEur} euros per person per bank.",
    },
  },
  {
    id: "broker",
    name: { cs: "Obchodník s cennými papíry (broker)", en: "Broker" },
    definition: {
      cs: "Firma s licencí, která pro vás nakupuje, prodává a eviduje cenné papíry. Váš majetek musí vést odděleně od svého.",
      en: "A licensed firm that buys, sells and holds securities for you. It must keep your assets apart from its own.",
    },
  },
  {
    id: "guarantee-fund",
    name: { cs: "Garanční fond obchodníků", en: "Investor guarantee fund" },
    definition: {
      cs: "Vyplácí omezenou náhradu, když zkrachovalý obchodník nedokáže vydat váš majetek. Pokles cen nekryje.",
      en: "It pays limited compensation when a failed broker cannot return your assets. It does not cover falling prices.",
    },
  },
  {
    id: "rental-yield",
    name: { cs: "Výnos z nájmu", en: "Rental yield" },
    definition: {
      cs: "Roční nájem dělený cenou nemovitosti. Hrubý počítá s plným nájmem, čistý odečítá náklady a prázdné měsíce.",
      en: "A year’s rent divided by the property’s price. The gross yield assumes full rent; the net yield takes off costs and empty months.",
    },
  },
  {
    id: "vacancy",
    name: { cs: "Neobsazenost", en: "Vacancy" },
    definition: {
      cs: "Doba, kdy byt nemá nájemníka. Nájem nechodí, ale náklady a splátky běží dál.",
      en: "Time when a flat has no tenant. No rent comes in, while costs and instalments carry on.",
    },
  },
  {
    id: "leverage",
    name: { cs: "Finanční páka", en: "Leverage" },
    definition: {
      cs: "Investování s půjčenými penězi. Násobí zisk i ztrátu a můžete s ním přijít o víc, než jste vložili.",
      en: "Investing with borrowed money. It multiplies gains and losses, and you can lose more than you put in.",
    },
  },
  {
    id: "property-fund",
    name: { cs: "Nemovitostní fond", en: "Property fund" },
    definition: {
      cs: "Fond, který vlastní a pronajímá více budov. Jeho cena vychází z odhadů, a tak vypadá klidněji, než odpovídá riziku.",
      en: "A fund that owns and lets a number of buildings. Its price rests on valuations, so it looks calmer than its risk warrants.",
    },
  },
];
