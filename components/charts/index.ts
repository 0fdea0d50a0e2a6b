export { Bars } from "./bars";
export { ColumnChart } from "./column-chart";
export { Donut } from "./donut";
export { LegendItem } from "./legend";
export { LineChart, type Series } from "./line-chart";
export { StackedBar } from "./stacked-bar";
