export { allSports, type Sport, sportById } from "./catalogue";
