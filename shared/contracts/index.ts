export type { Contract } from "./contract";
export { contractEndpoints, retrievalEndpoints, reviewEndpoints } from "./endpoints";
export { isRequestOpen } from "./retrieval";
