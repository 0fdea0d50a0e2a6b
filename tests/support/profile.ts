/** Scores 100 in every area, so that a test changes only what it is about. */
export const PROFILE = {
  age: 34,
  householdSize: 1,
  dependants: 0,
  monthlyIncome: 50_000,
  monthlyExpenses: 30_000,
  savings: 90_000,
  debts: 0,
  mortgageDebt: 0,
  ownsHome: false,
  ownsCar: false,
};
