import { utils, write } from "@e965/xlsx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { PlayerError } from "@/lib/errors";

import { LIMITS, openSource, propose } from "..";
import { calendarOf, contextOf, fileOf, GAMES, gamesIn } from "./support";
import { workbookOf } from "./workbooks";

const open = (files, options) => openSource({ kind: "files", files }, { scanner: null, ...options });
const PICTURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const ROW = "1/13/2027,9:15 PM,Night Owls,Otters\n";
const repeating = (rule) => calendarOf([`DTSTART:20270113T211500\nSUMMARY:vs Otters\nRRULE:${rule}`]);

describe("a workbook", () => {
  test.each(["xlsx", "xls", "ods", "xlml"])(
    "saved as %s gives its dates from their serials",
    async (type) => {
      expect(await gamesIn(workbookOf(type))).toEqual(GAMES);
    },
  );

  test("with a damaged formula, which the library alone would never finish, is still read", async () => {
    const bytes = workbookOf("xls");
    const setting = Buffer.from(bytes).lastIndexOf(Buffer.of(0x10, 0, 8, 0));
    bytes[setting] = 0x06;
    expect(await gamesIn(bytes)).toEqual(GAMES);
  });

  test.each(["xlsx", "xls", "ods", "xlml"])(
    "saved as %s is refused for a game below the last row allowed",
    async (bookType) => {
      const sheet = utils.aoa_to_sheet([ROW.trim().split(",")]);
      utils.sheet_add_aoa(sheet, [ROW.trim().split(",")], { origin: LIMITS.rows + 9 });
      const bytes = new Uint8Array(write(utils.book_new(sheet), { type: "buffer", bookType }));
      await expect(gamesIn(bytes)).rejects.toThrow("50,000 rows");
    },
  );

  test("is read when only formatting lies below the last row allowed", async () => {
    const [files, path] = [unzipSync(workbookOf("xlsx")), "xl/worksheets/sheet1.xml"];
    const sheet = strFromU8(files[path])
      .replace("A1:D4", "A1:D1048576")
      .replace("</sheetData>", '<row r="1048576"><c r="A1048576" s="1"/></row>$&');
    expect(await gamesIn(zipSync({ ...files, [path]: strToU8(sheet) }))).toEqual(GAMES);
  });

  test("counts its dates from 1904 when it says so", async () => {
    expect(await gamesIn(workbookOf("xlsx", { date1904: true }))).toEqual(GAMES);
  });

  test("skips hidden sheets, fills merged cells and takes years from its tabs", async () => {
    const book = utils.book_new();
    const header = ["Date", "Opponent", "Result"];
    utils.book_append_sheet(book, utils.aoa_to_sheet([header, ["May 1 2020", "Ghosts"]]), "Draft");
    const merged = utils.aoa_to_sheet([header, ["May 4", "Otters", "W"], [null, null, "L"]]);
    merged["!merges"] = ["A2:A3", "B2:B3"].map(utils.decode_range);
    utils.book_append_sheet(book, merged, "2024");
    utils.book_append_sheet(book, utils.aoa_to_sheet([header, ["May 3", "Hawks", "W"]]), "Summer 2025");
    book.Workbook = { Sheets: [{ Hidden: 1 }] };
    const bytes = new Uint8Array(write(book, { type: "array" }));
    expect(await gamesIn(bytes)).toEqual(["2024-05-04 Otters", "2024-05-04 Otters", "2025-05-03 Hawks"]);
  });
});

test("UTF-16 is read, and letters lost to another encoding are flagged", async () => {
  const sheet = "Date\tTime\tOpponent\n1/13/2027\t9:15 PM\tÉtoiles";
  expect(await gamesIn(new Uint8Array(Buffer.from(`\ufeff${sheet}`, "utf16le")))).toEqual([
    "2027-01-13 21:15 Étoiles",
  ]);
  expect(await gamesIn(new Uint8Array(Buffer.from(sheet, "latin1")))).toEqual([
    "2027-01-13 21:15 \ufffdtoiles opponent?",
  ]);
});

test.each([
  ['<meta charset="windows-1252">', undefined, "latin1"],
  ['<meta http-equiv="Content-Type" content="text/html; charset=ISO-8859-1">', undefined, "latin1"],
  ["", "iso-8859-1", "latin1"],
  ['<meta charset="windows-1252">', "utf-8", "utf8"],
  ["", undefined, "utf8"],
])("a page that declares %j, served as %s, keeps its accents", async (head, charset, encoding) => {
  const content = new Uint8Array(Buffer.from(`${head}<p>Jan 13, 2027 9:15 PM vs Étoiles`, encoding));
  const page = { kind: "page", address: "https://league.example", content, charset };
  const { games } = propose(await openSource(page, { scanner: null }), contextOf());
  expect(games).toMatchObject([{ opponent: "Étoiles", doubts: [] }]);
});

test("a page is known by its address, and pasted text by none", async () => {
  const page = {
    kind: "page",
    address: "https://league.example/owls",
    content: "<p>Jan 13, 2027 9:15 PM vs Otters",
  };
  expect(await openSource(page, { scanner: null })).toMatchObject({
    sourceType: "web",
    origin: page.address,
  });
  expect(await openSource({ kind: "text", text: ROW }, { scanner: null })).toMatchObject({
    sourceType: "text",
    origin: null,
  });
});

