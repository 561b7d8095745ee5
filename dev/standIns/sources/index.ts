import { useEffect } from "react";

import { handoverOfText } from "@/sources";
import type { ShareReceiverProps, SourceServices } from "@/sources/hooks";

import { pickedFileOf } from "../system";

/** Dropping files, text or a link on the page stands in for sharing them from another app. */
function ShareReceiver({ onShare }: ShareReceiverProps): null {
  useEffect(() => {
    const listening = new AbortController();
    function receive(event: DragEvent): void {
      event.preventDefault();
      const files = [...(event.dataTransfer?.files ?? [])].map(pickedFileOf);
      const text = event.dataTransfer?.getData("text/plain");
      if (files.length > 0) onShare({ kind: "files", files });
      else if (text) onShare(handoverOfText(text));
    }
    addEventListener("dragover", (event) => event.preventDefault(), { signal: listening.signal });
    addEventListener("drop", receive, { signal: listening.signal });
    return () => listening.abort();
  }, [onShare]);
  return null;
}

export const sourceStandIns: SourceServices = { ShareReceiver };
