import type { PhotoStore } from "@/records";

const folder = (): Promise<Cache> => caches.open("photos");
const pathOf = (photoId: string): string => `/photos/${photoId}`;
const blobOf = async (photoId: string): Promise<Blob | undefined> =>
  (await (await folder()).match(pathOf(photoId)))?.blob();

/** Keeps photos in the browser's Cache Storage. */
export const photoStore: PhotoStore = {
  write: async (photoId, jpeg) =>
    (await folder()).put(
      pathOf(photoId),
      new Response(jpeg.slice(), { headers: { "content-type": "image/jpeg" } }),
    ),
  async read(photoId) {
    const blob = await blobOf(photoId);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  async uriOf(photoId) {
    const blob = await blobOf(photoId);
    return blob ? URL.createObjectURL(blob) : null;
  },
  list: async () => (await (await folder()).keys()).map(({ url }) => url.slice(url.lastIndexOf("/") + 1)),
  remove: async (photoId) => void (await (await folder()).delete(pathOf(photoId))),
};
