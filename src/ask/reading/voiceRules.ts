import { isGivenUp } from "../measures";
import { type Pass, type Phrase, rule, type Term, term } from "./terms";

const isPitchers = (found: Phrase): boolean =>
  /^(strikeoutsThrown|walksAllowed)$/.test(found.get("measure").key);

/** The words stand for the other side's stat, which another of the player's roles may keep. */
const otherSides = (found: Phrase): Term[] =>
  found.terms.map((one) => (one.tag === "measure" ? term("unknown", undefined, one.text) : one));

/** What "I get" or "I have" is to the player's credit, so it is never what they gave up. */
function toMyCredit(found: Phrase): Term[] | false {
  const isHad =
    found.hasPair("me", "did") && found.says("did", /^ha(ve|d)$/) && !found.says("measure", /walk|bb/);
  if (!found.says("me", /^i(ve)?$/) || !(isHad || found.says("get", /^(?!be)/))) return false;
  if (found.has("unit"))
    return found.terms.map((one) => (one === found.only("get", "did").at(-1) ? term("score") : one));
  const measure = found.get("measure");
  const saysGivenUp = found.says("measure", /allowed|against|conceded|given|earned|taken|^(ga|ers?)$/);
  return isGivenUp(measure) && measure.direction === "lower" && !saysGivenUp && otherSides(found);
}

/** Tells what a player did from what was done to them, where a batter and a pitcher or a skater and a goalie share a word. */
export const VOICE_RULES: Pass[] = [
  rule(
    "result",
    (found, _, question) =>
      found.says("result", /^(draw|drew|drawn)$/) && question.says("measure", /^(walk|bb)/) && term("get"),
  ),
  rule("measure|unit did? me career? get|did", toMyCredit),
  rule(
    "me not|career|first|last* get|did me|ordinal|first|last|extreme|bound|number|boundAfter* measure|unit",
    toMyCredit,
  ),
  // Was I walked; did I get struck out.
  rule(
    "get|did me|career|first|last* measure",
    (found) =>
      (found.has("get") || found.says("did", /^(was|am)$/)) &&
      found.says("measure", /^(struck|punched|walked|fanned|kd)/) &&
      isPitchers(found) &&
      otherSides(found),
  ),
  // A pitcher strikes out somebody. To strike out, and no more, is the batter's.
  rule(
    "me not|career|first|last* measure",
    (found, _, question) =>
      found.says("me", /^i$/) &&
      isPitchers(found) &&
      !found.says("measure", /s$/) &&
      question.has("times", "howOften", "when") &&
      !question.has("batters", "number", "extreme", "better", "bound") &&
      otherSides(found),
  ),
  rule(
    "me not|career|first|last* measure",
    (found) =>
      found.says("me", /^i$/) &&
      found.says("measure", /^homer(ed)?$/) &&
      isGivenUp(found.get("measure")) &&
      otherSides(found),
  ),
  // Did I score all our goals.
  rule(
    "(me) (get|did|score|hit|measure) career? we (measure|unit)",
    (found) => found.says("me", /^i$/) && found.says("we", /^(our|the)/) && term("unknown"),
  ),
  rule("batters", (_, __, question) =>
    question.all("measure").some(({ key }) => /Thrown$|^walksAllowed/.test(key)) ? [] : term("unknown"),
  ),
  rule("get hit", () => term("unknown")),
  rule("get", () => []),
];
