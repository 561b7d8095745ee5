import { knownOpponents } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached, cachedPer } from "@/lib/memo";
import { ENGLISH, NUMBER_WORDS, tokenize } from "@/lib/reading";
import { nameKey } from "@/lib/text";
import { derived } from "@/records";
import { allSports, BUILT_IN_SPORTS, type Role, rolesOf, sportById } from "@/sports";
import { isRate, type Measure } from "@/stats";

import { onWeekdays } from "../filters";
import { measuresOf } from "../measures";
import type { Filter } from "../query";
import { MEANINGS, SPOKEN } from "./meanings";
import { filterTerm, type Term, term } from "./terms";
import { PLAIN_WORDS, type PlainTag, SLANG } from "./words";

/** Marks that may stand inside a phrase without changing it. */
export const isJoiner = (text: string): boolean =>
  text === "-" || text === "." || text === "," || text === "'";

/** A phrase as it is looked up: its tokens, with a space between them. */
const keyOf = (phrase: string): string =>
  /^[a-z]+( [a-z]+)*$/i.test(phrase)
    ? phrase.toLowerCase()
    : tokenize(phrase)
        .flatMap(({ text }) => (isJoiner(text) ? [] : text))
        .join(" ");

const phrasesIn = (list: string): string[] =>
  list.split(/,\s+/).flatMap((phrase) =>
    !phrase.includes("|")
      ? keyOf(phrase)
      : phrase
          .split(" ")
          .reduce(
            (starts, word) => starts.flatMap((start) => word.split("|").map((one) => `${start} ${one}`)),
            [""],
          )
          .map((one) => keyOf(one.slice(1))),
  );

/** The words that are the same for every player. Slang leads to the plainer words that it stands for. */
export const grammar = cached<void, ReadonlyMap<string, Term | string>>(() => {
  const lists: (readonly [Term | string, string])[] = [
    ...Object.entries(PLAIN_WORDS).map(([tag, list]) => [term(tag as PlainTag), list] as const),
    ...[...ENGLISH.months].map(([name, month]) => [term("month", month), name] as const),
    ...[...ENGLISH.weekdays].map(
      ([name, day]) =>
        [
          term("dayName", day),
          `${name}, ${name} night|nights${name.endsWith("day") ? `, ${name}s` : ""}`,
        ] as const,
    ),
    [
      filterTerm(onWeekdays([1, 2, 3, 4, 5], "weekdays")),
      "weekdays, weeknights, weekday games, midweek, during the week",
    ],
    ...MEANINGS,
    ...Object.entries(SLANG),
  ];
  return new Map(lists.flatMap(([meaning, list]) => phrasesIn(list).map((key) => [key, meaning] as const)));
});

function namesOf(measure: Measure): string[] {
  const written = [
    measure.label,
    ...(isRate(measure) ? [] : [measure.one, measure.many]),
    ...measure.aliases,
  ];
  const keys = [...written.map(keyOf), ...phrasesIn(SPOKEN[measure.key] ?? "")];
  return [...keys, ...keys.map((key) => key.replace(/(?<=[a-z]) (?=[a-z])/g, ""))];
}

const PERCENT = /(%|percentage)$/;

const withPercents = (key: string): string[] =>
  PERCENT.test(key)
    ? ["%", "pct", "percent", "percentage", "rate"].map((word) => key.replace(PERCENT, word))
    : [key];

/** Many roles share a stat. */
const keysOf = cachedPer((measure: Measure) => ({
  abbreviations: withPercents(keyOf(measure.abbr)),
  names: [...new Set(namesOf(measure))].flatMap(withPercents),
}));

/** A role's stats and rates by every name. A name outranks another measure's abbreviation. */
export const measureWords = cachedPer((role: Role): ReadonlyMap<string, Measure> => {
  const words = new Map<string, Measure>();
  for (const kind of ["abbreviations", "names"] as const)
    for (const measure of measuresOf(role)) for (const key of keysOf(measure)[kind]) words.set(key, measure);
  return words;
});

/** Something of the player's own that a question can name. */
type Named = { name: string; meaning: Term; aliases?: readonly string[] };

const sameName = cached(nameKey);

const named = (name: string, kind: Filter["kind"], lead: string, test: Filter["test"]): Named => ({
  name,
  meaning: filterTerm({ kind, label: `${lead} ${name}`, test }),
});

const NAME_TABLES = ["team", "sport", "game", "log", "venue", "season"] as const;

const playedSports = derived(["team", "sport"], (tables) => [
  ...new Set([...tables.team.values()].map(({ sportId }) => sportById(tables, sportId))),
]);

/** The labels that the player gave to stats, which may be ordinary words such as "Score" and "Time". */
export const customLabels = derived(["team", "sport"], (tables) =>
  groupBy(
    playedSports(tables)
      .filter((sport) => !BUILT_IN_SPORTS.includes(sport))
      .flatMap((sport) => sport.roles[0].stats.map((stat) => ({ sport, stat }))),
    ({ stat }) => keyOf(stat.label),
  ),
);

const distinct = (names: Iterable<string | null>): string[] => [
  ...new Map([...new Set(names)].flatMap((name) => (name ? [[sameName(name), name] as const] : []))).values(),
];

const is = (name: string, other: string | null): boolean =>
  other !== null && sameName(other) === sameName(name);

