export { deletionWork } from "./deletion-work";
