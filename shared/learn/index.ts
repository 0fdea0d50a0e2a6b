export { learnEndpoints } from "./endpoints";
export {
  calculateFutureValue,
  calculatePensionTopUp,
  calculateRealValue,
  type LegalLimits,
  projectGrowth,
} from "./tools";
