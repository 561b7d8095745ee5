import { GAMES_PLAYED } from "@/stats";

import { isResult, joined, limitOf, LOST, opposite, TIED, WON } from "../filters";
import { isTotal, leadingMeasure, leadingStat, MARGIN, RECORD } from "../measures";
import type { Limit, Query, Refusal, Request, Tally } from "../query";
import { usualStreak } from "../streaks";
import { stored } from "./conditionRules";
import { NEEDS_A_CAREER, notUnderstood, type Parts } from "./parts";

export type Plan = (Request & Partial<Pick<Query, "filters" | "assumed">>) | Refusal;

/** What to go by when a question asks how well things went and names no measure. */
function judged(
  { words, measures, perGame, reading }: Parts,
  ofTeam: boolean,
): (Tally & { assumed?: boolean }) | undefined {
  if (measures.length > 0) return { measures, perGame };
  const { role, games } = reading.scope;
  const measure = ofTeam || words.has("we") ? RECORD : role && leadingMeasure(role, games);
  return measure && { measures: [measure], perGame, assumed: measure !== RECORD };
}

export function prediction({ words, measures, outcomes, settings }: Parts): Plan | false {
  const foresees =
    words.has("will") &&
    (measures.length + outcomes.length > 0 || words.has("how", "target") || !words.has("play", "game"));
  const opponent = settings.find(({ kind }) => kind === "opponent");
  return (
    foresees && {
      kind: "declined",
      sentence: "I can't predict what will happen, only tell you what has.",
      offers: opponent
        ? [`What's our record ${opponent.label}?`]
        : ["Our record in the last 5 games", "My stats"],
    }
  );
}

export function schedule({ words, outcomes, reading }: Parts): Plan | false {
  const list =
    (["unlogged", "cancelled", "missed"] as const).find((tag) => words.has(tag)) ??
    (reading.looksAhead && "upcoming");
  if (!list) return false;
  if (outcomes.length > 0)
    return notUnderstood(words.texts("next", "upcoming", "plays", "unlogged", "cancelled", "missed", "when"));
  const isOne = words.has("next")
    ? !words.says("game", /s$/)
    : words.has("when") && !words.has("dates") && list === "upcoming";
  return { kind: "schedule", list, count: words.find("amount")?.number ?? (isOne ? 1 : undefined) };
}

export function aboveEven({ words, outcomes }: Parts): Plan | false {
  if (!words.has("even")) return false;
  return words.says("career", /^ever$/) || words.has("times") || outcomes.some(isResult)
    ? notUnderstood(words.texts("even"))
    : { kind: "figures", measures: [RECORD], perGame: false, fromEven: true };
}

export function streak({ words, outcomes, settings, measures, reading }: Parts): Plan | false {
  const goesWithout =
    (outcomes.some(({ negated }) => negated) || words.has("between")) &&
    measures.length === 0 &&
    !words.has("split", "span", "who");
  const isImplied =
    (words.says("extreme", /longest/) && outcomes.length > 0) ||
    (goesWithout && words.hasPair("extreme", "game") && words.says("extreme", /most/));
  if (!words.has("streak", "drought") && !isImplied) return false;
  const { role } = reading.scope;
  const of =
    outcomes.length > 0 ? joined(outcomes, "and") : words.has("we") ? WON : role && usualStreak(role);
  if (!of) return NEEDS_A_CAREER;
  const extreme = words.find("extreme");
  if (extreme === "fewest" || (extreme && words.has("target"))) return notUnderstood(words.texts("extreme"));
  const isBad =
    words.has("drought", "between") ||
    (extreme === "worst" && (outcomes.length === 0 || words.says("condition", /^(hitting|scoring)$/)));
  return {
    kind: "streak",
    of: isBad && !of.negated && of !== LOST ? opposite(of) : of,
    place: words.find("ordinal"),
    current: words.has("current") && !extreme,
    atLeast:
      words.find("target") ?? (words.has("howMany") && words.says("streak", /streaks/) ? 2 : undefined),
    filters: settings,
  };
}

