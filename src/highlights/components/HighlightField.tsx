import { type ReactElement, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { attempt, Button, Notice, RoundButton, TextBox, useSystem } from "@/components/ui";
import { LIMITS } from "@/records";
import { usePalette } from "@/theme/hooks";

import type { HighlightEntry } from "../commands";
import { usePhotos } from "../hooks";
import { Photo } from "./Photo";

type Props = {
  label?: string;
  value: HighlightEntry;
  /** Gets only what changed, since the note may be typed on while a photo is being copied. */
  onChange: (changes: Partial<HighlightEntry>) => void;
};

/** A note, a photo or both. */
export function HighlightField({ label = "Highlight", value, onChange }: Props): ReactElement {
  const { addPhoto } = usePhotos();
  const { openSystemSettings } = useSystem();
  const { brand } = usePalette();
  const [picking, setPicking] = useState(false);
  const [denied, setDenied] = useState(false);

  async function pick(): Promise<void> {
    setPicking(true);
    const added = addPhoto().then((outcome) => {
      setDenied(outcome === "denied");
      if (outcome && outcome !== "denied") onChange(outcome);
    });
    await attempt(added, "Couldn't use that photo. Try another one.");
    setPicking(false);
  }

  return (
    <View className="gap-3">
      <View className="overflow-hidden rounded-card border border-line bg-card">
        {value.photoId && (
          <View className="h-48 bg-well">
            <Photo photoId={value.photoId} />
            <View className="absolute right-3 top-3">
              <RoundButton
                onBand
                label="Remove photo"
                icon="trash-outline"
                onPress={() => onChange({ photoId: null })}
              />
            </View>
          </View>
        )}
        <View className="flex-row items-center gap-2 pr-4">
          <TextBox
            bare
            multiline
            label={label}
            placeholder="A moment worth keeping"
            maxLength={LIMITS.notes}
            value={value.text}
            onChange={(text) => onChange({ text })}
            className="max-h-48 flex-1 py-5 pl-4 font-regular text-16 web:[field-sizing:content]"
          />
          {picking ? (
            <ActivityIndicator aria-label="Adding photo" color={brand} className="h-11 w-11" />
          ) : (
            <RoundButton
              label={value.photoId ? "Change photo" : "Add photo"}
              icon="image-outline"
              onPress={pick}
            />
          )}
        </View>
      </View>
      {denied && (
        <Notice
          icon="images-outline"
          title="Photos are off for Laceup"
          message="Highlights stay text-only until you allow photos in your device's settings."
        >
          <Button small variant="secondary" label="Open settings" onPress={openSystemSettings} />
        </Notice>
      )}
    </View>
  );
}
