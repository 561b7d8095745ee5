"use dom";

import { fromBase64 } from "@exodus/bytes/base64.js";
import type { DOMProps } from "expo/dom";
import { useEffect, useEffectEvent } from "react";

import type { Progress } from "@/readers";

import { type Outcome, READER_STOPPED, type ScanRequest } from "../messages";
import { readInWorkers } from "./workers";

type Props = {
  kind: ScanRequest["kind"];
  fileSizes: number[];
  /** Some of a file's bytes from `offset` on, in base64. Only text crosses into a web view. */
  readPart: (file: number, offset: number) => Promise<string>;
  onProgress: (progress: Progress) => Promise<void>;
  onFinish: (outcome: Outcome) => Promise<void>;
  dom?: DOMProps;
};

async function fetchRequest({ kind, fileSizes, readPart }: Props): Promise<ScanRequest> {
  const files = fileSizes.map((size) => new Uint8Array(size));
  for (const [index, file] of files.entries()) {
    for (let offset = 0; offset < file.length;) {
      const part = fromBase64(await readPart(index, offset));
      file.set(part, offset);
      offset += part.length;
    }
  }
  return { kind, files };
}

/** Does one read and draws nothing. On a phone it is a web view, because Hermes has no WebAssembly. */
export default function ScanEngine(props: Props): null {
  const read = useEffectEvent(async (signal: AbortSignal) => {
    const outcome = await fetchRequest(props)
      .then((request) => readInWorkers(request, props.onProgress, signal))
      .catch(() => ({
        refusal: READER_STOPPED,
      }));
    if (!signal.aborted) await props.onFinish(outcome);
  });
  useEffect(() => {
    const reading = new AbortController();
    void read(reading.signal);
    return () => reading.abort();
  }, []);
  return null;
}
