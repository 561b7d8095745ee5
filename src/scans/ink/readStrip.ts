import { groupBy } from "@/lib/lists";

import { DOUBTED, heightOf, widthOf } from "../page";
import type { Gray } from "./gray";
import { printed, type Proof } from "./proof";
import { looksMisread, mended } from "./spelling";

/** `score` is the OCR engine's own, from 0 to 100. */
type Word = { text: string; score: number };

/** Reads one line of black text. `raw` skips the search for its baseline, which fails on a letter or two. */
export type Recognizer = (line: Gray, raw: boolean) => Word[];

/** `spare` is how many more separate shapes the ink has than the text has characters. */
type Attempt = Word & { spare: number };

type Look = { height: number; stretch: number; raw: boolean };

/** The ways in which a strip is shown to the engine. A misreading seldom survives a change of size or shape. */
const LOOKS: Look[] = [
  { height: 30, stretch: 1.1, raw: false },
  { height: 42, stretch: 1.35, raw: false },
  { height: 24, stretch: 1.2, raw: true },
  { height: 34, stretch: 0.95, raw: false },
  { height: 20, stretch: 1.6, raw: false },
];

/** The score that makes a reading sure, by how many more attempts gave it than gave a rival. */
const SURE_BY_LEAD = [Infinity, 90, 75, 55];
const HOPELESS = 25;

/** A pin or a clock before the text comes out as a stray letter or sign, and an arrow after it as a bracket. */
function withoutIcons(words: Word[], mayStartWithIcon: boolean): Word[] {
  // Beside small letters alone, any figure is tall: 7 am.
  const hasCapitals = words.slice(1).some(({ text }) => /[\p{Lu}\d]/u.test(text));
  const icon = mayStartWithIcon && hasCapitals ? /^(?!@$|\d\d).{1,2}$/u : /^[^\p{L}\d@&#|![\]]{1,2}$/u;
  return words.filter(
    ({ text }, index) =>
      words.length === 1 ||
      !(index === 0 ? icon.test(text) : index === words.length - 1 && /^[>›»)]$/.test(text)),
  );
}

/** The engine learnt from whole lines and is unsure of a lone figure, so that is shown three times over. */
function wordsIn(proof: Proof, { height, stretch, raw }: Look, recognize: Recognizer): Word[] {
  if (proof.shapes === 1 && widthOf(proof.box) < 0.95 * heightOf(proof.box)) {
    const words = recognize(printed(proof, height, stretch, 3), raw);
    const letters = words.map(({ text }) => text).join("");
    const score = new Set(letters).size === 1 ? Math.min(...words.map((word) => word.score)) : 0;
    return letters ? [{ text: letters.charAt(letters.length / 2), score }] : [];
  }
  const line = printed(proof, height, stretch, 1);
  const words = recognize(line, raw);
  // Two narrow strokes side by side are read as one.
  const [only] = words;
  if (proof.shapes === 2 && words.length === 1 && only?.text === "1")
    return [{ text: "11", score: only.score / 2 }];
  return words.length === 0 && proof.shapes <= 3 && !raw ? recognize(line, true) : words;
}

function attempt(proof: Proof, look: Look, mayStartWithIcon: boolean, recognize: Recognizer): Attempt[] {
  const found = wordsIn(proof, look, recognize);
  const words = withoutIcons(found, mayStartWithIcon);
  if (words.length === 0) return [];
  const text = mended(words.map((word) => word.text).join(" "));
  const spelt = words.filter((word) => /[\p{L}\d]/u.test(word.text));
  const score = Math.min(...(spelt.length > 0 ? spelt : words).map((word) => word.score));
  const spare = proof.shapes - found.reduce((sum, word) => sum + word.text.length, 0);
  const lostAFigure = spare > 0 && /\d|\bI+$/.test(text);
  return [{ text, spare, score: lostAFigure || looksMisread(text) ? score / 2 : score }];
}

/** Readings agree when they differ only in spaces and small signs, so long as they part the same figures. */
const gistOf = ({ text }: Attempt): string =>
  text.replace(/(?<=\d)[ ,.:·-]+(?=\d)/g, "_").replace(/^@|[ ,.:·'’-]/g, "");

/** Spaces, at signs and the upper dots of colons are more often lost than made up. */
const worth = ({ score, text }: Attempt): number => score + 10 * text.split(/@|\d:\d| (?!\p{Ll})/u).length;

function isSure(best: Attempt, agreeing: number, dissenting: readonly Attempt[]): boolean {
  const lead = agreeing - dissenting.filter(({ score }) => score > best.score - 25).length;
  // No dictionary vouches for figures, so one reading of them must at least account for every shape.
  if (lead === 1 && (best.spare > 0 || (best.spare < 0 && /\d/.test(best.text)) || agreeing > 1))
    return false;
  return best.score >= (SURE_BY_LEAD[Math.min(lead, 3)] ?? Infinity);
}

/** Reads a strip again and again until its readings agree. */
export function readStrip(
  proof: Proof,
  mayStartWithIcon: boolean,
  recognize: Recognizer,
): { text: string; confidence: number } {
  const attempts: Attempt[] = [];
  const total = (group: readonly Attempt[]): number => group.reduce((sum, { score }) => sum + score + 1, 0);
  let best: Attempt = { text: "", score: 0, spare: 0 };
  for (const [index, look] of LOOKS.entries()) {
    attempts.push(...attempt(proof, look, mayStartWithIcon, recognize));
    const groups = groupBy(attempts, gistOf);
    const [agreeing = [], ...others] = [...groups.values()].sort((a, b) => total(b) - total(a));

    best = agreeing.sort((a, b) => worth(b) - worth(a))[0] ?? best;
    if (isSure(best, agreeing.length, others.flat()))
      return { text: best.text, confidence: Math.max(0.75, best.score / 100) };
    const isIcon = proof.shapes <= 2 && !attempts.some(({ text }) => /[\p{L}\d@]/u.test(text));
    if (index > 0 && (best.score < HOPELESS || isIcon)) break;
  }
  return { text: best.text, confidence: (DOUBTED * best.score) / 100 };
}
