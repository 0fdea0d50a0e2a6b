export { type InvestmentAccount, isAccountOpen, MIN_DEPOSIT_CZK } from "./account";
export { investEndpoints } from "./endpoints";
export {
  getHorizonCap,
  getSaferModel,
  MODEL_IDS,
  type ModelId,
  MODELS,
  type Scenario,
  SCENARIOS,
} from "./models";
export { operationsEndpoints } from "./operations";
