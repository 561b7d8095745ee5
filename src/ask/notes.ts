import { dayOf, gamesInOrder } from "@/games";
import { highlightsOf } from "@/highlights";
import { cachedPer } from "@/lib/memo";
import { tokenize } from "@/lib/reading";
import { plural } from "@/lib/text";
import { derived, type Game } from "@/records";

import { type Finding, someOf } from "./answers/answer";
import type { Context } from "./query";
import { scan } from "./reading/scan";
import { Phrase, type Tag } from "./reading/terms";
import { SLIGHT_TAGS } from "./reading/words";

/** Words that frame a search, and are not searched for. */
const FRAME: Tag[] = [
  ...([
    "me",
    "we",
    "they",
    "did",
    "what",
    "when",
    "where",
    "who",
    "list",
    "that",
    "with",
    "vs",
    "at",
    "by",
    "for",
  ] as const),
  ...(["to", "from", "and", "game", "times", "those", "notes", "career"] as const),
  ...SLIGHT_TAGS,
];

/** Words that ask for something to be worked out, which finding them in a note would not do. */
const SUMS: Tag[] = [
  "howMany",
  "howOften",
  "howLong",
  "how",
  "record",
  "average",
  "perGame",
  "summary",
  "better",
  "will",
  "not",
  "or",
  "since",
];

/** Enough to let "broke" find "broken", and "sticks" find "stick". */
const stemOf = (word: string): string => word.replace(/(?<=.{3})(ing|ed|en|es|e|s)$/, "");

const stemsOf = (text: string): string[] =>
  tokenize(text).flatMap(({ kind, text: word }) => (kind === "mark" ? [] : stemOf(word)));

type Writing = { game: Game; text: string; isNote: boolean };

const writings = derived(["game", "team", "highlight"], (tables): readonly Writing[] =>
  gamesInOrder(tables)
    .flatMap((game) =>
      [game.notes, ...highlightsOf(tables, game.id).map(({ text }) => text)].flatMap((text, at) =>
        text ? { game, text, isNote: at === 0 } : [],
      ),
    )
    .reverse(),
);

const stemsIn = cachedPer(({ game, text }: Writing) => new Set(stemsOf(`${text} ${game.opponent}`)));

const LONGEST_QUOTE = 90;

/** The games whose notes or highlights hold all of a question's words. Null where that is not what it asks for. */
export function searchNotes(question: string, context: Context): Finding | null {
  const words = new Phrase(scan({ source: question, tokens: tokenize(question), mended: [] }, context));
  const sought = words.terms
    .filter(({ tag }) => !FRAME.includes(tag))
    .map(({ text }) => text)
    .join(" ");
  const stems = stemsOf(sought);
  const isSearch =
    words.has("notes", "game", "times", "when", "list") || words.terms.every(({ tag }) => tag === "unknown");
  if (
    !isSearch ||
    (words.has(...SUMS) && !words.has("notes")) ||
    words.has("not", "or") ||
    (stems.length === 0 && !words.has("notes"))
  )
    return null;

  const isOfKind = ({ isNote }: Writing): boolean => !words.says("notes", isNote ? /^highlight/ : /^note/);
  const found = writings(context.tables).filter(
    stems.length > 0 ? (writing) => stems.every((stem) => stemsIn(writing).has(stem)) : isOfKind,
  );
  const games = [...new Set(found.map(({ game }) => game))];
  const about = sought && ` about “${sought}”`;
  if (games.length === 0)
    return words.has("notes") ? { kind: "empty", sentence: `You have no note or highlight${about}.` } : null;
  const quote = ({ game, text }: Writing): string =>
    `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).trim()}…` : text}” on ${context.formats.day(dayOf(game), "short")} vs ${game.opponent}`;
  return {
    kind: "answer",
    sentence: `You wrote ${someOf(found, quote, 1)}.`,
    figures: [{ text: plural(games.length, "game"), caption: `With a note or highlight${about}` }],
    games,
  };
}
