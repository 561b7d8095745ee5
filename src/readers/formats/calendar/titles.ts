import { BLANK, type Facts } from "../../cells/facts";
import { isScoreline, looseSidesOf } from "../../cells/phrases";
import { isBye, isOtherEvent, namesAGame } from "../../cells/words";
import { shareOf } from "../../counting";
import type { Entry } from "../../entry";
import { recurOnBothSides } from "../../layouts/profiles";

export type Wording = { title: Facts; description: () => Facts };

type Meaning = Pick<Entry, "kind" | "sides" | "basis" | "status" | "venue">;

/** What each event of a calendar is, going by its own title and by how the calendar words the others. */
export function meaningsOf(events: Wording[]): Meaning[] {
  const loose = events.map(({ title }) =>
    title.matchup ? null : looseSidesOf(title.phrases[0]?.text ?? ""),
  );
  const usesDashes = recurOnBothSides(loose);
  const namesMatchups =
    usesDashes || shareOf(events, ({ title }) => title.matchup && !isOtherEvent(title.text)) > 0.1;

  return events.map(({ title, description }, index): Meaning => {
    const { status, text, phrases } = title;
    const venue = phrases.find(({ kind }) => kind === "venue")?.text ?? null;
    const meaning = (kind: Entry["kind"], sides: string[], basis: Entry["basis"]): Meaning => ({
      kind,
      sides,
      basis,
      status,
      venue,
    });
    if (isOtherEvent(text) && title.matchup?.isAt !== false && title.matchup?.sides.length !== 2)
      return meaning("event", [], "unproven");
    if (title.matchup) return meaning("game", title.matchup.sides, title.matchup.isAt ? "at" : "versus");
    if (isBye(text)) return meaning("bye", [], "unproven");
    if (loose[index] && (usesDashes || isScoreline(text))) return meaning("game", loose[index], "versus");
    const isGame = namesAGame(text);
    const { matchup } = isGame || !namesMatchups ? description() : BLANK;
    if (matchup && !matchup.isAt) return meaning("game", matchup.sides, "versus");
    if (isGame)
      return meaning("game", /^(?:game|match)(?::| -) (.+)/i.exec(text)?.slice(1) ?? [], "unproven");
    return meaning(
      namesMatchups ? "event" : "game",
      phrases
        .filter(({ kind }) => kind === "name")
        .slice(0, 1)
        .map((name) => name.text),
      "unproven",
    );
  });
}
