import type { ContractDetails, FieldName } from "@/shared/contracts/details";
import type { ContractFigures } from "@/shared/mortgage";

const FIELD_BY_FIGURE: Record<keyof ContractFigures, FieldName> = {
  provider: "provider",
  amount: "loanAmount",
  ratePct: "interestRate",
  instalmentCzk: "instalment",
  startDate: "startDate",
  fixationEnd: "fixationEnd",
};

export function toMortgageFigures(details: ContractDetails): ContractFigures {
  return Object.fromEntries(
    Object.entries(FIELD_BY_FIGURE).map(([figure, field]) => [figure, details[field]]),
  );
}

/** Has a field only for each key of `figures`. */
export function toContractFields(figures: ContractFigures): Partial<ContractDetails> {
  return Object.fromEntries(
    Object.entries(figures).map(([figure, value]) => [
      FIELD_BY_FIGURE[figure as keyof ContractFigures],
      value,
    ]),
  );
}
