import type { CaseFacts } from "@/shared/negotiation/facts";
import type { QuestionEntry } from "@/shared/negotiation/plan-content";
import type { PhraseVariants } from "@/shared/negotiation/tips";
import { canThreatenToLeave, isMidFixation, isNegotiating, isNewLoan, isRefixing } from "./conditions";

const OPENINGS = {
  new: {
    cs: [
      "Od jiné banky mám písemně {rivalRate} a v cenících vidím i {lowerCardRate}. Raději se ale dohodnu s vámi. Dáte mi {openRate}?",
      "Od jiné banky mám písemně {rivalRate}. Raději se ale dohodnu s vámi. Dáte mi {openRate}?",
      "Jde mi o {amountCzk} a ptám se ve více bankách. Vím, že to jde za {aimRate}. Dáte mi {openRate}?",
      "Porovnávám několik bank. Jakou nejlepší sazbu mi dáte písemně?",
    ],
    en: [
      "I have {rivalRate} in writing from another bank, and price lists go down to {lowerCardRate}. I would rather agree with you. Can you do {openRate}?",
      "I have {rivalRate} in writing from another bank. I would rather agree with you. Can you do {openRate}?",
      "I need {amountCzk} and am asking several banks. I know that {aimRate} is possible. Can you do {openRate}?",
      "I am comparing several banks. What is the best rate you will put in writing?",
    ],
  },
  refix: {
    cs: [
      "Od jiné banky mám písemně {rivalRate} a v cenících vidím i {lowerCardRate}. Raději ale zůstanu u vás. Dáte mi {openRate}?",
      "Od jiné banky mám písemně {rivalRate}. Raději ale zůstanu u vás. Dáte mi {openRate}?",
      "Končí mi fixace a vím, že srovnatelný úvěr jde získat za {aimRate}. Raději zůstanu u vás. Dáte mi {openRate}?",
      "Končí mi fixace a porovnávám nabídky. Jakou nejlepší sazbu mi dáte, když zůstanu?",
    ],
    en: [
      "I have {rivalRate} in writing from another bank, and price lists go down to {lowerCardRate}. I would rather stay with you. Can you do {openRate}?",
      "I have {rivalRate} in writing from another bank. I would rather stay with you. Can you do {openRate}?",
      "My fixation is ending, and I know that a comparable loan costs {aimRate}. I would rather stay with you. Can you do {openRate}?",
      "My fixation is ending and I am comparing offers. What is your best rate if I stay?",
    ],
  },
  move: {
    cs: [
      "Platím {currentRate} a přechod jinam mi i po poplatcích ušetří {moveSavingCzk}. Raději zůstanu. Dáte mi {openRate}?",
      "Platím {currentRate} a srovnatelný úvěr je dnes za {aimRate}. Chci u vás zůstat. Snížíte mi sazbu dodatkem na {openRate}?",
      "Ověřuji si, zda se mi hypotéka stále vyplatí. Jakou sazbu byste mi dali dnes?",
    ],
    en: [
      "I pay {currentRate}, and moving saves me {moveSavingCzk} even after fees. I would rather stay. Can you do {openRate}?",
      "I pay {currentRate}, and a comparable loan costs {aimRate} today. I want to stay with you. Will you amend my rate to {openRate}?",
      "I am checking whether my mortgage is still good value. What rate would you give me today?",
    ],
  },
  ownOffer: {
    cs: ["Děkuji za nabídku {ownOfferRate}. Chci u vás zůstat. Když mi dáte {openRate}, dál hledat nebudu."],
    en: [
      "Thank you for offering {ownOfferRate}. I want to stay with you. If you can do {openRate}, I will stop looking.",
    ],
  },
  stay: {
    cs: ["Sazbu ani fixaci teď měnit nechci. Zajímá mě jen, kdy a kolik můžu splatit bez poplatku."],
    en: [
      "I do not want to change my rate or fixation now. I only want to know when I can repay for free, and how much.",
    ],
  },
} satisfies Record<string, PhraseVariants>;

