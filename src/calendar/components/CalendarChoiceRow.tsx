import { type ReactElement, useState } from "react";

import { attempt, Row, useSystem } from "@/components/ui";

import { useCalendar, useCalendarStatus } from "../hooks";
import { CalendarChoiceSheet } from "./CalendarChoiceSheet";

export function CalendarChoiceRow(): ReactElement {
  const calendar = useCalendar();
  const { openSystemSettings } = useSystem();
  const { access, chosen } = useCalendarStatus();
  const [choosing, setChoosing] = useState(false);
  const denied = access === "denied";

  async function open(): Promise<void> {
    if (denied) await openSystemSettings();
    else setChoosing((await calendar.requestAccess()).access === "granted");
  }

  return (
    <>
      <Row
        icon="calendar-outline"
        title="Calendar"
        detail={
          denied ? "No access. Allow it in system settings." : (chosen?.title ?? "Choose where your games go")
        }
        onPress={() => attempt(open(), "Couldn't reach your calendars. Please try again.")}
      />
      {choosing && <CalendarChoiceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
