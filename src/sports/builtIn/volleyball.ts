import { atMost } from "../checks";
import { LOWER, OPTIONAL, rate, role, sport, stat, sum, totalOf, WORKLOAD } from "../define";
import { fromSets, setFigures, usualSets, wonByTwo } from "../sets";
import type { Rate, Role, Stat } from "../types";

const aces = stat("aces", "ace", "SA", "service aces");
const kills = stat("kills", "kill", "K", "spikes");
const blocks = stat("blocks", "block", "BS", "b, blk, solo blocks, stuffs, roofs");
const sharedBlocks = stat("sharedBlocks", "shared block", "BA", "block assists", OPTIONAL);
const assists = stat("assists", "assist", "A", "ast");
const digs = stat("digs", "dig", "D");
const attackAttempts = stat(
  "attackAttempts",
  "attack attempt",
  "TA",
  "att, attacks, attempts, swings",
  WORKLOAD,
);
const attackErrors = stat("attackErrors", "attack error", "E", "errors, hitting errors", LOWER);
const serves = stat("serves", "serve", "SRV", "serve attempts", WORKLOAD);
const serveErrors = stat("serveErrors", "serve error", "SE", "service errors, missed serves", LOWER);
const receptionErrors = stat("receptionErrors", "reception error", "RE", "shanks", LOWER);
const points = stat("points", "point", "PTS", "", {
  type: "decimal",
  ...totalOf(kills, aces, blocks, [0.5, sharedBlocks]),
});

const ENTERED = [
  aces,
  kills,
  blocks,
  sharedBlocks,
  assists,
  digs,
  attackAttempts,
  attackErrors,
  serves,
  serveErrors,
  receptionErrors,
];
const SETS = setFigures("set");

const hittingPct = rate("hittingPct", "Hitting %", "PCT", "hitting percentage, hitting efficiency, hitting", {
  of: sum(kills, [-1, attackErrors]),
  per: attackAttempts,
  display: "average",
  formula: "(Kills − attack errors) ÷ attack attempts",
});

const perSet = (of: Stat): Rate =>
  rate(`${of.key}PerSet`, `${of.label} per set`, `${of.abbr}/S`, "", {
    of,
    per: fromSets((sets) => sets.length),
    display: "hundredths",
    formula: `${of.label} ÷ sets played`,
  });

const position = (name: string, aliases: string, main: Stat[]): Role =>
  role(name, aliases, {
    main,
    further: ENTERED.filter((each) => !main.includes(each)),
    derived: [points, ...SETS.derived],
    scoring: [kills, aces],
    rates: [hittingPct, ...[...new Set([...main, kills, blocks, assists, digs])].map(perSet), ...SETS.rates],
    checks: [
      atMost([kills, attackErrors], attackAttempts),
      atMost([aces, serveErrors], serves),
      usualSets(wonByTwo(15, 21, 25), "most sets go to 25, 21 or 15, won by two"),
    ],
  });

export const volleyball = sport({
  id: "volleyball",
  name: "Volleyball",
  aliases: ["vball", "beach volleyball"],
  icon: "volleyball",
  setNoun: "set",
  hasDoubles: true,
  roles: [
    position("Hitter", "outside, middle, opposite, attacker", [aces, kills, blocks]),
    position("Setter", "setting", [assists, aces, kills, blocks]),
    position("Libero", "defensive specialist", [digs, aces]),
  ],
});
