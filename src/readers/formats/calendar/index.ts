import ICAL from "ical.js";

import type { Doubt } from "@/imports";
import { PlayerError } from "@/lib/errors";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";
import { dayFrom, fromIsoTime, MINUTE, partsOf } from "@/lib/time";

import { BLANK, readCell } from "../../cells/facts";
import { bestOf } from "../../counting";
import { type Entry, newEntry } from "../../entry";
import { checkLimit } from "../../limits";
import { eachPaced, type Pace, partOf } from "../../pace";
import { startsBy } from "./recurrence";
import { meaningsOf, type Wording } from "./titles";
import { type CalendarZones, type Stamp, zonesOf } from "./zones";

type Event = ICAL.Component;

const DAMAGED = "This calendar is damaged or incomplete. Download it again.";

const textOf = (event: Event, name: string): string =>
  String(event.getFirstProperty(name)?.toJSON()[3] ?? "").trim();

function stampsOf(event: Event, name: string): Stamp[] {
  return event.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON() as [string, { tzid?: string }, string, ...unknown[]];
    return values.flatMap((value) => {
      const [, day = "", time = "", utc] =
        /^([12]\d{3}-\d\d-\d\d)(?:(T(?:[01]\d|2[0-3]):[0-5]\d)[:\d]*(Z)?|T::|$)/.exec(String(value)) ?? [];
      const { year, month, date } = partsOf(day);
      return day && dayFrom(year, month, date)
        ? [{ wall: day + time, tzid: utc ? "UTC" : (tzid ?? null) }]
        : [];
    });
  });
}

/** Parses event by event, so that the screen stays alive. Feeds often break a description's line without folding it. */
async function parse(text: string, pace: Pace): Promise<{ calendar: Event; events: Event[] }> {
  const [outside, blocks]: [string[], string[][]] = [[], []];
  let [lines, depth] = [outside, 0];
  for (const [line] of text
    .replace(/[\r\n]+/g, "\n")
    .replace(/\n[ \t]/g, "")
    .matchAll(/^[A-Za-z][\w-]*(?:;[\w-]+=.*)?:.*/gm)) {
    const [, edge, name = ""] =
      /^(BEGIN|END):\s*(\S+)/.exec(line.length < 40 ? line.toUpperCase() : "") ?? [];
    if (edge) checkLimit("nesting", (depth += edge === "BEGIN" ? 1 : -1));
    if (edge === "BEGIN" && name === "VEVENT") checkLimit("rows", blocks.push((lines = [])));
    if (name !== "VCALENDAR") lines.push(edge ? `${edge}:${name}` : line);
    if (edge === "END" && name === "VEVENT") lines = outside;
  }
  if (depth !== 0) throw new PlayerError(DAMAGED);
  const events: Event[] = [];
  await eachPaced(blocks, pace, (block) => events.push(ICAL.Component.fromString(block.join("\n"))));
  return {
    calendar: ICAL.Component.fromString(["BEGIN:VCALENDAR", ...outside, "END:VCALENDAR"].join("\n")),
    events,
  };
}

/** Drops an event's earlier versions. Some feeds give every event one UID, so only a higher SEQUENCE replaces. */
function latestOf(events: Event[]): Event[] {
  const sequenceOf = (event: Event): number => Number(textOf(event, "sequence")) || 0;
  const versions = groupBy(events, (event) =>
    textOf(event, "uid") ? `${textOf(event, "uid")} ${textOf(event, "recurrence-id")}` : event,
  );
  const outdated = new Set(
    [...versions.values()].flatMap((same) => {
      const latest = same.length > 1 ? sequenceOf(bestOf(same, sequenceOf) as Event) : 0;
      return latest > 0 ? same.filter((event) => sequenceOf(event) < latest) : [];
    }),
  );
  return events.filter((event) => !outdated.has(event));
}

/** Each start of an event, less its exceptions and the dates that other events replace. */
function occurrencesOf(
  event: Event,
  start: Stamp,
  replaced: Stamp[],
  zones: CalendarZones,
): { starts: Stamp[]; isEndless: boolean } {
  const rule = event.getFirstPropertyValue("rrule") as ICAL.Recur | null;
  const { starts, isEndless } = rule ? startsBy(rule, start, zones) : { starts: [start], isEndless: false };
  const inZone = ({ wall, tzid }: Stamp): Stamp => ({
    wall: wall + start.wall.slice(wall.length),
    tzid: tzid ?? start.tzid,
  });
  const gone = new Set([...stampsOf(event, "exdate"), ...replaced].map(inZone).map(zones.instantOf));
  const all = [...starts, ...stampsOf(event, "rdate").map(inZone)];
  if (!isEndless) checkLimit("repeats", all.length);
  return {
    starts: gone.size > 0 ? all.filter((stamp) => !gone.has(zones.instantOf(stamp))) : all,
    isEndless,
  };
}

