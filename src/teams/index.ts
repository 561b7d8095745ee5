export { deleteTeam, saveTeam } from "./commands";
export { activeTeams, onlyTeam, sportAndRole, teamsByName } from "./lookups";
export { currentSeason, seasonOn, seasonsOf, suggestedSeason } from "./seasons";
