import { distance } from "fastest-levenshtein";

import { textAt, type Token, tokenize, type Tokens } from "@/lib/reading";
import type { Tables } from "@/records";

import type { Filter } from "../query";
import { grammar, nameWords, spellings } from "./vocabulary";
import { SLIGHT_TAGS } from "./words";

const LEADS: [kind: Filter["kind"], words: RegExp][] = [
  ["opponent", /^(vs|v|versus|against|beat|beaten|face|faced|facing|play|played)$/],
  ["partner", /^(with|without|alongside)$/],
  ["venue", /^(at|@)$/],
  ["team", /^for$/],
];

/** The word before a token, apart from "the". */
function wordBefore(tokens: Tokens, at: number): string {
  const word = textAt(tokens, at - 1);
  return word === "the" || word === "." ? wordBefore(tokens, at - 1) : word;
}

/** The kind of name that the words before a token lead up to. */
export const expectedAt = (tokens: Tokens, at: number): Filter["kind"] | undefined =>
  LEADS.find(([, words]) => words.test(wordBefore(tokens, at)))?.[0];

function isSwap(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return word === typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
}

const isFiller = (word: string): boolean => {
  const meaning = grammar().get(word);
  return typeof meaning === "object" && SLIGHT_TAGS.some((tag) => tag === meaning.tag);
};

/**
 * How unlikely a slip it is. One wrong letter in a short word usually makes another real word, and a word that may
 * matter is never mended into one that doesn't.
 */
function slipCost(typed: string, word: string): number {
  const shortfall = word.length - typed.length;
  if (typed[0] !== word[0] || Math.abs(shortfall) > 2) return Infinity;
  if (shortfall === 0 && isSwap(typed, word)) return 1;
  if (typed.length < 4 || isFiller(word)) return Infinity;
  const edits = distance(typed, word);
  if (edits === 1 && shortfall === 1) return 2;
  if (edits === 1 && typed.length >= (shortfall === 0 ? 6 : 5)) return 3;
  return edits === 2 && typed.length >= 9 && word.length >= 8 ? 4 : Infinity;
}

function nearest(typed: string, words: Iterable<string>): string | undefined {
  let best = { cost: Infinity, words: [] as string[] };
  for (const word of words) {
    const cost = slipCost(typed, word);
    if (cost < best.cost) best = { cost, words: [word] };
    else if (cost === best.cost && cost < Infinity) best.words.push(word);
  }
  return new Set(best.words.map((word) => word.replace(/s$/, ""))).size === 1 ? best.words[0] : undefined;
}

/** An opponent listed by a code such as BOS, WSH or NYY, where these words start with it or spell it. */
function codeFor(words: readonly string[], tables: Tables): string | undefined {
  const letters = words.join("");
  const codes = [
    ...(words.length === 3 ? [words.map((word) => word[0]).join("")] : []),
    letters.slice(0, 3),
    letters.replace(/(?!^)[aeiou]/g, "").slice(0, 3),
  ];
  return codes.find((code) =>
    nameWords(tables)
      .get(code)
      ?.some(({ name, meaning }) => meaning.tag === "opponent" && name === code.toUpperCase()),
  );
}

export type Spelt = { source: string; tokens: Tokens; mended: [typed: string, read: string][] };

/** A question's tokens, with each slip mended that has one likely reading. */
export function spell(source: string, tables: Tables): Spelt {
  const { names, stats, common, ofAnySport } = spellings(tables);
  const isStrange = (token?: Token): boolean =>
    token?.kind === "word" && ![names, stats, common, ofAnySport].some((words) => words.has(token.text));
  const tokens = tokenize(source);
  const mended: Spelt["mended"] = [];
  for (const [at, token] of tokens.entries()) {
    const isCapital = at > 0 && /^\p{Lu}\p{Ll}/u.test(source.slice(token.start, token.end));
    const wantsOpponent =
      isCapital || (expectedAt(tokens, at) === "opponent" && !wordBefore(tokens, at).startsWith("play"));
    if (!isStrange(token) && !(wantsOpponent && /^(new|st)$/.test(token.text))) continue;
    let next = at + 1;
    while (isStrange(tokens[next]) || (textAt(tokens, next) === "." && isStrange(tokens[next + 1]))) next++;
    const code =
      wantsOpponent &&
      codeFor(
        tokens.slice(at, next).flatMap(({ kind, text }) => (kind === "word" ? text : [])),
        tables,
      );
    const onlyNames = /^(vs|v|versus|against)$/.test(wordBefore(tokens, at));
    const text =
      code ||
      (token.text.length > 2 && nearest(token.text, onlyNames ? names : [...names, ...stats, ...common]));
    if (!text) continue;
    const end = (code && tokens[next - 1]?.end) || token.end;
    tokens.splice(at, code ? next - at : 1, { ...token, text, end });
    mended.push([source.slice(token.start, end), code ? code.toUpperCase() : text]);
  }
  return { source, tokens, mended };
}
