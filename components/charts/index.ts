export { Bars } from "./bars";
export { Donut, type Slice } from "./donut";
export { LegendItem } from "./legend";
export { LineChart, type Series } from "./line-chart";
