export { consultationActions } from "./adviser-actions";
export { consultations } from "./routes";
