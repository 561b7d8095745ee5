import fc from "fast-check";

import { PlayerError } from "@/lib/errors";
import { isoTime, partsOf, plusDays, weekdayOf } from "@/lib/time";

import { LISTS, PAGES } from "./listSamples";
import { calendarOf, gamesIn, proposalOf, text } from "./support";
import { TABLES } from "./tableSamples";
import { workbookOf } from "./workbooks";

const SEED = Number(process.env.SEED ?? 6);
const RUNS = Number(process.env.RUNS ?? 100);

// The spreadsheet library reports each damaged record on the console.
beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => {}));

const TEAMS = [
  "Otters",
  "Hawks",
  "Polar Kings",
  "Crew 2.0",
  "Night Owls 2",
  "Rink Rats",
  "O'Malley's",
  "Hey, You",
];
const MONTHS = "January February March April May June July August September October November December".split(
  " ",
);
const WEEKDAYS = "Sun Mon Tue Wed Thu Fri Sat".split(" ");
const DATE_STYLES = [
  ({ day }) => day,
  ({ year, month, date }) => `${month}/${date}/${year % 100}`,
  ({ year, month, date }) => `${date}.${month}.${year}`,
  ({ year, month, date }) => `${MONTHS[month - 1]} ${date}, ${year}`,
  ({ year, month, date }) => `${date}-${MONTHS[month - 1].slice(0, 3)}-${year % 100}`,
  ({ day, month, date }) => `${WEEKDAYS[weekdayOf(day)]} ${date} ${MONTHS[month - 1]}`,
];
const TIME_STYLES = [
  isoTime,
  (time) => `${isoTime(time)}:00`,
  (time) => `${isoTime(time - 720)} PM`,
  (time) => `${isoTime(time - 720).replace(/^0/, "")}p`,
];

const dayOf = (week) => plusDays("2027-01-13", 7 * week);

const game = fc.record({
  opponent: fc.constantFrom(...TEAMS),
  others: fc.shuffledSubarray(TEAMS, { minLength: 2, maxLength: 2 }),
  isHome: fc.boolean(),
  time: fc.integer({ min: 54, max: 91 }).map((quarters) => quarters * 15),
  venue: fc.constantFrom("Rink 1", "Civic Arena", "Bates"),
});

const saving = fc.record({
  separator: fc.constantFrom(",", ";", "\t", "|"),
  newline: fc.constantFrom("\n", "\r\n", "\r"),
  columns: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  date: fc.constantFrom(...DATE_STYLES),
  time: fc.constantFrom(...TIME_STYLES),
  isUpper: fc.boolean(),
  hasTitle: fc.boolean(),
  hasGaps: fc.boolean(),
});

test("a league's sheet gives the same games however it is saved", async () => {
  const property = fc.asyncProperty(
    fc.array(game, { minLength: 1, maxLength: 12 }),
    saving,
    async (games, style) => {
      const rows = games.flatMap(({ opponent, others, isHome, time, venue }, week) => {
        const date = style.date({ day: dayOf(week), ...partsOf(dayOf(week)) });
        const own = [
          date,
          style.time(time),
          ...(isHome ? ["Night Owls", opponent] : [opponent, "Night Owls"]),
          venue,
        ];
        return [own, [date, style.time(time + 60), ...others, venue], ...(style.hasGaps ? [[]] : [])];
      });
      const cell = (value = "") => (value.includes(style.separator) ? `"${value}"` : value);
      const lines = [["Date", "Time", "Home", "Away", "Venue"], ...rows].map((row) =>
        style.columns.map((at) => cell(row[at])).join(style.separator),
      );
      const sheet = [...(style.hasTitle ? ["Metro League, winter schedule", ""] : []), ...lines].join(
        style.newline,
      );

      // A lone game of the sister team is offered, unticked, in case its 2 is a slip.
      const found = (await gamesIn(style.isUpper ? sheet.toUpperCase() : sheet)).filter(
        (line) => !line.endsWith("game?"),
      );
      const wanted = games.map(
        ({ opponent, time, venue }, week) => `${dayOf(week)} ${isoTime(time)} ${opponent} @ ${venue}`,
      );
      expect(found.map((line) => line.toLowerCase())).toEqual(wanted.map((line) => line.toLowerCase()));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS });
});

const arranging = fc.record({
  order: fc.shuffledSubarray(["date", "time", "teams", "venue"], { minLength: 4 }),
  joins: fc.array(fc.constantFrom("\n", "\n", "\t", " · "), { minLength: 3, maxLength: 3 }),
  between: fc.constantFrom("\n", "\n\n"),
  namesBoth: fc.boolean(),
  hasTitle: fc.boolean(),
  date: fc.constantFrom(...DATE_STYLES),
  time: fc.constantFrom(...TIME_STYLES),
});

