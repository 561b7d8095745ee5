export { type Career, careersIn, careersOf } from "./careers";
export {
  bestGames,
  countsTowards,
  type Figure,
  figureOf,
  isBetter,
  isRate,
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
export { headlineFigures } from "./headline";
export {
  loggedAmong,
  type LoggedGame,
  type LoggedGames,
  loggedGames,
  loggedGamesOfTeam,
  teamsIn,
} from "./loggedGames";
export { countedStats, GAMES_PLAYED, milestonesOf } from "./milestones";
export { type WinLoss, winLossNote, winLossOf, winLossText, winRateText } from "./results";
export { scoredAtLeast, type Streak, streaksOf, type StreakTest, streakText, wonOutright } from "./streaks";
export { figureText, formulaText, gameNoun, perGameText, recordedText, valueText } from "./wording";
