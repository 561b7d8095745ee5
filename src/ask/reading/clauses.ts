import { careersOf, isRate, type Measure } from "@/stats";

import { withAny } from "../filters";
import { allowedStat, isGivenUp, scoredStat, statOf, teamStatsOf, type Unit, unitOf } from "../measures";
import {
  filterTerm,
  type Pass,
  Phrase,
  type Reading,
  refusal,
  rule,
  type Tag,
  type Term,
  term,
} from "./terms";
import { measureWords } from "./vocabulary";

const ASKING: Tag[] = ["what", "howMany", "howOften", "howLong", "how", "who"];

const isOne = (one: Term | undefined, ...tags: Tag[]): boolean => one !== undefined && tags.includes(one.tag);

/** Splits a question where "that" or "with" opens a clause, and where the asking takes up again. */
function clausesOf(terms: readonly Term[]): Term[][] {
  const clauses: Term[][] = [[]];
  terms.forEach((one, at) => {
    const isInverted = one.tag === "did" && /^(i|we)$/.test(terms[at + 1]?.text ?? "");
    const resumes = isOne(clauses.at(-1)?.[0], "that", "with") && (isOne(one, ...ASKING) || isInverted);
    if (isOne(one, "that", "with") || resumes) clauses.push([]);
    clauses.at(-1)?.push(one);
  });
  return clauses;
}

/** Whose figure a clause is about, and whether it is one that was given up. */
type Voice = { subject?: Tag; allows: boolean; scores: boolean };

function voiceOf(clause: Phrase, before?: Voice): Voice {
  const { terms } = clause;
  const verbAt = terms.findLastIndex((one) => isOne(one, "score", "allow"));
  // In "goals in our wins" and "goals in our last game", the goals are still the player's.
  const subjects = terms.filter(
    (one, at) =>
      isOne(one, "me", "we") &&
      !isOne(terms[at + 1], "result", "window", "game", "first", "last", "dates", "record", "streak"),
  );
  const ofVerb = subjects.findLast((one) => terms.indexOf(one) < verbAt);
  const carried = clause.says("that", /^(and|but)$/) ? before?.subject : undefined;
  const subject = ofVerb?.tag ?? subjects.find(({ tag }) => tag === "me")?.tag ?? subjects[0]?.tag ?? carried;
  return clause.has("they")
    ? { subject: subject ?? "we", allows: true, scores: false }
    : { subject, allows: clause.has("allow"), scores: clause.has("score") && !clause.has("allow") };
}

/** Goals, runs or points: the player's or the team's, for or against. */
function unitMeasure(
  unit: Unit | undefined,
  { subject, allows, scores }: Voice,
  { scope, tables }: Reading,
): Measure | undefined {
  const { sport, role } = scope;
  if (!sport) return undefined;
  const isScore = !unit || unit === unitOf(sport);
  const roles = careersOf(tables).flatMap((career) => (career.sport === sport ? career.role : []));
  if (subject === "we" || (allows && !subject && !roles.some(allowedStat)))
    return isScore ? teamStatsOf(sport)[allows ? "allowed" : "scored"] : undefined;
  if (allows) return isScore ? allowedStat(role) : undefined;
  const own = unit ? role && measureWords(role).get(`${unit}s`) : scoredStat(role);
  if (scores) return own === allowedStat(role) ? undefined : own;
  return own ?? (isScore && !roles.some(scoredStat) ? allowedStat(role) : undefined);
}

const isNeverScored = (measure?: Measure): boolean => /^(walks|hits|saves|shots)/.test(measure?.key ?? "");
const isShared = ({ key }: Measure): boolean =>
  /^(shutouts|bagels|pickles|pointDifference)$|^(sets|games|deciders|team\.)|[wW]inPct$/.test(key);

