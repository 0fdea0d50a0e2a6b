import { type Day, daysBetween } from "@/shared/core/days";
import { conflict } from "@/shared/core/refusal";
import { assertFixationIsRunning, type ExistingInput, type LoanInput } from "./inputs";
import { type MortgageCase, STEPS, type StoredCase } from "./mortgage-case";
import { DEFAULT_FIXATION_YEARS, FIXATION_YEARS, type FixationYears } from "./rate-card";
import { assertStatus, type CaseChange } from "./transitions";

export type NewCase = Omit<StoredCase, "id">;

const MAX_OPEN_CASE_COUNT = 20;

const EMPTY_CASE: Omit<NewCase, "kind" | "status" | "doneSteps"> = {
  amount: null,
  propertyValue: null,
  termYears: null,
  fixationYears: DEFAULT_FIXATION_YEARS,
  purpose: "buy",
  energyClass: null,
  purchaseDate: null,
  income: null,
  offer: null,
  documents: [],
  note: null,
  submittedOn: null,
  approvedOn: null,
  closure: null,
  cashbackCzk: 0,
  refinancesId: null,
  provider: null,
  ratePct: null,
  fixationStart: null,
  fixationEnd: null,
  loanAmount: null,
  signedOn: null,
  balanceOn: null,
};

export function assertCaseLimit(cases: MortgageCase[]): void {
  if (cases.filter(({ status }) => status !== "closed").length < MAX_OPEN_CASE_COUNT) return;
  throw conflict("too_many_mortgages", {
    cs: `Můžete mít nejvýše ${MAX_OPEN_CASE_COUNT} hypoték a žádostí. Nejdříve některou smažte.`,
    en: `You can have at most ${MAX_OPEN_CASE_COUNT} mortgages and applications. Delete one first.`,
  });
}

export function findOpenRefinancing(cases: MortgageCase[], caseId: string): MortgageCase | undefined {
  return cases.find(({ refinancesId, status }) => refinancesId === caseId && status !== "closed");
}

export function buildApplication(input: LoanInput): NewCase {
  return { ...EMPTY_CASE, ...input, kind: "new", status: "draft", doneSteps: ["loan"] };
}

/** `cases` are all of the user's cases, and `source` is the mortgage to replace. */
export function buildRefinancing(input: LoanInput, source: MortgageCase, cases: MortgageCase[]): NewCase {
  assertStatus(source, "signed");
  if (findOpenRefinancing(cases, source.id)) {
    throw conflict("already_refinancing", {
      cs: "Refinancování této hypotéky už máte rozpracované.",
      en: "You have already started refinancing this mortgage.",
    });
  }
  const { id: refinancesId, provider, ratePct, fixationStart, fixationEnd, loanAmount, signedOn } = source;
  const runningLoan = { provider, ratePct, fixationStart, fixationEnd, loanAmount, signedOn };
  return { ...buildApplication(input), ...runningLoan, kind: "refinancing", refinancesId };
}

export function buildExistingMortgage(figures: CaseChange): NewCase {
  return { ...EMPTY_CASE, ...figures, kind: "existing", status: "signed", doneSteps: [...STEPS] };
}

/** The rate-card fixation closest in length to the running one. */
function findNearestFixation(fixationStart: Day, fixationEnd: Day): FixationYears {
  const years = daysBetween(fixationStart, fixationEnd) / 365.25;
  return FIXATION_YEARS.reduce((nearest, candidate) =>
    Math.abs(candidate - years) < Math.abs(nearest - years) ? candidate : nearest,
  );
}

export function mapExistingInput(input: ExistingInput, today: Day): CaseChange {
  const { fixationStart, fixationEnd } = input;
  assertFixationIsRunning(fixationStart, fixationEnd, today);
  const fixationYears = input.fixationYears ?? findNearestFixation(fixationStart, fixationEnd);
  return { ...input, fixationYears, balanceOn: today };
}

/** Updates any signed case. One arranged through the app keeps the amount and date recorded at signing. */
export function changeRunningLoan(current: MortgageCase, input: ExistingInput, today: Day): CaseChange {
  assertStatus(current, "signed");
  const change = mapExistingInput(input, today);
  if (current.kind === "existing") return change;
  const { loanAmount, signedOn } = current;
  return { ...change, loanAmount, signedOn, propertyValue: input.propertyValue ?? current.propertyValue };
}