const CLOSINGS = {
  leave: {
    cs: [
      "Děkuji. Nad {switchRate} mi i s poplatky vychází lépe jiná banka. Kdyby se něco změnilo, ozvěte se mi.",
      "Děkuji. Dnes nic nepodepíšu, nejdřív nabídku porovnám s ostatními.",
    ],
    en: [
      "Thank you. Above {switchRate} another bank is cheaper for me, fees included. If anything changes, let me know.",
      "Thank you. I will sign nothing today. First I will compare this offer with the others.",
    ],
  },
  amendment: {
    cs: ["Děkuji. Pošlete mi prosím návrh dodatku, včetně poplatku a data konce fixace. Rozhodnu se doma."],
    en: [
      "Thank you. Please send me the draft amendment, with its fee and the fixation’s end date. I will decide at home.",
    ],
  },
  stay: {
    cs: ["Děkuji, žádný dodatek dnes nepodepíšu. K nové sazbě se vrátíme půl roku před koncem fixace."],
    en: [
      "Thank you, I will sign no amendment today. Let’s return to the new rate six months before the fixation ends.",
    ],
  },
} satisfies Record<string, PhraseVariants>;

export function selectOpening({ shouldStay, marketSource, situation }: CaseFacts): PhraseVariants {
  if (shouldStay) return OPENINGS.stay;
  return marketSource === "ownOffer" ? OPENINGS.ownOffer : OPENINGS[situation];
}

export function selectClosing(facts: CaseFacts): PhraseVariants {
  if (facts.shouldStay) return CLOSINGS.stay;
  return canThreatenToLeave(facts) ? CLOSINGS.leave : CLOSINGS.amendment;
}

export const questions: QuestionEntry[] = [
  {
    id: "list-price",
    isApplicable: isNegotiating,
    cs: ["Je to sazba z ceníku, nebo už po slevě?"],
    en: ["Is this the list rate, or already discounted?"],
  },
  {
    id: "approver",
    isApplicable: isNegotiating,
    cs: ["Kdo může schválit nižší a co k tomu potřebuje?"],
    en: ["Who can approve a lower one, and what do they need?"],
  },
  {
    id: "lower-band",
    isApplicable: (facts) => isNegotiating(facts) && facts.bandGapCzk !== undefined,
    cs: ["Jaká bude sazba s úvěrem nižším o {bandGapCzk}?", "Jaká bude sazba o pásmo níž?"],
    en: ["What is the rate if I borrow {bandGapCzk} less?", "What is the rate one band lower?"],
  },
  {
    id: "without-insurance",
    isApplicable: isNegotiating,
    cs: ["Jaká je sazba bez pojištění a dalších produktů?"],
    en: ["What is the rate without insurance and other products?"],
  },
  {
    id: "fees",
    isApplicable: isNegotiating,
    cs: ["Jaké poplatky zaplatím a které mi odpustíte?"],
    en: ["Which fees will I pay, and which will you waive?"],
  },
  {
    id: "approval-time",
    isApplicable: isNewLoan,
    cs: ["Kolik dní trvá cesta od žádosti ke smlouvě?"],
    en: ["How many days is it from application to contract?"],
  },
  {
    id: "notice-deadline",
    isApplicable: isRefixing,
    cs: ["Do kdy vám musím oznámit, že úvěr splatím?"],
    en: ["By when must I tell you that I will repay the loan?"],
  },
  {
    id: "repayment-fee",
    isApplicable: isMidFixation,
    cs: ["Kolik přesně by dnes stálo předčasné splacení?"],
    en: ["What exactly would early repayment cost today?"],
  },
  {
    id: "extra-payments",
    cs: ["Kdy a kolik můžu splatit navíc bez poplatku?"],
    en: ["When can I make extra payments for free, and how large?"],
  },
  {
    id: "next-rate",
    isApplicable: ({ shouldStay }) => shouldStay,
    cs: ["Jak dlouho před koncem fixace mi řeknete další sazbu?"],
    en: ["How long before the fixation ends will you quote the next rate?"],
  },
  {
    id: "in-writing",
    isApplicable: isNegotiating,
    cs: ["Pošlete mi to dnes písemně? Do kdy nabídka platí?"],
    en: ["Will you send it in writing today? How long is it valid?"],
  },
];
