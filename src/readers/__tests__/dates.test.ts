import { gamesIn, proposalOf } from "./support";

const sheet = (dates, time = "8:00 PM", title = "") =>
  `${title}\nDate,Time,Opponent\n${dates.map((date) => `${date},${time},Otters`).join("\n")}`;
const daysIn = async (content, options) =>
  (await gamesIn(content, options)).map((line) => line.replace(" 20:00 Otters", ""));
const questionsOf = async (content, options) =>
  (await proposalOf(content, options)).questions.map(({ id }) => id);

describe("the order of day and month", () => {
  test.each([
    ["a figure over 12", ["03/02/2027", "17/02/2027"], ["2027-02-03", "2027-02-17"]],
    ["a printed weekday", ["Wed 03/02/2027"], ["2027-02-03"]],
    [
      "a weekly run",
      ["04/02/2027", "11/02/2027", "04/03/2027", "11/03/2027"],
      ["2027-02-04", "2027-02-11", "2027-03-04", "2027-03-11"],
    ],
  ])("shows in %s", async (_, dates, days) => {
    expect(await daysIn(sheet(dates))).toEqual(days);
  });

  test("is asked once when nothing shows it", async () => {
    const unclear = sheet(["03/02/2027", "05/04/2027"]);
    expect(await questionsOf(unclear)).toEqual(["order"]);
    expect(await daysIn(unclear)).toEqual(["2027-03-02 date?", "2027-05-04 date?"]);
    expect(await daysIn(unclear, { locale: "en-GB" })).toEqual(["2027-02-03 date?", "2027-04-05 date?"]);
    expect(await daysIn(unclear, { answers: { order: "dayFirst" } })).toEqual(["2027-02-03", "2027-04-05"]);
  });
});

describe("a missing year", () => {
  test("crosses New Year in either direction, or in no order", async () => {
    expect(await daysIn(sheet(["Dec 16", "Jan 13"]))).toEqual(["2026-12-16", "2027-01-13"]);
    expect(await daysIn(sheet(["Jan 13", "Dec 16"]))).toEqual(["2027-01-13", "2026-12-16"]);
    expect(await daysIn(sheet(["Sep 9", "Apr 7", "Nov 4", "Jan 13", "Oct 7", "Feb 3"]))).toEqual([
      "2026-09-09",
      "2027-04-07",
      "2026-11-04",
      "2027-01-13",
      "2026-10-07",
      "2027-02-03",
    ]);
  });

  test("comes from the title, the file's name, the weekdays or the team's season", async () => {
    const days = ["2027-09-08", "2027-09-15"];
    expect(await daysIn(sheet(["Sep 8", "Sep 15"], undefined, "Fall 2027"))).toEqual(days);
    expect(await daysIn(sheet(["Sep 8", "Sep 15"]), { name: "owls_2027-28.csv" })).toEqual(days);
    expect(await daysIn(sheet(["Wed Sep 8", "Wed Sep 15"], undefined, "Est. 1998"))).toEqual(days);
    expect(
      await daysIn(sheet(["Sep 8", "Sep 15"]), {
        seasons: [{ startDate: "2027-09-01", endDate: "2027-12-01" }],
      }),
    ).toEqual(days);
  });

  test("puts games with results in the past, and asks", async () => {
    const log = "Date,Opponent,Result\nMar 3,Otters,W 4-2\nMar 10,Hawks,L 1-3";
    expect(await gamesIn(log)).toEqual(["2026-03-03 Otters date?", "2026-03-10 Hawks date?"]);
    expect(await questionsOf(log)).toEqual(["year"]);
    expect(await gamesIn(log, { answers: { year: "2022" } })).toEqual([
      "2022-03-03 Otters",
      "2022-03-10 Hawks",
    ]);
  });

  test("follows each season's heading in a long log", async () => {
    const log = "Date,Opponent,G,A\n2023 season\nMar 3,Otters,1,0\nTotal,,1,0\n2024 season\nMar 10,Hawks,0,2";
    expect(await gamesIn(log)).toEqual(["2023-03-03 Otters", "2024-03-10 Hawks"]);
  });
});

test.each([
  ["a wrong weekday", "Thu Jan 20 2027", "2027-01-20 date?"],
  ["last year's number", "1/20/2026", "2026-01-20 date?"],
  ["a span of days", "Jan 20-22", "2027-01-20 date?"],
  ["no date at all", "TBD", "20:00 Otters date?"],
  ["a date that doesn't exist", "2/30/2027", "20:00 Otters date?"],
])("%s is flagged", async (_, date, line) => {
  expect(await daysIn(sheet(["1/13/2027", date, "1/27/2027"]))).toEqual(["2027-01-13", line, "2027-01-27"]);
});

describe("a time", () => {
  test("without am or pm gets the likelier reading and a flag, until one answer settles them all", async () => {
    const open = sheet(["1/13/2027", "1/16/2027"], "9:30");
    expect(await gamesIn(open)).toEqual(["2027-01-13 21:30 Otters time?", "2027-01-16 09:30 Otters time?"]);
    expect(await questionsOf(open)).toEqual(["half"]);
    expect(await gamesIn(open, { answers: { half: "pm" } })).toEqual([
      "2027-01-13 21:30 Otters",
      "2027-01-16 21:30 Otters",
    ]);
  });

  test.each([
    "8pm",
    "8:00p",
    "20:00:00",
    "2000",
    "8:00-9:15 PM",
    "7:00 PM CT",
    "8:00 PM EDT",
    "0.8333333",
    "8.00 p.m.",
  ])("written %s is 8 pm", async (time) => {
    expect(await daysIn(sheet(["1/13/2027"], time))).toEqual(["2027-01-13"]);
  });

  test("that holds two starts is a doubleheader", async () => {
    expect(await gamesIn(sheet(["1/13/2027"], "6:30 & 7:45 PM"))).toEqual([
      "2027-01-13 18:30 Otters",
      "2027-01-13 19:45 Otters",
    ]);
  });

  test.each([
    ["End Time", "9:15 PM"],
    ["Duration", "1:15"],
    ["Length (min)", "75"],
  ])("under %s gives the length", async (header, value) => {
    const { games } = await proposalOf(`Date,${header},Start,Opponent\n1/13/2027,${value},8:00 PM,Otters`);
    expect(games).toMatchObject([{ time: 20 * 60, durationMin: 75 }]);
  });
});
