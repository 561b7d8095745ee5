import { ALL_LANGUAGES } from "@/lib/reading";

import {
  isBye,
  isConnector,
  isLabel,
  isNumberedPlace,
  isOtherEvent,
  looksLikePlace,
  plain,
  VERSUS,
} from "./words";

type Kind =
  "name" | "place" | "number" | "score" | "connector" | "weekday" | "label" | "bye" | "event" | "note";

/** One side for "vs Otters" and two for "Owls at Otters". The sides are as written, with any seeds and scores. */
export type Matchup = { kind: "matchup"; text: string; sides: string[]; isAt: boolean };
/** A "place" only looks like one, while a "venue" was introduced as one. */
export type Phrase = Matchup | { kind: Kind | "venue"; text: string };

const LONGEST_NAME = 90;
const SCORE =
  /^(?:(?:[WLTD]|OTL|SOL|OTW|SOW|won|lost|win|loss|tie|draw|final|FT)[ ,:]*)?\(?\d{1,3} ?[-–:] ?\d{1,3}\)?(?: ?\(?(?:[WLTD]|OT|SO|F)\)?)?$/i;
const SCORELINE = /^(\p{L}.*?) (\d{1,3}) ?[-–:] ?(\d{1,3}) (\p{Lu}.{2,})$/u;
const VENUE_LABEL =
  /^(?:(?:location|venue|where|facility|field|rink|arena|court|place|lieu|ort|lugar) ?:|📍)\s*/i;
const ASIDE =
  /^(?:ref(?:eree)?s?|ump(?:ire)?s?|officials?|duty|work(?: team)?|scorekeepers?|snacks?|notes?|div(?:ision)?|league|jerseys?|uniform) ?:|^(?:arriv(?:e|al)|warm-?ups?|meet)\b/i;
/** In order of strength, so that "Men at Work vs Owls" parts at "vs". 4v11 is a matchup, and 7v7 a size of team. */
const CONNECTORS = [
  new RegExp(
    String.raw`(?:^|[\s(-])(?!v\.?\s)${VERSUS}(?:[\s:-]+|$)|\bvs\.|(?<=(\d{1,3}))vs?(?=\d)(?!\1\b)`,
    "i",
  ),
  /(?:^|\s)v\.?\s(?!v\.?\s|@|at\s)/i,
  /(?:^|\s)@|@(?=\s)|(?<=\d)@(?=\d)/,
  /(?:^|\s)at(?:\s|$)/i,
];

/** In "Bates Park · vs Otters" the park is not one of the teams. */
const SET_APART = new RegExp(String.raw`(?: [|·•–—-]|,) (?=(?:${VERSUS}|at|@) [^|·•–—-])`, "i");

