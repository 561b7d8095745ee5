export { GameScreen } from "./game/GameScreen";
export { HomeScreen } from "./home/HomeScreen";
export { UpcomingScreen } from "./home/UpcomingScreen";
export { WaitingScreen } from "./home/WaitingScreen";
export { SettingsScreen } from "./settings/SettingsScreen";
export { TeamScreen } from "./team/TeamScreen";
export { TeamsScreen } from "./team/TeamsScreen";
