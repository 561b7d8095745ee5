export {
  gamesOfSeason,
  type Group,
  groupGames,
  type Grouping,
  recordAgainstOpponent,
  recordInSeason,
} from "./groups";
export { type LoggedGame, type LoggedGames, loggedGames, loggedGamesOfTeam } from "./loggedGames";
export { type WinLoss, winLossNote, winLossOf, winLossText, winShare, winShareText } from "./results";
export { type Streak, streaksOf, type StreakTest, streakText, wonOutright } from "./streaks";
