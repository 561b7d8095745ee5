import { GAMES, gamesScanned, WITHOUT_VENUES } from "./support";

const [FIRST, SECOND, THIRD] = GAMES;

describe("a picture", () => {
  test.each(["", "~…", "~Jor l8"])(
    "flags a row whose date is %j and does not take the one above",
    async (date) => {
      const picture = `
      9:41 | | | 87%
      Date | Time | Opponent | Rink
      Wed Jan 13 | 9:15 PM | Otters | Rink 2
      ${date} | 8:00 PM | Hawks | Rink 1
      Wed Jan 27 | 7:30 PM | Polar Kings | Rink 2
      Home | Schedule | Roster | Chat`;
      expect(await gamesScanned("pictures", [picture])).toEqual([FIRST, "20:00 Hawks @ Rink 1 date?", THIRD]);
    },
  );

  test("flags what was hard to read", async () => {
    const picture = `
      Jan 13 | ~9:15 PM | vs Otters | Rink 2
      ~Jan 20 | 8:00 PM | vs Hawks | Rink 1
      Jan 27 | 7:30 PM | ~vs Polar Kings | Rink 2`;
    expect(await gamesScanned("pictures", [picture])).toEqual([
      `${FIRST} time?`,
      `${SECOND} date?`,
      `${THIRD} opponent?`,
    ]);
  });

  test("shares a date down a table only once the player says so", async () => {
    const picture = `
      Date | Time | Home | Away
      Jan 13 | 8:00 PM | Bears | Hawks
      | 9:15 PM | Night Owls | Otters
      Jan 20 | 7:00 PM | Bears | Otters
      | 8:00 PM | Hawks | Night Owls
      | 7:30 PM | Night Owls | Polar Kings`;
    expect(await gamesScanned("pictures", [picture])).toEqual([
      "21:15 Otters date?",
      "20:00 Hawks date?",
      "19:30 Polar Kings date?",
    ]);
    expect(await gamesScanned("pictures", [picture], { answers: { above: "yes" } })).toEqual([
      ...WITHOUT_VENUES.slice(0, 2),
      "2027-01-20 19:30 Polar Kings date?",
    ]);
  });

  test("gives no date to the games under a smudged heading", async () => {
    const picture = `
      Wednesday, January 13
      8:00 PM | Bears vs Hawks
      9:15 PM | Night Owls vs Otters
      ~…
      10:00 PM | Foxes vs Wolves
      10:30 PM | Night Owls vs Otters`;
    expect(await gamesScanned("pictures", [picture])).toEqual([WITHOUT_VENUES[0], "22:30 Otters date?"]);
  });

  test("of cards in columns leaves out the phone's clock and tabs", async () => {
    const picture = `
      9:41
      | Schedule
      WED JAN 13 | vs Otters // Rink 2 | 9:15 PM
      SAT JAN 16 | Practice // Rink 1 | 9:00 AM
      WED JAN 20 | @ Hawks // Rink 1 | 8:00 PM
      WED JAN 27 | vs Polar Kings // Rink 2 | 7:30 PM
      Home | Schedule | Chat`;
    expect(await gamesScanned("pictures", [picture])).toEqual(GAMES);
  });

  test("cut at both edges keeps each date with its own card, and flags it if no gap parts the cards", async () => {
    const cards = [
      "vs Bears\nRink 3",
      "Wed, Jan 13 · 9:15 PM\nvs Otters\nRink 2",
      "Wed, Jan 20 · 8:00 PM\nvs Hawks\nRink 1",
      "Wed, Jan 27 · 7:30 PM",
    ];
    const cut = "Bears @ Rink 3 date?";
    expect(await gamesScanned("pictures", [cards.join("\n\n")])).toEqual([cut, FIRST, SECOND]);
    expect(await gamesScanned("pictures", [cards.join("\n")])).toEqual([
      cut,
      `${FIRST} date?`,
      `${SECOND} date?`,
    ]);
  });

  test.each([
    ["in one cell", (when, a, b, venue) => `${when} // ${a} // ${b} | ${venue}`],
    ["on lines of their own", (when, a, b, venue) => `${when} | ${venue}\n${a}\n${b}\n`],
    ["on either side", (when, a, b, venue) => `${a} | ${when} // ${venue} | ${b}`],
  ])("of cards with the teams %s tells a plainly named venue from them", async (_, card) => {
    const cards = [
      card("Jan 13 · 9:15 PM", "Night Owls", "Otters", "Twin Ponds"),
      card("Jan 20 · 8:00 PM", "Hawks", "Night Owls", "Rink 1"),
      card("Jan 27 · 7:30 PM", "Night Owls", "Polar Kings", "Twin Ponds"),
    ];
    expect(await gamesScanned("pictures", [`${cards.join("\n")}\nChat`])).toEqual(
      GAMES.map((game) => game.replace("Rink 2", "Twin Ponds")),
    );
  });

  test("of cards is not taken for a table because a crest was read as text", async () => {
    const cards = [
      "| vs Otters\n| Jan 13 - 9:15 PM",
      "| at Hawks\n| Jan 20 - 8:00 PM",
      "| vs Polar Kings\n| Jan 27 - 7:30 PM",
      "PK 2/3 | vs Bears",
    ];
    expect((await gamesScanned("pictures", [cards.join("\n\n")])).slice(0, 3)).toEqual(WITHOUT_VENUES);
  });

  test("flags a card with a smudged date", async () => {
    const cards = [
      "Wed, Jan 13 | 9:15 PM\nvs Otters\nRink 2",
      "~… | 8:00 PM\nvs Hawks\nRink 1",
      "Wed, Jan 27 | 7:30 PM\nvs Polar Kings\nRink 2",
    ];
    expect(await gamesScanned("pictures", [cards.join("\n\n")])).toEqual([
      FIRST,
      "20:00 Hawks @ Rink 1 date?",
      THIRD,
    ]);
  });
});

