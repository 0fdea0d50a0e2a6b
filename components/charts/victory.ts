export { VictoryArea, VictoryLine, VictoryPie } from "victory-native";