export const trimmed = (text: string): string =>
  text.replace(/^[\s,;:*•·>|_=–—-]+/, "").replace(/[\s,;:*•·>›|_=(–—-]+$/, "");

export const weekdayIn = (text: string): number | null =>
  text.length > 12 ? null : (ALL_LANGUAGES.weekdays.get(plain(text)) ?? null);

export function kindOfPhrase(text: string): Kind {
  if (/^[#(+-]?\d*[.,]?\d+[.)%]?$/.test(text)) return "number";
  if (SCORE.test(text)) return "score";
  if (isConnector(text)) return "connector";
  if (text.length > LONGEST_NAME || /^[^-–,(]+ (?:refs?|umps?|duty)$/i.test(text) || ASIDE.test(text))
    return "note";
  if (weekdayIn(text) !== null) return "weekday";
  if (isBye(text)) return "bye";
  if (!/[\p{L}?]/u.test(text) || isLabel(text.replace(/^[([](.*)[)\]]$/, "$1").replace(/^[^\p{L}\d]+/u, "")))
    return "label";
  if (looksLikePlace(text)) return "place";
  return isOtherEvent(text) ? "event" : "name";
}

function phrasesAround(piece: string): Phrase[] {
  const phraseOf = (text: string): Phrase[] => (text ? [{ kind: kindOfPhrase(text), text }] : []);
  const text = trimmed(piece).replace(/^\((\p{L}[^()]*)\)\.?$/u, "$1");
  if (ASIDE.test(text) || isConnector(text)) return phraseOf(text);
  for (const pattern of CONNECTORS) {
    const found = pattern.exec(text);
    if (!found) continue;
    const right = text.slice(found.index + found[0].length);
    return [
      ...phraseOf(trimmed(text.slice(0, found.index))),
      { kind: "connector", text: found[0].trim() },
      ...phraseOf(trimmed(found[0].startsWith("(") ? right.replace(")", "") : right)),
    ];
  }
  return phraseOf(text);
}

export const isMatchup = ({ kind }: Phrase): boolean => kind === "matchup";

export const canBeTeam = (phrase: Phrase | undefined): boolean =>
  phrase?.kind === "name" || phrase?.kind === "place" || phrase?.kind === "bye" || phrase?.kind === "event";

const isBeside = (phrase: Phrase | undefined): boolean =>
  phrase?.kind === "number" || phrase?.kind === "score" || phrase?.kind === "label";

/** The index of the team on one side of a connector, past its score and such marks as "(H)". */
function teamBeside(phrases: Phrase[], from: number, step: 1 | -1): number | null {
  for (let at = from; Math.abs(at - from) < 3; at += step) {
    if (canBeTeam(phrases[at])) return at;
    if (!isBeside(phrases[at])) break;
  }
  return /^(?:#?\d{1,2}|[A-Z])(?: ?[([].*)?$/.test(phrases[from]?.text ?? "") ? from : null;
}

/** A team's name with the number that follows it, in brackets. */
export function withScore(phrases: Phrase[], at: number): string {
  const [name, next, after] = phrases.slice(at, at + 3);
  const score = next?.kind === "label" ? after : next;
  return score && /^\d{1,3}$/.test(score.text) ? `${name?.text} (${score.text})` : (name?.text ?? "");
}

/** Joins each connector and the teams beside it into a matchup, which keeps the other properties of the connector. */
export function joinMatchups<Item extends Phrase>(phrases: Item[]): Item[] {
  const joined: Item[] = [];
  for (let at = 0; at < phrases.length; at++) {
    const phrase = phrases[at] as Item;
    const right = phrase.kind === "connector" ? teamBeside(phrases, at + 1, 1) : null;
    if (right === null) {
      joined.push(phrase);
      continue;
    }
    const [second, isAt] = [phrases[right] as Item, /^(@|at)$/i.test(phrase.text)];
    const left = teamBeside(joined, joined.length - 1, -1);
    const before = joined.at(-1)?.kind;
    at = right;
    if (
      isAt &&
      (before === "matchup" ||
        (second.kind === "place" && (before === "event" || isNumberedPlace(second.text))))
    ) {
      joined.push({ ...second, kind: "venue" });
      continue;
    }
    const sides = [...(left === null ? [] : [withScore(joined.splice(left), 0)]), withScore(phrases, right)];
    joined.push({ ...phrase, kind: "matchup", sides, isAt });
  }
  return joined;
}

/** The phrases of a text that holds no date or time. */
export function phrasesOf(text: string): Phrase[] {
  const apart = SET_APART.exec(text);
  if (apart && !CONNECTORS.some((pattern) => pattern.test(text.slice(0, apart.index))))
    return [text.slice(0, apart.index), text.slice(apart.index + apart[0].length)].flatMap(phrasesOf);
  const pieces = text.replace(/:\s*\n/g, ": ").split(/[\n\t]| [|·•] /);
  return joinMatchups(
    pieces.flatMap((piece): Phrase[] => {
      const label = VENUE_LABEL.exec(piece.trim());
      if (!label)
        return phrasesAround(
          piece.replace(/^\s*opponent ?:/i, "vs ").replace(/^\s*(?:home|away|visitors?)(?: team)? ?:/i, ""),
        );
      const venue = trimmed(piece.trim().slice(label[0].length));
      return venue
        ? [{ kind: "venue", text: /^\w{1,2}$/.test(venue) ? `${trimmed(label[0])} ${venue}` : venue }]
        : [];
    }),
  );
}

export const isScoreline = (text: string): boolean => SCORELINE.test(text);

/** "Owls - Otters", "Owls 3 - 2 Otters", "4-11". Names hold dashes too, so a whole column must bear this out. */
export function looseSidesOf(text: string): string[] | null {
  const scored = SCORELINE.exec(text);
  if (scored) return [`${scored[1]} (${scored[2]})`, `${scored[4]} (${scored[3]})`];
  const joins = /^\d+ ?[-x] ?\d+$/.test(text) ? [/ ?[-x] ?/] : [/ [-–—x/] /, / (?:and|&) /];
  return joins.map((join) => text.split(join)).find((sides) => sides.length === 2) ?? null;
}
