import type { HeadlineEntry, PlanContent, PlanEntry, RateEntry } from "@/shared/negotiation/plan-content";
import { isExistingLoan, isMidFixation, isNegotiating, isNewLoan } from "./conditions";

export const summaries: PlanContent["summaries"] = {
  new: {
    cs: "Nová hypotéka · {amountCzk} · fixace na {fixation}",
    en: "New mortgage · {amountCzk} · fixed for {fixation}",
  },
  refix: {
    cs: "Zůstatek na konci fixace {amountCzk} · nová fixace na {fixation}",
    en: "{amountCzk} owed when the fixation ends · refixing for {fixation}",
  },
  move: {
    cs: "Během fixace · {amountCzk} · nyní {currentRate}",
    en: "During the fixation · {amountCzk} · now {currentRate}",
  },
};

export const headlines: HeadlineEntry[] = [
  {
    id: "stay",
    amount: "moveLossCzk",
    isApplicable: ({ shouldStay }) => shouldStay,
    cs: {
      title: "Nechte si {currentRate}. Přechod by stál",
      text: "navíc za {period}, včetně poplatků",
    },
    en: { title: "Keep your {currentRate}. Moving would cost", text: "more over {period}, fees included" },
  },
  {
    id: "reprice",
    amount: "rateGapCzk",
    isApplicable: ({ moveLossCzk }) => moveLossCzk !== undefined,
    cs: {
      title: "Přechod se nevyplatí. Sazba {targetRate} místo {startRate} u vaší banky ušetří",
      text: "na úrocích za {period}, pokud uspějete",
    },
    en: {
      title: "Moving does not pay. A cut from {startRate} to {targetRate} at your own bank saves",
      text: "in interest over {period}, if the bank agrees",
    },
  },
  {
    id: "from-median",
    amount: "rateGapCzk",
    isApplicable: ({ startSource }) => startSource === "median",
    cs: {
      title: "Sazba {targetRate} místo běžných {startRate} ušetří",
      text: "na úrocích za {period}, pokud uspějete",
    },
    en: {
      title: "Getting {targetRate}, not a typical {startRate}, saves",
      text: "in interest over {period}, if the bank agrees",
    },
  },
  {
    id: "from-start",
    amount: "rateGapCzk",
    cs: {
      title: "Sazba {targetRate} místo {startRate} ušetří",
      text: "na úrocích za {period}, pokud uspějete",
    },
    en: {
      title: "Going from {startRate} to {targetRate} saves",
      text: "in interest over {period}, if the bank agrees",
    },
  },
  {
    id: "no-rates",
    cs: {
      title: "Zatím nemáme s čím srovnávat",
      text: "Pro tento úvěr nemáme ceník. Zadejte platnou nabídku s fixací na {fixation} a sazbou bez pojištění a spočítáme, o kolik si říct.",
    },
    en: {
      title: "Nothing to compare with yet",
      text: "No price list covers this loan. Add a valid offer fixed for {fixation}, with its rate without insurance, and we will work out what to ask for.",
    },
  },
];

export const missingInputs: PlanEntry[] = [
  {
    id: "fixation-end",
    isApplicable: (facts) => facts.isEditable && isExistingLoan(facts) && facts.fixationEnd === undefined,
    cs: { title: "Kdy vám končí fixace?", text: "Doplňte ten den a sestavíme časový plán." },
    en: {
      title: "When does your fixation end?",
      text: "Add that day and we will draw up a timeline.",
    },
  },
  {
    id: "purchase-day",
    isApplicable: (facts) => facts.isEditable && isNewLoan(facts) && facts.purchaseDay === undefined,
    cs: { title: "Kdy chcete kupovat?", text: "Doplňte plánovaný den koupě a sestavíme časový plán." },
    en: { title: "When do you plan to buy?", text: "Add the planned day and we will draw up a timeline." },
  },
  {
    id: "property-value",
    isApplicable: (facts) => facts.isEditable && isNegotiating(facts) && facts.ltv === undefined,
    cs: {
      title: "Jakou má nemovitost hodnotu?",
      text: "Bez ní počítáme s pásmem do 80 %. Možná patříte do levnějšího.",
    },
    en: {
      title: "What is the property worth?",
      text: "Without that we assume the 80% band. You may belong in a cheaper one.",
    },
  },
  {
    id: "signing-day",
    isApplicable: (facts) => facts.isEditable && isMidFixation(facts) && facts.anniversaryDay === undefined,
    cs: {
      title: "Kdy jste smlouvu podepsali?",
      text: "Podle výročí určíme měsíc, kdy smíte čtvrtinu úvěru splatit zdarma.",
    },
    en: {
      title: "When did you sign the contract?",
      text: "Its anniversary sets the month in which a quarter of the loan is free to repay.",
    },
  },
];

