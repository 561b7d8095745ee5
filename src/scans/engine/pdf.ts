// pdf.js counts on these two, which Node 20 and Safari before 17.4 lack.
import "core-js/actual/array-buffer/transfer-to-fixed-length";
import "core-js/actual/promise/with-resolvers";
// With its worker's code loaded beside it, pdf.js parses on this thread and fetches nothing.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";

import { getDocument, type PDFPageProxy, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

import { PlayerError } from "@/lib/errors";

import type { Gray } from "../ink/gray";
import type { Page } from "../page";
import { textOf } from "./pdfPage";
import { MOST_MEGAPIXELS } from "./picture";
import { drawn, type Platform } from "./platform";

export type Pdf = {
  pageCount: number;
  /** A page's text, or its picture when it has to be read by OCR. The first page is 0. */
  load: (index: number) => Promise<Page | Gray>;
  close: () => Promise<void>;
};

/** About 220 dots an inch for a letter-sized page. */
const RENDERED_PIXELS = 4_500_000;

/** pdf.js's own factories need a document or the network, and a worker in the app has neither. */
function factoriesFor({ createCanvas, loadFile }: Platform): object {
  type Sheet = { canvas: OffscreenCanvas };
  class CanvasFactory {
    create(width: number, height: number): Sheet & { context: unknown } {
      const canvas = createCanvas(width, height);
      return { canvas, context: this.getNoAlphaContext(canvas) };
    }
    getNoAlphaContext = (canvas: OffscreenCanvas): unknown =>
      canvas.getContext("2d", { willReadFrequently: true });
    reset = ({ canvas }: Sheet, width: number, height: number): unknown =>
      Object.assign(canvas, { width, height });
    destroy = (sheet: Sheet): unknown => this.reset(sheet, 1, 1);
  }
  class FilterFactory {
    addFilter = (): string => "none";
    addAlphaFilter = this.addFilter;
    addLuminosityFilter = this.addFilter;
    addKnockoutFilter = this.addFilter;
    destroy = (): void => undefined;
  }
  class BinaryDataFactory {
    fetch = ({ filename }: { filename: string }): Promise<Uint8Array> => loadFile(filename);
  }
  return { CanvasFactory, FilterFactory, BinaryDataFactory };
}

function pictureOf(page: PDFPageProxy, platform: Platform): Promise<Gray> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(RENDERED_PIXELS / (width * height)) });
  return drawn(platform, viewport, (context) => {
    const canvasContext = context as unknown as CanvasRenderingContext2D;
    // Drawing for display waits on animation frames, which a hidden page never gets.
    return page.render({ canvas: null, canvasContext, viewport, intent: "print" }).promise;
  });
}

export async function openPdf(bytes: Uint8Array, platform: Platform): Promise<Pdf> {
  const task = getDocument({
    // It takes over the buffer that it is given.
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    disableFontFace: true,
    useWorkerFetch: false,
    maxImageSize: MOST_MEGAPIXELS * 1e6,
    ...factoriesFor(platform),
  });
  const refuse = async (error: Error): Promise<never> => {
    await task.destroy();
    throw new PlayerError(
      error.name === "PasswordException"
        ? "This PDF is locked with a password. Take a screenshot of it instead."
        : "This PDF is damaged. Download it again, or take a screenshot of it.",
      { cause: error },
    );
  };
  const document = await task.promise.catch(refuse);

  async function load(index: number): Promise<Page | Gray> {
    const page = await document.getPage(index + 1);
    const content = (await textOf(page)) ?? (await pictureOf(page, platform));
    page.cleanup();
    return content;
  }
  return {
    pageCount: document.numPages,
    load: (index) => load(index).catch(refuse),
    close: () => task.destroy(),
  };
}
