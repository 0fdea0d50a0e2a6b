export { type NoteKind, queueEndpoints } from "./endpoints";
export { type WorkItem, workItemSchema, type WorkStatus } from "./work-item";
