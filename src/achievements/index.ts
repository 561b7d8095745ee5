export { markAllCelebrated } from "./celebrations";
export { achievementsIn } from "./derive";
