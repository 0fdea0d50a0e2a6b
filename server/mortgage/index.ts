export { loadMortgageCase, presentCaseRow } from "./cases";
export { listApplicationOffers, loadMortgageCards } from "./offers";
export { createMortgageSubject } from "./routes";
export { deleteContractMortgage, type MortgageListener, saveContractMortgage } from "./running-loans";
