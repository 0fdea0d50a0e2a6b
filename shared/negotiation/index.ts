export { negotiationEndpoints } from "./endpoints";
export type { Mark } from "./marks";
