export { negotiation } from "./routes";
