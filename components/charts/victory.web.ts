// In a browser Victory draws with its own DOM components.
export { VictoryArea } from "victory-area";
export { VictoryLine } from "victory-line";
export { VictoryPie } from "victory-pie";
