import { atMost, OUR_SCORE } from "../checks";
import { LOWER, OPTIONAL, over, rate, role, sport, stat, totalOf, WORKLOAD } from "../define";
import type { Stat } from "../types";

const YARDS = { signed: true };

const touchdownPasses = stat(
  "touchdownPasses",
  "TD pass/TD passes",
  "PTD",
  "pass td, passing tds, touchdown passes, passing touchdowns",
);
const thrownAway = stat(
  "interceptionsThrown",
  "interception thrown/interceptions thrown",
  "INTT",
  "picks thrown, ints thrown",
  LOWER,
);
const rushingTouchdowns = stat("rushingTouchdowns", "rushing TD", "RTD", "rush td, rushing touchdowns");
const completions = stat("completions", "completion", "CMP", "c, comp, passes completed");
const passAttempts = stat("passAttempts", "pass attempt", "ATT", "attempts, passes", WORKLOAD);
const passingYards = stat("passingYards", "passing yard", "PYD", "yds, yards, pass yds", YARDS);

const touchdowns = stat("touchdowns", "touchdown", "TD", "tds, tuddies");
const catches = stat("catches", "catch/catches", "REC", "reception, receptions, grabs");
const fumblesLost = stat("fumblesLost", "fumble lost/fumbles lost", "FL", "fum, fumbles", LOWER);
const carries = stat("carries", "carry/carries", "CAR", "rushes, rush att", WORKLOAD);
const targets = stat("targets", "target", "TGT", "tgts", WORKLOAD);
const rushingYards = stat("rushingYards", "rushing yard", "RUYD", "rush yds", YARDS);
const receivingYards = stat("receivingYards", "receiving yard", "REYD", "rec yds", YARDS);
const conversionPoints = stat("conversionPoints", "conversion point", "CONV", "conversions", OPTIONAL);

const tackles = stat("tackles", "tackle", "TKL", "tck, tot");
const sacks = stat("sacks", "sack", "SCK", "sk", { type: "decimal" });
const interceptions = stat("interceptions", "interception", "INT", "ints, pick, picks, interceptions made");
const breakUps = stat("breakUps", "pass break-up", "PBU", "pd, break-ups, breakups, passes defended");
const fumblesForced = stat("fumblesForced", "forced fumble", "FF", "fumbles forced");
const fumblesRecovered = stat(
  "fumblesRecovered",
  "fumble recovery/fumble recoveries",
  "FR",
  "fumbles recovered",
);
const defensiveTouchdowns = stat(
  "defensiveTouchdowns",
  "defensive TD",
  "DTD",
  "pick six, pick sixes, defensive touchdowns",
);
const safeties = stat("safeties", "safety/safeties", "SFTY", "", OPTIONAL);

const fieldGoals = stat("fieldGoals", "field goal", "FG", "fgm, field goals made");
const extraPoints = stat("extraPoints", "extra point", "XP", "xpm, pat, pats");
const longestKick = stat("longestKick", "yard kick/yard kick", "LNG", "long, longest field goal", {
  label: "Longest kick",
  aggregate: "max",
});
const fieldGoalAttempts = stat("fieldGoalAttempts", "field goal attempt", "FGA", "", WORKLOAD);
const extraPointAttempts = stat("extraPointAttempts", "extra point attempt", "XPA", "", WORKLOAD);

/** What each way of scoring is worth. A touchdown pass is the receiver's points, not the passer's. */
const WORTH: [number, Stat][] = [
  [6, touchdowns],
  [6, rushingTouchdowns],
  [6, defensiveTouchdowns],
  [3, fieldGoals],
  [2, safeties],
  [1, extraPoints],
  [1, conversionPoints],
];

const pointsFrom = (key: string, noun: string, ...scores: Stat[]): Stat =>
  stat(
    key,
    noun,
    "PTS",
    "points, points scored",
    totalOf(...WORTH.filter(([, score]) => scores.includes(score))),
  );

