import type { Proposal } from "@/imports";
import { PlayerError } from "@/lib/errors";
import type { PickedFile } from "@/lib/files";

import type { Entry } from "./entry";
import { decoded } from "./formats/decoding";
import { kindOf, textKindOf } from "./formats/kinds";
import type { Grid } from "./grid";
import { findEntries } from "./layouts/sheets";
import { checkLimit } from "./limits";
import { type Pace, paceOf, partOf } from "./pace";
import { createProposer } from "./settling/proposer";
import type { OpenedSource, OpenOptions, Scanner, SourceInput, Watch } from "./source";

/** A calendar gives its games outright. Everything else gives grids to find them in. */
type Contents = Pick<Proposal, "sourceType"> &
  ({ grids: Grid[] } | { entries: Entry[]; name: string | null });

/** The share of the progress bar that opening the container takes. */
const OPENING = 0.8;

const NO_GAMES: Partial<Record<Proposal["sourceType"], string>> = {
  ics: "This calendar has no games in it.",
  web: "No games were found on this page. If it loads its schedule afterwards, or needs a sign-in, copy the schedule and paste it, or take a screenshot.",
  image: "No games were found in the picture. Try a sharper one that shows the dates and the teams.",
};

const openingPace = (watch: Watch): Pace => paceOf(watch, "Reading the schedule", 0, OPENING);

async function scan(
  sourceType: "pdf" | "image",
  { scanner, signal, onProgress }: OpenOptions,
  read: (scanner: Scanner, watch: Watch) => Promise<Grid[]>,
): Promise<Contents> {
  if (!scanner)
    throw new PlayerError(
      `${sourceType === "pdf" ? "PDFs" : "Pictures"} can't be read on this device. Copy the schedule's text and paste it instead.`,
    );
  const grids = await read(scanner, {
    signal,
    onProgress: ({ fraction, label }) => onProgress?.({ fraction: fraction * OPENING, label }),
  });
  checkLimit(
    "rows",
    grids.reduce((sum, { rows }) => sum + rows.length, 0),
  );
  return { sourceType, grids };
}

async function openWorkbook(bytes: Uint8Array, watch: Watch): Promise<Contents> {
  const { readWorkbook } = await import("./formats/workbook");
  return { sourceType: "sheet", grids: await readWorkbook(bytes, openingPace(watch)) };
}

async function openText(text: string, plainType: "sheet" | "text", watch: Watch): Promise<Contents> {
  if (!text.trim()) throw new PlayerError("There is nothing in it to read.");
  switch (textKindOf(text)) {
    case "binary":
      throw new PlayerError(
        "Laceup can't open this kind of file. It reads spreadsheets, calendars, web pages, PDFs and pictures.",
      );
    case "calendar": {
      const { readCalendar } = await import("./formats/calendar");
      return { sourceType: "ics", ...(await readCalendar(text, openingPace(watch))) };
    }
    case "plain": {
      const { readPlainText } = await import("./formats/plainText");
      return { sourceType: plainType, grids: [readPlainText(text)] };
    }
    default: {
      const { readPage } = await import("./formats/page");
      return { sourceType: "web", grids: [await readPage(text, openingPace(watch))] };
    }
  }
}

function openContent(
  content: string | Uint8Array,
  options: OpenOptions,
  charset?: string,
): Promise<Contents> {
  checkLimit("fileBytes", content.length);
  if (typeof content === "string") return openText(content, "text", options);
  const kind = kindOf(content);
  if (kind === "pdf") return scan("pdf", options, (scanner, watch) => scanner.readPdf(content, watch));
  if (kind === "picture")
    return scan("image", options, (scanner, watch) => scanner.readPictures([content], watch));
  const text = kind === "text" ? decoded(content, charset) : null;
  return text === null || textKindOf(text) === "xmlWorkbook"
    ? openWorkbook(content, options)
    : openText(text, "sheet", options);
}

async function openFiles(files: PickedFile[], options: OpenOptions): Promise<Contents> {
  checkLimit("pictures", files.length);
  for (const { size } of files) checkLimit("fileBytes", size);
  const contents: Uint8Array[] = [];
  for (const file of files) {
    const bytes = await file.read().catch((cause: unknown) => {
      throw cause instanceof PlayerError
        ? cause
        : new PlayerError(`“${file.name}” couldn't be opened. Choose it again.`, { cause });
    });
    checkLimit("fileBytes", bytes.length);
    if (files.length > 1 && kindOf(bytes) !== "picture")
      throw new PlayerError("Choose one file at a time, or several pictures.");
    contents.push(bytes);
  }
  if (contents.length > 1)
    return scan("image", options, (scanner, watch) => scanner.readPictures(contents, watch));
  return openContent(contents[0] ?? "", options);
}

function illegibleIn(contents: Contents): string[] {
  const what = contents.sourceType === "pdf" ? "Page" : "Picture";
  return ("grids" in contents ? contents.grids : []).flatMap(({ rows, fromPicture }, index) =>
    fromPicture && rows.length === 0
      ? [`${what} ${index + 1} couldn't be read, so its games are missing.`]
      : [],
  );
}

function nameOf(input: SourceInput): string {
  if (input.kind !== "files") return input.kind === "page" ? input.address : "Pasted text";
  return input.files.length > 1 ? `${input.files.length} pictures` : (input.files[0]?.name ?? "");
}

export async function open(input: SourceInput, options: OpenOptions): Promise<OpenedSource> {
  await openingPace(options)(0);
  const contents = await (input.kind === "files"
    ? openFiles(input.files, options)
    : input.kind === "text"
      ? openContent(input.text, options)
      : openContent(input.content, options, input.charset));
  const pace = paceOf(options, "Finding the games", OPENING, 1);
  const entries =
    "grids" in contents ? await findEntries(contents.grids, partOf(pace, 0, 2)) : contents.entries;

  const origin = input.kind === "page" ? input.address : "name" in contents ? contents.name : null;
  const source = { sourceType: contents.sourceType, origin, name: nameOf(input) };
  const propose = await createProposer(entries, source, illegibleIn(contents), partOf(pace, 1, 2));
  if (!propose)
    throw new PlayerError(
      NO_GAMES[source.sourceType] ?? "No games were found. Each game needs a date and an opponent.",
    );
  return { ...source, propose };
}
