import { calendarOf, gamesIn, proposalOf } from "./support";

const at = (start, rest = "SUMMARY:vs Otters") => `DTSTART${start}\n${rest}`;
const titled = (titles) =>
  calendarOf(titles.map((title, index) => at(`:202702${10 + index}T200000`, `SUMMARY:${title}`)));

const CUSTOM_ZONE = `
  BEGIN:VTIMEZONE
  TZID:League time
  BEGIN:STANDARD
  DTSTART:16011104T020000
  RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11
  TZOFFSETFROM:-0500
  TZOFFSETTO:-0600
  END:STANDARD
  BEGIN:DAYLIGHT
  DTSTART:16010311T020000
  RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3
  TZOFFSETFROM:-0600
  TZOFFSETTO:-0500
  END:DAYLIGHT
  END:VTIMEZONE
  X-WR-TIMEZONE:US/Pacific`;

test.each([
  ":20270114T021500Z",
  ":20270113T211500",
  ";TZID=America/Chicago:20270113T201500",
  ";TZID=US/Central:20270113T201500",
  ';TZID="Pacific Standard Time":20270113T181500',
  ";TZID=/mozilla.org/20050126_1/Europe/London:20270114T021500",
  ";TZID=League time:20270113T201500",
  ";TZID=UTC:20270114T021500",
])("a start of %s is 9:15 pm in New York", async (start) => {
  const [game] = await gamesIn(calendarOf([at(start)], CUSTOM_ZONE));
  expect(game).toMatch(/^2027-01-13 21:15 Otters/);
});

test("an unknown zone and a day with no time are flagged", async () => {
  const calendar = calendarOf([
    at(";TZID=Rinkside:20270113T211500"),
    at(";VALUE=DATE:20270120"),
    at(":20270127"),
  ]);
  expect(await gamesIn(calendar)).toEqual([
    "2027-01-13 21:15 Otters time?",
    "2027-01-20 Otters time?",
    "2027-01-27 Otters time?",
  ]);
});

test("a weekly game keeps its wall time over a clock change, with its exceptions", async () => {
  const zone = ";TZID=America/New_York";
  const calendar = calendarOf([
    at(
      `${zone}:20270303T211500`,
      `UID:a\nSUMMARY:vs Otters\nDURATION:PT75M\nRRULE:FREQ=WEEKLY;UNTIL=20270408T011500Z\nEXDATE:20270311T021500Z\nRDATE${zone}:20270410T100000`,
    ),
    at(`${zone}:20270325T190000`, `UID:a\nSUMMARY:vs Hawks\nRECURRENCE-ID${zone}:20270324T211500`),
    at(
      `${zone}:20270331T211500`,
      `UID:a\nSUMMARY:vs Otters\nSTATUS:CANCELLED\nRECURRENCE-ID${zone}:20270331T211500`,
    ),
  ]);
  expect((await gamesIn(calendar)).sort()).toEqual([
    "2027-03-03 21:15 Otters",
    "2027-03-17 21:15 Otters",
    "2027-03-25 19:00 Hawks",
    "2027-03-31 21:15 Otters cancelled",
    "2027-04-07 21:15 Otters",
    "2027-04-10 10:00 Otters",
  ]);
  const { games } = await proposalOf(calendar);
  expect(games[0].durationMin).toBe(75);
  expect(new Set(games.map(({ sourceKey }) => sourceKey)).size).toBe(6);
});

test.each([
  ["FREQ=WEEKLY;INTERVAL=2;COUNT=3", ["01-13", "01-27", "02-10"]],
  ["FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270120", ["01-13", "01-18", "01-20"]],
  ["FREQ=DAILY;BYDAY=WE,FR;COUNT=3", ["01-13", "01-15", "01-20"]],
  ["FREQ=MONTHLY;BYDAY=2WE;COUNT=3", ["01-13", "02-10", "03-10"]],
])("%s", async (rule, days) => {
  const calendar = calendarOf([at(":20270113T211500", `SUMMARY:vs Otters\nRRULE:${rule}`)]);
  expect(await gamesIn(calendar)).toEqual(days.map((day) => `2027-${day} 21:15 Otters`));
});

