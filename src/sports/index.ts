export { BUILT_IN_SPORTS } from "./builtIn";
export { WIN_RATE } from "./builtIn/common";
export { allSports, enteredStats, rolesOf, sportById } from "./catalogue";
export { warningsFor } from "./checks";
export { stat as defineStat, sum, totalOf } from "./define";
export { playedOf, rateOver, rateParts, regulationOf, statValue } from "./figures";
export { setsWonAndLost } from "./sets";
export { DASH, formatRate, formatStat, formatTotal, parseStat, statPhrase } from "./text";
export type { Played, Rate, Role, Sport, Stat } from "./types";
