import { type ShareIntent, useShareIntent } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";

import { type Handover, handoverOfText } from "@/sources";
import type { ShareReceiverProps, SourceServices } from "@/sources/hooks";

import { fileAt } from "../system/files";

function handoverOf({ files, text, webUrl, meta }: ShareIntent): Handover | null {
  if (files?.length) {
    return {
      kind: "files",
      files: files.map(({ path, fileName, mimeType }) => fileAt(path, fileName ?? "Shared file", mimeType)),
    };
  }
  // Safari hands over the page as it is shown, so nothing is fetched. app.config.ts has the script that adds it.
  if (webUrl && meta?.renderedPage) return { kind: "page", address: webUrl, content: meta.renderedPage };
  return text ? handoverOfText(text) : null;
}

function ShareReceiver({ onShare }: ShareReceiverProps): null {
  const { shareIntent, resetShareIntent } = useShareIntent();
  const deliver = useEffectEvent((handover: Handover) => {
    onShare(handover);
    resetShareIntent();
  });
  useEffect(() => {
    const handover = handoverOf(shareIntent);
    if (handover) deliver(handover);
  }, [shareIntent]);
  return null;
}

export const sourceServices: SourceServices = { ShareReceiver };
