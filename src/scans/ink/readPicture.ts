import { type Box, DOUBTED, heightOf, type Page, type Piece, widthOf } from "../page";
import { findInk, type Ink } from "./findInk";
import { type Gray, turned } from "./gray";
import { isOrnament, statusBarOf, tabBarOf } from "./ornaments";
import { proofOf } from "./proof";
import { readStrip, type Recognizer } from "./readStrip";
import { smudgesIn } from "./smudges";
import { oddSpellings, wordsOf } from "./spelling";
import type { Strip } from "./strips";

/** What a strip turned out to be. Something faint is left for the search for smudges to judge. */
type Finding = (Piece & { confidence: number }) | "ornament" | "faint";

/** Stands for ink that could not be read at all. */
const UNREADABLE = "…";
/** No text is set with less contrast than this. */
const FAINT = 45;
const SAMPLES = 6;

/** From the box around some letters' ink to the one between their capitals' top and their baseline. */
function typeBox(ink: Box, text: string): Box {
  const above = /^[acegmnopqrsuvwxyz., ]+$/.test(text) ? 0.73 : 1;
  const below = /[gjpqy@()[\]|]/.test(text) ? 0.28 : /[,;Q]/.test(text) ? 0.17 : 0;
  const capital = heightOf(ink) / (above + below);
  const bottom = ink.bottom - below * capital;
  return { ...ink, top: bottom - capital, bottom };
}

function examine(ink: Ink, strip: Strip, recognize: Recognizer): Finding {
  const proof = proofOf(ink, strip);
  if (proof.contrast < FAINT && (proof.shapes < 3 || proof.contrast < FAINT / 2)) return "faint";
  const { text, confidence } = readStrip(proof, strip.mayStartWithIcon, recognize);
  if (proof.contrast < FAINT && confidence <= DOUBTED) return "faint";
  if (isOrnament(ink, proof, text, confidence <= DOUBTED)) return "ornament";
  const { width, height } = ink.gray;
  const isCutOff =
    Math.min(strip.top, height - strip.bottom) <= 1 ||
    Math.min(strip.left, width - strip.right) <= heightOf(strip) / 10;
  return {
    ...typeBox(proof.box, text),
    text: text || UNREADABLE,
    confidence: isCutOff ? Math.min(confidence, DOUBTED) : confidence,
    shade: proof.shade,
  };
}

/** The share of a few words, from all over the picture, that can be read. */
function legibility({ strips }: Ink, read: (strip: Strip) => Finding): number {
  const words = strips.filter((strip) => widthOf(strip) >= 3 * heightOf(strip));
  const sample = words.filter((_, index) => index % Math.ceil(words.length / SAMPLES) === 0).map(read);
  const legible = sample.filter(
    (found) => typeof found === "object" && found.text.length >= 4 && found.confidence > DOUBTED,
  );
  return legible.length / Math.max(1, sample.length);
}

/** Reads a picture whichever way up it is. `onStep` hears what share of it is done, and may throw to stop. */
export function readPicture(picture: Gray, recognize: Recognizer, onStep: (fraction: number) => void): Page {
  const findings = new Map<Strip, Finding>();
  const read = (ink: Ink, strip: Strip): Finding => {
    const found = findings.get(strip) ?? examine(ink, strip, recognize);
    findings.set(strip, found);
    return found;
  };

  let best: { ink: Ink; share: number } | undefined;
  for (let turns = 0, gray = picture; turns < 4 && (best?.share ?? 0) < 0.3; turns++) {
    onStep(0);
    if (turns > 0) gray = turned(gray);
    const ink = findInk(gray);
    const share = legibility(ink, (strip) => read(ink, strip));
    if (share > (best?.share ?? 0)) best = { ink, share };
  }
  if (!best) return { width: picture.width, pieces: [], rules: [], view: { top: 0, bottom: picture.height } };

  const { ink } = best;
  const { gray, strips, drawing, letterHeight } = ink;
  const pieces = strips.flatMap((strip, index) => {
    onStep(index / strips.length);
    const found = read(ink, strip);
    return typeof found === "object" ? [found] : [];
  });
  const odd = oddSpellings(pieces.filter(({ confidence }) => confidence > DOUBTED).map(({ text }) => text));
  for (const piece of pieces) {
    if (wordsOf(piece.text).some((word) => odd.has(word))) piece.confidence = DOUBTED;
  }
  const known = [...strips.filter((strip) => read(ink, strip) !== "faint"), ...drawing.rules];
  const smudges = smudgesIn(gray, letterHeight, known).map((box) => ({
    ...box,
    text: UNREADABLE,
    confidence: 0,
  }));
  const all = [...pieces, ...smudges];
  const statusBar = statusBarOf(all, gray);
  const bars = [...statusBar, ...tabBarOf(all, gray)];
  return {
    width: gray.width,
    pieces: all.filter((piece) => !bars.includes(piece)),
    rules: drawing.rules,
    view: { top: statusBar[0] ? statusBar[0].top + statusBar[0].bottom : 0, bottom: gray.height },
  };
}