export function milestone({ words, measures, outcomes, reading }: Parts): Plan | false {
  const number = words.find("target", "ordinal");
  if ((number === undefined && !words.has("away")) || words.hasPair("ordinal", "extreme")) return false;
  const { role } = reading.scope;
  const ordinal = words.only("ordinal")[0]?.text;
  const [named, ...more] = measures;
  const isOfGames =
    outcomes.length > 0 ||
    (words.has("game") && (!ordinal || words.hasPair("ordinal", "game", "career", "sport", "role", "team")));
  const stat = named ?? (isOfGames ? GAMES_PLAYED : role && leadingStat(role));
  if (!stat || (!role && !words.has("we") && outcomes.length === 0)) return NEEDS_A_CAREER;
  if (!isTotal(stat) || more.length > 0) return notUnderstood(words.texts("target", "ordinal", "away"));
  if (named || isOfGames || number === undefined)
    return { kind: "milestone", stat, target: number && stored(stat, number) };
  const counted = [
    { one: "game", many: "games" },
    ...(role?.scoring ?? []).slice(0, 1).flatMap((one) => (one.stat.feat ? [] : one.stat)),
  ];
  const offers = counted.map(({ one, many }) =>
    ordinal ? `My ${ordinal} ${one}` : `How far from ${number} ${many}`,
  );
  return { kind: "choice", sentence: `${ordinal ? `Your ${ordinal}` : number} what?`, offers };
}

/** "Months with 5 homers", "teams we beat twice", and "how many teams did I homer against", which is at least once. */
function limitOnGroups({ words, measures: [measure], outcomes }: Parts): Limit | undefined {
  const amount = words.find("amount");
  if (amount && !measure) {
    const [one, many] = outcomes.find(({ noun }) => noun)?.noun ?? ["game", "games"];
    return limitOf({ ...GAMES_PLAYED, one, many }, amount.bound ?? "exactly", amount.number);
  }
  const asksWhich = words.hasPair("what", "split", "span") && !words.has("extreme", "average", "perGame");
  const countsGroups =
    !amount && measure && isTotal(measure) && (asksWhich || words.hasPair("howMany", "split", "span"));
  return words.find("having") ?? (countsGroups ? limitOf(measure, "atLeast", stored(measure, 1)) : undefined);
}

export function split(parts: Parts): Plan | false {
  const { words, by, measures, perGame, outcomes, filters } = parts;
  if (!by) return false;
  const extreme = words.find("extreme");
  // "The day after a loss" asks for no split.
  if (words.says("span", /[^s]$/) && !words.has("by", "each", "per", "what", "extreme", "having"))
    return notUnderstood(words.texts("span"));
  const having = limitOnGroups(parts);
  if (having || words.has("amount"))
    return !having || extreme || measures.length > 1
      ? notUnderstood(words.texts("having", "amount", "howMany"))
      : { kind: "split", by, measures, perGame, having };
  const isJudged = extreme === "best" || extreme === "worst" || words.has("summary", "how");
  if (isJudged && measures.length === 0) {
    const tally = judged(parts, outcomes[0] === WON || by === "partner" || by === "sport");
    return tally
      ? { kind: "split", by, extreme, ...tally, filters: filters.filter((one) => one !== WON) }
      : NEEDS_A_CAREER;
  }
  const isPlain = !extreme && measures.length === 0 && !words.has("by", "each", "per");
  const isNever =
    outcomes.length === 1 && outcomes.some(({ kind }) => words.says(kind, /^(never|\w+nt|not) /));
  const only = !isPlain ? undefined : isNever ? "never" : "names";
  return { kind: "split", by, extreme, measures, perGame: perGame && !words.has("per"), only };
}

export function comparison(parts: Parts): Plan | false {
  const { words, measures, perGame } = parts;
  if (!words.has("sides", "better", "compare") || words.all("sides").length > 1) return false;
  const named = words.find("sides");
  if (!named && measures.length > 1) return { kind: "figures", measures, perGame };
  if (
    named?.every(isResult) &&
    measures.length === 0 &&
    !words.has("summary", "how") &&
    !words.says("better", /better|worse/)
  )
    return { kind: "figures", measures: [RECORD], perGame };
  const isOfResults = measures.length === 0 && words.has("better") && parts.outcomes.some(isResult);
  const rest = parts.filters.filter((one) => !(isOfResults && isResult(one)));
  const splitting =
    rest.findLast(({ kind }) => !["dates", "sport", "role", "team"].includes(kind)) ?? rest.at(-1);
  const sides = named ?? (splitting && !splitting.pick && [splitting, opposite(splitting)]);
  if (!sides || (!named && words.says("compare", /than/))) return false;
  const filters = rest.filter((one) => named || one !== splitting);
  const counts =
    measures.length === 0 &&
    !isOfResults &&
    (words.has("howMany", "game") || parts.outcomes.length > 0) &&
    !words.says("better", /better|worse/);
  const tally = counts ? { measures, perGame } : judged(parts, isOfResults || sides[0]?.kind === "partner");
  return tally
    ? {
        kind: "comparison",
        sides,
        filters,
        ...tally,
        perGame: perGame || words.says("better", /better|worse/) || !named,
      }
    : NEEDS_A_CAREER;
}

