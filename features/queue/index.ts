export { DeskScreen } from "./desk-screen";
export { ItemScreen } from "./item-screen";
export type { WorkKind, WorkKinds, WorkPanelProps } from "./work-kind";
