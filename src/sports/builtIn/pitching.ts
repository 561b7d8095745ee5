import { atMost, THEIR_SCORE } from "../checks";
import { fullGames, LOWER, over, rate, role, stat, sum, WORKLOAD } from "../define";
import type { Rate, Stat } from "../types";

const innings = stat("outs", "inning", "IP", "inn, innings pitched", { ...WORKLOAD, type: "innings" });
const runs = stat("runsAllowed", "run allowed/runs allowed", "R", "ra, runs, runs against", LOWER);
const strikeouts = stat("strikeoutsThrown", "strikeout", "K", "so, ks, strikeouts thrown, punchouts");
const walks = stat("walksAllowed", "walk allowed/walks allowed", "BB", "walks, bases on balls", LOWER);
const earnedRuns = stat("earnedRuns", "earned run", "ER", "", LOWER);
const hits = stat("hitsAllowed", "hit allowed/hits allowed", "H", "ha, hits, hits against", LOWER);
const homeRuns = stat(
  "homeRunsAllowed",
  "home run allowed/home runs allowed",
  "HR",
  "hra, home runs, homers allowed",
  LOWER,
);
const pitches = stat("pitches", "pitch/pitches", "NP", "pc, pit, pitch count", WORKLOAD);
const win = stat("pitchingWins", "pitching win", "PW", "winning pitcher", { type: "bool" });
const loss = stat("pitchingLosses", "pitching loss/pitching losses", "PL", "losing pitcher", {
  ...LOWER,
  type: "bool",
});
const save = stat("pitchingSaves", "save", "SV", "", { type: "bool" });

const perFullGame = (key: string, label: string, abbr: string, aliases: string, of: Stat): Rate =>
  rate(key, label, abbr, aliases, {
    of,
    per: fullGames(innings, 3),
    direction: of.direction,
    display: "hundredths",
    formula: `${of.label} × regulation innings ÷ innings pitched`,
  });

export const pitcher = role("Pitcher", "pitching, pitched, on the mound, in the circle", {
  main: [innings, runs, strikeouts, walks],
  further: [earnedRuns, hits, homeRuns, pitches, win, loss, save],
  rates: [
    perFullGame("era", "Earned run average", "ERA", "", earnedRuns),
    perFullGame("runAverage", "Run average", "RA/G", "ra9, ra7", runs),
    rate("whip", "Walks and hits per inning", "WHIP", "", {
      ...LOWER,
      of: sum([3, walks], [3, hits]),
      per: innings,
      display: "hundredths",
      formula: "(Walks + hits) ÷ innings pitched",
    }),
    perFullGame("strikeoutRate", "Strikeouts per full game", "K/G", "k/9, k/7, strikeout rate", strikeouts),
    rate(
      "strikeoutsPerWalk",
      "Strikeouts per walk",
      "K/BB",
      "strikeout to walk ratio",
      over(strikeouts, walks, "hundredths"),
    ),
  ],
  checks: [
    atMost([earnedRuns], runs),
    atMost([runs], THEIR_SCORE),
    atMost([homeRuns], hits),
    atMost([strikeouts], innings),
    atMost([win, loss, save], () => ({ most: 1, words: "one game" })),
  ],
});