const fixtureNames = derived(["team", "sport", "game", "venue"], (tables): Named[] => [
  ...distinct([...tables.team.values()].map(({ name }) => name)).map((name) =>
    named(name, "team", "for", ({ team }) => is(name, team.name)),
  ),
  ...distinct(playedSports(tables).flatMap(({ id }) => knownOpponents(tables, id))).map((name) =>
    named(name, "opponent", "vs", ({ game }) => is(name, game.opponent)),
  ),
  ...[...tables.venue.values()].map(({ id, name }) =>
    named(name, "venue", "at", ({ game }) => (game.venueId ? game.venueId === id : null)),
  ),
]);

const partnerNames = derived(["log"], (tables): Named[] =>
  distinct([...tables.log.values()].map(({ partner }) => partner)).map((name) =>
    named(name, "partner", "with", ({ log }) => is(name, log.partner)),
  ),
);

/** Sports, roles and seasons, which go only by their whole names. */
const commonNames = derived(["team", "sport", "season"], (tables): Named[] => {
  const played = playedSports(tables);
  const taken = new Set(played.flatMap(({ name, aliases }) => [name.toLowerCase(), ...aliases]));
  const sports = allSports(tables).filter(
    (sport) => played.includes(sport) || !taken.has(sport.name.toLowerCase()),
  );
  const roleNames = played
    .flatMap(({ roles }) => (roles.length > 1 ? roles : []))
    .flatMap((role) => [role.name.toLowerCase(), ...role.aliases].map((name) => ({ name, role })));
  return [
    ...sports.map((sport) => ({
      ...named(sport.name.toLowerCase(), "sport", "in", (logged) => logged.sport === sport),
      aliases: sport.aliases.filter((alias) => played.includes(sport) || !taken.has(alias)),
    })),
    ...[...groupBy(roleNames, ({ name }) => name)].map(([name, holders]) => {
      const roles = holders.map(({ role }) => role);
      const title = roles[0]?.name.toLowerCase() ?? name;
      const test: Filter["test"] = ({ sport, team, log }) =>
        rolesOf(sport, team, log.roles).some((role) => roles.includes(role));
      return { ...named(title, "role", title.endsWith("s") ? "in" : "as", test), name };
    }),
    ...distinct([...tables.season.values()].map(({ name }) => name))
      .filter((name) => !/^\d+$/.test(name))
      .map((name) => ({ name, meaning: term("seasonName", name) })),
  ];
});

/** "Maple Leafs" also goes by "Maple" and "Leafs", but "Night Owls" not by a word that means something else. */
function shortNames(key: string): string[] {
  const words = key.split(" ").slice(0, 6);
  const isDistinctive = (word: string): boolean =>
    /^\p{L}{3}/u.test(word) && word !== "night" && !grammar().has(word) && !NUMBER_WORDS.includes(word);
  return words.flatMap((word, from) =>
    isDistinctive(word)
      ? words.slice(from).map((_, more) => words.slice(from, from + more + 1).join(" "))
      : [],
  );
}

const wholeKey = cached((name: string) => keyOf(name).replace(/^the (?=.)/, ""));

/** What each phrase can name. A whole name hides the names that it is only a part of. */
export const nameWords = derived(NAME_TABLES, (tables): ReadonlyMap<string, readonly Named[]> => {
  const properNames = [...fixtureNames(tables), ...partnerNames(tables)];
  const index = (names: Named[], phrasesOf: (one: Named) => string[]): [string, Named[]][] => {
    const pairs = names.flatMap((one) => [...new Set(phrasesOf(one))].map((key) => ({ key, one })));
    return [...groupBy(pairs, ({ key }) => key)].map(([key, found]) => [key, found.map(({ one }) => one)]);
  };
  return new Map([
    ...index(properNames, ({ name }) => [...shortNames(wholeKey(name)), wholeKey(name).replace(/ /g, "")]),
    ...index([...properNames, ...commonNames(tables)], ({ name, aliases = [] }) =>
      [name, ...aliases].map(wholeKey),
    ),
  ]);
});

const wordsOf = (keys: Iterable<string>): string[] => [...keys].join(" ").split(" ");

/** The names of the stats of every sport, played or not. */
export const statNames = cached<void, ReadonlySet<string>>(
  () =>
    new Set(BUILT_IN_SPORTS.flatMap(({ roles }) => roles.flatMap((role) => [...measureWords(role).keys()]))),
);

export const isStatName = (words: string): boolean => words.length > 2 && statNames().has(keyOf(words));

const sharedWords = cached<void, Record<"common" | "ofAnySport", ReadonlySet<string>>>(() => ({
  common: new Set([...wordsOf(grammar().keys()), ...NUMBER_WORDS]),
  ofAnySport: new Set(wordsOf(statNames())),
}));

const statWords = derived(
  ["team", "sport"],
  (tables) =>
    new Set(
      playedSports(tables).flatMap(({ roles }) =>
        roles.flatMap((role) => wordsOf(measureWords(role).keys())),
      ),
    ),
);

/** Every single word that is spelt rightly: those in the player's names and stats, and all the rest. */
export const spellings = derived(NAME_TABLES, (tables) => ({
  names: new Set(wordsOf(nameWords(tables).keys())),
  stats: statWords(tables),
  ...sharedWords(),
}));