export const rates: RateEntry[] = [
  {
    id: "current",
    rate: "currentRate",
    isApplicable: ({ shouldStay }) => shouldStay,
    cs: { title: "Platíte", text: "Tuto sazbu vám banka do {fixationEnd} nesmí zvýšit." },
    en: { title: "You pay", text: "The bank cannot raise this rate until {fixationEnd}." },
  },
  {
    id: "market",
    rate: "marketRate",
    isApplicable: ({ shouldStay }) => shouldStay,
    cs: { title: "Dnes nejlépe", text: "Nejnižší srovnatelná sazba, o které víme. Nabízí ji {marketBank}." },
    en: { title: "Best today", text: "The lowest comparable rate that we know of, from {marketBank}." },
  },
  {
    id: "open",
    rate: "openRate",
    cs: {
      title: "Začněte na",
      text: "Dvě desetiny pod cílem. Máte kam ustoupit, a přitom vás banka bere vážně.",
    },
    en: {
      title: "Open with",
      text: "Two tenths below your aim. It leaves room to give way, and the bank still takes you seriously.",
    },
  },
  {
    id: "aim",
    rate: "aimRate",
    isApplicable: ({ marketSource }) => marketSource !== "card",
    cs: {
      title: "Miřte na",
      text: "Nejnižší srovnatelná sazba: {marketBank} vám ji nabízí s fixací na {fixation}. Slevy, které stojí víc, než ušetří, nepočítáme.",
    },
    en: {
      title: "Aim for",
      text: "The lowest comparable rate: {marketBank} offered it to you, fixed for {fixation}. Discounts that cost more than they save are left out.",
    },
  },
  {
    id: "aim",
    rate: "aimRate",
    cs: {
      title: "Miřte na",
      text: "Nejnižší srovnatelná sazba: {marketBank} ji má v ceníku pro váš úvěr s fixací na {fixation}. Slevy, které stojí víc, než ušetří, nepočítáme.",
    },
    en: {
      title: "Aim for",
      text: "The lowest comparable rate: {marketBank} lists it for your loan, fixed for {fixation}. Discounts that cost more than they save are left out.",
    },
  },
  {
    id: "switch",
    rate: "switchRate",
    isApplicable: isNewLoan,
    cs: {
      title: "Odejděte nad",
      text: "Nad touto sazbou prohraje i nabídka bez poplatků: {alternativeBank} se sazbou {alternativeRate} vyjde za {period} celkem levněji.",
    },
    en: {
      title: "Switch above",
      text: "Above this rate even an offer with no fees loses: {alternativeBank} at {alternativeRate} costs less in all over {period}.",
    },
  },
  {
    id: "switch",
    rate: "switchRate",
    cs: {
      title: "Odejděte nad",
      text: "Nad touto sazbou vyjde za {period} levněji {alternativeBank} se sazbou {alternativeRate}, i když vás přechod bude stát až {switchCostCzk}.",
    },
    en: {
      title: "Switch above",
      text: "Above this rate {alternativeBank} at {alternativeRate} is cheaper over {period}, even though moving costs up to {switchCostCzk}.",
    },
  },
];
