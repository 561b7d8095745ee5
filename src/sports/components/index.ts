export { SportField } from "./SportField";
export { SportIcon } from "./SportIcon";
export const CustomSportsRow = (): null => null;
export { TrackedStatsField } from "./TrackedStatsField";