test("a game that repeats without end stops 52 weeks from today, and says so", async () => {
  const { games, notices } = await proposalOf(
    calendarOf([at(":20270113T211500", "SUMMARY:vs Otters\nRRULE:FREQ=WEEKLY")]),
  );
  expect(games).toHaveLength(52);
  expect(notices.join()).toContain("52 weeks");
});

test("a rule that no date can meet ends", async () => {
  const never = at(":20270113T211500", "SUMMARY:vs Hawks\nRRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=2");
  expect(await gamesIn(calendarOf([never, at(":20270120T200000")]))).toEqual(["2027-01-20 20:00 Otters"]);
});

test.each([
  "Game: Night Owls vs Otters",
  "Otters @ Night Owls (3-2)",
  "[Div 3] Otters at Night Owls",
  "Adult D3 - Otters v Night Owls",
  "Night Owls vs. Otters — Game 2",
  "🏒 Night Owls vs Otters (Home)",
  "Hockey game vs Otters",
  "Night Owls vs Otters @ Civic Arena",
  "Away game at Otters",
  "Otters (4) at Night Owls (2)",
  "Otters 4 - 2 Night Owls",
  "W 4-2 vs Otters",
])("the opponent in %j is the Otters", async (title) => {
  const { games } = await proposalOf(titled([title, "Night Owls vs Hawks", "Bears vs Night Owls"]));
  expect(games.map(({ opponent, doubts }) => [opponent, ...doubts])).toEqual([
    ["Otters"],
    ["Hawks"],
    ["Bears"],
  ]);
});

test("cancellations in titles are read, and other events are skipped and counted", async () => {
  const calendar = titled([
    "[Canceled] Night Owls vs Otters",
    "CANCELLED: Hawks at Night Owls",
    "Night Owls vs Party Animals - Postponed",
    "Practice at Civic Arena",
    "Night Owls practice",
    "Team party @ Dana's",
    "Night Owls - Bye",
    "Bears vs Hawks",
  ]);
  expect(await gamesIn(calendar)).toEqual([
    "2027-02-10 20:00 Otters cancelled",
    "2027-02-11 20:00 Hawks cancelled",
    "2027-02-12 20:00 Party Animals game?",
  ]);
  expect((await proposalOf(calendar)).notices).toEqual([
    "Skipped 1 bye, 3 practices or other events and 1 game of other teams.",
  ]);
});

test("events that name no opponent wait for one answer", async () => {
  const calendar = titled(["Hockey", "Hockey"]);
  expect(await gamesIn(calendar)).toEqual(["2027-02-10 20:00 TBD game?", "2027-02-11 20:00 TBD game?"]);
  expect(await gamesIn(calendar, { answers: { games: "yes" } })).toEqual([
    "2027-02-10 20:00 TBD",
    "2027-02-11 20:00 TBD",
  ]);
});

test("a later version of an event replaces an earlier one, and loose lines do no harm", async () => {
  const calendar = calendarOf(
    [
      at(":20270113T200000", "UID:a\nSEQUENCE:0\nSUMMARY:vs Otters"),
      at(
        ":20270113T211500",
        "UID:a\nSEQUENCE:1\nSUMMARY:vs Ott\n ers\nLOCATION:Rink 2\\, Main St\nDESCRIPTION:Bring\nboth jerseys",
      ),
    ],
    "X-WR-CALNAME:Owls 2027",
  );
  expect(await gamesIn(calendar)).toEqual(["2027-01-13 21:15 Otters @ Rink 2, Main St"]);
  expect(await proposalOf(calendar)).toMatchObject({ sourceType: "ics", origin: "Owls 2027" });
});
