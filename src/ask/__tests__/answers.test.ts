import { history } from "@/stats/__tests__/history";

import { ask } from "..";
import { asked, daysOf, figuresOf, NOW } from "./player";

describe("figures", () => {
  it.each([
    ["how many goals do I have this season", "5"],
    ["how many hatties", "2"],
    ["goals and assists in October", "4", "1"],
    ["goals per game", "1.22"],
    ["sv% since Christmas", ".940"],
    ["what am I hitting", ".600"],
    ["career batting average", ".500"],
    ["how many innings have I pitched", "7.1"],
    ["what's my ERA", "2.86"],
    ["strikeouts per inning", "0.95"],
    ["how many goals did I let in", "10"],
    ["how many shots did I stop against Boston", "64"],
    ["how many goals did we score against the Hawks", "9"],
    ["how many goals did the Hawks score", "6"],
    ["how many runs did I drive in", "5"],
    ["me and Priya record", "2-1-0"],
    ["record vs Priya", "0-1-0"],
    ["record without Priya", "0-1-0"],
    ["record at Riverside", "6-3-1"],
    ["record when I score a goal", "5-0-0"],
    ["Night Owls record after a loss", "1-0-1"],
    ["goals plus assists in December", "6"],
    ["how many teams have I scored a goal against", "3"],
    ["which months did I score 5 goals", "1"],
    ["who have the Night Owls beaten twice", "2"],
    ["how many saves until 2000", "1880"],
    ["GAA in wins and GAA in losses", "1.60", "3.00"],
    ["when did my hitting streak end", "3"],
    ["Night Owls longest run without a regulation loss", "4"],
    ["assists and goals per game", "0.63", "1.22"],
    ["how many of my hits were home runs", "1"],
    ["games I had 2 goals against", "1"],
    ["when did I get hit number 5", "Jun 1, 2026"],
    ["what team did I score my first goal against", "Jan 7, 2026"],
    ["which teams did I homer against", "1"],
    ["how many times did I assist and score", "2"],
    ["how many goals short of 125 am I", "114"],
    ["total time in goal", "270:00"],
    ["how many goals did we score and allow against the Hawks", "9", "6"],
    ["was there a game I scored 4 goals", "1"],
    ["how many times did I top 26 saves", "2"],
    ["October goals vs December goals", "4", "5"],
    ["goals before October", "2"],
    ["goals after October 7", "6"],
    ["goals since October 7", "9"],
    ["goals from Oct 10 to Dec 10", "5"],
    ["goals in October or December", "9"],
    ["goals not against the Otters", "8"],
    ["goals in my last 3 games", "5"],
    ["goals in my last 3 wins", "5"],
    ["assists in my last hat trick", "1"],
    ["hits in the second game of doubleheaders", "3"],
    ["most goals in a game", "4"],
    ["biggest softball win", "8"],
    ["who have I scored the most goals against", "4", "4"],
    ["which month did I have the most assists", "2"],
    ["goals vs Otters compared to Hawks", "3", "4"],
    ["longest point streak", "4"],
    ["how many goals did I have in my point streak", "4"],
    ["goals apart from October and December", "2"],
    ["goals by October 14", "6"],
    ["goals in the first 2 weeks of October", "4"],
    ["assists since my first hat trick", "2"],
    ["do we have a winning record against the Hawks", "2-1-0"],
    ["how many times were we held to 1 goal", "3"],
    ["goals in my 4th game", "3"],
    ["what percent of my hits were home runs", "14.3%"],
    ["how often do we win when I get an assist", "75%"],
    ["how many games with 1 or 2 goals", "3"],
    ["how many times did I pitch", "2"],
    ["straight set wins", "1"],
    ["how far from 100 goals", "89"],
    ["when was my 10th goal", "Dec 2, 2026"],
    ["how many games since my last hat trick", "2"],
  ])("%s", (question, ...figures) => expect(figuresOf(asked(question))).toEqual(figures));
});

describe("games", () => {
  it.each([
    ["games with 3+ hits and at least 2 ribbies", "2026-06-01"],
    ["games with a goal but no assist", "2026-12-16", "2026-10-07"],
    ["games without a goal or an assist", "2026-11-04", "2026-01-14"],
    ["games with exactly 3 goals", "2026-10-07"],
    ["games with more assists than goals", "2026-10-21", "2026-02-04"],
    ["last shutout", "2026-02-08"],
    ["first goal", "2026-01-07"],
    ["when were we shut out", "2026-11-04"],
    ["games that went to overtime", "2027-01-06", "2026-10-21"],
    ["shootout losses", "2027-01-06"],
    ["games we won by 5 or more", "2026-06-01", "2025-07-07"],
    ["top 2 games by saves", "2027-01-03", "2026-11-15"],
    ["when's my next game in net", "2027-01-17"],
    ["who do we play on Wednesday", "2027-01-13"],
    ["what haven't I logged", "2026-12-30"],
    ["that game where I broke my stick", "2026-10-21"],
    ["show my highlights", "2026-12-02"],
  ])("%s", (question, ...days) => expect(daysOf(asked(question))).toEqual(days));
});

