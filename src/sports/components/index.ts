export { CustomSportsRow } from "./CustomSportsRow";
export { CustomSportsScreen } from "./CustomSportsScreen";
export { SportField } from "./SportField";
export { SportIcon } from "./SportIcon";
export { TrackedStatsField } from "./TrackedStatsField";
