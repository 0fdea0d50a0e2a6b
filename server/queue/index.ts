export { holdWork, readWork, type WorkCall } from "./access";
export {
  addWork,
  addWorkItems,
  anonymiseWork,
  finishWork,
  markWorkAnswered,
  type NewWork,
  resumeWork,
} from "./add-work";
export { type AdviserMessage, mailAdviser, mailAdviserOfRecord } from "./adviser-mail";
export { releaseAllWork } from "./desk";
export { insertNote } from "./notes";
export { createQueueSubject } from "./routes";
export type { WorkActions } from "./work-actions";
