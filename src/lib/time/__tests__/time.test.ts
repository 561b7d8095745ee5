import { execFileSync } from "node:child_process";

import fc from "fast-check";

import {
  dayFrom,
  formatMinutes,
  formatsFor,
  fromIsoWallTime,
  instantOf,
  isZone,
  MINUTE,
  plusDays,
  resolveWallTime,
  wallTimeAt,
} from "..";

const NEW_YORK = "America/New_York";
const iso = (instant) => new Date(instant).toISOString();

describe("wall times", () => {
  it("keeps 9:15 pm at 9:15 pm when the clocks change", () => {
    const [before, after] = ["2027-03-10", "2027-03-17"].map((day) => instantOf(day, 1275, NEW_YORK));
    expect([iso(before), iso(after)]).toEqual(["2027-03-11T02:15:00.000Z", "2027-03-18T01:15:00.000Z"]);
  });

  it.each([
    [NEW_YORK, "2027-11-07", 90, "2027-11-07T05:30:00.000Z"],
    ["Europe/London", "2027-10-31", 90, "2027-10-31T00:30:00.000Z"],
    ["Australia/Lord_Howe", "2027-04-04", 105, "2027-04-03T14:45:00.000Z"],
  ])("takes the earlier of a time that occurs twice in %s", (zone, day, time, expected) => {
    expect(resolveWallTime(day, time, zone)).toEqual({ instant: Date.parse(expected), skipped: false });
  });

  it.each([
    [NEW_YORK, "2027-03-14", 150, 210],
    ["Australia/Lord_Howe", "2027-10-03", 135, 165],
  ])("moves a skipped time forward in %s and flags it", (zone, day, time, movedTo) => {
    const { instant, skipped } = resolveWallTime(day, time, zone);
    expect([wallTimeAt(instant, zone), skipped]).toEqual([{ day, time: movedTo }, true]);
  });

  it("agrees with Intl on any instant, and reads back any wall time that exists", () => {
    const zones = fc.constantFrom(
      NEW_YORK,
      "Europe/Dublin",
      "Asia/Kathmandu",
      "Pacific/Chatham",
      "Pacific/Kiritimati",
      "America/Santiago",
    );
    const property = fc.property(
      zones,
      fc.integer({ min: -30_000, max: 4000 }),
      fc.nat(1439),
      (zone, days, time) => {
        const day = plusDays("2027-01-01", days);
        const { instant, skipped } = resolveWallTime(day, time, zone);
        fc.pre(!skipped);
        expect(wallTimeAt(instant, zone)).toEqual({ day, time });
        const wall = iso(Date.parse(day) + time * MINUTE)
          .slice(0, 19)
          .replace("T", " ");
        expect(new Date(instant).toLocaleString("sv-SE", { timeZone: zone })).toBe(wall);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it.each(["UTC", "America/Los_Angeles", "Pacific/Auckland", "Asia/Kolkata"])(
    "gives the same answers on a host in %s",
    (TZ) => {
      const probe = require.resolve("./hostZoneProbe.ts");
      const output = execFileSync(process.execPath, ["--import", "tsx", probe], {
        env: { ...process.env, TZ },
        encoding: "utf8",
      });
      expect(JSON.parse(output)).toEqual([
        "2027-11-07T05:30:00.000Z",
        { day: "2027-03-14", time: 210 },
        ...["2027-03-17", "2027-02-28", "2027-01-13", "Today", "Wed, Mar 17", "9:15 pm"],
      ]);
    },
  );
});

it("knows real dates and zones from false ones", () => {
  expect([dayFrom(2028, 2, 29), dayFrom(2027, 2, 29), dayFrom(2027, 13, 1), dayFrom(27, 1, 1)]).toEqual([
    "2028-02-29",
    null,
    null,
    null,
  ]);
  expect([isZone(NEW_YORK), isZone("Mars/Olympus")]).toEqual([true, false]);
});

describe("formats", () => {
  const moment = {
    now: fromIsoWallTime("2027-01-08T10:00", NEW_YORK),
    zone: NEW_YORK,
    locale: "en-US",
    uses24Hours: false,
  };

  it("follow the locale and the 24-hour setting", () => {
    const formats = formatsFor({ ...moment, locale: "en-GB", uses24Hours: true });
    expect([formats.day("2027-01-13", "short"), formats.time(1275)]).toEqual(["13 Jan", "21:15"]);
  });

  it("add the year when it is not this one, and the zone when it is not the device's", () => {
    const formats = formatsFor(moment);
    expect(formats.day("2026-12-30", "short")).toBe("Dec 30, 2026");
    expect([
      formats.timeAt(moment.now, "America/Chicago"),
      formats.timeAt(moment.now, "America/Toronto"),
    ]).toEqual(["9:00 am CST", "10:00 am"]);
  });

  it("write lengths of time", () => {
    expect([0, 45, 90, 1440, 3000].map(formatMinutes)).toEqual([
      "0 min",
      "45 min",
      "1 h 30 min",
      "1 day",
      "2 days 2 h",
    ]);
  });
});
