import { capitalize, listOf } from "@/lib/text";
import type { GameLog } from "@/records";

import { LOWER, rate, stat, sum } from "./define";
import type { Check, Rate, Reading, Stat } from "./types";

export type Sets = GameLog["sets"];

export const setsWonAndLost = (sets: Sets): { won: number; lost: number } => ({
  won: sets.filter(({ our, their }) => our > their).length,
  lost: sets.filter(({ our, their }) => our < their).length,
});

/** A figure of the set scores, which is unknown when none were entered. */
export const fromSets =
  (figure: (sets: Sets) => number): Reading =>
  ({ log }) =>
    log.sets.length > 0 ? figure(log.sets) : null;

/** The last set, if the match was level going into it. */
export function decidingSet(sets: Sets): Sets {
  const { won, lost } = setsWonAndLost(sets.slice(0, -1));
  return won > 0 && won === lost ? sets.slice(-1) : [];
}

export const shareWon = (key: string, label: string, abbr: string, won: Stat, lost: Stat): Rate =>
  rate(key, label, abbr, label.toLowerCase().replace("%", "percentage"), {
    of: won,
    per: sum(won, lost),
    formula: `${won.label} ÷ (${won.many} + ${lost.many})`,
  });

/** What every sport with sets works out from them. Pickleball calls its sets games. */
export function setFigures(noun: "set" | "game"): { derived: Stat[]; rates: Rate[] } {
  const letter = noun.charAt(0).toUpperCase();
  const pair = (key: string, name: string, abbr: string, pick: (sets: Sets) => Sets): [Stat, Stat] => [
    stat(`${key}Won`, `${name} won/${name}s won`, `${abbr}W`, "", {
      derive: fromSets((sets) => setsWonAndLost(pick(sets)).won),
    }),
    stat(`${key}Lost`, `${name} lost/${name}s lost`, `${abbr}L`, "", {
      ...LOWER,
      derive: fromSets((sets) => setsWonAndLost(pick(sets)).lost),
    }),
  ];
  const all = pair("sets", noun, letter, (sets) => sets);
  const deciding = pair("deciders", `deciding ${noun}`, `D${letter}`, decidingSet);
  return {
    derived: [...all, ...deciding],
    rates: [
      shareWon("setWinPct", `${capitalize(noun)} win %`, `${letter}W%`, ...all),
      shareWon("deciderWinPct", `Deciding ${noun} win %`, `D${letter}%`, ...deciding),
    ],
  };
}

export const usualSets =
  (isUsual: (winner: number, loser: number) => boolean, rule: string): Check =>
  ({ log }) => {
    const odd = log.sets.filter(({ our, their }) => !isUsual(Math.max(our, their), Math.min(our, their)));
    const scores = listOf(odd.map(({ our, their }) => `${our}–${their}`));
    return odd.length > 0 ? `${scores} ${odd.length > 1 ? "are" : "is"} unusual: ${rule}.` : null;
  };

/** Won at one of the targets by two or more, or past the lowest of them by exactly two. */
export const wonByTwo =
  (...targets: number[]) =>
  (winner: number, loser: number): boolean =>
    targets.includes(winner) ? winner - loser >= 2 : winner > Math.min(...targets) && winner - loser === 2;