export function extremeGame({ words, measures, outcomes, reading }: Parts): Plan | false {
  const own = measures.filter((measure) => measure !== RECORD);
  const extreme =
    words.find("extreme") ??
    (words.has("record") &&
      own.length > 0 &&
      (words.has("single") || words.hasPair("record", "for")) &&
      "best");
  if (!extreme) return false;
  const count = words.find("amount")?.number ?? words.find("ordinal");
  const isOfSeveral =
    words.has("amount") && !words.hasPair("amount", "extreme") && !words.hasPair("extreme", "amount");
  if (isOfSeveral) return notUnderstood(words.texts("amount"));
  if (
    own.length > 1 ||
    words.says("extreme", /often|common|frequent/) ||
    new Set(words.all("extreme")).size > 1
  )
    return notUnderstood(words.texts("extreme"));
  if (own[0]) return { kind: "extreme", measure: own[0], extreme, count };
  if (outcomes.includes(WON) || outcomes.includes(LOST)) {
    if (words.says("extreme", /^(most|fewest|least)/))
      return {
        kind: "choice",
        sentence: "Most by what? Choose one.",
        offers: ["Our record by season", "Our record by opponent", "Longest win streak"],
      };
    const isNarrow = extreme === "fewest" || extreme === (outcomes.includes(WON) ? "worst" : "best");
    return reading.scope.sport
      ? { kind: "extreme", measure: MARGIN, extreme: isNarrow ? "fewest" : "most", count }
      : NEEDS_A_CAREER;
  }
  if (extreme === "most" || extreme === "fewest" || words.has("we", "record") || outcomes.includes(TIED))
    return false;
  const measure = reading.scope.role && leadingStat(reading.scope.role, extreme);
  return measure ? { kind: "extreme", measure, extreme, count, assumed: true } : NEEDS_A_CAREER;
}

export function edge({ words, measures }: Parts): Plan | false {
  const since = words.terms.findIndex(({ tag }) => tag === "since");
  if (!words.has("first", "last") && !(since >= 0 && words.has("howLong", "howMany"))) return false;
  if (measures.length > 0 || (words.has("first") && words.has("last"))) return false;
  if (words.terms.slice(0, Math.max(0, since)).some(({ tag }) => tag === "condition" || tag === "result"))
    return false;
  const counted = words.hasPair("howMany", "game") ? "games" : "days";
  if (!words.has("since", "ago", "howLong") && words.has("howMany")) return false;
  return {
    kind: "edge",
    end: words.has("first") ? "first" : "last",
    since: words.has("since", "ago", "howLong") ? counted : undefined,
  };
}

export function games({ words, measures, outcomes, filters }: Parts): Plan | false {
  const isAsked =
    words.has("game", "times", "howOften", "when", "who", "where", "outcome", "list", "play") ||
    outcomes.length > 0;
  const isNamed = filters.length > 0 || words.has("game", "outcome", "play");
  return (
    measures.length === 0 &&
    isAsked &&
    isNamed &&
    !words.has("summary", "how") && {
      kind: "games",
      asShare: words.has("howOften"),
      yesOrNo: words.terms[0]?.tag === "did",
    }
  );
}

export function summary({ words, measures, filters, reading }: Parts): Plan | false {
  if (
    measures.length > 0 ||
    !(
      words.has("summary", "career") ||
      (words.has("how") && words.has("me", "we")) ||
      (filters.length > 0 && !words.has("did"))
    )
  )
    return false;
  if (
    words.has("we", "partner") ||
    (words.has("team") && !words.has("me") && !words.says("summary", /stat|numbers/))
  )
    return { kind: "figures", measures: [RECORD], perGame: false };
  return reading.scope.role ? { kind: "summary" } : NEEDS_A_CAREER;
}
