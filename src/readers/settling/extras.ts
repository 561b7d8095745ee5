import { oneLine } from "../cells/facts";
import type { OwnGame } from "./team";

/** Ours and theirs. A score follows the order of the teams, unless a W or L beside it says otherwise. */
function scoresOf({ entry: { scores, result }, us }: OwnGame): number[] | null {
  const written =
    scores ??
    /(\d+) ?[-–:] ?(\d+)/
      .exec(result ?? "")
      ?.slice(1)
      .map(Number);
  if (!written || us === null) return null;
  const letter = scores ? undefined : /\b(?:w|won|win|l|lost|loss)(?![a-z])/i.exec(result ?? "")?.[0];
  if (letter) return [...written].sort((a, b) => (/^w/i.test(letter) ? b - a : a - b));
  return us === 0 ? written : [...written].reverse();
}

/** A row's other cells by their headers, with a score between two named teams turned to the player's side. */
export function extrasOf(game: OwnGame): Record<string, string> | undefined {
  const { cells, otherColumns, result } = game.entry;
  const scores = scoresOf(game);
  const extras = new Map<string, string>();
  for (const [column, header] of otherColumns ?? []) {
    const text = oneLine(cells[column]?.text ?? "");
    if (scores && /^[\d ]+[-–:][\d ]+$/.test(text) && result?.includes(text)) continue;
    extras.set(extras.has(header) ? `${header} (${column + 1})` : header, text);
  }
  if (scores) extras.set("Our score", String(scores[0])).set("Their score", String(scores[1]));
  else if (result && extras.size === 0) extras.set("Result", result);
  return extras.size > 0 ? Object.fromEntries(extras) : undefined;
}
