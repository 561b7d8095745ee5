/** Tesseract's slips that have only one right answer. In most typefaces I, l and | are the same stroke. */
const MENDS: [RegExp, (found: string) => string][] = [
  [/(?<![\p{L}\d'’])[l|](?=[bcdfgkmnprstvz]\p{Ll})/gu, () => "I"],
  [/(?<=\p{L} )[Il|]{2,3}(?![\p{L}\d])/gu, (strokes) => "I".repeat(strokes.length)],
  [/(?<=\p{Lu}\p{Ll}{2,},?)(?=\d)/gu, () => " "],
  [/(?<=^| )(vs\.?|@)(?=\p{Lu}\p{Ll})/gu, (marker) => `${marker} `],
  [/(?<= )[+«»*•°=~:](?= )/g, () => "·"],
];

export const mended = (text: string): string =>
  MENDS.reduce((result, [slip, mend]) => result.replace(slip, mend), text);

/** Signs that no schedule holds, a name cut short, or letters and digits jumbled as in "1O:3O" or "0tters". */
export const looksMisread = (text: string): boolean =>
  /[{}\\^~`¢£¥€§©®™°¬«»=<>]|\.\.|…|\p{Ll}\d\p{Ll}|\d[OoIl]+[\d:]|[\d:][OoIl]+\b|\b[01](?!st|am|pm)\p{Ll}{2}/u.test(
    text,
  );