describe("what an answer says of itself", () => {
  it("names the season, and shows how the question was read", () => {
    expect(asked("how many goals do I have this season")).toMatchObject({
      sentence: "You have 5 goals in Winter 2027.",
      notes: ["2 games recorded"],
      chips: ["Goals", "Winter 2027", "Ice hockey · Skater"],
    });
  });

  it("counts games that are known in part", () => {
    expect(asked("career points?")).toMatchObject({
      sentence: "You have 16 points.",
      notes: ["8 games recorded, 1 in part"],
    });
  });

  it("splits a record by sport", () => {
    expect(asked("whats our record vs the otters").sentence).toBe(
      "Your record vs Otters is 3-3-1: 1-1-0 in softball and 2-2-1 in ice hockey.",
    );
  });

  it("mentions blanks after the latest goal", () => {
    const answer = asked("When did I last score?");
    expect(figuresOf(answer)).toEqual(["Dec 16, 2026", "Jun 1, 2026"]);
    expect(answer.notes[0]).toContain("1 later game not recorded");
  });

  it("counts blanks apart from zeros", () => {
    const answer = asked("hockey games where I didn't score");
    expect(figuresOf(answer)).toEqual(["4"]);
    expect(answer.notes).toContain("1 game not recorded");
  });

  it("says when a year was read as a season, and charts the comparison", () => {
    const answer = asked("GAA this year vs last");
    expect(answer.bars).toMatchObject([
      { text: "2.40", best: false },
      { text: "2.00", best: true },
    ]);
    expect(answer.notes).toContain("“Year” is read as the season");
    expect(asked("goals last year").sentence).toBe("You have 11 goals in 2026.");
  });

  it("gives a streak's length, team and dates", () => {
    expect(asked("longest win streak ever").sentence).toContain(
      "3 games with Night Owls, Oct 7, 2026 to Oct 21, 2026",
    );
  });

  it("shows the typos that it mended", () => {
    const answer = asked("asists agianst oters last winter");
    expect(answer.sentence).toBe("You have 3 assists vs Otters in Winter 2026.");
    expect(answer.notes).toContain("“oters” read as “otters”");
  });

  it("counts games above .500 from the record", () => {
    expect(asked("wins above .500 as goalie").sentence).toMatch(/3-2-0\. That is 1 more win than losses\./);
  });

  it("leaves day games out of a weekday's nights", () => {
    expect(figuresOf(asked("record on Saturdays"))).toEqual(["2-2-0"]);
    expect(asked("record on Saturday nights").kind).toBe("empty");
  });

  it("gives the final score of a game in which the player didn't score", () => {
    expect(asked("what was the final score on Nov 4").sentence).toContain("(L 0–3)");
  });

  it("reads the number in “top 3 goal games” as a count of games", () => {
    expect(daysOf(asked("top 3 goal games"))).toEqual(["2026-12-02", "2026-10-07", "2026-01-07"]);
  });

  it("names the venue when asked where", () => {
    expect(asked("where was my last hat trick").sentence).toMatch(/That was at Riverside Arena\.$/);
    expect(asked("where was my last shutout").sentence).toMatch(/The venue isn't recorded\.$/);
  });

  it("splits records by local start time", () => {
    expect(figuresOf(asked("are we worse when puck drop is after 10pm"))).toEqual(["1-2-0", "8-3-1"]);
  });

  it("gives both readings of goals against an opponent, and of a bare amount", () => {
    expect(figuresOf(asked("goals against the Otters"))).toEqual(["3", "13"]);
    expect(asked("how many 3 goal games").sentence).toMatch(
      /2 games with 3\+ goals.* With exactly 3 goals: 1\./,
    );
  });
});

describe("follow-ups", () => {
  it.each([
    [["goals this season", "and last season?"], "4"],
    [["goals this season", "and last season?", "what about assists"], "1"],
    [["goals this season", "vs the Hawks?"], "1"],
    [["record vs the Hawks", "how many goals do I have against them"], "4"],
    [["when was my last goal", "and my first?"], "Jan 7, 2026"],
    [["how many hockey wins", "how many of those were in overtime"], "1"],
    [["goals this season", "how many hat tricks"], "2"],
    [["goals this season", "just tell me my assists"], "5"],
  ])("%j", (questions, figure) => expect(figuresOf(asked(...questions))).toEqual([figure]));
});

it("learns a custom sport's words from its definition", () => {
  const stat = (key, label, aggregate) => ({ key, label, type: "count", higherIsBetter: true, aggregate });
  const tables = history([{ stats: { a: 4, b: 180 } }, { stats: { a: 7, b: 212 } }], {
    sports: [
      {
        id: "bowls",
        name: "Bowling",
        isSetBased: false,
        hasDoubles: false,
        statDefs: [stat("a", "Strikes", "sum"), stat("b", "Score", "max")],
      },
    ],
    teams: [{ sportId: "bowls" }],
  });
  const answers = ["how many strikes", "best score", "average score", "bowling games with 5+ strkes"].map(
    (question) => ask(tables, NOW, question),
  );
  expect(answers.map(figuresOf)).toEqual([["11"], ["212"], ["196.00"], ["1"]]);
});
