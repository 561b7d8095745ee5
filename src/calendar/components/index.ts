import type { Game, Team } from "@/records";

export const GameCalendarRow = (_props: { game: Game }): null => null;
export const TeamCalendarRow = (_props: { team: Team }): null => null;
export const CalendarChoiceRow = (): null => null;
