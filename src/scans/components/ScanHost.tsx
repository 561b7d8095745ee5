import { toBase64 } from "@exodus/bytes/base64.js";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { type Job, jobs } from "../jobs";
import { READER_STOPPED } from "../messages";
import ScanEngine from "./ScanEngine";

/** Small enough that encoding a part never holds up the screen. */
const PART_BYTES = 256 * 1024;

function RunningJob({ job: { kind, files, report, finish } }: { job: Job }): ReactElement {
  // Left alone, a web view that ran out of memory would reload and try again for ever.
  const giveUp = (): void => finish({ refusal: READER_STOPPED });
  return (
    <View aria-hidden className="pointer-events-none absolute h-px w-px overflow-hidden opacity-0">
      <ScanEngine
        kind={kind}
        fileSizes={files.map((file) => file.length)}
        readPart={async (file, offset) => toBase64(files[file]!.subarray(offset, offset + PART_BYTES))}
        onProgress={async (progress) => report(progress)}
        onFinish={async (outcome) => finish(outcome)}
        dom={{ onContentProcessDidTerminate: giveUp, onRenderProcessGone: giveUp }}
      />
    </View>
  );
}

/** Runs the reads that `useScanner` starts, out of sight. */
export function ScanHost(): ReactElement[] {
  return useStore(jobs).map((job) => <RunningJob key={job.id} job={job} />);
}
