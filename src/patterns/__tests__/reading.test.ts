import { formatsFor } from "@/lib/time";

import { chipsOf } from "../chips";
import { correctingSlot } from "../corrections";
import { applyEdits } from "../edits";
import { NOTHING_KNOWN } from "../grammar/phrases";
import { completionsOf } from "../known";
import { proposeSchedule } from "../proposal";
import { readSchedule } from "../read";
import { FRIDAY, momentAt, rowsOf } from "./support";

const rows = (text, moment = FRIDAY, known = {}) =>
  rowsOf(readSchedule(text, moment, { ...NOTHING_KNOWN, ...known }));

function answered(text, label) {
  const answers = readSchedule(text, FRIDAY).queries.flatMap((query) => query.answers);
  return applyEdits(text, answers.find((answer) => answer.label === label).edits);
}

describe("dates", () => {
  test("today counts only while the game is still ahead", () => {
    const text = "Wednesdays at 9:15 pm vs Otters for 1 week";
    expect(rows(text, momentAt("2027-01-13T21:14"))).toEqual(["2027-01-13 21:15 Otters"]);
    expect(rows(text, momentAt("2027-01-13T21:15"))).toEqual(["2027-01-20 21:15 Otters"]);
  });

  test("a season crosses New Year, and so does its break", () => {
    const text = "Sundays 5pm vs Reds from Dec 12 to Jan 9, no games Dec 20 - Jan 3";
    expect(rows(text, momentAt("2027-11-01T10:00")).map((row) => row.slice(0, 10))).toEqual([
      "2027-12-12",
      "2027-12-19",
      "2028-01-09",
    ]);
  });

  test("a start that has just passed is not put off for a year", () => {
    expect(rows("Wednesdays 9pm vs Reds for 2 weeks starting Jan 5")[0]).toBe("2027-01-06 21:00 Reds");
    expect(rows("Wednesdays 9pm vs Reds for 2 weeks, started Sep 1")[0]).toBe("2026-09-02 21:00 Reds");
    expect(rows(answered("Nov 10 at 9pm vs Reds", "Tue, Nov 10, 2026"))).toEqual(["2026-11-10 21:00 Reds"]);
  });

  test("a date in figures follows the device's order", () => {
    expect(rows("2/3 at 7pm vs Reds")).toEqual(["2027-02-03 19:00 Reds"]);
    expect(rows("2/3 at 7pm vs Reds", { ...FRIDAY, locale: "en-GB" })).toEqual(["2027-03-02 19:00 Reds"]);
  });

  test("midnight at the end of Friday is on Saturday", () => {
    const text = "Fridays at midnight vs Reds for 1 week";
    expect(rows(answered(text, "The end"))).toEqual(["2027-01-09 00:00 Reds"]);
    expect(rows(answered(text, "The start"))).toEqual(["2027-01-15 00:00 Reds"]);
  });

  test("runs joined by then share 52 weeks", () => {
    const { games, notices } = readSchedule(
      "Mondays 7pm vs Reds for 40 weeks, then vs Blues for 40 weeks",
      FRIDAY,
    );
    expect(games).toHaveLength(52);
    expect(notices).toEqual([expect.stringContaining("52 weeks")]);
  });
});

describe("what the app already knows", () => {
  const known = {
    ...NOTHING_KNOWN,
    team: "Monday Knights",
    opponents: ["Men at Work", "Otters"],
    venues: ["The Barn"],
  };

  test("settles where names end", () => {
    expect(rows("Monday Knights vs Men at Work, tomorrow 7pm, The Barn", FRIDAY, known)).toEqual([
      "2027-01-09 19:00 Men at Work @The Barn",
    ]);
  });

  test("keeps the player's team from being its own opponent", () => {
    expect(
      rows("1/13 7pm Hawks vs Monday Knights\n1/20 8pm Ice Cats @ Monday Knights", FRIDAY, known),
    ).toEqual(["2027-01-13 19:00 Hawks", "2027-01-20 20:00 Ice Cats"]);
    expect(rows("tomorrow 7pm vs the Monday Knights", FRIDAY, known)).toEqual(["2027-01-09 19:00"]);
  });

  test("completes the name being typed", () => {
    expect(completionsOf("Mon 7pm vs ot", known)).toEqual([{ name: "Otters", source: "Mon 7pm vs Otters " }]);
    expect(completionsOf("Mon 7pm vs Otters at b", known)).toMatchObject([
      { source: "Mon 7pm vs Otters at The Barn " },
    ]);
    expect(completionsOf("Mondays at ", known)).toEqual([]);
  });
});

