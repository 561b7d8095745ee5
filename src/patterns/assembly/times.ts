import { type Half, inHalf, lengthOf } from "@/lib/reading";
import { listOf } from "@/lib/text";

import { correcting } from "../corrections";
import { adding, replacing } from "../edits";
import { type DayPart, firstOf, type TypedTime } from "../grammar/phrases";
import { DAY_MINUTES, type Part, type SlotTime } from "../pattern";
import { dialOf, wordsForTime } from "../words";
import { type Answer, type Desk, type Query, soleOf, typedAt } from "./desk";

const HALVES: Half[] = ["am", "pm"];
const HALF_DAY = DAY_MINUTES / 2;
const SMALL_HOURS_END = 4 * 60;
const LONGEST_GAME = 6 * 60;
const USUAL_TIMES = [19 * 60, 20 * 60, 21 * 60];
const HALF_QUESTION = "morning or evening?";

const lengthIn = ({ time, until }: TypedTime): number | null => until && lengthOf(time, until);

const setting = (typed: TypedTime, minutes: number, label: string): Answer => ({
  label,
  edits: replacing(typed, wordsForTime({ minutes, lengthMin: lengthIn(typed) })),
});

/** In "6:30 and 7:45 pm" one time lends its half of the day to another that is close to it. */
function borrowedMinutes(typed: TypedTime, times: readonly TypedTime[]): number | null {
  const lender = times.find(({ time }) => time.half !== "open");
  if (!lender) return null;
  const near = HALVES.map((half) => inHalf(typed.time.minutes, half)).find(
    (minutes) => Math.abs(minutes - lender.time.minutes) < 5 * 60,
  );
  return near ?? null;
}

function minutesOf(
  desk: Desk,
  part: Part,
  typed: TypedTime,
  times: readonly TypedTime[],
  said?: DayPart,
): number | null {
  const { minutes, half } = typed.time;
  const dayPart = typed.edge ? (typed.edge === "end" ? "night" : "morning") : said;
  const isOpen = half === "open" || (half === "padded" && dayPart !== undefined);
  const early = isOpen ? minutes % HALF_DAY : minutes;

  if ((dayPart === "night" && early < SMALL_HOURS_END) || (half === "stated" && minutes < 60 && !dayPart)) {
    if (typed.edge) return early + DAY_MINUTES;
    desk.queries.push({
      text: `Is ${typedAt(desk, typed)} at the start of that day or the end of it?`,
      about: "time",
      answers: [setting(typed, early, "The start"), setting(typed, early + DAY_MINUTES, "The end")],
    });
    return null;
  }
  const implied = dayPart && inHalf(minutes, dayPart === "morning" ? "am" : "pm");
  const isOdd =
    !typed.edge && (dayPart === "morning" ? early < 60 : dayPart === "afternoon" && early > 8 * 60);
  const settled = isOpen
    ? isOdd
      ? null
      : (implied ?? borrowedMinutes(typed, times))
    : times.length > 1 || (implied ?? minutes) === minutes
      ? minutes
      : null;
  if (settled === null && (typed === times[0] || times[0]?.time.half !== "open")) {
    const clash = firstOf(part.phrases, "dayPart");
    desk.queries.push({
      text: `Is ${dialOf(minutes)} ${minutes % HALF_DAY < 5 * 60 ? "am or pm?" : HALF_QUESTION}`,
      about: "time",
      answers: HALVES.map((one) => {
        const { label, edits } = setting(
          typed,
          inHalf(minutes, one),
          desk.formats.time(inHalf(minutes, one)),
        );
        return { label, edits: clash ? [...edits, ...replacing(clash, "")] : edits };
      }),
    });
  }
  return settled;
}

export function timesOf(desk: Desk, part: Part): SlotTime[] {
  const { phrases } = part;
  const phrase = soleOf(desk, phrases, "times");
  const picker = { topic: "times", part } as const;
  if (!phrase) {
    const answers = [...new Set([...desk.known.times, ...USUAL_TIMES])].slice(0, 3).map((minutes) => ({
      label: desk.formats.time(minutes),
      edits: correcting([part], "times", [{ minutes, lengthMin: null }]),
    }));
    desk.queries.push({ text: "What time do you play?", about: "time", answers, picker });
    return [{ minutes: null, lengthMin: null }];
  }

  const said =
    soleOf(desk, phrases, "dayPart")?.part ??
    (firstOf(phrases, "dates")?.whens[0] ?? firstOf(phrases, "start")?.when)?.dayPart;
  const times = phrase.times.map((typed) => ({
    minutes: minutesOf(desk, part, typed, phrase.times, said),
    lengthMin: lengthIn(typed),
  }));
  const sure = times.filter((time): time is SlotTime & { minutes: number } => time.minutes !== null);
  if (sure.length < times.length) return times;

  const doubleheader = firstOf(phrases, "doubleheader");
  const only = (time: (typeof sure)[number]): Answer => ({
    label: desk.formats.time(time.minutes),
    edits: correcting([part], "times", [time]),
  });
  const odd = sure.find(({ lengthMin }) => lengthMin === 0 || (lengthMin ?? 0) > LONGEST_GAME);
  if (odd) {
    const answers = [only({ ...odd, lengthMin: null })];
    desk.queries.push({
      text: `“${typedAt(desk, phrase)}” doesn't fit one game. When does it start?`,
      about: "time",
      answers,
      picker,
    });
    odd.lengthMin = null;
  } else if (sure.length > 1 && (phrase.link === "or" || (phrase.link === "loose" && !doubleheader))) {
    const both = {
      label: sure.length > 2 ? "All of them" : "Both",
      edits: correcting([part], "times", sure),
    };
    const choices = sure.map(only);
    desk.queries.push({
      text: `Do you play at ${listOf(
        choices.map(({ label }) => label),
        "or",
      )}?`,
      about: "time",
      answers: [...choices, both],
    });
  } else if (doubleheader && sure[0] && sure.length === 1) {
    const first = { ...sure[0], lengthMin: null };
    const answers = [60, 75, 90].map((later) => ({
      label: desk.formats.time(first.minutes + later),
      edits: correcting([part], "times", [first, { ...first, minutes: first.minutes + later }]),
    }));
    desk.queries.push({ text: "When does the second game start?", about: "time", answers, picker });
  } else if (
    sure.length > 1 &&
    sure.length === (firstOf(phrases, "weekdays")?.weekdays ?? firstOf(phrases, "dates")?.whens)?.length &&
    !doubleheader &&
    !firstOf(phrases, "respectively")
  ) {
    const answers = [
      { label: "Yes, each day", edits: adding(phrase, "back to back") },
      { label: "No, one each", edits: adding(phrase, "respectively") },
    ];
    desk.queries.push({
      text: `Are there ${sure.length} games on each of those days?`,
      about: "time",
      answers,
    });
  }
  return times;
}

/** One tap for a list of games that all leave out am or pm. */
export function queryForAllHalves(queries: readonly Query[]): Query[] {
  const open = queries.filter(({ text }) => text.endsWith(HALF_QUESTION));
  if (open.length < 3) return [];
  const answers = HALVES.map((half, index) => {
    const edits = open.flatMap((query) => query.answers[index]?.edits ?? []);
    return { label: `All ${half}`, edits: [...new Map(edits.map((edit) => [edit.start, edit])).values()] };
  });
  return [{ text: `Are these times ${HALF_QUESTION}`, about: "time", answers }];
}
