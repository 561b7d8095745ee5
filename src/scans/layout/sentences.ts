import { around, emOf, type Piece } from "../page";
import { joined, type Line } from "./lines";
import { isOverflow, landmarksIn } from "./stacks";

/** Text does not wrap before this share of the page's width, even in a chat bubble. */
const NARROWEST_MEASURE = 0.62;

const alone = (line: Line | undefined): Piece | undefined =>
  line?.phrases.length === 1 ? line.phrases[0] : undefined;

/** Whether a line sits right under a game's sentence and starts no game of its own. */
function follows(sentence: Piece, upper: Piece, lower: Piece): boolean {
  const said = landmarksIn(sentence);
  const isClose =
    lower.top - upper.bottom < 1.1 * emOf(upper) && Math.abs(lower.left - upper.left) < 2 * emOf(upper);
  return (
    isClose && said.length > 0 && landmarksIn(lower).every((kind) => kind !== "date" && !said.includes(kind))
  );
}

/** Joins up games written as sentences, as in an email or a chat, where they have wrapped. */
export function unwrapped(lines: readonly Line[], pageWidth: number): readonly Line[] {
  const phrases = lines.map(alone);
  const margin = Math.max(
    NARROWEST_MEASURE * pageWidth,
    ...phrases.map((phrase) => (phrase && landmarksIn(phrase).length > 0 ? phrase.right : 0)),
  );
  const result: Line[] = [];
  let lead = 0;
  for (const [index, line] of lines.entries()) {
    const [sentence, upper, lower] = [alone(result.at(-1)), phrases[index - 1], phrases[index]];
    const isSequel = sentence && upper && lower && follows(sentence, upper, lower);
    if (isSequel && isOverflow(upper, lower, margin - upper.left)) {
      const whole = { ...joined(sentence, " ", lower), bottom: sentence.bottom };
      result[result.length - 1] = { ...around([whole, lower]), phrases: [whole] };
      lead++;
    } else {
      if (isSequel) lead--;
      result.push(line);
    }
  }
  // Where most such lines end early, the breaks are meant, and the longest only look like wraps.
  return lead >= 0 ? result : lines;
}
