import type { Answers, Proposal } from "@/imports";
import { PlayerError } from "@/lib/errors";
import type { Moment } from "@/lib/time";

import { applyEdits } from "./edits";
import type { Known } from "./grammar/phrases";
import { type Reading, readSchedule } from "./read";

const MOST_DOUBTS = 3;

/** A question's id is its text and an answer's value its label, which hold while other answers reword the text. */
function readAnswered(source: string, moment: Moment, known: Known, answers: Answers): Reading {
  const reading = readSchedule(source, moment, known);
  for (const query of reading.queries) {
    const given = answers[query.text];
    const chosen = given && query.answers.find(({ label }) => label === given);
    if (!chosen) continue;
    // An answer that only removes words may be needed again. Any other is used once, so that this ends.
    const left = chosen.edits.every(({ text }) => text === "") ? answers : { ...answers, [query.text]: "" };
    const answered = applyEdits(source, chosen.edits);
    if (answered !== source) return readAnswered(answered, moment, known, left);
  }
  return reading;
}

/** A typed schedule as rows for the review. While anything is in doubt, every row is. */
export function proposeSchedule(
  source: string,
  moment: Moment,
  known: Known,
  answers: Answers = {},
): Proposal {
  const reading = readAnswered(source, moment, known, answers);
  if (reading.refusal) throw new PlayerError(reading.refusal);
  const { queries } = reading;
  const doubts = queries.slice(0, MOST_DOUBTS).map(({ about, text }) => ({ about, reason: text }));
  return {
    sourceType: "text",
    origin: null,
    listedAs: null,
    games: reading.games.map(({ day, time, opponent, lengthMin, slot: { venue, part } }) => ({
      day,
      time,
      zone: moment.zone,
      opponent,
      venue,
      durationMin: lengthMin,
      cancelled: false,
      sourceKey: null,
      sourceText: reading.source.slice(part.own[0]?.start, part.own.at(-1)?.end),
      doubts,
    })),
    questions: queries
      .filter((query) => query.answers.length > 0)
      .map((query) => ({
        id: query.text,
        text: query.text,
        answers: query.answers.map(({ label }) => ({ value: label, label })),
      })),
    notices: [
      ...reading.notices,
      ...queries.filter((query) => query.answers.length === 0).map(({ text }) => text),
    ],
  };
}
