import { readFileSync } from "node:fs";
import { join } from "node:path";

import { formatsFor } from "@/lib/time";

import { NOTHING_KNOWN, proposeSchedule } from "..";
import { EXAMPLES } from "../examples";
import { periodLabel } from "../labels";
import { readSchedule } from "../read";
import { FRIDAY, labelledPhrases, rowsOf } from "./support";

const questionsIn = (text) => readSchedule(text, FRIDAY).queries.map((query) => query.text);

const phrases = labelledPhrases();

test.each(phrases.filter(({ rows }) => rows))("reads $text", ({ text, rows }) => {
  expect(questionsIn(text)).toEqual([]);
  expect(rowsOf(readSchedule(text, FRIDAY))).toEqual(rows);
});

test.each(phrases.filter(({ rows }) => !rows))(
  "asks about $text, and any answer settles its question",
  ({ text }) => {
    const { queries } = readSchedule(text, FRIDAY);
    expect(queries).not.toEqual([]);
    for (const query of queries) {
      expect(query.answers.length > 0 || query.picker).toBeTruthy();
      for (const { label } of query.answers) {
        const { questions } = proposeSchedule(text, FRIDAY, NOTHING_KNOWN, { [query.text]: label });
        expect(questions.map(({ id }) => id)).not.toContain(query.text);
      }
    }
  },
);

test.each(EXAMPLES)("the screen's example of $kind needs no answer", ({ text }) => {
  expect(questionsIn(text)).toEqual([]);
  expect(readSchedule(text, FRIDAY).games).not.toEqual([]);
});

describe("the docs page", () => {
  const page = readFileSync(join(__dirname, "../../../docs/typing-a-schedule.md"), "utf8");
  const rows = [...page.matchAll(/\| `(.+)` +\|(.+)\|/g)].map(([, text, rest]) => [
    text,
    ...rest.split("|").map((cell) => cell.trim()),
  ]);

  test.each(rows.filter((row) => row.length === 3))("%s gives %s games, %s", (text, count, dates) => {
    const { games, queries } = readSchedule(text, FRIDAY);
    const period = periodLabel({ from: games[0].day, to: games.at(-1).day }, formatsFor(FRIDAY));
    expect([queries, games.length, period]).toEqual([[], Number(count), dates]);
  });

  test.each(rows.filter((row) => row.length === 2))("%s asks: %s", (text, question) => {
    expect(questionsIn(text)).toEqual([question]);
  });
});
