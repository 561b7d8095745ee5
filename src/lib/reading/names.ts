import { distance } from "fastest-levenshtein";

/** Weekdays run from 0 for Sunday and months from 1. The keys are token texts. */
export type CalendarNames = { weekdays: ReadonlyMap<string, number>; months: ReadonlyMap<string, number> };

const indexed = (rows: readonly string[], first: number): [string, number][] =>
  rows.flatMap((row, index) => row.split(" ").map((name): [string, number] => [name, first + index]));

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const SHORT_WEEKDAYS = ["sun", "mon", "tue tues", "wed weds", "thu thur thurs thr", "fri", "sat"];
const MONTHS = [
  ...["january jan", "february feb febuary", "march mar", "april apr", "may", "june jun", "july jul"],
  ...["august aug", "september sep sept", "october oct", "november nov", "december dec"],
];

// French, Spanish and German, and the two-letter English weekdays that only files use.
const OTHER_WEEKDAYS = [
  "dimanche dim domingo dom sonntag so su",
  "lundi lun lunes montag mo",
  "mardi mar martes dienstag di tu",
  "mercredi mer miercoles mie mittwoch mi we",
  "jeudi jeu jueves jue donnerstag do th",
  "vendredi ven viernes vie freitag fr",
  "samedi sam sabado sab samstag sonnabend sa",
];
const OTHER_MONTHS = [
  ...[
    "janvier janv enero ene januar janner",
    "fevrier fevr fev febrero februar",
    "mars marzo marz maerz mrz",
  ],
  ...[
    "avril avr abril abr",
    "mai mayo",
    "juin junio juni",
    "juillet juil juill julio juli",
    "aout agosto ago",
  ],
  ...["septembre septiembre setiembre", "octobre octubre oktober okt", "novembre noviembre"],
  "decembre diciembre dic dezember dez",
];

export const ENGLISH: CalendarNames = {
  weekdays: new Map(
    indexed(
      WEEKDAYS.map((name, weekday) => `${name} ${name}s ${SHORT_WEEKDAYS[weekday]}`),
      0,
    ),
  ),
  months: new Map(indexed(MONTHS, 1)),
};

export const ALL_LANGUAGES: CalendarNames = {
  weekdays: new Map([...ENGLISH.weekdays, ...indexed(OTHER_WEEKDAYS, 0)]),
  months: new Map([...ENGLISH.months, ...indexed(OTHER_MONTHS, 1)]),
};

/** How many letters were left out, added or mistyped. Two that changed places count as one. */
export function slipsBetween(word: string, typed: string): number {
  const edits = distance(word, typed);
  return edits === 2 && [...word].sort().join() === [...typed].sort().join() ? 1 : edits;
}

const LOOKS_LIKE_WEEKDAY = /^[mtwfs].{2,8}(?:da?y|dya|ady|d[ae][ity]?|ay)s?$/;
const LOOKALIKES = /^(?:to|some|week|work|fun|mid|may|match)days?$|^(?:sundae|sandy|moody|fray)s?$/;

/** The one English weekday that a word is a slip for, such as "wensday" or "thrusdays". */
export function misspeltWeekday(word: string): number | null {
  if (!LOOKS_LIKE_WEEKDAY.test(word) || LOOKALIKES.test(word)) return null;
  const singular = word.replace(/s$/, "");
  const slips = WEEKDAYS.map((name) => {
    const edits = name[0] === singular[0] ? slipsBetween(name, singular) : Infinity;
    return edits <= (name.length > 6 ? 2 : 1) ? edits : Infinity;
  });
  const fewest = Math.min(...slips);
  const weekday = slips.indexOf(fewest);
  return fewest < Infinity && weekday === slips.lastIndexOf(fewest) ? weekday : null;
}
