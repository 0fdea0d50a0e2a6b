import { mortgageCashback } from "@/shared/cashback";
import { addDays, type Day } from "@/shared/core/days";
import { conflict } from "@/shared/core/refusal";
import { type DocumentId, listRequiredDocuments } from "./documents";
import { type IncomeInput, type LoanInput, pricedLoanSchema } from "./inputs";
import {
  type Application,
  getApplicationRequest,
  type MortgageCase,
  type Step,
  STEPS,
} from "./mortgage-case";
import { type MortgageOffer, priceCards } from "./offers";
import type { MortgageCard } from "./rate-card";
import { assertApplicationStatus, type CaseChange } from "./transitions";

const OFFER_VALIDITY_DAYS = 30;
const PRICED_FIELDS = pricedLoanSchema.keyof().options;

export type OfferChoice = Pick<MortgageOffer, "provider" | "plan">;

/** The last day on which an offer that is chosen on `chosenOn` holds. */
export function getOfferLastDay(chosenOn: Day): Day {
  return addDays(chosenOn, OFFER_VALIDITY_DAYS);
}

/** A step is available once every earlier step is done. */
export function isStepAvailable({ doneSteps }: MortgageCase, step: Step): boolean {
  return STEPS.slice(0, STEPS.indexOf(step)).every((earlierStep) => doneSteps.includes(earlierStep));
}

export function isSameOffer(offer: OfferChoice, choice: OfferChoice | null): boolean {
  return offer.provider === choice?.provider && offer.plan === choice.plan;
}

function assertStepAvailable(mortgageCase: MortgageCase, step: Step): asserts mortgageCase is Application {
  assertApplicationStatus(mortgageCase, "draft");
  if (isStepAvailable(mortgageCase, step)) return;
  throw conflict("step_not_available", {
    cs: `Nejdříve dokončete ${mortgageCase.step}. krok.`,
    en: `Finish step ${mortgageCase.step} first.`,
  });
}

function updateDoneSteps({ doneSteps }: Application, isDone: Partial<Record<Step, boolean>>): Step[] {
  return STEPS.filter((step) => isDone[step] ?? doneSteps.includes(step));
}

function isChecklistStillDone(before: Application, after: Application): boolean {
  const previousDocuments = listRequiredDocuments(before);
  const hasNewDocument = listRequiredDocuments(after).some((id) => !previousDocuments.includes(id));
  return before.doneSteps.includes("documents") && !hasNewDocument;
}

export function changeLoan(mortgageCase: MortgageCase, input: LoanInput): CaseChange {
  assertStepAvailable(mortgageCase, "loan");
  const documents = isChecklistStillDone(mortgageCase, { ...mortgageCase, ...input });
  if (PRICED_FIELDS.every((field) => input[field] === mortgageCase[field])) {
    return { ...input, doneSteps: updateDoneSteps(mortgageCase, { documents }) };
  }
  const doneSteps = updateDoneSteps(mortgageCase, { income: false, offer: false, documents });
  return { ...input, offer: null, doneSteps };
}

export function changeIncome(mortgageCase: MortgageCase, income: IncomeInput): CaseChange {
  assertStepAvailable(mortgageCase, "income");
  const documents = isChecklistStillDone(mortgageCase, { ...mortgageCase, income });
  return { income, doneSteps: updateDoneSteps(mortgageCase, { income: true, documents }) };
}

/** A null `choice` leaves the choice of bank to the adviser. */
export function changeOffer(
  mortgageCase: MortgageCase,
  choice: OfferChoice | null,
  cards: readonly MortgageCard[],
  today: Day,
): CaseChange {
  assertStepAvailable(mortgageCase, "offer");
  const doneSteps = updateDoneSteps(mortgageCase, { offer: true });
  if (!choice) return { offer: null, doneSteps };
  const offers = priceCards(cards, getApplicationRequest(mortgageCase));
  const offer = offers.find((candidate) => isSameOffer(candidate, choice));
  if (!offer) {
    throw conflict("offer_unavailable", {
      cs: "Tato nabídka už neplatí. Vyberte prosím jinou.",
      en: "This offer is no longer available. Please choose another.",
    });
  }
  return { offer: { ...offer, validUntil: getOfferLastDay(today) }, doneSteps };
}

/** Without `isDone`, the ticks are saved and the step keeps its state. */
export function changeDocuments(
  mortgageCase: MortgageCase,
  { documents, isDone }: { documents: DocumentId[]; isDone?: boolean },
): CaseChange {
  assertStepAvailable(mortgageCase, "documents");
  return {
    documents: listRequiredDocuments(mortgageCase).filter((id) => documents.includes(id)),
    doneSteps: updateDoneSteps(mortgageCase, { documents: isDone }),
  };
}

export function submitCase(mortgageCase: MortgageCase, note: string | null, today: Day): CaseChange {
  assertStepAvailable(mortgageCase, "submission");
  return {
    status: "submitted",
    note,
    submittedOn: today,
    cashbackCzk: mortgageCashback(mortgageCase.amount),
    doneSteps: [...STEPS],
  };
}
