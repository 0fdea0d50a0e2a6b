export { contractWork } from "./contract-work";
