import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedFile, SharedFile } from "@/lib/files";

export function fileAt(uri: string, name: string, mimeType: string | null): PickedFile {
  const file = new File(uri);
  return { name, mimeType, size: file.size, read: () => file.bytes() };
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  return asset ? fileAt(asset.uri, asset.name, asset.mimeType ?? null) : null;
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
