import fc from "fast-check";

import { history } from "@/stats/__tests__/history";

import { ask } from "..";
import { grammar, nameWords, statNames } from "../reading/vocabulary";
import { suggestionsFor } from "../suggestions";
import { asked, figuresOf, NOW, PLAYER } from "./player";

const deadEnds = (offers = []) => offers.filter((offer) => !["answer", "choice"].includes(asked(offer).kind));

describe("a question that the logs can't answer gets a reason and no figure", () => {
  it.each([
    ["how many of my goals came in the third period", /periods/],
    ["what place are we in", /no standings/],
    ["will we beat the Otters on Wednesday", /can't predict/],
    ["do I hit worse when it's cold", /weather/],
    ["how many goals did I score in overtime", /overtime alone/],
    ["goals at home", /Home and away/],
    ["ERA in the first inning", /single innings/],
    ["how often did we score first", /order of scoring/],
    ["how many goals did Marcus score", /other players/],
    ["how many assists did we get", /only scores and results/],
    ["goals against the Stars", /no opponent called “stars”/],
    ["goals vs Marcus", /no opponent called Marcus/],
    ["how many backhand goals", /“backhand”/],
    ["how many own goals", /“own goals”/],
    ["how many rebounds", /Not recorded/],
    ["penalty minutes this season", /Not recorded/],
    ["games with no penalty minutes", /Not recorded/],
    ["goals in my last game", /Not recorded/],
    ["goals in March", /no logged games in March 2026/],
    ["games I didn't play in October", /didn't understand/],
    ["did I ever get 3 hits in a row", /single plays/],
    ["RBI on home runs", /single plays/],
    ["how many times did I score an overtime goal", /overtime alone/],
    ["how many winning runs did I score", /“winning runs”/],
    ["hits not counting homers", /didn't understand/],
    ["how many penalty shots did I face", /didn't understand/],
    ["how many games did I score the only goal", /“only”/],
    ["how many times did I score all our goals", /“all our”/],
    ["how many losing months did we have", /“losing months”/],
    ["goals the day after a loss", /“day”/],
    ["what share of our runs did I drive in", /didn't understand/],
    ["how many of my hits scored", /“scored”/],
    ["ERA after 3 innings", /single innings/],
    ["how many shots did we allow", /only scores and results/],
    ["most common score", /“most common”/],
    ["goals in October and assists vs the Hawks", /two questions/],
    ["when was my ERA lowest", /rose and fell/],
    ["was I ever hitting .400", /rose and fell/],
    ["were we ever under .500", /didn't understand/],
    ["goals ".repeat(100), /300 characters/],
  ])("%s", (question, reason) => {
    const answer = asked(question);
    expect(answer.sentence).toMatch(reason);
    expect(figuresOf(answer)).toEqual([]);
    expect(deadEnds(answer.offers)).toEqual([]);
  });

  it("offers the nearest thing", () => {
    expect(asked("will we beat the Otters on Wednesday").offers).toEqual(["What's our record vs Otters?"]);
    expect(asked("when was my ERA lowest").offers).toEqual(["ERA by month", "Lowest ERA in a game"]);
    expect(asked("what place are we in").offers).toEqual(["What's our record?"]);
    expect(asked("do I hit worse when it's cold").offers).toEqual(["Batting average by month"]);
  });
});

describe("what a player did is never answered with what they gave up", () => {
  const only = (sportId, role, stats) => history([{ stats, roles: [role] }], { teams: [{ sportId, role }] });
  const pitcher = only("baseball", "pitcher", {
    outs: 18,
    hitsAllowed: 5,
    homeRunsAllowed: 1,
    walksAllowed: 2,
    strikeoutsThrown: 7,
  });
  const goalie = only("ice-hockey", "goalie", { goalsAgainst: 3, saves: 20 });

  it.each([
    ["how many hits did I get", "how many hits did they get", "5", pitcher],
    ["how often did I get struck out", "how many strikeouts did I get", "7", pitcher],
    ["how many times did I strike out", "how many did I strike out", "7", pitcher],
    ["how many times was I walked", "how many batters have I walked", "2", pitcher],
    ["how many walks did I draw", "how many walks do I have", "2", pitcher],
    ["did I homer", "did I give up a homer", "1", pitcher],
    ["how many goals do I have", "how many shots did I let in", "3", goalie],
  ])("declines “%s” and answers “%s”", (theirs, own, figure, tables) => {
    expect(ask(tables, NOW, theirs).kind).toBe("declined");
    expect(figuresOf(ask(tables, NOW, own))).toEqual([figure]);
  });
});

describe("an ambiguous question gets choices, each of which has an answer", () => {
  it.each([
    ["which game was my 50th", "My 50th goal in ice hockey as skater"],
    ["record vs Blue", "record vs Blue Herons"],
    ["and last season?", "Our record last season"],
  ])("%s", (question, choice) => {
    const { kind, offers } = asked(question);
    expect(kind).toBe("choice");
    expect(offers).toContain(choice);
    expect(deadEnds(offers)).toEqual([]);
  });

  it("names what a best season was judged by", () => {
    const [skater] = asked("what was my best season").offers;
    const answer = asked(skater);
    expect(answer.figures).toEqual([{ text: "6", caption: "Winter 2027" }]);
    expect(answer.notes).toContain("Judged by points");
  });
});

it("answers every question that it suggests, and suggests none without games", () => {
  const suggestions = Object.values(suggestionsFor(PLAYER, NOW.now)).flat();
  expect(suggestions).toHaveLength(8);
  for (const { question } of suggestions)
    expect([question, asked(question).kind]).toEqual([question, "answer"]);
  expect(suggestionsFor(history([]), NOW.now)).toEqual({ own: [], team: [] });
});

describe("any text", () => {
  const word = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(...new Map([...grammar()].map(([key, meaning]) => [meaning, key])).values()),
    },
    {
      weight: 2,
      arbitrary: fc.constantFrom("goals", "hits", "saves", "era", "innings", "games", "i", "last"),
    },
    { weight: 1, arbitrary: fc.constantFrom(...nameWords(PLAYER).keys(), ...statNames()) },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        "0",
        "3",
        "2.5",
        ".300",
        "0th",
        "50th",
        "2026",
        "feb 29",
        "5-3",
        "9pm",
        "999999999999",
      ),
    },
  );
  const salad = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(" "));
  const players = fc.constantFrom(PLAYER, history([]), history([{}]));

  it("gets a well-formed sentence and never throws", () => {
    fc.assert(
      fc.property(
        players,
        fc.oneof(salad, salad, fc.string({ unit: "binary" })),
        salad,
        (tables, question, earlier) => {
          const { sentence, notes, chips, figures } = ask(tables, NOW, question, [earlier]);
          expect(sentence).not.toBe("");
          expect(JSON.stringify([sentence, notes, chips, figures ?? []])).not.toMatch(
            /undefined|NaN|null|Infinity|object Object/,
          );
        },
      ),
      { seed: 9, numRuns: 1000 },
    );
  });

  it("is never answered with a strange word in it", () => {
    fc.assert(
      fc.property(salad, salad, (start, end) => {
        expect(asked(`${start} zxqv ${end}`).kind).not.toBe("answer");
      }),
      { seed: 9, numRuns: 300 },
    );
  });
});
