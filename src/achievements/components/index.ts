export { AchievementsSection } from "./AchievementsSection";
export { CelebrationHost } from "./CelebrationHost";
