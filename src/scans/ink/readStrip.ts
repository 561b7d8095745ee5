import { groupBy } from "@/lib/lists";

import { heightOf, widthOf } from "../page";
import type { Gray } from "./gray";
import { printed, type Proof } from "./proof";
import { looksMisread, mended } from "./spelling";

/** `score` is the OCR engine's own, from 0 to 100. */
type Word = { text: string; score: number };

/** Reads one line of black text. `raw` skips the search for its baseline, which fails on a letter or two. */
export type Recognizer = (line: Gray, raw: boolean) => Word[];

export type Reading = { text: string; confidence: number };

/** The ways in which a strip is shown to the engine. A misreading seldom survives a change of size or shape. */
const LOOKS = [
  { height: 30, stretch: 1, raw: false },
  { height: 42, stretch: 1.2, raw: false },
  { height: 24, stretch: 1.05, raw: true },
  { height: 34, stretch: 0.9, raw: false },
];

const SURE_ALONE = 92;
const SURE_TWICE = 75;
const SURE_THRICE = 55;
/** The most confidence that a doubted reading is given. */
export const DOUBTED = 0.5;

const isSign = (text: string): boolean => !/[\p{L}\d@&#\-–—,:]/u.test(text);

/** Pins, clocks and arrows at either end come out as a stray letter or sign. */
function withoutIcons(words: Word[], mayStartWithIcon: boolean): Word[] {
  return words.filter(({ text }, index) => {
    if (text.length > 2 || (index > 0 && index < words.length - 1)) return true;
    return (
      !isSign(text) && !(index === 0 && words.length > 1 && mayStartWithIcon && !/^(@|\d\d)$/.test(text))
    );
  });
}

function isSure(agreeing: readonly Word[], dissenting: readonly Word[]): boolean {
  const score = Math.max(...agreeing.map((word) => word.score));
  const rivals = dissenting.filter((word) => word.score > score - 25).length;
  const lead = agreeing.length - rivals;
  if (lead === 1)
    return score >= SURE_ALONE && agreeing.every(({ text }) => !/\d/.test(text)) && rivals === 0;
  return lead >= 2 && score >= (lead === 2 ? SURE_TWICE : SURE_THRICE);
}

/** Reads a strip until its readings agree. Figures always get a second look, since no dictionary vouches for them. */
export function readStrip(proof: Proof, mayStartWithIcon: boolean, recognize: Recognizer): Reading {
  const isShort = widthOf(proof.box) < 2.2 * heightOf(proof.box);
  const tries: Word[] = [];
  const total = (group: readonly Word[]): number => group.reduce((sum, { score }) => sum + score + 1, 0);
  let best: Word = { text: "", score: 0 };
  for (const [index, { height, stretch, raw }] of LOOKS.entries()) {
    const line = printed(proof, height, stretch);
    const found = recognize(line, raw);
    const words = withoutIcons(
      found.length === 0 && isShort && !raw ? recognize(line, true) : found,
      mayStartWithIcon,
    );
    const text = mended(words.map((word) => word.text).join(" "));
    const scores = words
      .filter((word) => /[\p{L}\d]/u.test(word.text) || words.length === 1)
      .map((word) => word.score);
    if (scores.length > 0) tries.push({ text, score: Math.min(...scores) });

    const groups = groupBy(tries, (attempt) => attempt.text.replace(/[\s,.·'’‘-]/g, ""));
    const [agreeing = [], ...others] = [...groups.values()].sort((a, b) => total(b) - total(a));
    best = [...agreeing].sort((a, b) => b.score - a.score)[0] ?? best;
    if (isSure(agreeing, others.flat()) && !looksMisread(best.text)) {
      return { text: best.text, confidence: Math.max(0.75, best.score / 100) };
    }
    if (index > 0 && best.score < 30) break;
  }
  return { text: best.text, confidence: (DOUBTED * best.score) / 100 };
}
