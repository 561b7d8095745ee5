export { CalendarChoiceRow } from "./CalendarChoiceRow";
export { GameCalendarRow, TeamCalendarRow } from "./CalendarSwitch";
