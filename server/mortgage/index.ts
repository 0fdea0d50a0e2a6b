export { loadMortgageCase, presentCaseRow } from "./cases";
export { loadMortgageCards } from "./offers";
export { mortgage } from "./routes";
export { deleteContractMortgage, saveContractMortgage } from "./running-loans";
