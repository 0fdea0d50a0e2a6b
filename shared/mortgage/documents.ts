import type { IncomeInput, LoanInput } from "./inputs";

interface Applicant {
  kind: "new" | "refinancing";
  purpose: LoanInput["purpose"];
  income: IncomeInput | null;
}

type DocumentRule = (applicant: Applicant) => boolean;

const isAlwaysRequired: DocumentRule = () => true;
const isSelfEmployed: DocumentRule = ({ income }) => income?.employment === "selfEmployed";
const isEmployee: DocumentRule = (applicant) => !isSelfEmployed(applicant);
const isBuying: DocumentRule = ({ kind, purpose }) => kind === "new" && purpose === "buy";
const isBuilding: DocumentRule = ({ kind, purpose }) => kind === "new" && purpose === "build";
const isRefinancing: DocumentRule = ({ kind }) => kind === "refinancing";

const DOCUMENT_RULES = {
  identity: isAlwaysRequired,
  incomeConfirmation: isEmployee,
  payslips: isEmployee,
  taxReturns: isSelfEmployed,
  taxClearance: isSelfEmployed,
  bankStatements: isAlwaysRequired,
  coApplicant: ({ income }) => Boolean(income?.coApplicantIncome),
  otherLoans: ({ income }) => Boolean(income?.otherInstalments),
  purchaseContract: isBuying,
  energyCertificate: isBuying,
  buildingPermit: isBuilding,
  buildingBudget: isBuilding,
  ownFunds: (applicant) => !isRefinancing(applicant),
  loanContract: isRefinancing,
  payoffFigure: isRefinancing,
  titleDeed: isAlwaysRequired,
} satisfies Record<string, DocumentRule>;

export type DocumentId = keyof typeof DOCUMENT_RULES;
export const DOCUMENT_IDS = Object.keys(DOCUMENT_RULES) as DocumentId[];

export function listRequiredDocuments(applicant: Applicant): DocumentId[] {
  return DOCUMENT_IDS.filter((id) => DOCUMENT_RULES[id](applicant));
}
