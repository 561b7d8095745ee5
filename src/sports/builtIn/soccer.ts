import { atMost, OUR_SCORE } from "../checks";
import { LOWER, over, perGame, rate, role, sport, stat, totalOf, WORKLOAD } from "../define";
import type { Check, Role } from "../types";
import { assists, goals, hatTricks, minutes, redCards, shots as anyShots, yellowCards } from "./common";
import { cleanSheets, goalkeeper, goalsAgainst, minutesInGoal, saves } from "./goalkeeping";

const shots = { ...anyShots, aliases: ["sh", "shots taken", "attempts"] };
const onTarget = stat(
  "shotsOnTarget",
  "shot on target/shots on target",
  "SOT",
  "sog, on target, shots on goal",
);
const contributions = stat("points", "goal contribution", "G+A", "points, pts, goal involvements", {
  label: "Goals + assists",
  ...totalOf(goals, assists),
});

const outfield = ({ main, further }: Pick<Role, "main" | "further">, checks: Check[]): Role =>
  role("Outfield", "outfield player, field player, striker, forward, midfielder, defender", {
    main: [goals, assists, ...main],
    further: [shots, onTarget, ...further],
    derived: [contributions, hatTricks],
    scoring: [goals],
    rates: [
      perGame(goals, "G/G"),
      rate(
        "shootingPct",
        "Shot conversion",
        "CONV",
        "conversion rate, shooting percentage",
        over(goals, shots),
      ),
      rate("shotAccuracy", "Shot accuracy", "ACC", "accuracy", over(onTarget, shots)),
    ],
    checks: [
      atMost([goals, assists], OUR_SCORE),
      atMost([goals], onTarget),
      atMost([goals], shots),
      atMost([onTarget], shots),
      ...checks,
    ],
  });

const penaltiesScored = stat(
  "penaltiesScored",
  "penalty scored/penalties scored",
  "PK",
  "pens, penalty goals",
);
const ownGoals = stat("ownGoals", "own goal", "OG", "", LOWER);
const penaltiesSaved = stat(
  "penaltiesSaved",
  "penalty saved/penalties saved",
  "PKS",
  "penalty saves, pens saved",
);
const penaltiesFaced = stat("penaltiesFaced", "penalty faced/penalties faced", "PKF", "pens faced", WORKLOAD);
const oneRed = atMost([redCards], 1);
const twoYellows = atMost([yellowCards], 2);

export const soccer = sport({
  id: "soccer",
  name: "Soccer",
  aliases: ["football", "footy", "futsal", "five-a-side"],
  icon: "soccer",
  combinesRoles: true,
  regulation: { length: 90, unit: "minutes" },
  deciders: { overtime: "Extra time", shootout: "Penalties" },
  roles: [
    outfield({ main: [yellowCards, redCards], further: [minutes, penaltiesScored, ownGoals] }, [
      atMost([penaltiesScored], goals),
      twoYellows,
      oneRed,
    ]),
    goalkeeper("Keeper", {
      main: [{ ...goalsAgainst, label: "Goals conceded" }, saves, penaltiesSaved],
      further: [minutesInGoal, penaltiesFaced, yellowCards, redCards],
      shutouts: cleanSheets,
      checks: [atMost([penaltiesSaved], penaltiesFaced), twoYellows, oneRed],
    }),
  ],
});

const greenCards = stat("greenCards", "green card", "GRN", "green, greens", LOWER);
const cornerGoals = stat("cornerGoals", "corner goal", "PCG", "pc, penalty corner goals, short corner goals");
const strokeGoals = stat("strokeGoals", "stroke goal", "PSG", "ps, penalty strokes, flicks");
const defensiveSaves = stat("defensiveSaves", "defensive save", "DSV", "ds");
const strokesSaved = stat("strokesSaved", "stroke saved/strokes saved", "PSS", "stroke saves");
const shootoutStops = stat("shootoutStops", "shoot-out stop", "SOS", "shootout stops, shootout saves");

export const fieldHockey = sport({
  id: "field-hockey",
  name: "Field hockey",
  aliases: ["hockey"],
  icon: "hockey-sticks",
  combinesRoles: true,
  regulation: { length: 60, unit: "minutes" },
  deciders: { overtime: "Overtime", shootout: "Shoot-out" },
  roles: [
    outfield(
      { main: [greenCards, yellowCards, redCards], further: [cornerGoals, strokeGoals, defensiveSaves] },
      [atMost([cornerGoals, strokeGoals], goals), oneRed],
    ),
    goalkeeper("Keeper", {
      main: [goalsAgainst, saves, strokesSaved],
      further: [minutesInGoal, shootoutStops],
      shutouts: cleanSheets,
    }),
  ],
});
