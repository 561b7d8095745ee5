import { capitalize, listOf, plural } from "@/lib/text";
import { formatMinutes, type Formats } from "@/lib/time";

import type { Topic } from "./corrections";
import { limitLabel, periodLabel } from "./labels";
import type { Pattern, Slot } from "./pattern";
import { wordsForRecurrence } from "./words";

/** One thing that was understood, or with `isOffer`, one that could be added. */
export type Understood = { topic: Topic; slot: number; label: string; isOffer?: boolean };

type Labels = Partial<Record<Topic, string | null>>;

function slotLabels(slot: Slot, formats: Formats, usualVenue: string | null): Labels {
  const { weekdays, dates, times, opponents, venue, lengthMin } = slot;
  const starts = times.flatMap(({ minutes, lengthMin: length }) =>
    minutes === null ? [] : formats.time(minutes) + (length ? ` to ${formats.time(minutes + length)}` : ""),
  );
  return {
    weekdays: weekdays.length > 0 ? capitalize(wordsForRecurrence(slot)) : null,
    dates:
      dates.length > 3
        ? plural(dates.length, "date")
        : listOf(dates.map((day) => formats.day(day, dates.length > 1 ? "short" : "medium"))),
    times: listOf(starts),
    opponents: opponents.join(", "),
    venue: venue ?? usualVenue,
    length: lengthMin === null ? null : formatMinutes(lengthMin),
  };
}

function runChips(
  { start, follows, limits: [limit], skips, skippedWeeks }: Pattern,
  formats: Formats,
): Understood[] {
  const skipped = [
    ...skips.map((skip) => periodLabel(skip, formats)),
    ...skippedWeeks.map(({ week }) => `week ${week}`),
  ];
  const labels: [Topic, string | false | null | undefined][] = [
    ["run", start && `From ${formats.day(start, "short")}`],
    [
      "run",
      limit &&
        (follows
          ? `Then ${limitLabel(limit, formats).replace("Until", "until")}`
          : limitLabel(limit, formats)),
    ],
    [
      "skips",
      skipped.length > 3 ? `${skipped.length} skipped` : skipped.length > 0 && `Not ${listOf(skipped, "or")}`,
    ],
  ];
  return labels.flatMap(([topic, label]) => (label ? { topic, slot: 0, label } : []));
}

/** A pattern's chips. What all its slots have in common is shown once, after them. */
export function chipsOf(pattern: Pattern, formats: Formats, usualVenue: string | null): Understood[] {
  const labels = pattern.slots.map((slot) => slotLabels(slot, formats, usualVenue));
  const last = labels.length - 1;
  const isCommon = (topic: Topic): boolean => labels.every((one) => one[topic] === labels[0]?.[topic]);
  const chips: Understood[] = labels.flatMap((one, slot) =>
    (Object.entries(one) as [Topic, string | null][]).flatMap(([topic, label]) =>
      label && (slot === last || !isCommon(topic)) ? { topic, slot, label } : [],
    ),
  );
  chips.push(...runChips(pattern, formats));
  const lacks = (topic: Topic): boolean => !chips.some((chip) => chip.topic === topic);
  if (lacks("venue")) chips.push({ topic: "venue", slot: last, label: "Venue", isOffer: true });
  if (lacks("skips") && !lacks("weekdays") && pattern.limits.length > 0)
    chips.push({ topic: "skips", slot: last, label: "Skip a date", isOffer: true });
  return chips;
}
