import type { StatedDate, StatedTime } from "@/lib/reading";
import type { Team } from "@/records";
import type { Measure } from "@/stats";

import type { Bound, Decider } from "../filters";
import type { TeamStats, Unit } from "../measures";
import {
  type Context,
  type Extreme,
  type Filter,
  type Limit,
  OUTCOMES,
  type Refusal,
  SETTINGS,
  type Split,
} from "../query";
import type { Period } from "./periods";
import type { PlainTag } from "./words";

type Values = Record<Filter["kind"], Filter> &
  Record<PlainTag | "unknown", undefined> &
  Record<"number" | "ordinal" | "year" | "month" | "quarter" | "dayName" | "daysAway" | "target", number> & {
    date: StatedDate;
    clock: StatedTime;
    hours: readonly [from: number, until: number];
    scoreline: readonly [number, number];
    years: readonly [number, number];
    seasonName: string;
    period: Period;
    span: "day" | "week" | "weekend" | "month" | "year" | "season";
    bound: Bound;
    boundAfter: Bound;
    amount: { bound?: Bound; number: number };
    having: Limit;
    extreme: Extreme;
    extra: Decider;
    unit: Unit;
    teamStat: keyof TeamStats;
    measure: Measure;
    split: Split;
    sides: readonly Filter[];
    refusal: Refusal;
  };

export type Tag = keyof Values;

/** Some of a question's words, and what they mean. */
export type Term = { tag: Tag; value: unknown; text: string };

export const term = <T extends Tag>(tag: T, value?: Values[T], text: string = ""): Term => ({
  tag,
  value,
  text,
});

export const filterTerm = (filter: Filter): Term => term(filter.kind, filter);

export const refusal = (sentence: string, ...offers: string[]): Term =>
  term("refusal", { kind: "declined", sentence, offers });

const FILTER_TAGS = [...SETTINGS, "window", ...OUTCOMES] as const;

/** Steps of a pattern. */
export const SETTING = SETTINGS.join("|");
export const OUTCOME = OUTCOMES.join("|");
export const FILTER = FILTER_TAGS.join("|");

/** A run of terms, to be looked into by tag. */
export class Phrase {
  constructor(readonly terms: readonly Term[]) {}

  has(...tags: Tag[]): boolean {
    return this.terms.some(({ tag }) => tags.includes(tag));
  }

  only(...tags: Tag[]): Term[] {
    return this.terms.filter(({ tag }) => tags.includes(tag));
  }

  all<T extends Tag>(...tags: T[]): Values[T][] {
    return this.only(...tags).map(({ value }) => value as Values[T]);
  }

  find<T extends Tag>(...tags: T[]): Values[T] | undefined {
    return this.all(...tags)[0];
  }

  /** For a tag that is known to be there. */
  get<T extends Tag>(...tags: T[]): Values[T] {
    return this.find(...tags) as Values[T];
  }

  /** Whether a term with this tag was put in these words. */
  says(tag: Tag, words: RegExp): boolean {
    return this.only(tag).some(({ text }) => words.test(text));
  }

  /** Whether a term with the first tag comes right before one with any of the others. */
  hasPair(first: Tag, ...second: Tag[]): boolean {
    return this.terms.some(({ tag }, at) => tag === first && second.includes(this.terms[at + 1]?.tag as Tag));
  }

  /** The terms before a run of its own. */
  before(run: Phrase): Phrase {
    return new Phrase(this.terms.slice(0, this.terms.indexOf(run.terms[0] as Term)));
  }

  texts(...tags: Tag[]): string[] {
    return this.only(...tags).map(({ text }) => text);
  }

  get filters(): Filter[] {
    return this.all(...FILTER_TAGS);
  }

  get filter(): Filter {
    return this.get(...FILTER_TAGS);
  }
}

export type Reading = Context & {
  /** The question is about games to come, so a month or a weekday is the next one. */
  looksAhead: boolean;
  /** "This season" was said too, so that between seasons "last season" is the one before it. */
  saysThis: boolean;
  /** The teams whose seasons are meant. */
  teams: readonly Team[];
};

export type Pass = (terms: readonly Term[], reading: Reading) => readonly Term[];

/** What to put in place of the terms found. Nothing, as opposed to an empty list, leaves them. */
type Rewrite = (
  found: Phrase,
  reading: Reading,
  question: Phrase,
) => Term | Term[] | false | null | undefined;

/**
 * A pass that rewrites each run of terms that fits a pattern. A step lists its tags with "|". It may end in "?" or
 * "*", and takes all it can. One in brackets has to be there and is left in place. "^" and "$" are the question's ends.
 */
export function rule(pattern: string, rewrite: Rewrite): Pass {
  const steps = pattern.split(" ").map((step) => ({
    tags: new Set(step.match(/[\w^$]+/g)),
    optional: /[?*]/.test(step),
    repeats: step.includes("*"),
    stays: step.startsWith("("),
  }));

  function match(terms: readonly Term[], at: number): { from: number; to: number; next: number } | null {
    let [from, to, next] = [-1, -1, at];
    for (const { tags, optional, repeats, stays } of steps) {
      const first = next;
      while ((repeats || next === first) && tags.has(terms[next]?.tag ?? "")) next++;
      const atAnEnd = (next === 0 && tags.has("^")) || (next === terms.length && tags.has("$"));
      if (next === first && !optional && !atAnEnd) return null;
      if (!stays) [from, to] = [from < 0 ? first : from, next];
    }
    return { from, to, next };
  }

  return (given, reading) => {
    let terms = given;
    for (let at = 0; at < terms.length; at++) {
      const span = match(terms, at);
      const made = span && rewrite(new Phrase(terms.slice(at, span.next)), reading, new Phrase(terms));
      if (!span || !made) continue;
      const text = [...new Set(terms.slice(span.from, span.to).map((one) => one.text))].join(" ");
      const fresh = [made].flat().map((one) => (one.text ? one : { ...one, text }));
      terms = [...terms.slice(0, span.from), ...fresh, ...terms.slice(span.to)];
      // A run that has shrunk is tried again, which is how lists of any length are joined.
      at = fresh.length < span.to - span.from ? at - 1 : Math.max(at, span.from + fresh.length - 1);
    }
    return terms;
  };
}