describe("overlapping pictures", () => {
  test("of a table give each game once, from the clearer copy", async () => {
    const top = `
      Date | Time | Opponent | Rink
      Jan 13 | 9:15 PM | Otters | Rink 2
      Jan 20 | 8:00 PM | Hawks | Rink 1
      Jan 27 | 7:30 PM | ~Polor Kinas | Rink 2`;
    const bottom = `
      ~… | 9:15 PM | Otters | Rink 2
      Jan 20 | 8:00 PM | Hawks | Rink 1
      Jan 27 | 7:30 PM | Polar Kings | Rink 2`;
    expect(await gamesScanned("pictures", [top, bottom])).toEqual(GAMES);
  });

  test("of cards drop the halves that an edge cut, and keep a doubleheader", async () => {
    const top = "Wed, Jan 13\nvs Otters\n9:15 PM\n\nWed, Jan 20\nvs Hawks\n8:00 PM\n\nWed, Jan 20\nvs Hawks";
    const bottom =
      "vs Hawks\n8:00 PM\n\nWed, Jan 20\nvs Hawks\n9:15 PM\n\nWed, Jan 27\nvs Polar Kings\n7:30 PM";
    expect(await gamesScanned("pictures", [top, bottom])).toEqual(
      [...WITHOUT_VENUES, "2027-01-20 21:15 Hawks"].sort(),
    );
  });
});

describe("a PDF", () => {
  test("carries a date across a page break, past the print stamp", async () => {
    const first = `
      Date | Time | Home | Away | Rink
      Jan 13 | 8:00 PM | Bears | Hawks | Rink 1
      | 9:15 PM | Night Owls | Otters | Rink 2
      Jan 20 | 7:00 PM | Bears | Otters | Rink 2
      12/18/2026 4:05 PM | | | | Page 1 of 2`;
    const second = `
      | | Winter League
      | 8:00 PM | Hawks | Night Owls | Rink 1
      Jan 27 | 6:30 PM | Otters | Hawks | Rink 1
      | 7:30 PM | Night Owls | Polar Kings | Rink 2`;
    expect(await gamesScanned("pdf", [first, second])).toEqual(GAMES);
  });

  test("reads a poster whose cells have run together", async () => {
    const page = `
      JAN 13 vs Otters | | 9:15PM | Rink 2
      JAN 20 | AT Hawks 8:00PM | | Rink 1
      JAN 27 vs Polar Kings | | 7:30PM Rink 2
      FEB 3 vs Bears | | 7:30PM | Rink 1
      FEB 10 AT Foxes | | 7:30PM | Rink 1`;
    expect((await gamesScanned("pdf", [page])).slice(0, 3)).toEqual(GAMES);
  });

  test("reads a date printed in the middle of its rows", async () => {
    const page = `
      Date | Time | Home | Away | Rink
      | 7:00 PM | Bears | Hawks | Rink 1
      Jan 13 | 8:00 PM | Foxes | Wolves | Rink 1
      | 9:15 PM | Night Owls | Otters | Rink 2
      | 8:00 PM | Hawks | Night Owls | Rink 1
      Jan 20
      | 9:00 PM | Bears | Otters | Rink 2
      | 7:30 PM | Night Owls | Polar Kings | Rink 2
      Jan 27 | 8:30 PM | Otters | Hawks | Rink 1
      | 9:30 PM | Bears | Foxes | Rink 1`;
    expect(await gamesScanned("pdf", [page])).toEqual(GAMES);
  });

  test("finds the legend on another page, beside a numbered list of rinks", async () => {
    const legend = `
      1 | NIGHT OWLS | 2 | Otters
      3 | Hawks | 4 | Polar Kings
      1. Civic Arena, behind the library.
      2. Bates Rink`;
    const grid = `
      DATE | TIME | Rink 1 | Rink 2
      Jan 13 | 9:15 PM | 3 vs. 4 | 1 vs.2
      Jan 16 | | HOLIDAY WEEKEND
      Jan 20 | 8:00 PM | 3 vs. 1 | _
      Jan 27 | 7:30 PM | 2 vs. 3 | 4 vs. 1`;
    expect(await gamesScanned("pdf", [legend, grid])).toEqual(GAMES);
  });
});
