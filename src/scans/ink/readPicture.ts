import { type Box, heightOf, intersects, type Page, type Piece, widthOf } from "../page";
import { findInk, type Ink } from "./findInk";
import { type Gray, turned } from "./gray";
import { proofOf } from "./proof";
import { DOUBTED, readStrip, type Recognizer } from "./readStrip";
import type { Strip } from "./strips";

/** Stands for ink that could not be read at all. */
const UNREADABLE = "…";

/** From the box around some letters' ink to the one between their capitals' top and their baseline. */
function typeBox(ink: Box, text: string): Box {
  const above = /[\p{Lu}\dbdfhijklt@#&(/]/u.test(text) ? 1 : /\p{L}/u.test(text) ? 0.73 : 1;
  const below = /[gjpqy@()[\]|]/.test(text) ? 0.28 : /[,;Q]/.test(text) ? 0.17 : 0;
  const capital = heightOf(ink) / (above + below);
  const bottom = ink.bottom - below * capital;
  return { ...ink, top: bottom - capital, bottom };
}

/** A team's crest or a result's badge: a letter or two, alone in a small frame. */
function isBadge({ drawing, strips }: Ink, strip: Strip, text: string): boolean {
  const frame =
    /^(?!vs)\p{L}{1,2}$/iu.test(text) &&
    drawing.frames.find((box) => intersects(box, strip) && widthOf(box) < 1.3 * heightOf(box));
  return Boolean(frame && strips.every((other) => other === strip || !intersects(frame, other)));
}

function pieceOf(ink: Ink, strip: Strip, recognize: Recognizer): Piece | null {
  const proof = proofOf(ink, strip);
  const { text, confidence } = readStrip(proof, strip.mayStartWithIcon, recognize);
  const isWordShaped = widthOf(strip) >= 1.7 * Math.max(heightOf(strip), ink.letterHeight);
  const isIcon = !isWordShaped && (confidence <= DOUBTED ? !/^\d+$/.test(text) || confidence < 0.2 : false);
  if (isIcon || isBadge(ink, strip, text)) return null;
  const { width, height } = ink.gray;
  const isCutOff = Math.min(strip.left, strip.top, width - strip.right, height - strip.bottom) <= 2;
  return {
    ...typeBox(proof.box, text),
    text: text || UNREADABLE,
    confidence: isCutOff ? Math.min(confidence, DOUBTED) : confidence,
    shade: proof.shade,
  };
}

const wordsIn = ({ strips }: Ink): Strip[] => strips.filter((strip) => widthOf(strip) >= 3 * heightOf(strip));

const SAMPLES = 6;

/** The share of a few words, from all over the picture, that can be read. */
function legibility(ink: Ink, read: (strip: Strip) => Piece | null): number {
  const words = wordsIn(ink);
  const sample = words.filter((_, index) => index % Math.ceil(words.length / SAMPLES) === 0);
  const legible = sample
    .map(read)
    .filter((piece) => piece && piece.text.length >= 4 && piece.confidence! > DOUBTED);
  return legible.length / Math.max(1, sample.length);
}

/** Reads a picture whichever way up it is. `onStep` hears what share of it is done, and may throw to stop. */
export function readPicture(picture: Gray, recognize: Recognizer, onStep: (fraction: number) => void): Page {
  const pieces = new Map<Strip, Piece | null>();
  const read = (ink: Ink, strip: Strip): Piece | null => {
    if (!pieces.has(strip)) pieces.set(strip, pieceOf(ink, strip, recognize));
    return pieces.get(strip) ?? null;
  };

  let best: { ink: Ink; share: number } | undefined;
  for (let turns = 0, gray = picture; turns < 4 && (best?.share ?? 0) < 0.3; turns++) {
    onStep(0);
    if (turns > 0) gray = turned(gray);
    const ink = findInk(gray);
    const share = legibility(ink, (strip) => read(ink, strip));
    if (share > (best?.share ?? 0)) best = { ink, share };
  }
  if (!best) return { pieces: [], rules: [], fromPicture: true };

  const { ink } = best;
  const text = ink.strips.flatMap((strip, index) => {
    onStep(index / ink.strips.length);
    return read(ink, strip) ?? [];
  });
  const smudges = ink.smudges.map((box) => ({ ...box, text: UNREADABLE, confidence: 0 }));
  return { pieces: [...text, ...smudges], rules: ink.drawing.rules, fromPicture: true };
}
