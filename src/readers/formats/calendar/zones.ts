import ICAL from "ical.js";
import { findIana } from "windows-iana";

import { cached } from "@/lib/memo";
import { fromIsoWallTime, type Instant, isZone, MINUTE, type Zone } from "@/lib/time";

/** A calendar's date or time, as `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, with its TZID. "UTC" stands for a Z. */
export type Stamp = { wall: string; tzid: string | null };

export type CalendarZones = {
  /** A named zone, or else minutes ahead of UTC. Neither for a floating time or an unknown zone. */
  locate: (stamp: Stamp) => { zone: Zone | null; offset: number | null };
  /** For comparing stamps. A floating time counts as UTC. */
  instantOf: (stamp: Stamp) => Instant;
};

/** America/Chicago, Central Standard Time, /mozilla.org/20050126_1/America/Chicago. */
function zoneNamed(tzid: string): Zone | null {
  const names = [...findIana(tzid, "001"), ...[-3, -2].map((from) => tzid.split("/").slice(from).join("/"))];
  return names.find((name) => /^[a-z]+\/[\w/+-]+$/i.test(name) && isZone(name)) ?? null;
}

export function zonesOf(calendar: ICAL.Component): CalendarZones {
  // Clocks change yearly. The library would walk any other rule from 1601 to today.
  const isSane = (block: ICAL.Component): boolean =>
    block
      .getAllSubcomponents()
      .every((part) =>
        part
          .getAllProperties("rrule")
          .every((rule) => (rule.getFirstValue() as ICAL.Recur).freq === "YEARLY"),
      );
  const blocks = new Map(
    calendar.getAllSubcomponents("vtimezone").map((block) => [block.getFirstPropertyValue("tzid"), block]),
  );
  const named = cached(zoneNamed);
  const described = cached((tzid: string) => {
    const block = blocks.get(tzid);
    return block && block.getAllSubcomponents().length > 0 && isSane(block) ? new ICAL.Timezone(block) : null;
  });

  const locate: CalendarZones["locate"] = ({ wall, tzid }) => {
    if (tzid === null || wall.length === 10) return { zone: null, offset: null };
    if (/^(?:etc\/)?(?:utc|gmt|z)$/i.test(tzid)) return { zone: null, offset: 0 };
    const zone = named(tzid);
    const seconds = zone ? undefined : described(tzid)?.utcOffset(ICAL.Time.fromDateTimeString(`${wall}:00`));
    return { zone, offset: seconds === undefined ? null : seconds / 60 };
  };
  return {
    locate,
    instantOf: (stamp) => {
      const { zone, offset } = locate(stamp);
      if (zone) return fromIsoWallTime(stamp.wall, zone);
      return Date.parse(stamp.wall.length === 10 ? stamp.wall : `${stamp.wall}Z`) - (offset ?? 0) * MINUTE;
    },
  };
}
