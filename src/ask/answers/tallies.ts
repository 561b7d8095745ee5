import { capitalize, listOf, plural } from "@/lib/text";
import { DASH, rateOver, type Stat } from "@/sports";
import {
  countsTowards,
  figureCaption,
  figureOf,
  figurePhrase,
  figureText,
  formulaText,
  gameNoun,
  isRate,
  knownHeadlines,
  leastIn,
  type LoggedGame,
  type LoggedGames,
  type Measure,
  perGameText,
  recordedText,
  shortLabel,
  winLossNote,
  winLossOf,
  winLossText,
  winRateText,
} from "@/stats";

import { type Narrowed, withAny } from "../filters";
import { isTeamStat, isTotal, nameOf, RECORD, statOf } from "../measures";
import type { Context, Query, Tally } from "../query";
import {
  type Finding,
  gamesText,
  gameText,
  latestFirst,
  lineText,
  namesFor,
  notRecorded,
  within,
} from "./answer";
import { groupsOf } from "./groups";

const HEADLINES = 6;

/** A figure as a number, alone, with what it counts, and as a heading. */
type Told = { value: number | null; text: string; phrase: string; caption: string };

const isAveraged = (measure: Measure, perGame: boolean): measure is Stat =>
  !isRate(measure) && (perGame || measure.aggregate === "avg") && measure.type !== "bool";

/** A query's first figure as a bare number, for ranking more groups than are worth wording. */
export function valueOver({ measures: [measure], perGame }: Tally, games: LoggedGames): number | null {
  if (!measure) return games.length;
  if (isRate(measure)) return rateOver(measure, games).value;
  return figureOf(measure, games)[isAveraged(measure, perGame) ? "perGame" : "value"];
}

function told(measure: Measure, games: LoggedGames, perGame: boolean, { scope }: Context): Told {
  const figure = figureOf(measure, games);
  if (measure === RECORD) {
    const text = winLossText(winLossOf(games)) ?? DASH;
    return { value: figure.value, text, phrase: text, caption: "Record" };
  }
  if (isAveraged(measure, perGame)) {
    const [text, each] = [perGameText(figure), `${measure.many} a ${gameNoun(scope.sport)[0]}`];
    return { value: figure.perGame, text, phrase: `${text} ${each}`, caption: capitalize(each) };
  }
  return {
    value: figure.value,
    text: figureText(figure),
    phrase: figurePhrase(figure),
    caption: figureCaption(figure),
  };
}

/** A query's first figure over some games, with all of them in its phrase. */
export function tallied(
  { measures, perGame, filters }: Query & Tally,
  games: LoggedGames,
  context: Context,
): Told {
  const all = measures.map((measure) => told(measure, games, perGame, context));
  const phrases = all.map(({ value, phrase }) =>
    value !== null ? phrase : games.length > 0 ? "not recorded" : "no games",
  );
  if (all[0]) return { ...all[0], phrase: listOf([...new Set(phrases)]) };
  const nouns = namesFor(
    filters.filter(({ noun }) => noun),
    context,
  );
  return {
    value: games.length,
    text: String(games.length),
    phrase: plural(games.length, ...nouns),
    caption: capitalize(nouns[1]),
  };
}

/** The games that went into a figure. For a feat, those that had one. */
export const gamesBehind = (
  measure: Measure | undefined,
  games: LoggedGames,
): Pick<Finding, "games" | "measure"> => ({
  measure: measure === RECORD || (measure && !isRate(measure) && measure.feat) ? undefined : measure,
  games: latestFirst(
    games.filter((logged) => {
      if (!measure || isRate(measure)) return !measure || countsTowards(measure, logged);
      return measure.feat ? leastIn(measure, logged) : leastIn(measure, logged) !== null;
    }),
  ),
});

const hasPitched = ({ log }: LoggedGame): boolean => log.roles.includes("pitcher");

/** A pitcher's wins and losses are not the team's, and either may be meant. */
export function decisionsText(games: LoggedGames): string {
  const pitcher = games.find(hasPitched)?.sport.roles.find(({ id }) => id === "pitcher");
  if (!pitcher) return "";
  const [wins, losses] = ["pitchingWins", "pitchingLosses"].map((key) => {
    const stat = statOf(pitcher, key);
    return (stat && figureOf(stat, games).value) ?? 0;
  });
  if (wins || losses)
    return ` Those are the team's results; your own record as pitcher is ${wins}-${losses}.`;
  return games.every(hasPitched)
    ? " Those are the team's results; your own decisions as pitcher aren't recorded."
    : "";
}

