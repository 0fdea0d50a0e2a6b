export { FixationNotices } from "./fixation-notices";
export { ExistingMortgageScreen, NewLoanScreen } from "./form-screens";
export { mortgageCasesQuery } from "./queries";
export { mortgageWork } from "./work-panel";