describe("answers", () => {
  test.each([
    ["Tuesdays or Thursdays at 7pm vs Reds x4", "Thursdays", "Thursdays at 7pm vs Reds x4"],
    ["Thu 7pm Reds 4 weeks", "Reds", "Thu 7pm vs Reds 4 weeks"],
    ["Thu 7pm vs Reds for 8 or 10 weeks", "10 weeks", "Thu 7pm vs Reds for 10 weeks"],
    ["Thu 7pm vs Reds for 4 weeks (not school holidays)", "Ignore that", "Thu 7pm vs Reds for 4 weeks"],
    ["Thu 7pm vs Trick or Treat x4", "It's one team", 'Thu 7pm vs "Trick or Treat" x4'],
    ["Mon 7pm and Thu 9pm vs Reds", "8 weeks", "Mon 7pm and Thu 9pm vs Reds for 8 weeks"],
    [
      "1/13 7:00 v A\n1/20 8:15 v B\n1/27 7:00 v C",
      "All pm",
      "1/13 7 pm v A\n1/20 8:15 pm v B\n1/27 7 pm v C",
    ],
  ])("%j answered with %s becomes %j", (text, label, expected) => {
    expect(answered(text, label)).toBe(expected);
    expect(readSchedule(expected, FRIDAY).queries).toEqual([]);
  });

  test("every row is in doubt until the last question of the review is answered", () => {
    const text = "Saturdays at 8 for 2 weeks";
    const halfWay = proposeSchedule(text, FRIDAY, NOTHING_KNOWN, { "Who do you play?": "TBD" });
    expect(halfWay.games.map(({ doubts }) => doubts.length)).toEqual([1, 1]);
    const [{ id, answers }] = halfWay.questions;
    const done = proposeSchedule(text, FRIDAY, NOTHING_KNOWN, {
      "Who do you play?": "TBD",
      [id]: answers[1].value,
    });
    expect(done).toMatchObject({
      questions: [],
      games: Array(2).fill({ time: 1200, opponent: "TBD", doubts: [] }),
    });
  });
});

describe("chips", () => {
  const eight = [{ minutes: 1200, lengthMin: null }];
  const threeGames = { start: "2027-02-01", limit: { unit: "games", amount: 3 } };

  test("show what slots share once", () => {
    const [pattern] = readSchedule("Mon 7pm and Thu 9pm vs Reds for 3 weeks except Jan 18", FRIDAY).patterns;
    expect(
      chipsOf(pattern, formatsFor(FRIDAY), "The Barn")
        .map(({ label }) => label)
        .join(" | "),
    ).toBe("Mondays | 7:00 pm | Thursdays | 9:00 pm | Reds | The Barn | 3 weeks | Not Jan 18");
  });

  test.each([
    ["Hi! Mondays at 7 in the morning vs Reds x2", "times", eight, "Hi! Mondays at 8 pm vs Reds x2"],
    [
      "Biweekly on Mon 7pm vs Reds x2",
      "weekdays",
      { weekdays: [2], every: 1, nths: [] },
      "Tuesdays 7pm vs Reds x2",
    ],
    ["Mon 7pm vs Reds in April", "run", threeGames, "Mon 7pm vs Reds starting Feb 1, 2027 for 3 games"],
    [
      "Jan 13 7pm vs Reds for 2 weeks",
      "run",
      threeGames,
      "Wednesdays starting Feb 1, 2027 for 3 games 7pm vs Reds",
    ],
    ["Mon 7pm vs Reds, then Blues", "opponents", ["Jets", "Blues"], "Mon 7pm vs Jets, then Blues"],
    ["Mon 7pm vs Reds at Rink 2, x2", "venue", "", "Mon 7pm vs Reds, x2"],
    ["Mon 7pm vs Reds x2, 1 hour", "length", 75, "Mon 7pm vs Reds x2, for 75 minutes"],
    ["tomorrow 7pm vs Reds", "dates", ["2027-01-20"], "Jan 20, 2027 7pm vs Reds"],
    [
      "1/13 7pm v Reds\n1/20 8pm v Jets",
      "venue",
      "Rink 2",
      "1/13 7pm v Reds at Rink 2\n1/20 8pm v Jets at Rink 2",
    ],
  ])("correct %j by its %s", (text, topic, value, expected) => {
    const [pattern] = readSchedule(text, FRIDAY).patterns;
    expect(applyEdits(text, correctingSlot(pattern, pattern.slots[0], topic, value))).toBe(expected);
    expect(readSchedule(expected, FRIDAY).queries).toEqual([]);
  });
});

test.each([
  ["buy tape and laces", "Couldn't read this schedule"],
  ["x".repeat(5001), "5,000 characters"],
  ["daily at 1pm and 2pm and 3pm vs Reds for a year", "1,000 games"],
])("a refusal gives its reason (%#)", (text, reason) => {
  expect(() => proposeSchedule(text, FRIDAY, NOTHING_KNOWN)).toThrow(reason);
});
