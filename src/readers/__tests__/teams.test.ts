import { gamesIn, proposalOf } from "./support";

const league = (pairs, header = "") =>
  `Date,Time,Home,Away${header}\n${pairs.map((pair, index) => `1/${13 + index}/2027,8:00 PM,${pair}`).join("\n")}`;
const opponentsIn = async (content, options) =>
  (await gamesIn(content, options)).map((line) => line.slice(17));

describe("the player's team", () => {
  const SISTERS = league(["Owls Blue,Otters", "Hawks,Owls Red", "Owls Red,Owls Blue", "Otters,Hawks"]);

  test("is asked for when no name is theirs, the likeliest first, and remembered", async () => {
    const { games, questions } = await proposalOf(SISTERS, { team: "Owls" });
    expect(games).toEqual([]);
    expect(questions[0].answers.map(({ label }) => label)).toEqual([
      "Owls Blue",
      "Owls Red",
      "Hawks",
      "Otters",
    ]);
    expect(await proposalOf(SISTERS, { answers: { team: "Owls Red" } })).toMatchObject({
      listedAs: "Owls Red",
      notices: ["Skipped 2 games of other teams."],
    });
    expect(await opponentsIn(SISTERS, { listedAs: "Owls Red" })).toEqual(["Hawks", "Owls Blue"]);
  });

  test.each(["THE NIGHT OWLS", "Night Owl’s", "Night Owls (Navy)", "Night Owls HC", "#4 NightOwls"])(
    "is found as %s",
    async (name) => {
      expect(await opponentsIn(league([`${name},Otters`, "Hawks,Bears", "Bears,Otters"]))).toEqual([
        "Otters",
      ]);
    },
  );

  test("is the one in every game, whatever it is called", async () => {
    const proposal = await proposalOf(league(["NO Hockey,Otters", "Hawks,NO Hockey"]));
    expect(proposal).toMatchObject({
      listedAs: "NO Hockey",
      games: [{ opponent: "Otters" }, { opponent: "Hawks" }],
    });
  });

  test("misspelt on one row is flagged rather than lost", async () => {
    expect(await opponentsIn(league(["Night Owls,Otters", "Hawks,Nigth Owls", "Bears,Otters"]))).toEqual([
      "Otters",
      "Hawks game?",
    ]);
  });

  test("is told from its namesake in another division", async () => {
    const sheet = league(
      ["Night Owls,Otters,A", "Night Owls,Bears,B", "Hawks,Night Owls,A", "Wolves,Night Owls,B"],
      ",Division",
    );
    expect((await proposalOf(sheet)).questions[0].answers.slice(0, 2).map(({ label }) => label)).toEqual([
      "Night Owls (A)",
      "Night Owls (B)",
    ]);
    expect(await opponentsIn(sheet, { listedAs: "Night Owls (B)" })).toEqual(["Bears", "Wolves"]);
  });
});

const NAMES = [
  "Crew 2.0",
  "Men at Work",
  "District 5 Ducks",
  "Rink Rats",
  "High Noon",
  "Sun Devils",
  "Ice Dogs - Red",
  "Otters 2",
  "49ers",
  "Salt and Pepper",
  "May Day",
  "Party Animals",
  "Final Boss",
  "7-Eleven",
  "¡Olé!",
  "Home Wreckers",
  "Off Ice",
];

test.each(NAMES)("%s keeps its name in a column and in a line", async (name) => {
  expect(
    await opponentsIn(league([`Night Owls,${name}`, `${name},Night Owls`, "Night Owls,Otters"])),
  ).toEqual([name, name, "Otters"]);
  const list = `Jan 13 8pm Night Owls vs ${name}\nJan 20 8pm ${name} vs Night Owls\nJan 27 8pm Otters vs Night Owls`;
  expect(await opponentsIn(list)).toEqual([name, name, "Otters"]);
});

test("brackets hold a venue wherever other games' brackets do", async () => {
  const list = "Jan 13 8pm vs Otters (Oakwood #4)\nJan 20 8pm vs Hawks (Court 3)\nJan 27 8pm vs Bears (Red)";
  expect(await opponentsIn(list)).toEqual(["Otters @ Oakwood #4", "Hawks @ Court 3", "Bears (Red)"]);
});

test("two columns of names that could be opponent and venue get one question", async () => {
  const sheet =
    "1/13/2027,8:00 PM,Bates,Otters\n1/20/2027,8:00 PM,Bates,Hawks\n1/27/2027,8:00 PM,Canlan,Bears";
  expect(await opponentsIn(sheet)).toEqual([
    "Otters @ Bates opponent?",
    "Hawks @ Bates opponent?",
    "Bears @ Canlan opponent?",
  ]);
  expect(await opponentsIn(sheet, { answers: { opponents: "0" } })).toEqual([
    "Otters @ Bates",
    "Hawks @ Bates",
    "Bears @ Canlan",
  ]);
});

