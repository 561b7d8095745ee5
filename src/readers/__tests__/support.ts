import { asFirstImport } from "@/imports";
import { fromIsoWallTime, instantOf, isoTime, wallTimeAt } from "@/lib/time";

import { openSource, propose } from "..";

const ZONE = "America/New_York";

export const fileOf = (content, name = "schedule") => {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, mimeType: null, size: bytes.length, read: async () => bytes };
};

export const contextOf = ({
  team = "Night Owls",
  now = "2027-01-08T10:00",
  zone = ZONE,
  locale = "en-US",
  listedAs = null,
  seasons = [],
  answers = {},
} = {}) => ({
  teamName: team,
  listedAs,
  seasons,
  answers,
  moment: { now: fromIsoWallTime(now, zone), zone, locale, uses24Hours: false },
});

/** Takes away the indentation of a template literal. */
export function text(lines) {
  const indent = /^\n( *)/.exec(lines)?.[1] ?? "";
  return lines.replaceAll(`\n${indent}`, "\n").replace(/^\n/, "");
}

export async function proposalOf(content, options = {}) {
  const file = fileOf(typeof content === "string" ? text(content) : content, options.name);
  return propose(await openSource({ kind: "files", files: [file] }, { scanner: null }), contextOf(options));
}

/** A line for each game, in the device's zone. A flagged one ends in what its doubts are about. */
export function linesOf({ games }, options = {}) {
  const { moment } = contextOf(options);
  return asFirstImport(games, moment.now).map((game) => {
    const { day, time } =
      game.day && game.time !== null
        ? wallTimeAt(instantOf(game.day, game.time, game.zone), moment.zone)
        : game;
    const doubts = [...new Set(game.doubts.map(({ about }) => `${about}?`))];
    const parts = [day, time !== null && isoTime(time), game.opponent, game.venue && `@ ${game.venue}`];
    return [...parts, game.cancelled && "cancelled", ...doubts].filter(Boolean).join(" ");
  });
}

export const gamesIn = async (content, options) => linesOf(await proposalOf(content, options), options);

/** Cells are parted by "|" and a cell's lines by "//". A cell that starts with "~" was hard to read. */
const gridOf = (drawing, fromPicture) => ({
  fromPicture,
  rows: text(drawing)
    .split("\n")
    .map((line) =>
      line.split("|").map((cell) => ({
        text: cell.trim().replace("~", "").replaceAll(" // ", "\n"),
        confidence: cell.includes("~") ? 0.3 : 0.95,
      })),
    ),
});

/** The games in what a scanner made of a PDF's pages or of several pictures. */
export async function gamesScanned(kind, drawings, options) {
  const grids = async () => drawings.map((drawing) => gridOf(drawing, kind === "pictures"));
  const files =
    kind === "pdf" ? [fileOf("%PDF-1.7")] : drawings.map(() => fileOf(Uint8Array.of(0xff, 0xd8, 0xff)));
  const source = await openSource(
    { kind: "files", files },
    { scanner: { readPdf: grids, readPictures: grids } },
  );
  return linesOf(propose(source, contextOf(options)), options);
}

export const calendarOf = (events, head = "") =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    text(head),
    ...events.map((event) => `BEGIN:VEVENT\n${text(event)}\nEND:VEVENT`),
    "END:VCALENDAR",
  ]
    .join("\n")
    .replaceAll("\n", "\r\n");

/** What most of the samples hold for the Night Owls. */
export const GAMES = [
  "2027-01-13 21:15 Otters @ Rink 2",
  "2027-01-20 20:00 Hawks @ Rink 1",
  "2027-01-27 19:30 Polar Kings @ Rink 2",
];
export const WITHOUT_VENUES = GAMES.map((game) => game.replace(/ @.*/, ""));
