export { goals } from "./routes";
