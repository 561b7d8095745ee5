import { type ComponentType, useEffect, useEffectEvent, useState } from "react";

import { messageFor } from "@/lib/errors";
import { createRequiredContext } from "@/lib/hooks";
import type { OpenedSource, Progress } from "@/readers";
import { useScanner } from "@/scans/hooks";

import type { Handover } from "./handover";
import { openHandover } from "./openHandover";

export type ShareReceiverProps = { onShare: (handover: Handover) => void };

export type SourceServices = {
  /** Draws nothing. While mounted, it reports what other apps share with Laceup. */
  ShareReceiver: ComponentType<ShareReceiverProps>;
};

export const [SourceServicesProvider, useSourceServices] =
  createRequiredContext<SourceServices>("Source services");

type Reading = { step: "idle" } | { step: "reading"; progress: Progress } | { step: "failed"; cause: string };

const IDLE: Reading = { step: "idle" };

/** Reads one source at a time. Starting another or leaving the screen cancels the one under way. */
export function useReading(onRead: (source: OpenedSource) => void): {
  reading: Reading;
  start: (handover: Handover) => void;
  cancel: () => void;
} {
  const scanner = useScanner();
  const [handover, setHandover] = useState<Handover | null>(null);
  const [reading, setReading] = useState<Reading>(IDLE);

  const finish = useEffectEvent((source: OpenedSource) => {
    setReading(IDLE);
    onRead(source);
  });

  useEffect(() => {
    if (!handover) return undefined;
    const job = new AbortController();
    const report = (next: Reading): void => {
      if (!job.signal.aborted) setReading(next);
    };
    openHandover(handover, {
      scanner,
      signal: job.signal,
      onProgress: (progress) => report({ step: "reading", progress }),
    }).then(
      (source) => job.signal.aborted || finish(source),
      (error: unknown) => report({ step: "failed", cause: messageFor(error, "It couldn't be opened.") }),
    );
    return () => job.abort();
  }, [handover, scanner]);

  return {
    reading,
    start(next) {
      setReading({ step: "reading", progress: { fraction: 0, label: "Opening it" } });
      setHandover(next);
    },
    cancel() {
      setReading(IDLE);
      setHandover(null);
    },
  };
}
