import { createRequiredContext } from "@/lib/hooks";

import type { Reminders } from ".";

export const [RemindersProvider, useReminders] = createRequiredContext<Reminders>("Reminders");
