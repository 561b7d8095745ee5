import { distance } from "fastest-levenshtein";

import type { Doubt, Question } from "@/imports";
import { compareText, groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";

import { isPlaceholder, namesAGame, plain } from "../cells/words";
import { countOf } from "../counting";
import type { Entry } from "../entry";
import { eachPaced, type Pace } from "../pace";
import type { ReadingContext } from "../source";
import { teamKey } from "./names";

const MOST_ANSWERS = 300;
/** A source is one team's schedule when that team is in this share of its games. */
const MOST_GAMES = 0.85;

/** `key` is that of its side in its games. */
type Team = { name: string; key: string; games: Entry[] };

/** The teams of a source, and its games that name only an opponent. */
export type League = { teams: Team[]; pairs: Entry[]; singles: Entry[] };

/** One of the player's games. `us` is the index of their side, if it is named. */
export type OwnGame = {
  entry: Entry;
  us: number | null;
  opponent: string | null;
  venue: string | null;
  doubts: Doubt[];
};

export type Choice = { games: OwnGame[]; listedAs: string | null; questions: Question[]; notices: string[] };

/** One name in two divisions that run at the same time is two teams. */
function byDivision(team: Team): Team[] {
  const divisions = [...groupBy(team.games, ({ division }) => division)];
  if (divisions.length === 1 || divisions.some(([division, games]) => !division || games.length < 2))
    return [team];
  const dates = divisions.map(
    ([, games]) => new Set(games.map(({ date }) => `${date?.year} ${date?.month}`)),
  );
  const runTogether = dates
    .slice(1)
    .every((months) => [...months].filter((month) => dates[0]?.has(month)).length > months.size / 2);
  const isPlayoffs = divisions.some(([division]) => namesAGame(division ?? ""));
  if (!runTogether || isPlayoffs) return [team];
  return divisions.map(([division, games]) => ({ ...team, name: `${team.name} (${division})`, games }));
}

export async function leagueOf(entries: Entry[], pace: Pace): Promise<League> {
  const games = entries.filter(({ kind }) => kind === "game");
  const pairs = games.filter(({ sides }) => sides.length === 2);
  const teams = new Map<string, Team>();
  const teamNamed = cached((name: string): Team | null => {
    if (!name || isPlaceholder(name)) return null;
    const key = teamKey(name);
    if (!teams.has(key)) teams.set(key, { name, key, games: [] });
    return teams.get(key) ?? null;
  });
  await eachPaced(pairs, pace, (entry) => {
    for (const side of new Set(entry.sides.map(teamNamed))) side?.games.push(entry);
  });
  return {
    teams: [...teams.values()].flatMap(byDivision),
    pairs,
    singles: games.filter(({ sides }) => sides.length < 2),
  };
}

/** Without a shirt colour or a club's letters. */
const looseKey = (name: string): string =>
  teamKey(name.replace(/ ?\([^)]*\)$|\b(?:a?[fhsb]\.?c|club|team)\b\.?/gi, ""));

function holdsWords(name: string, words: string): boolean {
  const held = plain(name).split(" ");
  return plain(words)
    .split(" ")
    .every((word) => word && held.includes(word));
}

/** A slip of the keyboard or of the picture reader, rather than a sister team's other number or letter. */
function isMisspelling(name: string, of: string): boolean {
  const marksOf = (text: string): string =>
    plain(text)
      .split(" ")
      .filter((word) => /^(?:.|[a-z]?\d[a-z]?|\D*\d\D*\d.*|[ivx]+)$/.test(word))
      .join();
  const [a, b] = [teamKey(name), teamKey(of)];
  const slips = b.length < 4 ? 0 : b.length < 9 ? 1 : 2;
  return Math.abs(a.length - b.length) <= slips && distance(a, b) <= slips && marksOf(name) === marksOf(of);
}

const only = <Item>(items: Item[]): Item | undefined => (items.length === 1 ? items[0] : undefined);

function findTeam(
  { teams, pairs }: League,
  { teamName, listedAs, answers }: ReadingContext,
): { team?: Team; isGuess?: boolean } {
  const names = [answers.team, listedAs, teamName].filter((name): name is string => Boolean(name));
  for (const key of names.map(teamKey)) {
    const team = teams.find(({ name }) => teamKey(name) === key);
    if (team) return { team };
  }
  const keys = names.map(looseKey);
  const alike = only(teams.filter(({ name }) => keys.includes(looseKey(name))));
  if (alike) return { team: alike };
  const everPresent = only(
    teams.filter(({ games }) => games.length >= Math.max(2, MOST_GAMES * pairs.length)),
  );
  return { team: everPresent, isGuess: true };
}

/** Other spellings of the team: a slip, a stray score, a division run into its name. They never play it. */
function aliasesOf(team: Team, { teams }: League): Team[] {
  const own = new Set(team.games);
  const isRare = ({ games }: Team): boolean => games.length <= Math.max(1, own.size / 3);
  return teams.filter(
    (other) =>
      other.key !== team.key &&
      !other.games.some((game) => own.has(game)) &&
      (isMisspelling(other.name, team.name) ||
        (isRare(other) && (holdsWords(other.name, team.name) || holdsWords(team.name, other.name)))),
  );
}

