import { type FinancialProfile, otherDebt } from "@/shared/health";
import { calculateInstalment, calculatePrincipal, type Loan } from "./loan";

/** The Czech National Bank allows higher limits for applicants below this age. */
export const YOUNG_APPLICANT_AGE = 36;
const STRESS_POINTS = 2;
/** The Czech National Bank's advisory debt-to-income level, in yearly net incomes. */
const MAX_DEBT_TO_INCOME = 8;
const MAX_LOAN_ROUNDING_CZK = 10_000;

/** Monthly amounts under Act 110/2006. Children's ages are unknown, so the 6-15 band is used. */
const SUBSISTENCE_CZK = { single: 5500, firstAdult: 5000, furtherAdult: 3750, child: 3050 };

type Household = Pick<FinancialProfile, "age" | "householdSize" | "dependants" | "debts" | "mortgageDebt">;

interface MonthlyBudget {
  monthlyIncome: number;
  coApplicantIncome: number;
  otherInstalments: number;
}

export interface Affordability {
  /** "tight" passes at the loan's rate but fails at `STRESS_POINTS` more. */
  verdict: "comfortable" | "tight" | "over";
  incomeCzk: number;
  instalmentCzk: number;
  /** All instalments as a share of income, rounded up; null with no income. */
  incomeSharePct: number | null;
  /** The former regulatory cap on that share, used as a warning level. */
  maxIncomeSharePct: number;
  remainingIncomeCzk: number;
  subsistenceCzk: number;
  stressedInstalmentCzk: number;
  maxLoanCzk: number;
}

function calculateSubsistence({ householdSize, dependants }: Household): number {
  if (householdSize === 1) return SUBSISTENCE_CZK.single;
  const childCount = Math.min(dependants, householdSize - 1);
  const furtherAdultCount = householdSize - 1 - childCount;
  return (
    SUBSISTENCE_CZK.firstAdult +
    furtherAdultCount * SUBSISTENCE_CZK.furtherAdult +
    childCount * SUBSISTENCE_CZK.child
  );
}

export function assessAffordability(
  loan: Loan & { isRefinancing: boolean },
  budget: MonthlyBudget,
  household: Household,
): Affordability {
  const incomeCzk = budget.monthlyIncome + budget.coApplicantIncome;
  const instalmentCzk = calculateInstalment(loan);
  const stressedInstalmentCzk = calculateInstalment({ ...loan, ratePct: loan.ratePct + STRESS_POINTS });
  const allInstalments = instalmentCzk + budget.otherInstalments;
  const maxIncomeSharePct = household.age < YOUNG_APPLICANT_AGE ? 50 : 45;
  const applicantCount = budget.coApplicantIncome > 0 ? 2 : 1;
  const householdSize = Math.max(household.householdSize, applicantCount);
  const subsistenceCzk = calculateSubsistence({ ...household, householdSize });

  const maxInstalment =
    Math.min(Math.floor((incomeCzk * maxIncomeSharePct) / 100), incomeCzk - subsistenceCzk) -
    budget.otherInstalments;
  // A refinancing repays the current mortgage, whereas a new loan is added to it.
  const remainingDebt = loan.isRefinancing ? otherDebt(household) : household.debts;
  const maxAmount = Math.min(
    calculatePrincipal(maxInstalment, loan.ratePct, loan.months),
    MAX_DEBT_TO_INCOME * 12 * incomeCzk - remainingDebt,
  );
  const passingVerdict = stressedInstalmentCzk > maxInstalment ? "tight" : "comfortable";

  return {
    verdict: loan.amount > maxAmount ? "over" : passingVerdict,
    incomeCzk,
    instalmentCzk,
    incomeSharePct: incomeCzk > 0 ? Math.ceil((allInstalments * 100) / incomeCzk) : null,
    maxIncomeSharePct,
    remainingIncomeCzk: incomeCzk - allInstalments,
    subsistenceCzk,
    stressedInstalmentCzk,
    maxLoanCzk: Math.max(0, Math.floor(maxAmount / MAX_LOAN_ROUNDING_CZK) * MAX_LOAN_ROUNDING_CZK),
  };
}