function lengthOf(event: Event, start: Stamp, zones: CalendarZones): number | null {
  const [end] = stampsOf(event, "dtend");
  if (end) return (zones.instantOf(end) - zones.instantOf(start)) / MINUTE;
  const duration = textOf(event, "duration");
  return /^P[\dTWDHMS]+$/.test(duration)
    ? Math.round(ICAL.Duration.fromString(duration).toSeconds() / 60)
    : null;
}

function whenOf(stamp: Stamp, zones: CalendarZones): Partial<Entry> {
  const { zone, offset } = zones.locate(stamp);
  const hasTime = stamp.wall.length > 10;
  const unknown: Doubt = {
    about: "time",
    reason: `The calendar's time zone, “${stamp.tzid}”, isn't known, so yours was used.`,
  };
  return {
    date: { ...partsOf(stamp.wall), order: null, weekday: null },
    ...(hasTime && {
      time: { minutes: fromIsoTime(stamp.wall.slice(11)), half: "24h", bare: false },
      zone,
      offset,
    }),
    doubts: hasTime && stamp.tzid && !zone && offset === null ? [unknown] : [],
  };
}

async function entriesOf(events: Event[], zones: CalendarZones, pace: Pace): Promise<Entry[]> {
  const read = cached(readCell);
  const wordings: Wording[] = [];
  await eachPaced(events, partOf(pace, 0, 2), (event) => {
    const [summary, location] = [textOf(event, "summary"), textOf(event, "location")];
    const rest = location && summary.startsWith(location) ? read(summary.slice(location.length)) : BLANK;
    const title = rest.matchup?.sides.length === 2 ? rest : read(summary);
    wordings.push({
      title,
      description: () =>
        read(
          textOf(event, "description")
            .slice(0, 300)
            .replace(/(?<=\w{3})\. /g, "\n"),
        ),
    });
  });
  const meanings = meaningsOf(wordings);
  const changes = groupBy(
    events.filter((event) => event.hasProperty("recurrence-id")),
    (event) => textOf(event, "uid"),
  );
  const replacedIn = cached((uid: string) =>
    (changes.get(uid) ?? []).flatMap((change) => stampsOf(change, "recurrence-id")),
  );

  const entries: Entry[] = [];
  await eachPaced(events, partOf(pace, 1, 2), (event, index) => {
    const [[start], [replaces], uid] = [
      stampsOf(event, "dtstart"),
      stampsOf(event, "recurrence-id"),
      textOf(event, "uid"),
    ];
    const location = textOf(event, "location")
      .slice(0, 500)
      .replace(/\s*\n\s*/g, ", ");
    const entry = newEntry({
      ...meanings[index],
      time: wordings[index]?.title.times[0]?.time ?? null,
      key: uid || null,
      fromCalendar: true,
    });
    entry.venue = location || entry.venue;
    entry.cells = [textOf(event, "summary"), location].map((text) => ({ ...BLANK, text }));
    if (/^cancel/i.test(textOf(event, "status"))) entry.status = "cancelled";
    if (!start || entry.kind !== "game") return void entries.push(entry);

    entry.durationMin = lengthOf(event, start, zones);
    const repeats = !replaces && (event.hasProperty("rrule") || event.hasProperty("rdate"));
    const { starts, isEndless } = repeats
      ? occurrencesOf(event, start, replacedIn(uid), zones)
      : { starts: [start], isEndless: false };
    for (const stamp of starts) {
      const key = uid && (repeats || replaces) ? `${uid}/${zones.instantOf(replaces ?? stamp)}` : entry.key;
      checkLimit("games", entries.push({ ...entry, ...whenOf(stamp, zones), key, isEndless }));
    }
  });
  return entries;
}

export async function readCalendar(
  text: string,
  pace: Pace,
): Promise<{ entries: Entry[]; name: string | null }> {
  try {
    const { calendar, events } = await parse(text.trim(), partOf(pace, 0, 2));
    const entries = await entriesOf(latestOf(events), zonesOf(calendar), partOf(pace, 1, 2));
    if (/^cancel/i.test(textOf(calendar, "method"))) for (const entry of entries) entry.status = "cancelled";
    return { entries, name: textOf(calendar, "x-wr-calname") || textOf(calendar, "name") || null };
  } catch (error) {
    throw error instanceof PlayerError ? error : new PlayerError(DAMAGED, { cause: error });
  }
}
