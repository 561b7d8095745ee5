import fc from "fast-check";

import { gridOf } from "../layout/grid";
import type { Box, Page, Piece } from "../page";

/** Ten-point text whose letters are all five points wide. */
const at = (left: number, baseline: number, text: string, more: Partial<Piece> = {}): Piece => ({
  text,
  left,
  right: left + 5 * text.length,
  top: baseline - 7.2,
  bottom: baseline,
  ...more,
});
const line = (baseline: number, texts: string[], more: Partial<Piece> = {}) =>
  texts.flatMap((text, column) => (text ? at(70 * column, baseline, text, more) : []));
const ruleAt = (y: number): Box => ({ left: -5, right: 400, top: y, bottom: y });

const rowsOf = (pieces: Piece[][], more: Partial<Page> = {}) =>
  gridOf({ width: 200, pieces: pieces.flat(), rules: [], ...more }).rows;
const textsOf = (...page: Parameters<typeof rowsOf>) =>
  rowsOf(...page).map((row) => row.map(({ text }) => text));

test("cells keep their columns past gaps, under a title that spans them", () => {
  expect(
    textsOf([
      [at(0, 10, "The Sunday league's spring schedule")],
      line(26, ["May 12", "10:00", "Otters"]),
      line(42, ["", "11:30", "Jets"]),
      line(58, ["May 19", "", "Bye"]),
    ]),
  ).toEqual([
    ["The Sunday league's spring schedule"],
    ["May 12", "10:00", "Otters"],
    ["", "11:30", "Jets"],
    ["May 19", "", "Bye"],
  ]);
});

test("a PDF's fragments join into words and phrases, and text printed twice counts once", () => {
  expect(
    textsOf([
      [at(0, 10, "Ni"), at(10, 10, "ght"), at(28, 10, "Owls"), at(90, 10, "Jets"), at(90.3, 10, "Jets")],
    ]),
  ).toEqual([["Night Owls", "Jets"]]);
});

test("cells that nearly touch are parted by a rule, or by the gutter of the other rows", () => {
  const crowded = [at(0, 10, "Mighty Drunks"), at(70, 10, "Rink 1")];
  expect(textsOf([crowded])).toEqual([["Mighty Drunks Rink 1"]]);
  expect(textsOf([crowded], { rules: [{ left: 67, right: 67, top: 0, bottom: 20 }] })).toEqual([
    ["Mighty Drunks", "Rink 1"],
  ]);
  expect(textsOf([crowded, line(26, ["Jets", "Rink 2"])])[0]).toEqual(["Mighty Drunks", "Rink 1"]);
});

describe("a row whose cells wrap is one row", () => {
  const expected = [
    ["Jan 13", "9:15 PM", "Riverside United"],
    ["Jan 20", "8:00 PM", "Jets"],
  ];

  test.each([
    ["at the top", 20],
    ["in the middle", 26],
  ])("with the others set %s", (_, baseline) => {
    const wrapped = [at(140, 20, "Riverside"), at(140, 32, "United")];
    expect(textsOf([line(baseline, ["Jan 13", "9:15 PM"]), wrapped, line(44, expected[1])])).toEqual(
      expected,
    );
  });

  test("with the others set at the bottom, between rules", () => {
    const lines = [
      line(20, ["", "", "Riverside"]),
      line(32, ["Jan 13", "9:15 PM", "United"]),
      line(44, expected[1]),
    ];
    expect(textsOf(lines, { rules: [10, 34, 46].map(ruleAt) })).toEqual(expected);
  });

  test("and is as doubtful as its most doubtful line", () => {
    const [row] = rowsOf([
      line(20, ["Sat, Jan", "9:15"], { confidence: 0.9 }),
      [at(0, 32, "16", { confidence: 0.2 }), at(70, 32, "PM", { confidence: 0.95 })],
    ]);
    expect(row).toEqual([
      { text: "Sat, Jan 16", confidence: 0.2 },
      { text: "9:15 PM", confidence: 0.9 },
    ]);
  });
});

test("several games in one ruled box stay apart", () => {
  const games = [
    ["May 5", "6:30 PM", "Jets vs Owls", "Field 1"],
    ["", "", "Cats vs Elks", "Field 2"],
  ];
  expect(textsOf([line(20, games[0]), line(32, games[1])], { rules: [10, 36].map(ruleAt) })).toEqual(games);
});

test("a card's date tile is one date, and its name and venue keep their lines", () => {
  const card = [
    at(0, 20, "JAN"),
    at(2, 34, "13"),
    at(40, 21, "vs Otters", { shade: 0 }),
    at(40, 33, "Rink 2", { shade: 120 }),
    at(200, 27, "9:15 PM"),
  ];
  expect(textsOf([card])).toEqual([["JAN 13", "vs Otters\nRink 2", "9:15 PM"]]);
});

test("a game written as a sentence is joined up where it wraps, but short lines stay apart", () => {
  const column = (texts: string[]) =>
    textsOf(texts.map((text, index) => line(20 + 13 * index, [text]))).flat();
  expect(
    column(["January 12 at 10:00 pm vs Sons of", "Pitches (Court 3)", "January 19 at 8:05 pm vs Jets"]),
  ).toEqual(["January 12 at 10:00 pm vs Sons of Pitches (Court 3)", "January 19 at 8:05 pm vs Jets"]);
  const cards = [
    "Jan 12 vs Jets",
    "Rink 1",
    "Jan 19 vs Riverside United",
    "Rink 2",
    "Jan 26 vs Elks",
    "Rink 1",
  ];
  expect(column(cards)).toEqual(cards);
});

test("blocks side by side keep their own columns", () => {
  const rows = [
    ["May 24", "July 11"],
    ["10:00 AM Jets @ Owls", "6:00 PM Elks @ Jets"],
    ["2:00 PM Cats @ Elks", "July 12"],
    ["", "9:30 AM Owls @ Cats"],
  ];
  expect(textsOf(rows.map(([left, right], index) => line(20 + 12 * index, [left, "", right])))).toEqual(rows);
});

test("a row that may go on below the picture is doubted", () => {
  const sure = { confidence: 0.9 };
  const lines = [
    line(40, ["Jan 13", "9:15 PM", "Riverside"], sure),
    line(52, ["", "", "United"], sure),
    line(72, ["Jan 20", "8:00 PM", "Blades of"], sure),
  ];
  const lastCells = (bottom: number) =>
    rowsOf(lines, { view: { top: 0, bottom } }).map((row) => row[2].confidence);
  expect(lastCells(76)).toEqual([0.9, 0.5]);
  expect(lastCells(120)).toEqual([0.9, 0.9]);
});

test("however text is scattered, each piece ends in exactly one cell", () => {
  const place = fc.record({
    left: fc.nat(300),
    baseline: fc.nat(200),
    height: fc.integer({ min: 1, max: 30 }),
  });
  fc.assert(
    fc.property(fc.array(place, { maxLength: 60, size: "max" }), fc.array(fc.nat(200)), (places, rules) => {
      const pieces = places.map(({ left, baseline, height }, index) =>
        at(left, baseline, `<${index}>`, { top: baseline - height }),
      );
      const found =
        textsOf([pieces], { rules: rules.map(ruleAt) })
          .join()
          .match(/<\d+>/g) ?? [];
      expect([...found].sort()).toEqual(pieces.map(({ text }) => text).sort());
    }),
    { seed: 6, numRuns: 200 },
  );
});
