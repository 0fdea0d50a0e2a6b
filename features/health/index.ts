export { AreaList } from "./area-list";
export { AreaScreen } from "./area-screen";
export { ASSET_ICONS } from "./icons";
export { NextStep } from "./next-step";
export { Onboarded } from "./onboarding-screen";
export { healthQuery, profileQuery } from "./queries";
export { ScoreHero } from "./score-hero";
