export { BarChart } from "./BarChart";
export { FigureTiles } from "./FigureTiles";
export { FormStrip } from "./FormStrip";
export { RowsSection } from "./RowsSection";
export { StatGamesScreen } from "./StatGamesScreen";
export { StatsScreen } from "./StatsScreen";
export { StreakRow } from "./StreakRow";
