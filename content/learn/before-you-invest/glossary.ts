import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [
  {
    id: "inflation",
    name: { cs: "Inflace", en: "Inflation" },
    definition: {
      cs: "Průměrný růst cen zboží a služeb, obvykle za rok. Při inflaci 3 % stojí loňský nákup za 1 000 Kč letos 1 030 Kč.",
      en: "The average rise in the price of goods and services, usually over a year. At 3%, last year’s 1,000 CZK of shopping costs 1,030 CZK.",
    },
  },
  {
    id: "purchasing-power",
    name: { cs: "Kupní síla", en: "Purchasing power" },
    definition: {
      cs: "Množství věcí, které si za své peníze koupíte. Klesá, když ceny rostou rychleji než vaše úspory.",
      en: "How much your money can buy. It falls when prices grow faster than your savings.",
    },
  },
  {
    id: "nominal-return",
    name: { cs: "Nominální výnos", en: "Nominal return" },
    definition: {
      cs: "Výnos v korunách nebo procentech tak, jak ho vidíte na výpisu, bez ohledu na zdražování.",
      en: "The return as your statement shows it, with no allowance for rising prices.",
    },
  },
  {
    id: "real-return",
    name: { cs: "Reálný výnos", en: "Real return" },
    definition: {
      cs: "Výnos po odečtení inflace. Říká, o kolik víc nebo méně si skutečně koupíte.",
      en: "The return after inflation. It tells you how much more, or less, you can really buy.",
    },
  },
  {
    id: "cnb",
    name: { cs: "Česká národní banka (ČNB)", en: "Czech National Bank (ČNB)" },
    definition: {
      cs: "Centrální banka. Úrokovými sazbami se snaží držet inflaci nízko a dohlíží na banky, pojišťovny i obchodníky s cennými papíry.",
      en: "The central bank. It sets interest rates to keep inflation low, and supervises banks, insurers and investment firms.",
    },
  },
  {
    id: "savings-account",
    name: { cs: "Spořicí účet", en: "Savings account" },
    definition: {
      cs: "Úročený bankovní účet, ze kterého můžete obvykle kdykoli vybírat. Sazbu smí banka měnit a často ji váže na podmínky.",
      en: "A bank account that pays interest and usually lets you withdraw at any time. The bank can change the rate and often attaches conditions.",
    },
  },
  {
    id: "term-deposit",
    name: { cs: "Termínovaný vklad", en: "Term deposit" },
    definition: {
      cs: "Vklad v bance na pevnou dobu s předem daným úrokem. Při předčasném výběru obvykle zaplatíte poplatek nebo přijdete o úrok.",
      en: "A bank deposit for a fixed time at an agreed rate. Leaving early usually costs a fee or the interest.",
    },
  },
  {
    id: "reserve",
    name: { cs: "Finanční rezerva", en: "Emergency reserve" },
    definition: {
      cs: "Snadno dostupné peníze na výpadek příjmu a nečekané výdaje, obvykle tři až šest měsíčních výdajů.",
      en: "Money within easy reach for lost income and surprise bills, usually three to six months of expenses.",
    },
  },
  {
    id: "liquidity",
    name: { cs: "Likvidita", en: "Liquidity" },
    definition: {
      cs: "Jak rychle a levně něco proměníte v peníze. Spořicí účet je velmi likvidní, byt málo.",
      en: "How quickly and cheaply something turns into cash. A savings account is very liquid; a flat is not.",
    },
  },
  {
    id: "interest",
    name: { cs: "Úrok", en: "Interest" },
    definition: {
      cs: "Cena za půjčené peníze, uváděná v procentech za rok. Z vkladu ho dostáváte, z půjčky platíte.",
      en: "The price of borrowed money, given in per cent a year. You receive it on a deposit and pay it on a loan.",
    },
  },
  {
    id: "principal",
    name: { cs: "Jistina", en: "Principal" },
    definition: {
      cs: "Půjčená nebo vložená částka bez úroků. Dluh se zmenšuje jen o tu část splátky, která jde na jistinu.",
      en: "The sum borrowed or deposited, without interest. A debt shrinks only by the part of a payment that goes to the principal.",
    },
  },
  {
    id: "apr",
    name: { cs: "RPSN", en: "APR (RPSN)" },
    definition: {
      cs: "Roční procentní sazba nákladů. Vyjadřuje jedním číslem úrok i povinné poplatky půjčky.",
      en: "The annual percentage rate: one number for a loan’s interest and its compulsory fees.",
    },
  },
  {
    id: "overdraft",
    name: { cs: "Kontokorent", en: "Overdraft" },
    definition: {
      cs: "Možnost jít na běžném účtu do minusu. Je pohodlná, ale při dlouhém čerpání drahá.",
      en: "Permission to take a current account below zero. It is convenient, but expensive if you stay there.",
    },
  },
  {
    id: "investment",
    name: { cs: "Investice", en: "Investment" },
    definition: {
      cs: "Peníze vložené do něčeho, co může vydělávat, třeba do firem nebo nemovitosti. Výnos není jistý a hodnota může klesnout.",
      en: "Money put into something that can earn, such as companies or property. The return is uncertain and the value can fall.",
    },
  },
  {
    id: "return",
    name: { cs: "Výnos", en: "Return" },
    definition: {
      cs: "Všechno, co vám investice přinese: změna její ceny a k tomu úroky, dividendy nebo nájem. Může být i záporný.",
      en: "All that an investment brings you: the change in its price plus interest, dividends or rent. It can be negative.",
    },
  },
  {
    id: "speculation",
    name: { cs: "Spekulace", en: "Speculation" },
    definition: {
      cs: "Nákup jen v naději, že věc brzy prodáte dráž, bez ohledu na to, co sama vydělává.",
      en: "Buying only in the hope of soon selling for more, regardless of what the thing itself earns.",
    },
  },
  {
    id: "time-horizon",
    name: { cs: "Investiční horizont", en: "Time horizon" },
    definition: {
      cs: "Doba, po kterou investované peníze nebudete potřebovat. Každý cíl má vlastní.",
      en: "How long you will not need the money you invest. Each goal has its own.",
    },
  },
  {
    id: "recession",
    name: { cs: "Recese", en: "Recession" },
    definition: {
      cs: "Období, kdy ekonomika klesá. Firmy méně prodávají, propouštějí a práce se hledá hůř.",
      en: "A period when the economy shrinks. Companies sell less and lay people off, and jobs are harder to find.",
    },
  },
];
