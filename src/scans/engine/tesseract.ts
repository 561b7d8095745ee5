import { toBase64 } from "@exodus/bytes/base64.js";
import loadTesseract from "tesseract.js-core/tesseract-core-simd-lstm";

import type { Gray } from "../ink/gray";
import type { Recognizer } from "../ink/readStrip";
import type { Platform } from "./platform";

const LSTM_ONLY = 1;
const SINGLE_LINE = 7;
const RAW_LINE = 13;
const MOST_REMEMBERED = 500;

function portableGraymap({ width, height, data }: Gray): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

export async function loadRecognizer(loadFile: Platform["loadFile"]): Promise<Recognizer> {
  const packed = new Blob([await loadFile("eng.traineddata.gz")]).stream();
  const [model, { FS, TessBaseAPI }] = await Promise.all([
    new Response(packed.pipeThrough(new DecompressionStream("gzip"))).arrayBuffer(),
    loadTesseract({ wasmBinary: await loadFile("tesseract.wasm"), printErr: () => undefined }),
  ]);
  FS.writeFile("eng.traineddata", new Uint8Array(model));
  const api = new TessBaseAPI();
  if (api.Init(null, "eng", LSTM_ONLY) !== 0) throw new Error("Tesseract did not start");
  api.SetVariable("tessedit_do_invert", "0");
  api.SetVariable("user_defined_dpi", "300");

  function recognize(file: Uint8Array, raw: boolean): ReturnType<Recognizer> {
    FS.writeFile("/input", file);
    api.SetPageSegMode(raw ? RAW_LINE : SINGLE_LINE);
    api.SetImageFile(1, 0);
    api.Recognize(null);
    return api
      .GetTSVText()
      .split("\n")
      .map((row) => row.split("\t").slice(10))
      .flatMap(([score, text]) => (text?.trim() ? [{ text: text.trim(), score: Number(score) }] : []));
  }

  // A screenshot repeats its team names, times and icons to the pixel.
  const remembered = new Map<string, ReturnType<Recognizer>>();
  return (line, raw) => {
    const file = portableGraymap(line);
    const key = `${raw} ${toBase64(file)}`;
    const words = remembered.get(key) ?? recognize(file, raw);
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(key, words);
    return words;
  };
}
