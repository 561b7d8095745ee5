import { BUILT_IN_SPORTS } from "@/sports";

import { careersOf } from "..";
import { formulaText } from "../wording";
import { careerFigure, history } from "./history";
import { WORKED_FIGURES } from "./workedFigures";

test.each(WORKED_FIGURES)("the figures of $career", ({ career, regulation, logs, stats, figures }) => {
  const [sportId, role] = career.split("/");
  const games = (logs ?? Object.values(stats)[0]).map((_, week) => ({
    ...logs?.[week],
    stats: Object.fromEntries(Object.entries(stats).map(([key, values]) => [key, values[week]])),
  }));
  const tables = history(games, { teams: [{ sportId, role, regulation }] });
  const shown = Object.keys(figures).map((key) => [key, careerFigure(tables, key).text]);
  expect(Object.fromEntries(shown)).toEqual(figures);
});

test("the worked figures cover every rate of every role", () => {
  const covered = WORKED_FIGURES.flatMap(({ career, figures }) =>
    Object.keys(figures).map((key) => `${career}/${key}`),
  );
  const all = BUILT_IN_SPORTS.flatMap(({ id, roles }) =>
    roles.flatMap((role) => role.rates.map(({ key }) => `${id}/${role.id}/${key}`)),
  );
  expect(all.filter((rate) => !covered.includes(rate))).toEqual([]);
});

test.each([
  ["baseball", "4.50"],
  ["softball", "3.50"],
])("ERA starts from the innings of a %s game", (sportId, era) => {
  const tables = history([{ stats: { outs: 18, earnedRuns: 3 } }], { teams: [{ sportId, role: "pitcher" }] });
  expect(careerFigure(tables, "era").text).toBe(era);
});

test("GAA weighs each team's minutes by its own game length", () => {
  const logs = [
    { stats: { goalsAgainst: 2, minutesInGoal: 1800 } },
    { stats: { goalsAgainst: 3, minutesInGoal: 2700 }, game: { teamId: "short" } },
  ];
  const tables = history(logs, {
    teams: [{ role: "goalie" }, { id: "short", role: "goalie", regulation: 45 }],
  });
  expect(careerFigure(tables, "gaa")).toMatchObject({ text: "3.33", recorded: 2 }); // 5 / (30 / 60 + 45 / 45)
});

test("a zero denominator gives a dash", () => {
  const tables = history([{ stats: { atBats: 0, hits: 0 } }], { teams: [{ sportId: "softball" }] });
  expect(careerFigure(tables, "avg")).toMatchObject({ text: "–", recorded: 1 });
});

test("on-base % does without what a team doesn't keep, and says so", () => {
  const onBase = (untrackedStats) => {
    const tables = history([{ stats: { atBats: 4, hits: 1, walks: 1 } }], {
      teams: [{ sportId: "softball", untrackedStats }],
    });
    const { text, measure } = careerFigure(tables, "obp");
    return [text, formulaText(measure, careersOf(tables)[0].games)];
  };
  expect(onBase([])).toEqual(["–", "(H + BB + HBP) ÷ (AB + BB + HBP + SF)"]);
  expect(onBase(["hitByPitch", "sacrificeFlies"])).toEqual([".400", "(H + BB) ÷ (AB + BB)"]);
});
