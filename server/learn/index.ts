export { learn } from "./routes";
