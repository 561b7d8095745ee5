import { useEffect, useState } from "react";

import { createRequiredContext } from "@/lib/hooks";
import { useCore } from "@/records/hooks";

import type { Photos } from "./photos";

export const [PhotosProvider, usePhotos] = createRequiredContext<Photos>("Photos");

/** Undefined while it is looked for, and null until sync or a restore brings the photo to this device. */
export function usePhotoUri(photoId: string): string | null | undefined {
  const { photoStore } = useCore();
  const [found, setFound] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    let looking = true;
    async function look(): Promise<void> {
      const uri = await photoStore.uriOf(photoId).catch(() => null);
      if (!looking) return;
      looking = uri === null;
      setFound({ photoId, uri });
    }
    void look();
    const stop = photoStore.arrivals.subscribe(() => looking && void look());
    return () => {
      looking = false;
      stop();
    };
  }, [photoId, photoStore]);

  return found?.photoId === photoId ? found.uri : undefined;
}