const pointsFit = atMost(WORTH, OUR_SCORE);
const completionPct = rate(
  "completionPct",
  "Completion %",
  "CMP%",
  "completion percentage",
  over(completions, passAttempts),
);
const PASSING_CHECKS = [
  atMost([completions, thrownAway], passAttempts),
  atMost([touchdownPasses], completions),
  atMost([[6, touchdownPasses]], OUR_SCORE),
  pointsFit,
];

const alsoCalled = (base: Stat, ...aliases: string[]): Stat => ({
  ...base,
  aliases: [...base.aliases, ...aliases],
});

export const football = sport({
  id: "football",
  name: "Football",
  aliases: ["american football", "tackle football", "gridiron"],
  icon: "football",
  combinesRoles: true,
  roles: [
    role("Receiver", "runner, running back, wide receiver, tight end, rb, wr, receiving, rushing", {
      main: [touchdowns, catches, fumblesLost],
      further: [carries, rushingYards, targets, receivingYards, conversionPoints],
      derived: [pointsFrom("points", "point", touchdowns, conversionPoints)],
      scoring: [touchdowns],
      rates: [
        rate("yardsPerCarry", "Yards per carry", "Y/C", "ypc", over(rushingYards, carries, "tenths")),
        rate(
          "yardsPerCatch",
          "Yards per catch",
          "Y/R",
          "ypr, yards per reception",
          over(receivingYards, catches, "tenths"),
        ),
      ],
      checks: [atMost([catches], targets), pointsFit],
      name: "Runner or receiver",
    }),
    role("Passer", "quarterback, qb, passing", {
      main: [
        alsoCalled(touchdownPasses, "td", "tds"),
        alsoCalled(thrownAway, "int", "interceptions"),
        rushingTouchdowns,
      ],
      further: [completions, passAttempts, passingYards],
      derived: [pointsFrom("rushingPoints", "rushing point", rushingTouchdowns)],
      scoring: [touchdownPasses],
      rates: [
        completionPct,
        rate(
          "yardsPerAttempt",
          "Yards per attempt",
          "Y/A",
          "ypa",
          over(passingYards, passAttempts, "tenths"),
        ),
      ],
      checks: PASSING_CHECKS,
    }),
    role("Defense", "defence, defender, linebacker, cornerback, lineman", {
      main: [tackles, sacks, interceptions],
      further: [breakUps, fumblesForced, fumblesRecovered, defensiveTouchdowns, safeties],
      derived: [pointsFrom("defensivePoints", "defensive point", defensiveTouchdowns, safeties)],
      checks: [pointsFit],
    }),
    role("Kicker", "kicking, placekicker", {
      main: [fieldGoals, extraPoints, longestKick],
      further: [fieldGoalAttempts, extraPointAttempts],
      derived: [pointsFrom("kickingPoints", "kicking point", fieldGoals, extraPoints)],
      scoring: [fieldGoals],
      rates: [
        rate(
          "fieldGoalPct",
          "Field goal %",
          "FG%",
          "field goal percentage",
          over(fieldGoals, fieldGoalAttempts),
        ),
        rate(
          "extraPointPct",
          "Extra point %",
          "XP%",
          "extra point percentage",
          over(extraPoints, extraPointAttempts),
        ),
      ],
      checks: [atMost([fieldGoals], fieldGoalAttempts), atMost([extraPoints], extraPointAttempts), pointsFit],
    }),
  ],
});

export const flagFootball = sport({
  id: "flag-football",
  name: "Flag football",
  aliases: ["flag", "football", "touch football"],
  icon: "flag-variant",
  roles: [
    role("Player", "", {
      main: [
        touchdowns,
        touchdownPasses,
        catches,
        interceptions,
        stat("flagPulls", "flag pull", "FP", "pulls, flags, tackles"),
      ],
      further: [sacks, conversionPoints, thrownAway, completions, passAttempts],
      derived: [pointsFrom("points", "point", touchdowns, conversionPoints)],
      scoring: [touchdowns],
      rates: [completionPct],
      checks: PASSING_CHECKS,
    }),
  ],
});
