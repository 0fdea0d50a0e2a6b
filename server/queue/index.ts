export { holdWork, readWork, type WorkCall } from "./access";
export { addWork, addWorkItems, finishWork, markWorkAnswered, resumeWork } from "./add-work";
export { releaseAllWork } from "./desk";
export { createQueueSubject } from "./routes";
export type { WorkActions } from "./work-actions";
