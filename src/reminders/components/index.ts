import type { Game } from "@/records";

export const GameRemindersSection = (_props: { game: Game }): null => null;
export const ReminderBanners = (): null => null;
export const RemindersRow = (): null => null;
export const ReminderHost = (): null => null;
