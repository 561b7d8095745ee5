export { changeGame, deleteGame, endGameNow, markViewed, saveGame, setAvailability } from "./commands";
export { availabilityOf, dayOf, endOf, gameById, statusOf, teamOf, wallTimeOf } from "./facts";
export { needingTime, NOON } from "./form";
export {
  gamesInOrder,
  gamesOfTeam,
  gamesStarting,
  isOpen,
  numberInDay,
  upcomingGames,
  waitingGames,
} from "./lists";
export { isUnnamed, knownOpponents } from "./opponents";
export { formerStart, RESULTS, scoreOf, startTimeOf } from "./wording";
