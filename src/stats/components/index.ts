export { BarChart } from "./BarChart";
export { FigureTiles } from "./FigureTiles";
export { FormStrip } from "./FormStrip";
export { MeasuredGameLine } from "./MeasuredGameLine";
export { RowsSection } from "./RowsSection";
export { StatGamesScreen } from "./StatGamesScreen";
export { StatsScreen } from "./StatsScreen";
export { StreakRow } from "./StreakRow";
