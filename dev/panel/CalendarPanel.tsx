import type { ReactElement } from "react";
import { useStore } from "zustand";

import { EmptyState, RoundButton, Row, Rows, Section } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import { dayAt } from "@/lib/time";

import { calendarApp, CALENDARS } from "../standIns/calendar";
import type { PanelProps } from "./types";

export function CalendarPanel({ runtime }: PanelProps): ReactElement {
  const formats = useFormats();
  const events = [...useStore(calendarApp).events].sort((a, b) => a.startAt - b.startAt);

  function deleteByHand(id: string): void {
    calendarApp.setState({ events: events.filter((event) => event.id !== id) });
    void runtime.refresh();
  }

  if (events.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No events"
        message="Switch the calendar on for a game or a team."
      />
    );
  }
  return (
    <Section label="Calendar app" note={plural(events.length, "event")}>
      <Rows>
        {events.map(({ id, title, startAt, zone, calendarId, location }) => (
          <Row
            key={id}
            title={title}
            detail={dotted(
              `${formats.day(dayAt(startAt, zone))}, ${formats.timeAt(startAt, zone)}`,
              CALENDARS.find((calendar) => calendar.id === calendarId)?.title,
              location,
            )}
            control={
              <RoundButton
                label={`Delete the event ${title}`}
                icon="trash-outline"
                onPress={() => deleteByHand(id)}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
