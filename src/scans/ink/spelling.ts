import { groupBy } from "@/lib/lists";

/** OCR's slips that have only one right answer. In most typefaces I, l and | are the same stroke. */
const MENDS: [RegExp, (found: string) => string][] = [
  [/^[‘“_.,]+(?=[\p{L}\d])|_+$/gu, () => ""],
  [/(?<![\p{L}\d'’])[l|](?=[bcdfgkmnprstvz]\p{Ll})/gu, () => "I"],
  [/(?<=\p{L} )[Il|]{2,3}(?![\p{L}\d])/gu, (strokes) => "I".repeat(strokes.length)],
  [/\bFn\b/g, () => "Fri"],
  [/(?<=\d)(?=vs\b)|(?<=\d ?[ap]m) ?\| ?/gi, () => " "],
  [/\bvs\b/gi, () => "vs"],
  [/(?<=\p{Lu}\p{Ll}{2,},?)(?=\d)/gu, () => " "],
  [/(?<=^| )(vs\.?|@)(?=\p{Lu}\p{Ll})/gu, (marker) => `${marker} `],
  [/ ?[+«»•°=~](?= )| [*:](?= )/g, () => " ·"],
];

export const mended = (text: string): string =>
  MENDS.reduce((result, [slip, mend]) => result.replace(slip, mend), text);

const MISREADINGS = [
  // Signs that no schedule holds, and a name cut short.
  /[{}\\^~`¢£¥€§©®™°¬«»=<>]|\.\.|…/,
  // A stroke at either end, which was a 1 or an I.
  /^[|![\]]( |$)| [|![\]l]$/,
  // Letters among figures and figures among letters: 1O:3O, 0tters.
  /\p{Ll}\d\p{Ll}|\d[OoIl]+[\d:]|[\d:][OoIl]+\b|\b[01](?!st|am|pm)\p{Ll}{2}/u,
  // A letter stuck to a word that stands alone: Svs 4, 6:15 PMID.
  /\b\w?\p{L}vs\b|\d ?[AP]M\p{L}/u,
  // A time that lost its colon, and a date whose slash became a figure.
  /\d{3} ?[ap]\.?m\b|\b\d{3}:|:\d{3}|\b\d{3}\/|\/(\d{3}|\d{5,})\b/i,
];

export const looksMisread = (text: string): boolean => MISREADINGS.some((pattern) => pattern.test(text));

const LOOKALIKES: [RegExp, string][] = [
  [/rn|in/g, "m"],
  [/ri|h/g, "n"],
  [/[Iijtf]/g, "l"],
  [/[yu]/g, "v"],
  [/[ceagqp]/g, "o"],
  [/[QDCG]/g, "O"],
];

export const wordsOf = (text: string): string[] => text.match(/\p{L}{4,}/gu) ?? [];

/** The words of a page that it often spells another, similar-looking way: Glorv beside Glory. */
export function oddSpellings(texts: readonly string[]): Set<string> {
  const outline = (word: string): string =>
    LOOKALIKES.reduce((result, pair) => result.replace(...pair), word);
  return new Set(
    [...groupBy(texts.flatMap(wordsOf), outline).values()].flatMap((alike) =>
      [...groupBy(alike, (word) => word)].flatMap(([word, uses]) =>
        uses.length < 0.7 * alike.length ? [word] : [],
      ),
    ),
  );
}
