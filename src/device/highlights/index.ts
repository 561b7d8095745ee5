import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { HighlightServices, PictureRequest } from "@/highlights";
import type { PickedFile } from "@/lib/files";

import { fileAt } from "../system/files";

/** The manipulator encodes a decoded bitmap, so none of the original's metadata reaches the copy. */
async function shrunk(
  uri: string,
  { longestSide, quality }: Required<PictureRequest>["shrink"],
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be missing, or swapped for a photo taken upright.
  const original = await context.renderAsync();
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const small = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  for (const shared of [context, original, small]) shared.release();
  return fileAt(saved.uri, "Photo.jpg", "image/jpeg");
}

export const highlightServices: HighlightServices = {
  async pickPictures({ most, shrink }) {
    // The system's picker hands over only what is chosen, so access to the whole library is never asked for.
    if ((await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED) return "denied";
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
      // JPEG in place of HEIC, which the schedule reader can't decode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return Promise.all(
      (assets ?? []).map(({ uri, fileName, mimeType }) =>
        shrink ? shrunk(uri, shrink) : fileAt(uri, fileName ?? "Picture", mimeType ?? null),
      ),
    );
  },
};
