import { listOf } from "@/lib/text";
import { WIN_RATE } from "@/sports";
import { groupGames, isRate } from "@/stats";

import { HOME_AND_AWAY, OTHER_PLAYERS, PART_OF_A_GAME } from "./meanings";
import { type Pass, type Phrase, type Reading, refusal, rule, type Term, term } from "./terms";
import { isStatName } from "./vocabulary";

const FEW_OPPONENTS = 16;

function strangeOpponent(found: Phrase, { tables, scope }: Reading): Term | false {
  const name = found.texts("unknown").join(" ");
  const opponents = groupGames(tables, scope.games, "opponent").map((group) => group.name);
  const hint =
    opponents.length > 0 && opponents.length <= FEW_OPPONENTS
      ? ` You have played ${listOf(opponents.sort())}.`
      : "";
  return (
    !isStatName(name) && refusal(`You have no opponent called “${name}”.${hint}`, "Our record by opponent")
  );
}

/** A feat or a win rate belongs to whole games. */
const withinAGame = (found: Phrase): Term | false =>
  !found.all("measure").some((one) => one === WIN_RATE || (!isRate(one) && one.feat)) && PART_OF_A_GAME;

const inARow = (found: Phrase, _: Reading, question: Phrase): Term | false =>
  found.says("streak", /(in a row|straight|consecutive|back.to.back)$/) &&
  found.texts("measure", "unit").some((text) => text.endsWith("s")) &&
  !question.has("game", "result", "times") &&
  withinAGame(found);

/** "In", "on" and "of" matter only between two stats: "RBI on home runs" is not a list of both. */
export const LINK_RULES: Pass[] = [
  rule("measure|unit link measure|unit", withinAGame),
  rule("link", () => []),
];

/** Plain words that together ask for something that logs don't hold. */
export const REACH_RULES: Pass[] = [
  // In the first inning; in the third; innings without a run; after 100 pitches.
  rule(
    "first|last|ordinal measure",
    (found) => found.says("measure", /^(inning|minute|at.bat|pitch|shot)$/) && PART_OF_A_GAME,
  ),
  rule(
    "ordinal ($)",
    (_, __, { terms }) => !["me", "we", "game", undefined].includes(terms.at(-2)?.tag) && PART_OF_A_GAME,
  ),
  rule(
    "(howMany|extreme) measure (did?) (me?) (not)",
    (found) => found.get("measure").direction === "workload" && PART_OF_A_GAME,
  ),
  rule("after number measure", (found) => found.get("measure").direction === "workload" && PART_OF_A_GAME),
  // An overtime goal; hits in a row; hits other than homers. Each would else be read as games that had one.
  rule("extra measure|unit|hit", withinAGame),
  rule(
    "measure|unit|hit|score extra (game|result?)",
    (found) => !found.has("game", "result") && withinAGame(found),
  ),
  rule("measure|unit did|me|we|allow* streak", inARow),
  rule("streak measure|unit", inARow),
  rule(
    "measure|unit not measure|unit",
    (found) => found.says("not", /except|ing$|other|besides|from/) && withinAGame(found) && term("unknown"),
  ),
  // The winning run; a losing month; runs were scored, by nobody named.
  rule("result measure|unit|hit|span", (found) => found.says("result", /^(winn|los)ing$/) && term("unknown")),
  rule("(unit) did score", (_, __, question) => !question.has("me", "we", "they") && term("unknown")),
  // Did Priya score; who has the most goals; which pitcher.
  rule("(did) partner (score|hit|did|$)", () => OTHER_PLAYERS),
  rule(
    "who (did?) (score|extreme|measure|hit)",
    (_, __, question) => !question.has("me", "we", "split") && OTHER_PLAYERS,
  ),
  rule("(what|vs) role (did|$)", () => OTHER_PLAYERS),
  rule("at (opponent)", () => HOME_AND_AWAY),
  rule("vs unknown unknown*", strangeOpponent),
];
