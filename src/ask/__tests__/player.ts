import { fromIsoWallTime, momentOf } from "@/lib/time";
import { putLog } from "@/logs";
import { after, history } from "@/stats/__tests__/history";

import { testClock } from "../../../test/support/device";
import { ask } from "..";

const ZONE = "America/New_York";

const skated = (goals, assists, rest = {}) => ({ stats: { goals, assists }, ...rest });
const kept = (goalsAgainst, saves, minutes = 60) => ({
  stats: { goalsAgainst, saves, minutesInGoal: minutes * 60 },
});
const batted = (atBats, hits, runs, rbi, homeRuns, pitched?) => ({
  stats: { atBats, hits, runs, rbi, homeRuns, ...pitched },
  roles: pitched ? ["batter", "pitcher"] : ["batter"],
});
const partnered = (partner, ...sets) => ({ partner, sets: sets.map(([our, their]) => ({ our, their })) });

/** Few enough games to add up on paper, which is where the tests' figures come from. */
const GAMES = {
  owls: [
    ["2026-01-07T21:15", "Otters", [5, 3], skated(2, 1)],
    ["2026-01-14T22:30", "Hawks", [1, 4], skated(0, 0)],
    ["2026-02-04T21:15", "Otters", [2, 2], skated(0, 2)],
    ["2026-10-07T21:15", "Hawks", [6, 2], skated(3, 0)],
    ["2026-10-14T21:15", "The Otters", [4, 1], skated(1, null)],
    ["2026-10-21T20:00", "Blue Herons", [3, 2], skated(0, 1, { decidedIn: "overtime" })],
    ["2026-11-04T22:30", "Otters", [0, 3], skated(0, 0)],
    ["2026-12-02T21:15", "Blue Jays", [7, 4], skated(4, 1)],
    ["2026-12-16T22:15", "Hawks", [2, 0], skated(1, 0)],
    ["2026-12-30T21:15", "Hawks"],
    ["2027-01-06T21:15", "Otters", [3, 4], skated(null, null, { decidedIn: "shootout" })],
    ["2027-01-13T21:15", "Otters"],
  ],
  seals: [
    ["2026-01-11T19:00", "BOS", [2, 4], kept(4, 26)],
    ["2026-02-08T19:00", "BOS", [3, 0], kept(0, 20)],
    ["2026-11-15T19:00", "Wolves", [4, 3], kept(3, 27)],
    ["2026-12-27T19:00", "BOS", [1, 2], kept(2, 18)],
    ["2027-01-03T19:00", "Wolves", [5, 1], kept(1, 29, 30)],
    ["2027-01-17T19:00", "BOS"],
  ],
  saints: [
    ["2025-07-07T18:30", "Otters", [9, 4], batted(4, 1, 1, 0, 0)],
    ["2026-06-01T18:30", "Otters", [3, 8], batted(4, 3, 1, 2, 1)],
    [
      "2026-06-01T19:45",
      "Comets",
      [10, 2],
      batted(4, 3, 0, 1, 0, { outs: 14, earnedRuns: 2, strikeoutsThrown: 5 }),
    ],
    [
      "2026-07-06T18:30",
      "Comets",
      [6, 5],
      batted(2, 0, 0, 2, 0, { outs: 8, earnedRuns: 1, strikeoutsThrown: 2 }),
    ],
  ],
  dinks: [
    ["2026-08-01T10:00", "Soft Hands", [], partnered("Priya", [11, 7], [11, 9])],
    ["2026-08-08T10:00", "Net Gains", [], partnered("Priya", [11, 4], [8, 11], [11, 6])],
    ["2026-08-15T10:00", "Soft Hands", [], partnered("Priya", [5, 11], [9, 11])],
    ["2026-08-22T10:00", "Priya", [], partnered("Marcus", [3, 11], [7, 11])],
  ],
};

const season = (teamId, name, startDate, endDate) => ({
  id: teamId + name,
  teamId,
  name,
  startDate,
  endDate,
});

export const PLAYER = after(
  history([], {
    teams: [
      { role: "skater" },
      { id: "seals", name: "Harbor Seals", role: "goalie" },
      { id: "saints", name: "Sandlot Saints", sportId: "softball" },
      { id: "dinks", name: "Dink Dynasty", sportId: "pickleball" },
    ],
    seasons: [
      season("owls", "Winter 2026", "2025-12-01", "2026-02-28"),
      season("owls", "Fall 2026", "2026-09-01", "2026-11-30"),
      season("owls", "Winter 2027", "2026-12-01", "2027-02-28"),
      season("seals", "2025–26", "2025-10-01", "2026-03-31"),
      season("seals", "2026–27", "2026-10-01", "2027-03-31"),
      season("saints", "Summer 2025", "2025-06-01", "2025-08-31"),
      season("saints", "Summer 2026", "2026-06-01", "2026-08-31"),
    ],
  }),
  (draft) => {
    draft.put("venue", { id: "owls", name: "Riverside Arena" });
    for (const [teamId, games] of Object.entries(GAMES))
      for (const [id, opponent, [ourScore, theirScore] = [], log] of games) {
        const venueId = draft.get("venue", teamId)?.id;
        draft.put("game", { id, teamId, opponent, venueId, startAt: fromIsoWallTime(id, ZONE), zone: ZONE });
        if (log) putLog(draft, { id, ourScore, theirScore, ...log });
      }
    draft.patch("game", "2026-10-21T20:00", { notes: "Broken stick in the third period" });
    draft.put("highlight", { id: "h", gameId: "2026-12-02T21:15", text: "Spin-o-rama!", createdAt: 0 });
  },
);

/** Friday, January 8, 2027. */
export const NOW = momentOf(testClock());

/** The answer to the last of a run of questions. */
export const asked = (...questions) =>
  questions.reduce((before, question) => ask(PLAYER, NOW, question, before?.thread), undefined);

export const figuresOf = ({ figures = [] }) => figures.map(({ text }) => text);
export const daysOf = ({ games = [] }) => games.map(({ id }) => id.slice(0, 10));
