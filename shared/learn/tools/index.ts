export * from "./crash";
export * from "./czech-law";
export * from "./defaults";
export * from "./growth";
export * from "./history";
export * from "./portfolio";
export * from "./reference";
export * from "./reserve";
export {
  annualizeReturn,
  applyReturns,
  calculateRealReturn,
  calculateRealValue,
  combineReturns,
} from "./returns";
