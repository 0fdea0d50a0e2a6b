export { addAsset, loadAsset, updateAsset } from "./assets";
export { findFinances, loadFinances } from "./finances";
export { health } from "./routes";
export { saveSnapshot } from "./snapshot";