test("a status cancels or flags its own game, and a legend of statuses none", async () => {
  const sheet = `${league(["Night Owls,Otters,Cancelled", "Hawks,Night Owls,PPD", "Night Owls,,", "Night Owls,tba,"], ",Status")}\n\nCAN,Canceled\nPPD,Postponed`;
  expect(await opponentsIn(sheet)).toEqual(["Otters cancelled", "Hawks game?", "opponent?", "TBD"]);
});

test.each([
  ["Moved to 1/15", "Otters game?"],
  ["If necessary", "Otters game?"],
  ["Game cancelled - no ice", "Otters cancelled"],
  ["Make-up of the 12/9 rainout", "Otters"],
  ["Rescheduled from 12/2", "Otters"],
])("a note of %j gives %j", async (note, line) => {
  expect(await opponentsIn(league([`Night Owls,Otters,${note}`], ",Notes"))).toEqual([line]);
});

test("a team whose code differs by a figure is another team", async () => {
  const sheet = league(["10UF1,10UF2", "12UF1,12UF2", "12UF3,12UF1"]);
  expect(await opponentsIn(sheet, { team: "10UF1" })).toEqual(["10UF2"]);
});

test("a second date and time after a game's start flags it, and dates no other game", async () => {
  const sheet = `
    January 13 2027
    Night Owls,Otters,9:15 PM,1/30/2027 6:00 PM
    Hawks,Night Owls,10:30 PM
    January 20 2027
    Otters,Hawks,7:00 PM
    Night Owls,Bears,8:00 PM`;
  expect(await gamesIn(sheet)).toEqual([
    "2027-01-13 21:15 Otters game?",
    "2027-01-13 22:30 Hawks",
    "2027-01-20 20:00 Bears",
  ]);
});

describe("results and stats", () => {
  const extrasIn = async (content) => (await proposalOf(content)).games.map(({ extras }) => extras);
  const WON_THEN_LOST = [
    { "Our score": "4", "Their score": "2" },
    { "Our score": "1", "Their score": "7" },
  ];

  test.each([
    league(["Night Owls,Otters,2,4", "Hawks,Night Owls,1,7"], ",Away Score,Home Score"),
    league(["Night Owls,Otters,4-2", "Hawks,Night Owls,7 - 1"], ",Score"),
    league(["Otters,Night Owls,W 4-2", "Night Owls,Hawks,L 7-1"], ",Result"),
    league(["Night Owls 4,Otters 2", "Hawks 7,Night Owls 1"]),
    "Jan 3 2027 Night Owls (4) @ Otters (2)\nJan 5 2027 Hawks (7) @ Night Owls (1) - 8 innings",
  ])("scores are turned to the player's side: %#", async (sheet) => {
    expect(await extrasIn(sheet)).toMatchObject(WON_THEN_LOST);
  });

  test("a game log keeps every game in order, with its other cells and without its totals", async () => {
    const log = `
      Date,,Opp,Result,TOI,FG,G
      5/30/2024 (1),@,Otters,W 4-2,14:32,5-12,2
      5/30/2024 (2),@,Otters,L 1-3,12:05,3-9,
      Date,,Opp,Result,TOI,FG,G
      6/14/2024,,Hawks,T 2-2,15:10,1-2,0
      ,,Totals,1-1-1,41:47,9-23,2
      Average,,,,13:56,,0.67`;
    expect(await gamesIn(log)).toEqual(["2024-05-30 Otters", "2024-05-30 Otters", "2024-06-14 Hawks"]);
    expect((await extrasIn(log))[1]).toEqual({ Result: "L 1-3", TOI: "12:05", FG: "3-9", G: "" });
  });

  test("a log with no opponents comes in against TBD once the player says that its rows are games", async () => {
    const log = "Date,Goals,Assists\n5/30/2024,1,0\n6/14/2024,0,2";
    expect(await gamesIn(log)).toEqual(["2024-05-30 TBD game?", "2024-06-14 TBD game?"]);
    expect(await gamesIn(log, { answers: { games: "yes" } })).toEqual(["2024-05-30 TBD", "2024-06-14 TBD"]);
  });
});

test.each([
  "Date,Time,Description,Amount\n1/13/2027,9:15 PM,Corner Grocer,12.40\n1/20/2027,8:00 PM,City Transit,3.25",
  "The board met on January 4, 2027 at the town hall.\nFees are due by Jan 20.",
  "1/13/27, 9:15 PM - Dana: who has the pucks\n1/13/27, 9:17 PM - Lee: not me\n1/14/27, 8:02 AM - Sam: found them",
])("nothing is ticked in a file that is not a schedule: %#", async (content) => {
  const lines = await gamesIn(content).catch(() => []);
  expect(lines.filter((line) => !line.endsWith("?"))).toEqual([]);
});
