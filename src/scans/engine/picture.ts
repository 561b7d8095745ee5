import { imageMeta } from "image-meta";

import { PlayerError } from "@/lib/errors";

import type { Gray } from "../ink/gray";
import { type Decoded, drawn, type Platform } from "./platform";

export const MOST_MEGAPIXELS = 64;

/** A photo is shrunk to this many pixels, and a long screenshot to no less than this width. */
const READ_PIXELS = 6_000_000;
const NARROWEST = 750;

async function decode(bytes: Uint8Array, platform: Platform): Promise<Decoded> {
  const { width, height } = imageMeta(bytes);
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new PlayerError(
      `This picture is over the limit of ${MOST_MEGAPIXELS} megapixels. Crop it to the schedule.`,
    );
  }
  return platform.decodePicture(bytes);
}

export async function openPicture(bytes: Uint8Array, platform: Platform): Promise<Gray> {
  const picture = await decode(bytes, platform).catch((error: unknown) => {
    if (error instanceof PlayerError) throw error;
    throw new PlayerError(
      "This picture is damaged, or of a kind that Laceup can't open. Try a screenshot of it.",
    );
  });
  const fitting = Math.sqrt(READ_PIXELS / (picture.width * picture.height));
  const scale = Math.min(1, Math.max(fitting, NARROWEST / picture.width));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  return drawn(platform, { width, height }, (context) => {
    context.imageSmoothingEnabled = scale < 1;
    context.imageSmoothingQuality = "high";
    context.drawImage(picture, 0, 0, width, height);
    picture.close?.();
  });
}
