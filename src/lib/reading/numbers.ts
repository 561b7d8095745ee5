import { gluedAt, perWord, type Read, type Tokens, wordSet } from "./tokens";

const numbered = (words: string, first: number, step: number): [string, number][] =>
  words.split(/\s+/).map((word, index) => [word, first + index * step]);

const TENS = new Map(numbered("twenty thirty forty fifty sixty seventy eighty ninety", 20, 10));
const CARDINALS = new Map([
  ...numbered("zero one two three four five six seven eight nine ten eleven twelve", 0, 1),
  ...numbered("thirteen fourteen fifteen sixteen seventeen eighteen nineteen", 13, 1),
  ...TENS,
]);
const ORDINALS = new Map([
  ...numbered("first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth", 1, 1),
  ...numbered("thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth", 13, 1),
  ...numbered("twentieth thirtieth", 20, 10),
]);
const ORDINAL_ENDINGS = wordSet("st nd rd th er");

export const NUMBER_WORDS: readonly string[] = [...CARDINALS.keys(), ...ORDINALS.keys()];

const cardinalAt = perWord((word) => CARDINALS.get(word) ?? null);
const ordinalAt = perWord((word) => ORDINALS.get(word) ?? null);
const figureAt = perWord(Number);

function readInWords(tokens: Tokens, at: number, valueAt: typeof cardinalAt): Read<number> | null {
  const tens = cardinalAt(tokens, at) ?? 0;
  if (tens >= 20) {
    const unitAt = gluedAt(tokens, at + 1) === "-" ? at + 2 : at + 1;
    const unit = valueAt(tokens, unitAt);
    if (unit && unit < 10) return { value: tens + unit, next: unitAt + 1 };
  }
  const value = valueAt(tokens, at);
  return value === null ? null : { value, next: at + 1 };
}

/** The value of a run of digits whose length is within the bounds. */
export function digitsAt(tokens: Tokens, at: number, fewest: number, most: number = fewest): number | null {
  const token = tokens[at];
  const fits = token?.kind === "digits" && token.text.length >= fewest && token.text.length <= most;
  return fits ? figureAt(tokens, at) : null;
}

/** 8, eight, twenty-four. */
export function readNumber(tokens: Tokens, at: number): Read<number> | null {
  const value = digitsAt(tokens, at, 1, 15);
  return value === null ? readInWords(tokens, at, cardinalAt) : { value, next: at + 1 };
}

/** 3rd, third, twenty-first. */
export function readOrdinal(tokens: Tokens, at: number): Read<number> | null {
  const value = digitsAt(tokens, at, 1, 4);
  if (value === null) return readInWords(tokens, at, ordinalAt);
  return ORDINAL_ENDINGS.has(gluedAt(tokens, at + 1)) ? { value, next: at + 2 } : null;
}
