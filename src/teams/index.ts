export { deleteTeam, saveSeason, saveTeam } from "./commands";
export { teamFormOf } from "./form";
export { activeTeams, onlyTeam, sportAndRole, teamsByName } from "./lookups";
export { currentSeason, seasonOn, seasonsOf, suggestedSeason } from "./seasons";
