import { createRequiredContext } from "@/lib/hooks";

import type { Photos } from ".";

export const [PhotosProvider, usePhotos] = createRequiredContext<Photos>("Photos");
