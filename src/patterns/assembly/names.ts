import { tokenize } from "@/lib/reading";
import { listOf, nameKey, plural } from "@/lib/text";

import { correcting } from "../corrections";
import { replacing } from "../edits";
import { isRemark } from "../grammar/names";
import { allOf, firstOf, type Name, type Phrase } from "../grammar/phrases";
import { GLUE, PASTIMES, PLACES } from "../grammar/vocabulary";
import type { Part, Slot } from "../pattern";
import { quoted, wordsForOpponents } from "../words";
import { type Answer, askAboutUnread, type Desk, soleOf, typedAt } from "./desk";

const SEVERAL = / (?:and|&) (?:the )?|\//;
const NAMELIKE = /^(?!h(?:i|ey|ello)\b)[\p{L}\d][\p{L}\d'’ ]{2,30}$/iu;

function checkEnd(desk: Desk, name: Name, about: "opponent" | "venue"): void {
  if (name.surely === null) return;
  const choices = [typedAt(desk, { start: name.start, end: name.surely }), name.text];
  desk.queries.push({
    text: `Is the ${about} “${choices[0]}” or “${choices[1]}”?`,
    about,
    answers: choices.map((label) => ({
      label,
      edits: replacing(name, label === name.text ? quoted(label) : label),
    })),
  });
}

/** With no "vs", a word on its own or the Hawks of "at Hawks" may be the opponent. */
function askForOpponent(desk: Desk, part: Part): void {
  const venue = firstOf(part.own, "venue");
  const [from, to] = [part.own[0]?.start ?? 0, part.own.at(-1)?.end ?? 0];
  const typed = [
    ...[...desk.unread, ...desk.chatter]
      .filter(({ start, end }) => end >= from - 3 && start <= to + 3)
      .map((span) => ({ span, label: typedAt(desk, span) })),
    ...(venue ? [{ span: venue, label: venue.name.text }] : []),
  ].filter(
    ({ label }) =>
      NAMELIKE.test(label) &&
      !tokenize(label).some(
        ({ text }) =>
          isRemark(text) || (GLUE.has(text) && text !== "the") || PASTIMES.has(text) || PLACES.has(text),
      ),
  );
  const offered: Answer[] = typed.map(({ span, label }) => ({
    label,
    edits: replacing(span, wordsForOpponents([label])),
  }));
  desk.unread = desk.unread.filter((unread) => !typed.slice(0, 2).some(({ span }) => span === unread));
  const known = desk.known.opponents
    .slice(0, 2)
    .filter((name) => !typed.some(({ label }) => nameKey(label) === nameKey(name)));
  const naming = (label: string): Answer => ({ label, edits: correcting([part], "opponents", [label]) });
  const answers = [...[...offered, ...known.map(naming)].slice(0, 2), naming("TBD")];
  desk.queries.push({
    text: "Who do you play?",
    about: "opponent",
    answers,
    picker: { topic: "opponents", part },
  });
}

/** "Vs" outranks "play", which may be followed by anything. */
function opponentPhrases({ phrases }: Part): Phrase<"opponents">[] {
  const all = allOf(phrases, "opponents");
  return all.length > 1 && all.some(({ hinted }) => !hinted) ? all.filter(({ hinted }) => !hinted) : all;
}

export function opponentsOf(desk: Desk, part: Part): string[] {
  const phrase = soleOf(desk, opponentPhrases(part), "opponents");
  if (!phrase) {
    askForOpponent(desk, part);
    return [];
  }
  for (const name of phrase.names) checkEnd(desk, name, "opponent");
  return phrase.names.map(({ text }) => text);
}

export function venueOf(desk: Desk, part: Part): string | null {
  const name = soleOf(desk, part.phrases, "venue")?.name;
  if (name) checkEnd(desk, name, "venue");
  return name?.text ?? null;
}

/** Whether a list of names is a rotation shows only beside the number of games that it has to cover. */
export function checkOpponents(desk: Desk, { part, opponents, times }: Slot, games: number): void {
  const phrase = opponentPhrases(part)[0];
  const first = phrase?.names[0];
  if (!phrase || !first) return;
  const second = phrase.names[1];
  const naming = (label: string, names: readonly string[]): Answer => ({
    label,
    edits: correcting([part], "opponents", names),
  });
  const ask = (text: string, answers: Answer[]): void =>
    void desk.queries.push({ text, about: "opponent", answers, picker: { topic: "opponents", part } });
  const cue = firstOf(part.phrases, "rotation");

  if (!second) {
    if (cue) askAboutUnread(desk, cue);
    if (!SEVERAL.test(first.text) || typedAt(desk, first) !== first.text) return;
    const pair = first.text.split(SEVERAL);
    const isKnown = (name: string): boolean =>
      desk.known.opponents.some((other) => nameKey(other) === nameKey(name));
    const looksLikeTwo =
      pair.some(isKnown) || pair.every((name) => name.endsWith("s")) || /\w{3}\/\w{3}/.test(first.text);
    if (looksLikeTwo && !isKnown(first.text)) {
      ask(`Is “${first.text}” one team?`, [
        { label: "One team", edits: replacing(first, quoted(first.text)) },
        naming("They take turns", pair),
      ]);
    }
    return;
  }

  const asOne = (): Answer =>
    naming("It's one team", [
      typedAt(desk, { start: first.start, end: phrase.names.at(-1)?.end ?? first.end }),
    ]);
  const rotates = phrase.link === "rotation" || cue !== undefined;
  const mayBeRemark = phrase.link !== "then" && opponents.slice(1).some((name) => /^[a-z]+ /.test(name));
  const isUnclear =
    mayBeRemark ||
    games % opponents.length > 0 ||
    (opponents.length === 2 && phrase.link === "loose") ||
    (games > opponents.length && (opponents.length === 2 || times.length > 1));
  if (phrase.link === "or") {
    ask(`Do you play ${listOf(opponents, "or")}?`, [
      ...opponents.slice(0, 3).map((name) => naming(name, [name])),
      asOne(),
    ]);
  } else if (games > 0 && games < opponents.length) {
    const answers = [
      {
        label: plural(opponents.length, "game"),
        edits: allOf(part.phrases, "count").flatMap((count) => replacing(count, "")),
      },
    ];
    ask(
      `That's ${opponents.length} opponents for ${plural(games, "game")}. Which is right?`,
      rotates || answers[0]?.edits.length === 0 ? [] : answers,
    );
  } else if (games > 0 && !rotates && isUnclear) {
    const asVenue = {
      label: `${second.text} is the venue`,
      edits: replacing({ start: first.end, end: second.start }, " at "),
    };
    ask(`Do ${listOf(opponents)} take turns, game by game?`, [
      naming("They take turns", opponents),
      ...(phrase.link === "loose" ? [asVenue, asOne()] : []),
    ]);
  }
}
