export { goalEndpoints } from "./endpoints";
export type { Goal, GoalDetail, GoalIdea, GoalList } from "./goal";
