import { groupBy } from "@/lib/lists";
import { perWord, slipsBetween, type Token, tokenize, wordOf, wordSet } from "@/lib/reading";

const KEY_WORDS = groupBy(
  wordSet(`
    against versus weeks games matches every until through except excluding starting beginning rotating alternating
    tomorrow january february march april august september october november december`),
  (word) => word.charCodeAt(0),
);

/** Words in their own right that are one slip from a key word. */
const LOOKALIKES = wordSet(`
  weeds gates gales gamer gamers gamed marches matched evert emery though thorough trough excerpt expect stating
  starring starling starving startling smarting augusta match marsh marco marcy marci merch`);

const SHORT_SLIPS = new Map(
  Object.entries({ fro: "for", evry: "every", weks: "weeks", gams: "games", untl: "until" }),
);

/** The key word that a word is a slip for, such as "gmaes" or "begining", or else the word itself. */
function respelt(word: string): string {
  if (word.length < 5) return SHORT_SLIPS.get(word) ?? word;
  const meant = KEY_WORDS.get(word.charCodeAt(0))?.find(
    (key) => Math.abs(key.length - word.length) < 2 && (key === word || slipsBetween(key, word) === 1),
  );
  return meant && !LOOKALIKES.has(word) ? meant : word;
}

const meantAt = perWord((word) => (respelt(word) === word ? null : wordOf(respelt(word))));

/** Names are taken from the source, so they keep their spelling. */
export function respeltTokens(source: string): Token[] {
  const tokens = tokenize(source);
  for (let at = 0; at < tokens.length; at++) {
    const meant = meantAt(tokens, at);
    if (meant) Object.assign(tokens[at] as Token, meant);
  }
  return tokens;
}
