import { createRequiredContext } from "@/lib/hooks";

import type { Calendar } from ".";

export const [CalendarProvider, useCalendar] = createRequiredContext<Calendar>("Calendar");
