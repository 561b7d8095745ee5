import fc from "fast-check";

import { daysBetween, instantOf, plusDays, wallTimeAt, weekdayOf } from "@/lib/time";

import { applyEdits } from "../edits";
import { NOTHING_KNOWN } from "../grammar/phrases";
import { proposeSchedule } from "../proposal";
import { readSchedule } from "../read";
import {
  wordsForDay,
  wordsForLimit,
  wordsForOpponents,
  wordsForRecurrence,
  wordsForTime,
  wordsForVenue,
} from "../words";
import { FRIDAY, labelledPhrases, momentAt } from "./support";

fc.configureGlobal({ seed: 2027, numRuns: 400 });

const NAMES = [
  "Otters",
  "Sunday Funday",
  "49ers",
  "Team 7",
  "St. Mary's",
  "Salt and Pepper",
  "TBD",
  "Men at Work",
  "May Day",
  "Area 51",
  "Taco Tuesday",
];
const ZONES = [
  "America/New_York",
  "Europe/London",
  "Australia/Sydney",
  "Australia/Lord_Howe",
  "Asia/Kolkata",
];

const between = (min, max) => fc.integer({ min, max });
const days = between(0, 700).map((ahead) => plusDays("2027-01-08", ahead));
const moments = fc
  .tuple(days, fc.constantFrom("00:10", "12:00", "23:50"), fc.constantFrom(...ZONES))
  .map(([day, time, zone]) => momentAt(`${day}T${time}`, zone));

const patterns = fc.record({
  weekdays: fc.uniqueArray(between(0, 6), { minLength: 1, maxLength: 3 }),
  rhythm: fc.oneof(
    fc.record({ every: between(1, 4), nths: fc.constant([]) }),
    fc.record({ every: fc.constant(1), nths: fc.subarray([1, 2, 3, 4, -1], { minLength: 1, maxLength: 2 }) }),
  ),
  minutes: between(4 * 60, 1439),
  lengthMin: fc.option(between(20, 240)),
  opponents: fc.shuffledSubarray(NAMES, { minLength: 1, maxLength: 3 }),
  venue: fc.constantFrom("", "Rink 2", "5th Street Gym", "Sun Valley Arena"),
  start: fc.option(days),
  limit: fc.record({ unit: fc.constantFrom("weeks", "games"), amount: between(15, 200) }),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
  separator: fc.constantFrom(" ", ", ", "\n"),
});

function inWords({ weekdays, rhythm, minutes, lengthMin, opponents, venue, start, limit, order, separator }) {
  const parts = [
    wordsForRecurrence({ weekdays, ...rhythm }),
    `at ${wordsForTime({ minutes, lengthMin })}`,
    wordsForOpponents(opponents),
    wordsForVenue(venue),
    start && `starting ${wordsForDay(start)}`,
    wordsForLimit(limit),
  ];
  return order
    .map((index) => parts[index])
    .filter(Boolean)
    .join(separator);
}

test("a pattern put into words, with its parts in any order, reads back the same", () => {
  fc.assert(
    fc.property(patterns, (pattern) => {
      const { weekdays, rhythm, minutes, lengthMin, opponents, venue, start, limit } = pattern;
      const slot = { weekdays, ...rhythm, times: [{ minutes, lengthMin }], opponents, venue: venue || null };
      const reading = readSchedule(inWords(pattern), FRIDAY);
      expect(reading.queries.map(({ text }) => `${reading.source}: ${text}`)).toEqual([]);
      expect(reading.patterns).toMatchObject([{ slots: [slot], start, limits: [{ ...limit }] }]);
    }),
  );
});

test("every game is ahead, on its weekday and at its wall time, and no run passes 52 weeks", () => {
  fc.assert(
    fc.property(patterns, moments, (pattern, moment) => {
      const { games, notices } = proposeSchedule(inWords({ ...pattern, start: null }), moment, NOTHING_KNOWN);
      const starts = games.map(({ day, time, zone }) => instantOf(day, time, zone));
      const walls = starts.map((start) => wallTimeAt(start, moment.zone));
      expect(starts[0]).toBeGreaterThan(moment.now);
      expect(new Set(starts).size).toBe(games.length);
      expect(
        walls.filter(
          ({ day, time }) => time !== pattern.minutes || !pattern.weekdays.includes(weekdayOf(day)),
        ),
      ).toEqual([]);
      expect(daysBetween(walls[0].day, walls.at(-1).day)).toBeLessThan(52 * 7);
      if (pattern.limit.unit === "games")
        expect(notices.join().includes("52")).toBe(games.length < pattern.limit.amount);
    }),
  );
});

test("no text throws, and neither does any answer to it", () => {
  const words = [...new Set(labelledPhrases().flatMap(({ text }) => text.split(" ")))];
  const jumbles = fc
    .array(fc.constantFrom(...words), { maxLength: 30, size: "max" })
    .map((some) => some.join(" "));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), jumbles, jumbles), moments, (text, moment) => {
      const { refusal, games, queries } = readSchedule(text, moment);
      expect(refusal !== null || games.length > 0 || queries.length > 0).toBe(true);
      if (queries.length === 0)
        expect(games.filter(({ time, opponent }) => time === null || !opponent)).toEqual([]);
      for (const { edits } of queries.flatMap(({ answers }) => answers))
        readSchedule(applyEdits(text, edits), moment);
    }),
  );
});

test.each([
  "1 ",
  "vs A, ",
  "Mon ",
  "at Rink ",
  "by ",
  '" ',
  "Jan 1, ",
  "daily 1pm x99;",
  "then 1 week ",
  "1/2 1p v A\n",
])("5,000 characters of %j come to an end with a bounded result", (piece) => {
  const text = `Mondays 7pm vs Hawks x2 ${piece.repeat(5000)}`.slice(0, 5000);
  expect(readSchedule(text, FRIDAY).games.length).toBeLessThanOrEqual(1000);
});