function fromEvenText(ahead: number): string {
  if (ahead === 0) return " That is as many wins as losses.";
  return ahead > 0
    ? ` That is ${plural(ahead, "more win")} than losses.`
    : ` That is ${plural(-ahead, "more loss", "more losses")} than wins.`;
}

function record({ filters, fromEven }: Query<"figures">, games: LoggedGames, context: Context): Finding {
  const winLoss = winLossOf(games);
  const sports = groupsOf(games, "sport", context).filter((group) => winLossOf(group.games).decided > 0);
  const parts =
    sports.length > 1
      ? sports.map(({ name, games: own }) => ({ ...told(RECORD, own, false, context), caption: name }))
      : [];
  const bySport =
    parts.length > 0
      ? `: ${listOf(parts.map(({ text, caption }) => `${text} in ${caption.toLowerCase()}`))}`
      : "";
  return {
    kind: "answer",
    sentence: `Your record${within(filters)} is ${winLossText(winLoss)}${bySport}.${fromEven ? fromEvenText(winLoss.wins - winLoss.losses) : ""}${decisionsText(games)}`,
    figures: [{ ...told(RECORD, games, false, context), caption: "Won-lost-tied" }, ...parts],
    notes: [`${gamesText(winLoss.decided, context)} recorded`, winRateText(games), winLossNote(winLoss)],
    ...gamesBehind(RECORD, games),
  };
}

export function figures(query: Query<"figures">, { games }: Narrowed, context: Context): Finding {
  const { measures, perGame, filters } = query;
  const known = measures.filter((measure) => told(measure, games, perGame, context).value !== null);
  const missing = listOf(measures.filter((measure) => !known.includes(measure)).map(nameOf), "or");
  const [first] = known;
  if (!first) return notRecorded(measures[0] === RECORD ? "the result" : missing, games.length, context);
  if (first === RECORD && measures.length === 1) return record(query, games, context);

  const all = known.map((measure) => told(measure, games, perGame, context));
  const isTeams = known.every(isTeamStat);
  const verb =
    known.every(isTotal) && perGame ? (isTeams ? "averages" : "average") : isTeams ? "has" : "have";
  const claim =
    known.length === 1 && !isTotal(first)
      ? `Your ${isRate(first) ? "" : perGame || first.aggregate === "avg" ? "average " : "best "}${nameOf(first)}${within(filters)} is ${all[0]?.text}`
      : `${isTeams ? "Your team" : "You"} ${verb} ${listOf(all.map(({ phrase, caption }) => (caption === "Record" ? `a ${phrase} record` : isTeams ? phrase.replace("team ", "") : phrase)))}${within(filters)}`;
  // "How many times did I score" may count goals or games.
  const occasions =
    query.inTimes && isTotal(first) && !first.feat
      ? `, in ${gamesText(games.filter(withAny(first).test).length, context)}`
      : "";
  const recorded = known.map((measure) => recordedText(figureOf(measure, games), context.scope.sport));
  return {
    kind: "answer",
    sentence: `${claim}${occasions}.${missing && ` Not recorded: ${missing}.`}${known.includes(RECORD) ? decisionsText(games) : ""}`,
    figures: all,
    notes: [
      ...(new Set(recorded).size === 1
        ? recorded.slice(0, 1)
        : known.map((measure, index) => `${shortLabel(measure)}: ${recorded[index]}`)),
      known.length === 1 && isRate(first) && first.abbr !== "" && formulaText(first, games),
    ],
    ...gamesBehind(first, games),
  };
}

export function summary({ filters }: Query<"summary">, { games }: Narrowed, context: Context): Finding {
  const { role } = context.scope;
  const headlines = role ? knownHeadlines(role, games, HEADLINES) : [];
  const fewest = Math.min(...headlines.map(({ recorded }) => recorded));
  const results = winLossText(winLossOf(games));
  const phrases = [...headlines.map(figurePhrase), ...(results ? [`a ${results} record`] : [])];
  if (phrases.length === 0) return notRecorded("your stats or the result", games.length, context);
  return {
    kind: "answer",
    sentence:
      games[0] && games.length === 1
        ? `That was ${gameText(games[0], context)}.${lineText(games[0])}`
        : `You have ${listOf(phrases)}${within(filters)}.`,
    figures: headlines.map((figure) => ({ text: figureText(figure), caption: figureCaption(figure) })),
    notes: [
      gamesText(games.length, context),
      fewest < games.length && `Each stat is recorded in ${fewest} or more of them`,
    ],
    games: latestFirst(games),
  };
}
