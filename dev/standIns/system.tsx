import { getDocumentAsync } from "expo-document-picker";
import { type ReactElement, useState } from "react";

import { Button, type DateTimePickerProps, Sheet, type SystemServices } from "@/components/ui";
import type { PickedFile } from "@/lib/files";
import { fromIsoTime, isoTime } from "@/lib/time";
import { useScheme } from "@/theme/hooks";

import { openPanel } from "../panel/state";

function DateTimePicker({ title, mode, value, onPick, onClose }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(mode === "date" ? value.day : isoTime(value.time));
  const pick = (): void =>
    onPick(mode === "date" ? { ...value, day: text } : { ...value, time: fromIsoTime(text) });
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" disabled={!text} onPress={pick} />}>
      <input
        aria-label={`Pick a ${mode}`}
        type={mode}
        max={mode === "date" ? "2999-12-31" : undefined}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="min-h-14 rounded-control border border-line bg-card px-4 font-semibold text-18 text-ink"
        style={{ colorScheme: useScheme() }}
      />
    </Sheet>
  );
}

export const pickedFileOf = (file: File): PickedFile => ({
  name: file.name,
  mimeType: file.type || null,
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

export const systemStandIns: SystemServices = {
  DateTimePicker,
  haptic: () => undefined,
  openSystemSettings: async () => openPanel("Device"),
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? pickedFileOf(file) : null;
  },
  /** The share sheet is a download. */
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
};
