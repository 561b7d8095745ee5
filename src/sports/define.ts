import { capitalize } from "@/lib/text";

import { statValue } from "./figures";
import type { Rate, Reading, Role, Sport, Stat } from "./types";

const names = (list: string): string[] => (list ? list.split(", ") : []);

/** `nouns` is "goal", or "try/tries" where the plural takes more than an s. `aliases` is a list with commas. */
export function stat(
  key: string,
  nouns: string,
  abbr: string,
  aliases: string = "",
  rest: Partial<Stat> = {},
): Stat {
  const [one = nouns, many = `${one}s`] = nouns.split("/");
  const label = capitalize(many);
  return {
    key,
    label,
    one,
    many,
    abbr,
    aliases: names(aliases),
    type: "count",
    direction: "higher",
    aggregate: "sum",
    ...rest,
  };
}

export const LOWER = { direction: "lower" } as const;
export const WORKLOAD = { direction: "workload" } as const;
export const OPTIONAL = { optional: true } as const;

type Source = Stat | Reading;

const read = (source: Source): Reading =>
  typeof source === "function"
    ? source
    : (played) => (source.optional && played.untracked.includes(source.key) ? 0 : statValue(source, played));

/** Adds figures, each alone or with its weight. The sum is unknown if any of them is. */
export function sum(...parts: (Source | [weight: number, source: Source])[]): Reading {
  const terms = parts.map((part) =>
    Array.isArray(part) ? { weight: part[0], reading: read(part[1]) } : { weight: 1, reading: read(part) },
  );
  return (played) => {
    let total = 0;
    for (const { weight, reading } of terms) {
      const value = reading(played);
      if (value === null) return null;
      total += weight * value;
    }
    return total;
  };
}

/** Makes a stat the total of others, as points are of goals and assists. */
export function totalOf(
  ...parts: (Stat | [weight: number, stat: Stat])[]
): Pick<Stat, "derive" | "knownPart"> {
  const terms = parts.map((part) => ({
    key: (Array.isArray(part) ? part[1] : part).key,
    reading: sum(part),
  }));
  return {
    derive: sum(...parts),
    knownPart: (played) =>
      terms.some(({ key }) => typeof played.log.stats[key] === "number")
        ? terms.reduce((total, { reading }) => total + (reading(played) ?? 0), 0)
        : null,
  };
}

/** 1 for a game with at least this much of a stat, and 0 for one with less. */
export const reaches =
  (source: Stat, least: number): Reading =>
  (played) => {
    const value = statValue(source, played);
    return value === null ? null : Number(value >= least);
  };

/** The share of a full game that was played, from seconds (60 to a minute) or outs (3 to an inning). */
export const fullGames =
  (source: Stat, perUnit: number): Reading =>
  (played) => {
    const value = statValue(source, played);
    return value === null || played.regulation === null ? null : value / perUnit / played.regulation;
  };

type RateRule = Partial<Pick<Rate, "display" | "direction">> & {
  formula: string | Rate["formula"];
} & ({ of: Source; per: Source } | Pick<Rate, "terms">);

export function rate(key: string, label: string, abbr: string, aliases: string, rule: RateRule): Rate {
  const { formula, display = "percent", direction = "higher" } = rule;
  return {
    key,
    label,
    abbr,
    aliases: names(aliases),
    display,
    direction,
    formula: typeof formula === "string" ? () => formula : formula,
    terms: "terms" in rule ? rule.terms : [[read(rule.of), read(rule.per)]],
  };
}

/** The rule of a rate that is one stat over another. */
export const over = (of: Stat, per: Stat, display: Rate["display"] = "percent"): RateRule => ({
  of,
  per,
  display,
  formula: `${of.label} ÷ ${per.many}`,
});

export const perGame = (of: Stat, abbr: string, display: Rate["display"] = "hundredths"): Rate =>
  rate(`${of.key}PerGame`, `${of.label} per game`, abbr, "", {
    of,
    per: () => 1,
    display,
    direction: of.direction,
    formula: `${of.label} ÷ games`,
  });

type RoleParts = Pick<Role, "main"> &
  Partial<Pick<Role, "name" | "further" | "derived" | "rates" | "checks">> & {
    scoring?: (Stat | Role["scoring"][number])[];
  };

/** Its id, which teams and logs store, is its title in lower case. */
export function role(title: string, aliases: string, parts: RoleParts): Role {
  const { main, further = [], derived = [], scoring = [], rates = [], checks = [] } = parts;
  return {
    id: title.toLowerCase(),
    name: parts.name ?? title,
    aliases: names(aliases),
    main,
    further,
    derived,
    stats: [...main, ...derived, ...further],
    scoring: scoring.map((entry) => ("stat" in entry ? entry : { stat: entry, atLeast: 1 })),
    rates,
    checks,
  };
}

export const sport = (parts: Pick<Sport, "id" | "name" | "icon" | "roles"> & Partial<Sport>): Sport => ({
  aliases: [],
  combinesRoles: false,
  regulation: null,
  setNoun: null,
  hasDoubles: false,
  deciders: parts.setNoun ? {} : { overtime: "Overtime" },
  ...parts,
});
