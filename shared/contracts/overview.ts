import type { Day } from "@/shared/core/days";
import { calculateYearlyTotal, type Category, getNoticeDeadline, type Policy } from "@/shared/insurance";
import { calculateInstalment, getRunningLoan, type MortgageCase } from "@/shared/mortgage";
import type { Contract } from "./contract";
import type { ContractType } from "./details";
import { isSameContract } from "./matching";

interface Deadline {
  kind: "notice" | "fixation";
  day: Day;
}

/** One agreement of the client: a policy or a running mortgage, its stored contract, or both. */
export interface OverviewEntry {
  id: string;
  /** The screen that shows the agreement. */
  path: `/${"contracts" | "policies" | "mortgage"}/${string}`;
  type: ContractType;
  category: Category | null;
  provider: string | null;
  contractNumber: string | null;
  yearlyCostCzk: number;
  deadline: Deadline | null;
  contract?: Contract;
  policy?: Policy;
}

/** True for two documents of one agreement, such as a contract and its amendment. */
export function isSameAgreement(left: Contract, right: Contract): boolean {
  if (left.policyId) return left.policyId === right.policyId;
  if (left.mortgageCaseId && left.mortgageCaseId === right.mortgageCaseId) return true;
  return left.id === right.id || (left.isConfirmed && right.isConfirmed && isSameContract(left, right));
}

function getFixationDeadline(fixationEnd: Day | null, today: Day): Deadline | null {
  return fixationEnd && fixationEnd >= today ? { kind: "fixation", day: fixationEnd } : null;
}

function getContractDeadline({ notice, fields }: Contract, today: Day): Deadline | null {
  return notice
    ? { kind: "notice", day: notice.deadline }
    : getFixationDeadline(fields.fixationEnd ?? null, today);
}

function toMortgageEntry(mortgageCase: MortgageCase, today: Day): OverviewEntry {
  const { id, provider, fixationEnd } = mortgageCase;
  const loan = getRunningLoan(mortgageCase, today);
  return {
    id,
    path: `/mortgage/${id}`,
    type: "mortgage",
    category: null,
    provider,
    contractNumber: null,
    yearlyCostCzk: loan ? 12 * calculateInstalment(loan) : 0,
    deadline: getFixationDeadline(fixationEnd, today),
  };
}

function toPolicyEntry(policy: Policy, today: Day): OverviewEntry {
  const { id, category, provider, contractNumber, status, startDate, endDate } = policy;
  const isRenewing = status === "active" && !endDate;
  const deadline: Deadline | null =
    isRenewing && startDate ? { kind: "notice", day: getNoticeDeadline(startDate, today).deadline } : null;
  return {
    id,
    path: `/policies/${id}`,
    type: "insurance",
    category,
    provider,
    contractNumber,
    yearlyCostCzk: calculateYearlyTotal([policy]),
    deadline,
    policy,
  };
}

/**
 * Unconfirmed figures may be misread or repeat a policy, and a refinanced mortgage is repaid, so they count towards
 * neither the total nor the deadline.
 */
function toContractEntry(
  contract: Contract,
  policy: Policy | undefined,
  mortgageCase: MortgageCase | undefined,
  today: Day,
): OverviewEntry {
  const { id, type, category, provider, contractNumber } = contract;
  const isCounted = policy
    ? policy.status === "active"
    : contract.isConfirmed && mortgageCase?.status !== "closed";
  const yearlyCostCzk = policy ? calculateYearlyTotal([policy]) : contract.yearlyCostCzk;
  return {
    id,
    path: `/contracts/${id}`,
    type,
    category,
    provider,
    contractNumber,
    contract,
    policy,
    yearlyCostCzk: isCounted ? yearlyCostCzk : 0,
    deadline: isCounted ? getContractDeadline(contract, today) : null,
  };
}

/** Lists each agreement once. `contracts` are newest first, and the newest document represents its agreement. */
export function buildOverview(
  contracts: Contract[],
  policies: Policy[],
  mortgageCases: MortgageCase[],
  today: Day,
): OverviewEntry[] {
  const contractEntries = contracts
    .filter(
      (contract) => contracts.find((otherContract) => isSameAgreement(contract, otherContract)) === contract,
    )
    .map((contract) =>
      toContractEntry(
        contract,
        policies.find(({ id }) => id === contract.policyId),
        mortgageCases.find(({ id }) => id === contract.mortgageCaseId),
        today,
      ),
    );
  const policiesWithoutContract = policies.filter(({ id }) =>
    contracts.every(({ policyId }) => policyId !== id),
  );
  const mortgagesWithoutContract = mortgageCases.filter(
    ({ id, status }) => status === "signed" && contracts.every(({ mortgageCaseId }) => mortgageCaseId !== id),
  );
  return [
    ...contractEntries,
    ...policiesWithoutContract.map((policy) => toPolicyEntry(policy, today)),
    ...mortgagesWithoutContract.map((mortgageCase) => toMortgageEntry(mortgageCase, today)),
  ];
}

export function findNextDeadline(
  entries: OverviewEntry[],
): (Deadline & { entry: OverviewEntry }) | undefined {
  const deadlines = entries.flatMap((entry) => (entry.deadline ? { ...entry.deadline, entry } : []));
  return deadlines.sort((left, right) => left.day.localeCompare(right.day))[0];
}
