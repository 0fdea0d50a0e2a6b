export { deletionActions } from "./client-work";
export { privacy } from "./routes";
