export { GameRemindersSection } from "./GameRemindersSection";
export { ReminderBanners } from "./ReminderBanners";
export { ReminderHost } from "./ReminderHost";
export { RemindersRow } from "./RemindersRow";
export { RemindersScreen } from "./RemindersScreen";