function gamesOf(team: Team, doubts: Doubt[]): OwnGame[] {
  const keyOf = cached(teamKey);
  return team.games.map((entry) => {
    const us = entry.sides.findIndex((side) => keyOf(side) === team.key);
    const opponent = entry.sides[1 - us] ?? "";
    return {
      entry,
      us,
      opponent: keyOf(opponent) === team.key ? null : opponent || null,
      venue: entry.venue,
      doubts,
    };
  });
}

function teamQuestion({ teams }: League, teamName: string): Question {
  const isLikely = ({ name }: Team): boolean =>
    holdsWords(name, teamName) || holdsWords(teamName, name) || isMisspelling(name, teamName);
  const sorted = [...teams].sort((a, b) => compareText(a.key, b.key));
  const names = new Set([...sorted.filter(isLikely), ...sorted].map(({ name }) => name));
  return {
    id: "team",
    text: "Which team is yours?",
    answers: [...names].slice(0, MOST_ANSWERS).map((name) => ({ value: name, label: name })),
  };
}

/** Rows with two names, where no name turns up on both sides, hold an opponent and a venue. */
function chooseUnsorted({ pairs }: League, { answers }: ReadingContext): Choice {
  const side = answers.opponents === "1" ? 1 : 0;
  const doubts: Doubt[] = answers.opponents
    ? []
    : [{ about: "opponent", reason: "The opponent and the venue may be the other way round." }];
  const sample = pairs.find(({ sides }) => sides.every(Boolean))?.sides ?? [];
  const choices = [
    ...sample.map((label, index) => ({ value: String(index), label })),
    { value: "both", label: "Both are teams" },
  ];
  return {
    games: pairs.map((entry) => ({
      entry,
      us: null,
      opponent: entry.sides[side] || null,
      venue: entry.venue ?? (entry.sides[1 - side] || null),
      doubts,
    })),
    listedAs: null,
    questions: answers.opponents
      ? []
      : [{ id: "opponents", text: "Which of these is an opponent?", answers: choices }],
    notices: [],
  };
}

/** The games that name one team, which is the opponent unless the source shows that it may not be. */
function lonesOf({ singles, pairs }: League, ownKey: string, holdsOthers: boolean): OwnGame[] {
  const isOwn = cached((name: string) => teamKey(name) === ownKey);
  const listsEveryTeam = singles.some(({ sides, basis }) => basis === "columns" && sides.some(isOwn));
  const tabled = new Set(singles.filter(({ basis }) => basis === "opponents").map(({ sheet }) => sheet));
  return singles.flatMap((entry) => {
    // Beside a table of opponents, loose lines are the page's ticker or news.
    if (!entry.otherColumns && entry.basis !== "opponents" && tabled.has(entry.sheet)) return [];
    const [name = ""] = entry.sides;
    const isStray = entry.basis !== "opponents" && singles.length < pairs.length && !isOwn(name);
    if (isStray && holdsOthers) return [];
    const opponent = name && !isOwn(name) ? name : null;
    const isDoubtful = opponent && (listsEveryTeam || (isStray && !entry.fromCalendar));
    const doubts: Doubt[] = isDoubtful
      ? [{ about: "game", reason: "Your team isn't named in this row." }]
      : [];
    return [{ entry, us: null, opponent, venue: entry.venue, doubts }];
  });
}

/** Picks the player's games out of a source, or asks which team is theirs. */
export function chooseGames(league: League, context: ReadingContext): Choice {
  const { pairs, singles, teams } = league;
  const { team, isGuess } = findTeam(league, context);
  const isUnsorted =
    countOf(pairs, ({ basis }) => basis === "unsorted") > (pairs.length + singles.length) / 2;
  if (isGuess && isUnsorted && context.answers.opponents !== "both") return chooseUnsorted(league, context);

  if (!team) {
    const listsOpponents =
      singles.length >= pairs.length || singles.some(({ basis }) => basis === "opponents");
    if (listsOpponents || teams.length === 0)
      return {
        games: lonesOf(league, teamKey(context.teamName), false),
        listedAs: null,
        questions: [],
        notices: [],
      };
    const notices =
      teams.length > MOST_ANSWERS
        ? [
            "There are too many teams to list. If yours is missing, give it the league's name for it and import again.",
          ]
        : [];
    return { games: [], listedAs: null, questions: [teamQuestion(league, context.teamName)], notices };
  }
  const misspelt = aliasesOf(team, league).flatMap((alias) =>
    gamesOf(alias, [
      { about: "game", reason: `This game is listed for “${alias.name}”, which may not be your team.` },
    ]),
  );
  const own = [...gamesOf(team, []), ...misspelt];
  const holdsOthers = own.length < MOST_GAMES * pairs.length;
  return {
    games: [...own, ...lonesOf(league, team.key, holdsOthers)],
    listedAs: team.name,
    questions: holdsOthers ? [{ ...teamQuestion(league, team.name), assumed: team.name }] : [],
    notices: isGuess ? [`This is the schedule of “${team.name}”.`] : [],
  };
}
