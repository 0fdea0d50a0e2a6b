export { privacy } from "./routes";