test("a picture in which nothing is legible is named", async () => {
  const grids = [[[{ text: "Jan 13 9:15 PM vs Otters" }]], []].map((rows) => ({ rows, fromPicture: true }));
  const source = await open([fileOf(PICTURE), fileOf(PICTURE)], {
    scanner: { readPictures: async () => grids },
  });
  expect(propose(source, contextOf()).notices).toEqual([
    "Picture 2 couldn't be read, so its games are missing.",
  ]);
});

test("an export with a zone column is on the 24-hour clock, and its empty venues stay empty", async () => {
  const sheet = "Date,Time,Time zone,Opponent,Venue,Role\n2027-01-13,10:00,America/New_York,Otters,,Field";
  expect(await gamesIn(sheet)).toEqual(["2027-01-13 10:00 Otters"]);
});

function zipClaiming(size) {
  const zip = zipSync({ "xl/workbook.xml": new Uint8Array(1000) }, { level: 0 });
  const directory = Buffer.from(zip).indexOf("PK\x01\x02");
  new DataView(zip.buffer).setUint32(directory + 24, size, true);
  return zip;
}

test.each([
  [
    "25 MB",
    () => [{ ...fileOf(""), size: LIMITS.fileBytes + 1, read: () => Promise.reject(new Error("read")) }],
  ],
  ["20 pictures", () => Array(21).fill(fileOf(PICTURE))],
  ["50,000 rows", () => [fileOf(ROW.repeat(LIMITS.rows + 1))]],
  ["50,000 rows", () => [fileOf(`<table>${"<tr><td>a<td>b".repeat(LIMITS.rows + 1)}`)]],
  ["50,000 rows", () => [fileOf(calendarOf(Array(LIMITS.rows + 1).fill("UID:a")))]],
  ["500 columns", () => [fileOf("a,".repeat(600))]],
  [
    "2,000,000 cells",
    () => [
      fileOf(
        zipSync({
          "content.xml": strToU8(
            `<table:table-row table:number-rows-repeated="999999"><table:table-cell table:number-columns-repeated="999">`,
          ),
        }),
      ),
    ],
  ],
  ["100 MB", () => [fileOf(zipClaiming(LIMITS.unpackedBytes + 1))]],
  ["500 levels", () => [fileOf("<div>".repeat(600))]],
  ["500 levels", () => [fileOf("BEGIN:VCALENDAR\n".repeat(600))]],
  ["1,000 repeats", () => [fileOf(repeating("FREQ=DAILY;COUNT=999999999"))]],
  ["at most daily", () => [fileOf(repeating("FREQ=SECONDLY"))]],
  ["saved as Shift_JIS", () => [fileOf('<meta charset="shift_jis"><p>Jan 13 vs Otters')]],
  ["nothing in it", () => [fileOf(" \n")]],
  ["No games", () => [fileOf("Name,Phone\nDana,555-0100")]],
  ["take a screenshot", () => [fileOf("<div id=app></div><script>load()</script>")]],
  ["row 2 is never closed", () => [fileOf(`${ROW}1/20/2027,8:00 PM,"Hawks,Night Owls\n${ROW}`)]],
  ["calendar is damaged", () => [fileOf(repeating("FREQ=DAILY").slice(0, -30))]],
  ["workbook is damaged", () => [fileOf(workbookOf("xlsx").slice(0, 900))]],
  ["kind of file", () => [fileOf(zipSync({ "word/document.xml": new Uint8Array(9) }))]],
  ["kind of file", () => [fileOf(Uint8Array.of(1, 0, 2, 0))]],
  ["one file at a time", () => [fileOf(PICTURE), fileOf(ROW)]],
  ["PDFs can't be read", () => [fileOf("%PDF-1.7")]],
  ["Pictures can't be read", () => [fileOf(PICTURE)]],
  ["couldn't be opened", () => [{ ...fileOf(ROW), read: () => Promise.reject(new Error("EACCES")) }]],
])("a refusal says %j (%#)", async (cause, files) => {
  const error = await open(files()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(PlayerError);
  expect(error.message).toContain(cause);
});

test("a long list of different names still lets the screen draw while they are sorted out", async () => {
  const lines = Array.from({ length: 2000 }, (_, at) => `Jan 13 8pm Owls${at} vs Otters${at} - Park${at}`);
  let now = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => (now += 100));
  const fractions = new Set();
  await open([fileOf(lines.join("\n"))], { onProgress: ({ fraction }) => fractions.add(fraction) });
  clock.mockRestore();
  expect([...fractions].filter((fraction) => fraction > 0.9).length).toBeGreaterThan(25);
});

test("progress only moves forward, and a cancelled read stops", async () => {
  const files = [fileOf(ROW.repeat(5000))];
  const fractions = [];
  await open(files, { onProgress: ({ fraction }) => fractions.push(fraction) });
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));

  const controller = new AbortController();
  const onProgress = ({ fraction }) => fraction > 0 && controller.abort();
  await expect(open(files, { signal: controller.signal, onProgress })).rejects.toThrow("cancelled");
});
