export { learnEndpoints } from "./endpoints";
export { calculateFutureValue, calculatePensionTopUp, projectGrowth } from "./tools";
