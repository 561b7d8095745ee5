export { type Career, careersIn, careersOf } from "./careers";
export { type Bar, withBest } from "./charts";
export {
  bestGames,
  countsTowards,
  type Figure,
  figureOf,
  isBetter,
  isRate,
  leastIn,
  leastValuesIn,
  type Measure,
  valueIn,
  valuesIn,
} from "./figures";
export {
  gamesOfSeason,
  type Group,
  groupGames,
  type Grouping,
  recordAgainstOpponent,
  recordInSeason,
} from "./groups";
export { gameFigures, headlineFigures, knownHeadlines } from "./headline";
export {
  LOG_TABLES,
  loggedAmong,
  type LoggedGame,
  type LoggedGames,
  loggedGames,
  loggedGamesOfTeam,
  teamsIn,
} from "./loggedGames";
export { countedStats, GAMES_PLAYED, milestonesOf } from "./milestones";
export { recentForm, winLossNote, winLossOf, winLossText, winRateText } from "./results";
export { scoringStreakName, scoringStreaksIn, type StreakKind, winStreaksIn } from "./scope";
export type { Selection } from "./selection";
export { scoredAtLeast, type Streak, streaksOf, type StreakTest, streakText, wonOutright } from "./streaks";
export {
  datesText,
  figureCaption,
  figurePhrase,
  figureText,
  formulaText,
  gameNoun,
  outcomeText,
  perGameText,
  recordedText,
  shortLabel,
  valueText,
} from "./wording";
