import { Directory, File, Paths } from "expo-file-system";

import type { PhotoStore } from "@/records";

const EXTENSION = ".jpg";

// Paths are built on each use, because iOS moves an app's folder when the app is updated.
const folder = (): Directory => new Directory(Paths.document, "photos");
const fileOf = (photoId: string): File => new File(folder(), photoId + EXTENSION);

function existing(photoId: string): File | null {
  const file = fileOf(photoId);
  return file.exists ? file : null;
}

export const photoStore: PhotoStore = {
  async write(photoId, jpeg) {
    folder().create({ idempotent: true });
    fileOf(photoId).write(jpeg);
  },
  read: async (photoId) => existing(photoId)?.bytes() ?? null,
  uriOf: async (photoId) => existing(photoId)?.uri ?? null,
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name.replace(EXTENSION, "")),
  remove: async (photoId) => existing(photoId)?.delete(),
};
