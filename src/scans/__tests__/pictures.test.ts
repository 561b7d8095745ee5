import { readFile } from "node:fs/promises";

import { createCanvas, GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";
import fc from "fast-check";

import FILES from "../engine/files.json";
import { loadRecognizer } from "../engine/tesseract";
import { type Gray, grayOf, turned } from "../ink/gray";
import { readPicture } from "../ink/readPicture";
import type { Recognizer } from "../ink/readStrip";
import { gridOf } from "../layout/grid";
import { DOUBTED } from "../page";

const TABLE = [
  ["Date", "Time", "Opponent", "Venue"],
  ["Jan 13", "9:15 PM", "Mighty Otters", "Rink 2"],
  ["Jan 20", "11:10 PM", "Ice Hounds", "Civic Arena"],
  ["Feb 3", "8:05 PM", "Blades of Glory", "Rink 1"],
];

let recognize: Recognizer;

beforeAll(async () => {
  GlobalFonts.registerFromPath(
    require.resolve("@expo-google-fonts/open-sans/400Regular/OpenSans_400Regular.ttf"),
    "League",
  );
  recognize = await loadRecognizer((name) => readFile(require.resolve(FILES[name])));
});

type Style = { ink?: string; ground?: string[]; ruled?: boolean; degrees?: number; blurred?: string };

function picture(width: number, height: number, draw: (context: SKRSContext2D) => void) {
  const context = createCanvas(width, height).getContext("2d");
  draw(context);
  return grayOf(context.getImageData(0, 0, width, height));
}

const table = ({ ink = "black", ground = ["white", "white"], ruled, degrees = 0, blurred }: Style = {}) =>
  picture(1000, 420, (context) => {
    const wash = context.createLinearGradient(0, 0, 1000, 420);
    ground.forEach((colour, index) => wash.addColorStop(index, colour));
    context.fillStyle = wash;
    context.fillRect(0, 0, 1000, 420);
    context.translate(60, 60);
    context.rotate((degrees * Math.PI) / 180);
    Object.assign(context, { font: "26px League", fillStyle: ink, strokeStyle: ink, lineWidth: 2 });
    TABLE.forEach((row, y) =>
      row.forEach((text, x) => {
        context.filter = text === blurred ? "blur(6px)" : "none";
        context.fillText(text, 220 * x + 6, 50 * y + 34);
        if (ruled) context.strokeRect(220 * x, 50 * y, 220, 50);
      }),
    );
  });

const read = (gray: Gray) =>
  gridOf(readPicture(gray, recognize, () => undefined)).rows.map((row) =>
    row.map(({ text, confidence = 1 }) => (confidence > DOUBTED ? text : "doubted")),
  );

test.each<[string, Style]>([
  ["black on white", {}],
  ["white on black, between ruled lines", { ink: "white", ground: ["black", "black"], ruled: true }],
  ["yellow on a gradient", { ink: "gold", ground: ["navy", "crimson"] }],
  ["askew and in shadow", { ground: ["ivory", "gray"], ruled: true, degrees: 6 }],
])("a table is read %s", (_, style) => expect(read(table(style))).toEqual(TABLE));

test("a page on its side is turned upright", () => expect(read(turned(table()))).toEqual(TABLE));

test("a blurred date is a doubted cell, not a gap", () => {
  expect(read(table({ blurred: "Jan 20" }))).toEqual([
    TABLE[0],
    TABLE[1],
    ["doubted", ...TABLE[2].slice(1)],
    TABLE[3],
  ]);
});

test("pictures of any size with only shapes in them hold no dates or times", () => {
  const side = fc.integer({ min: 1, max: 120 });
  const shapes = fc.array(fc.tuple(side, side, side, side, fc.constantFrom("white", "gray", "red")));
  fc.assert(
    fc.property(side, side, shapes, (width, height, boxes) => {
      const gray = picture(width, height, (context) => {
        for (const [x, y, across, down, colour] of boxes) {
          context.fillStyle = colour;
          context.fillRect(x - 10, y - 10, across, down / 4);
        }
      });
      expect(read(gray).join()).not.toMatch(/\d[:/]\d/);
    }),
    { seed: 6, numRuns: 60 },
  );
});
