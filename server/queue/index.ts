export { holdWork, readWork, type WorkCall } from "./access";
export { addWork, finishWork } from "./add-work";
export { queue } from "./routes";
export type { WorkActions } from "./work-actions";