/** "Hit" and "hitting" are hits, an average, or just the verb that goes with another stat. */
function hitting(
  at: number,
  clause: Phrase,
  question: Phrase,
  { scope: { role } }: Reading,
): Measure | "verb" | undefined {
  const [before, word, after] = [clause.terms[at - 1], clause.terms[at], clause.terms[at + 1]];
  const hits = statOf(role, "hits", "hitsAllowed");
  if (isOne(after, "streak", "drought")) return statOf(role, "hits");
  if (word?.tag === "hit" && isOne(before, "amount", "ordinal")) return hits;
  if (clause.has("measure", "unit", "summary") || (isOne(after, "amount") && clause.has("result")))
    return "verb";
  if (word?.text === "bat" && question.has("howMany")) return undefined;
  const asksHowWell = isOne(question.terms[0], "how", "what") && question.terms[1]?.text === "did";
  const countsGames =
    (question.has("streak", "howMany", "first", "last") && !isOne(after, "during") && !asksHowWell) ||
    isOne(before, "not");
  if (word?.tag === "hit" && countsGames && !isOne(after, "amount")) return hits;
  return isOne(after, "game", "span") && question.has("extreme") && !clause.says("span", /month|season|year/)
    ? statOf(role, "hits")
    : role?.rates.find(({ key }) => key === "avg" || key === "hittingPct");
}

/** The terms that can be a verb's object. In "did I walk and score" and "score without a hit", no stat is. */
function reachOf({ terms }: Phrase, at: number): Phrase {
  const before = terms.slice(0, at).findLast(({ tag }) => tag !== "followUp");
  return new Phrase(
    terms.slice(
      isOne(before, "and", "or") ? at : 0,
      isOne(terms[at + 1], "and", "or", "not") ? at : undefined,
    ),
  );
}

function measuresIn(clause: Phrase, voice: Voice, question: Phrase, reading: Reading): Term[] {
  const { sport, role } = reading.scope;
  return clause.terms.flatMap((one, at): Term | Term[] => {
    const as = (measure?: Measure): Term =>
      measure ? term("measure", measure, one.text) : term("unknown", undefined, one.text);
    const [after, afterNext] = clause.terms.slice(at + 1);
    switch (one.tag) {
      case "they":
        return clause.has("score", "unit", "measure", "allow") ? [] : one;
      case "score":
      case "allow": {
        const reach = one.tag === "score" ? reachOf(clause, at) : clause;
        if (one.tag === "score" && !reach.has("unit") && isNeverScored(reach.find("measure")))
          return as(undefined);
        const isOnlyVerb =
          reach.has("measure", "unit", "hit", "teamStat") || one !== clause.only("score", "allow")[0];
        return isOnlyVerb ? [] : as(unitMeasure(undefined, voice, reading));
      }
      case "unit": {
        const measure = unitMeasure(one.value as Unit, voice, reading);
        const allowed = unitMeasure(
          one.value as Unit,
          { subject: allowedStat(role) ? "me" : "we", allows: true, scores: false },
          reading,
        );
        const isEither =
          after?.text === "against" &&
          afterNext?.tag === "opponent" &&
          at === 0 &&
          !voice.subject &&
          !voice.scores;
        return isEither && measure && allowed && allowed !== measure
          ? [as(measure), term("and"), as(allowed)]
          : as(measure);
      }
      case "teamStat":
        return as(sport && teamStatsOf(sport)[new Phrase([one]).get("teamStat")]);
      case "hit":
      case "bat": {
        const meant = hitting(at, clause, question, reading);
        return meant === "verb"
          ? []
          : voice.subject === "we"
            ? OWN_STATS_ONLY
            : as(voice.allows && meant && !isGivenUp(meant) ? undefined : meant);
      }
      case "measure": {
        const measure = one.value as Measure;
        if (voice.subject === "we" && /^(goal|run|point)s (scored|allowed|conceded)$/.test(one.text))
          return as(unitMeasure(undefined, { ...voice, allows: isGivenUp(measure) }, reading));
        if (measure.key === "shotsAgainst" && clause.says("allow", /^let/)) return as(allowedStat(role));
        if (voice.allows && voice.subject === "we" && !clause.has("they") && !isShared(measure))
          return OWN_STATS_ONLY;
        if (voice.allows)
          return isGivenUp(measure) || measure.direction === "workload"
            ? one
            : term("unknown", undefined, `${one.text} allowed`);
        if ((voice.scores || clause.has("hit")) && voice.subject === "me" && isGivenUp(measure))
          return as(undefined);
        return voice.subject === "we" && !isShared(measure) ? OWN_STATS_ONLY : one;
      }
      default:
        return one;
    }
  });
}

