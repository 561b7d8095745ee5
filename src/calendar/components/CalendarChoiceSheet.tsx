import type { ReactElement } from "react";

import { attempt, ChoiceRows, Sheet } from "@/components/ui";
import { useCore } from "@/records/hooks";

import { useCalendarStatus } from "../hooks";

type Props = { onChosen?: () => void; onClose: () => void };

export function CalendarChoiceSheet({ onChosen, onClose }: Props): ReactElement {
  const { settings } = useCore();
  const { calendars, chosen } = useCalendarStatus();

  async function choose(calendarId: string): Promise<void> {
    if (!(await attempt(settings.change({ calendarId })))) return;
    onClose();
    onChosen?.();
  }

  if (calendars.length === 0) {
    return (
      <Sheet
        title="No calendar to write to"
        message="Every calendar on this device is read-only or hidden. Add or show one in your calendar app, then try again."
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Which calendar?"
      message="Your games go here, and move when their times change."
      onClose={onClose}
    >
      <ChoiceRows
        label="Calendar"
        choices={calendars.map(({ id, title, account }) => ({
          value: id,
          label: title,
          detail: account,
          icon: "calendar-outline",
        }))}
        value={chosen?.id ?? null}
        onChange={choose}
      />
    </Sheet>
  );
}
