import { PlayerError } from "@/lib/errors";
import { type Grid, LIMITS, type Scanner, type Watch } from "@/readers";

import type { Gray } from "../ink/gray";
import { readPicture } from "../ink/readPicture";
import type { Recognizer } from "../ink/readStrip";
import { gridOf } from "../layout/grid";
import { CANCELLED, progressOf } from "../messages";
import type { Page } from "../page";
import { openPicture } from "./picture";
import type { Platform } from "./platform";
import { loadRecognizer } from "./tesseract";

type Sheets = { noun: "page" | "picture"; count: number; load: (index: number) => Promise<Page | Gray> };

/** The reader itself. It needs WebAssembly and keeps its thread busy, so the app runs it in a web worker. */
export function createScanner(platform: Platform): Scanner {
  let recognizer: Promise<Recognizer> | undefined;

  async function readAll({ noun, count, load }: Sheets, { onProgress, signal }: Watch): Promise<Grid[]> {
    const grids: Grid[] = [];
    for (let index = 0; index < count; index++) {
      let reported = -1;
      const step = (share: number): void => {
        if (signal?.aborted) throw new PlayerError(CANCELLED);
        if (share - reported < 0.05) return;
        reported = share;
        onProgress?.(progressOf(noun, index + share, count));
      };
      step(0);
      const sheet = await load(index);
      const page =
        "pieces" in sheet
          ? sheet
          : readPicture(sheet, await (recognizer ??= loadRecognizer(platform.loadFile)), step);
      grids.push(gridOf(page));
    }
    return grids;
  }

  return {
    readPictures: (pictures, watch) =>
      readAll(
        { noun: "picture", count: pictures.length, load: (index) => openPicture(pictures[index]!, platform) },
        watch,
      ),

    async readPdf(bytes, watch) {
      const { openPdf } = await import("./pdf");
      const { pageCount, load, close } = await openPdf(bytes, platform);
      try {
        if (pageCount > LIMITS.pages) {
          throw new PlayerError(`This PDF is over the limit of ${LIMITS.pages} pages.`);
        }
        return await readAll({ noun: "page", count: pageCount, load }, watch);
      } finally {
        await close();
      }
    },
  };
}