const OWN_STATS_ONLY = refusal(
  "For the team, Laceup keeps only scores and results. The other stats are your own.",
  "My stats",
  "What's our record?",
);

const forAndAgainst = (found: Phrase, { scope: { sport } }: Reading): Term | Term[] =>
  sport && found.get("unit") === unitOf(sport)
    ? [term("measure", teamStatsOf(sport).scored), term("measure", teamStatsOf(sport).allowed)]
    : term("unknown");

/** Settles which measure each noun and verb stands for, by who did what in its clause. */
export const MEASURE_RULES: Pass[] = [
  rule("when|where", (found, _, { terms }) => {
    const at = terms.indexOf(found.terms[0] as Term);
    const opens =
      at > 0
        ? at + 1 < terms.length && !isOne(terms[at + 1], "did") && !isOne(terms[at - 1], "and", "list")
        : /^(i|we)$/.test(terms[1]?.text ?? "") && !isOne(terms[2], "first", "last");
    return opens && term("that");
  }),
  rule("(measure|unit) that (me|we)", (found) => found.says("that", /^that$/) && []),
  rule(
    "(game|times|window) me|we|they",
    (found, _, question) =>
      !question.hasPair("howMany", "times") &&
      /^(i|ive|we|weve|they)$/.test(found.terms[1]?.text ?? "") && [
        term("that", undefined, "that"),
        ...found.terms.slice(1),
      ],
  ),
  rule(
    "and (we|me|score|allow)",
    (found, _, question) =>
      question.has("that", "game", "times") &&
      !found.says("me", /my/) &&
      !found.says("we", /our/) &&
      term("that"),
  ),
  rule("unit for and|vs|per vs", forAndAgainst),
  rule("unit did? we? score and|vs allow", forAndAgainst),
  rule("score|allow and|vs|or score|allow", () => term("unknown")),
  rule(
    "(unit) vs (dates|window|perGame|single|did|$)",
    (_, __, question) =>
      !question.has("who", "split") &&
      !(question.hasPair("dates", "unit") && question.hasPair("vs", "dates")) &&
      term("allow"),
  ),
  (terms, reading) => {
    let voice: Voice | undefined;
    return clausesOf(terms).flatMap((each) => {
      const clause = new Phrase(each);
      voice = voiceOf(clause, voice);
      return measuresIn(clause, voice, new Phrase(terms), reading);
    });
  },
];

/** A stat that picks out games, as in "games with a homer" and "when did I last score", means at least one of it. */
export const statsAsConditions: Pass = (terms) => {
  const question = new Phrase(terms);
  const isOfOneGame =
    question.has("single") ||
    (question.only("measure").length > 1 && (question.has("times") || question.says("career", /^ever$/)));
  const seeksGames =
    (isOfOneGame && !question.has("extreme", "record", "average", "better")) ||
    question.has("streak", "drought", "howOften", "howLong", "first", "last", "since", "between") ||
    (question.has("when", "who", "where") && !question.has("extreme", "howMany", "better"));
  const countsUp = question.has("away", "reach", "ordinal", "target") && !question.has("streak");
  return clausesOf(terms).flatMap((clause) =>
    clause.map((one, at) => {
      const measure = one.value as Measure;
      if (one.tag !== "measure" || isRate(measure)) return one;
      const earlier = new Phrase(clause.slice(0, at));
      const before = earlier.terms.findLast((other) => !isOne(other, "me", "we", "did", "career"));
      if (isOne(before, "extreme") && !question.has("streak", "drought")) return one;
      const picksGames =
        isOne(before, "not") ||
        (before?.tag === "or" && earlier.has("not")) ||
        (isOne(clause[0], "that", "with") && !isOne(clause[at + 1], "extreme")) ||
        (seeksGames && !countsUp) ||
        (earlier.has("game") && !countsUp && !question.has("extreme", "average")) ||
        (measure.feat &&
          earlier.has("measure", "record", "average") &&
          !question.has("and", "or", "vs", "per"));
      return picksGames ? { ...filterTerm(withAny(measure)), text: one.text } : one;
    }),
  );
};
