import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [
  {
    id: "herd-behaviour",
    name: { cs: "Stádní chování", en: "Herd behaviour" },
    definition: {
      cs: "Sklon kupovat a prodávat jen proto, že to dělají ostatní. Vede k nákupům na vrcholu a prodejům na dně.",
      en: "The urge to buy and sell just because others are. It leads to buying at the top and selling at the bottom.",
    },
  },
  {
    id: "loss-aversion",
    name: { cs: "Averze ke ztrátě", en: "Loss aversion" },
    definition: {
      cs: "Ztrátu prožíváme silněji než stejně velký zisk. Proto v panice prodáváme, nebo naopak odmítáme přiznat chybu.",
      en: "We feel a loss more keenly than an equal gain. It makes us sell in a panic, or refuse to admit a mistake.",
    },
  },
  {
    id: "anchoring",
    name: { cs: "Ukotvení", en: "Anchoring" },
    definition: {
      cs: "Lpění na čísle, které už nic neznamená, nejčastěji na vlastní nákupní ceně.",
      en: "Clinging to a number that no longer means anything, most often the price you paid.",
    },
  },
  {
    id: "confirmation-bias",
    name: { cs: "Potvrzovací zkreslení", en: "Confirmation bias" },
    definition: {
      cs: "Sklon vyhledávat zprávy, které nám dávají za pravdu, a přehlížet ty ostatní.",
      en: "The habit of seeking out news that proves us right and overlooking the rest.",
    },
  },
  {
    id: "overconfidence",
    name: { cs: "Přehnaná sebedůvěra", en: "Overconfidence" },
    definition: {
      cs: "Přeceňování vlastního úsudku. Štěstí si vykládáme jako schopnost, a pak obchodujeme častěji a riskujeme víc.",
      en: "Overrating your own judgement. We mistake luck for skill, then trade more often and risk more.",
    },
  },
  {
    id: "market-timing",
    name: { cs: "Časování trhu", en: "Market timing" },
    definition: {
      cs: "Snaha prodat před poklesem a koupit před růstem. Vyžaduje dva správné odhady po sobě.",
      en: "Trying to sell before a fall and buy before a rise. It takes two correct guesses in a row.",
    },
  },
  {
    id: "opportunity-cost",
    name: { cs: "Náklady ušlé příležitosti", en: "Opportunity cost" },
    definition: {
      cs: "Výnos, o který přijdete tím, že jste s penězi udělali něco jiného, třeba je nechali ležet.",
      en: "The return you give up by doing something else with the money, such as leaving it idle.",
    },
  },
  {
    id: "bull-market",
    name: { cs: "Býčí trh", en: "Bull market" },
    definition: {
      cs: "Delší období rostoucích cen. Jak dlouho potrvá, se předem poznat nedá.",
      en: "A long stretch of rising prices. There is no telling in advance how long it will last.",
    },
  },
  {
    id: "corporate-bond",
    name: { cs: "Firemní dluhopis", en: "Company bond" },
    definition: {
      cs: "Půjčka firmě ve formě cenného papíru. Není pojištěná, takže při krachu firmy můžete přijít o všechno.",
      en: "A loan to a company in the form of a security. It is not insured, so you can lose everything if the company fails.",
    },
  },
  {
    id: "prospectus",
    name: { cs: "Prospekt", en: "Prospectus" },
    definition: {
      cs: "Dokument o cenném papíru, jeho vydavateli a rizicích. Jeho schválení neznamená, že je investice bezpečná.",
      en: "A document about a security, its issuer and its risks. Its approval does not mean that the investment is safe.",
    },
  },
  {
    id: "ponzi-scheme",
    name: { cs: "Ponziho schéma (letadlo)", en: "Ponzi scheme" },
    definition: {
      cs: "Podvod, který vyplácí starším investorům peníze těch nových. Zhroutí se, jakmile noví přestanou přicházet.",
      en: "A fraud that pays earlier investors with newer investors’ money. It collapses as soon as the newcomers dry up.",
    },
  },
  {
    id: "insolvency",
    name: { cs: "Insolvence", en: "Insolvency" },
    definition: {
      cs: "Stav, kdy dlužník nedokáže platit. Soud pak rozdělí jeho majetek mezi věřitele, na které často zbude jen zlomek.",
      en: "When a debtor cannot pay. A court then divides its assets among the creditors, who often get only a fraction.",
    },
  },
  {
    id: "recovery-scam",
    name: { cs: "Podvod s vracením peněz", en: "Recovery scam" },
    definition: {
      cs: "Nabídka, že vám někdo za poplatek předem získá zpět peníze ztracené při dřívějším podvodu.",
      en: "An offer to get back money lost in an earlier fraud, in return for a fee paid up front.",
    },
  },
  {
    id: "investment-gold",
    name: { cs: "Investiční zlato", en: "Investment gold" },
    definition: {
      cs: "Slitky a mince vysoké ryzosti, jejichž cena se řídí cenou kovu. Nenesou úrok ani dividendu.",
      en: "High-purity bars and coins whose price follows that of the metal. They pay no interest or dividend.",
    },
  },
  {
    id: "crypto",
    name: { cs: "Kryptoměna", en: "Crypto" },
    definition: {
      cs: "Digitální aktivum evidované ve sdílené databázi, například bitcoin. Jeho cena prudce kolísá a pojištění vkladů ho nekryje.",
      en: "A digital asset recorded in a shared database, such as bitcoin. Its price swings wildly, and deposit insurance does not cover it.",
    },
  },
  {
    id: "spread",
    name: { cs: "Cenové rozpětí (spread)", en: "Spread" },
    definition: {
      cs: "Rozdíl mezi cenou, za kterou koupíte, a cenou, za kterou můžete ve stejnou chvíli prodat.",
      en: "The gap between the price at which you can buy and the price at which you could sell at the same moment.",
    },
  },
  {
    id: "survivorship-bias",
    name: { cs: "Klam přeživších", en: "Survivorship bias" },
    definition: {
      cs: "Zkreslený dojem, který vzniká, když vidíme jen vítěze, protože poražení zmizeli nebo mlčí.",
      en: "The false impression that comes from seeing only the winners, because the losers have vanished or keep quiet.",
    },
  },
  {
    id: "private-key",
    name: { cs: "Soukromý klíč", en: "Private key" },
    definition: {
      cs: "Tajný kód, který umožňuje nakládat s kryptoměnou. Kdo ho zná, může ji odeslat; kdo ho ztratí, přijde o ni.",
      en: "The secret code that controls a crypto holding. Whoever knows it can send the coins, and losing it means losing them.",
    },
  },
  {
    id: "investment-plan",
    name: { cs: "Investiční plán", en: "Investment plan" },
    definition: {
      cs: "Krátký zápis toho, proč, na jak dlouho, kolik a do čeho investujete a co uděláte při propadu.",
      en: "A short record of why you invest, for how long, how much and in what, and of what you will do in a crash.",
    },
  },
  {
    id: "scenario",
    name: { cs: "Scénář", en: "Scenario" },
    definition: {
      cs: "Výpočet, jak by věci dopadly za určitého předpokladu. Není to předpověď ani slib.",
      en: "A calculation of how things would turn out under one assumption. It is neither a forecast nor a promise.",
    },
  },
  {
    id: "annual-review",
    name: { cs: "Roční kontrola", en: "Yearly review" },
    definition: {
      cs: "Pevný den v roce, kdy projdete rezervu, vklady, poměr akcií a poplatky a porovnáte je s plánem.",
      en: "A fixed day each year when you check your reserve, deposits, mix and fees against your plan.",
    },
  },
];
