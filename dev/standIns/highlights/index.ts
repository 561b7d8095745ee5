import { getDocumentAsync } from "expo-document-picker";

import type { HighlightServices, PictureRequest } from "@/highlights";

import { requestPermission } from "../device";
import { pickedFileOf } from "../system";

async function shrunk(
  file: File,
  { longestSide, quality }: Required<PictureRequest>["shrink"],
): Promise<File> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
  canvas.getContext("2d")?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const type = "image/jpeg";
  return new File([await canvas.convertToBlob({ type, quality })], "Photo.jpg", { type });
}

/** The photo library is the browser's file chooser. */
export const highlightStandIns: HighlightServices = {
  async pickPictures({ most, shrink }) {
    if (!requestPermission("photos")) return "denied";
    const { assets } = await getDocumentAsync({ type: "image/*", multiple: most > 1, base64: false });
    const files = (assets ?? []).flatMap(({ file }) => file ?? []);
    return Promise.all(files.map(async (file) => pickedFileOf(shrink ? await shrunk(file, shrink) : file)));
  },
};