test("cards give the same games whatever the order of their parts", async () => {
  const property = fc.asyncProperty(
    fc.array(game, { minLength: 3, maxLength: 9 }),
    arranging,
    async (games, style) => {
      const cards = games.map(({ opponent, isHome, time, venue }, week) => {
        const parts = {
          date: style.date({ day: dayOf(week), ...partsOf(dayOf(week)) }),
          time: style.time(time),
          teams: `${style.namesBoth ? "Night Owls " : ""}${isHome || week === 1 ? "vs" : "at"} ${opponent}`,
          venue: `${venue} Gym`,
        };
        return style.order.map((part, at) => parts[part] + (style.joins[at] ?? "")).join("");
      });
      const page = [...(style.hasTitle ? ["Winter schedule"] : []), ...cards].join(style.between);
      const wanted = games.map(
        ({ opponent, time, venue }, week) => `${dayOf(week)} ${isoTime(time)} ${opponent} @ ${venue} Gym`,
      );
      expect([page, ...(await gamesIn(page))]).toEqual([page, ...wanted]);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS });
});

const CALENDAR = calendarOf([
  "UID:a\nDTSTART;TZID=America/Chicago:20270113T201500\nDTEND;TZID=America/Chicago:20270113T211500\nSUMMARY:Otters at Night Owls\nRRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=4\nEXDATE:20270121T021500Z",
  "UID:b\nDTSTART:20270301T010000Z\nDURATION:PT1H\nSUMMARY:Night Owls vs Hawks\nLOCATION:Rink 1\nRRULE:FREQ=MONTHLY;BYDAY=1MO;UNTIL=20270601",
]);
const encoded = (sample) => new TextEncoder().encode(text(sample));
const SPLINTERS = [
  '"',
  ",",
  "\n",
  "\t",
  " vs ",
  " @ ",
  "-",
  "(",
  "0",
  "99",
  "2/29",
  "12:00",
  "<table>",
  "</td>",
  "<td rowspan=999>",
  ";",
  ":",
  "\ud83c",
  "__proto__",
  "TBD",
];

const mutation = fc.record({
  at: fc.noBias(fc.nat(9999)),
  cut: fc.nat(12),
  insert: fc.oneof(fc.constantFrom(...SPLINTERS).map(encoded), fc.uint8Array({ maxLength: 3 })),
});

function mutated(bytes, { at, cut, insert }, keepsLength) {
  const from = Math.floor((at / 10_000) * bytes.length);
  return Uint8Array.from([
    ...bytes.slice(0, from),
    ...insert,
    ...bytes.slice(from + (keepsLength ? insert.length : cut)),
  ]);
}

async function expectReadOrRefused(bytes) {
  const answers = {};
  for (let round = 0; round < 3; round++) {
    const proposal = await proposalOf(bytes, { answers }).catch((error) => error);
    if (proposal instanceof PlayerError) return;
    expect(proposal).toHaveProperty("games");
    for (const { day, time } of proposal.games)
      expect(`${day} ${time}`).toMatch(/^(null|\d{4}-\d\d-\d\d) (null|\d{1,4})$/);
    if (proposal.questions.length === 0) return;
    for (const question of proposal.questions) answers[question.id] = question.answers[0].value;
  }
}

test.each([
  ["tables", Object.values(TABLES).map(encoded), false],
  ["lists", Object.values(LISTS).map(encoded), false],
  ["pages", Object.values(PAGES).map(encoded), false],
  ["calendars", [encoded(CALENDAR)], false],
  ["workbooks", ["xlsx", "ods", "xls"].map((type) => workbookOf(type)), true],
])("damaged %s are read or refused with a reason", async (_, samples, keepsLength) => {
  const property = fc.asyncProperty(
    fc.constantFrom(...samples),
    fc.array(mutation, { minLength: 1, maxLength: 6 }),
    (sample, changes) =>
      expectReadOrRefused(changes.reduce((bytes, change) => mutated(bytes, change, keepsLength), sample)),
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS });
});

test("any jumble of a schedule's lines is read or refused with a reason", async () => {
  const lines = Object.values({ ...TABLES, ...LISTS }).flatMap((sample) => text(sample).split("\n"));
  const property = fc.asyncProperty(
    fc.array(fc.oneof(fc.constantFrom(...lines), fc.string({ unit: "binary" })), { maxLength: 30 }),
    (jumble) => expectReadOrRefused(encoded(jumble.join("\n"))),
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS });
});
