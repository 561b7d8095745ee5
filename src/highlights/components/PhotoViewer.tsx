import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  attempt,
  Button,
  Overlay,
  RoundButton,
  SchemeView,
  SheetFailure,
  Text,
  useSystem,
} from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { useCore } from "@/records/hooks";

import type { GameHighlight } from "../lists";
import { Photo } from "./Photo";

type Props = {
  /** Those with a photo can be stepped through. */
  among: readonly GameHighlight[];
  startId: string;
  /** Left out on the game's own screen. */
  onOpenGame?: (shown: GameHighlight) => void;
  onClose: () => void;
};

/** A photo at full size, over the whole screen. */
export function PhotoViewer({ among, startId, onOpenGame, onClose }: Props): ReactElement | null {
  const { photoStore } = useCore();
  const { shareFile } = useSystem();
  const formats = useFormats();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [shownId, setShownId] = useState(startId);
  const photos = among.filter(({ highlight }) => highlight.photoId);
  const place = photos.findIndex(({ highlight }) => highlight.id === shownId);
  const shown = photos[place];
  if (!shown?.highlight.photoId) return null;
  const { text, photoId } = shown.highlight;
  const day = dayOf(shown.game);

  const step = (by: number): void => setShownId(photos[place + by]?.highlight.id ?? shownId);

  async function share(): Promise<void> {
    const content = await photoStore.read(photoId);
    if (content) await shareFile({ name: `highlight-${day}.jpg`, mimeType: "image/jpeg", content });
  }

  return (
    <Overlay label="Photo" onClose={onClose}>
      <StatusBar style="light" />
      <SchemeView
        scheme="dark"
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-3 px-5 py-3">
          <RoundButton onBand label="Close" icon="close" onPress={onClose} />
          <View className="flex-1">
            <Text variant="heading" role="heading" numberOfLines={1} className="text-center">
              vs {shown.game.opponent}
            </Text>
            <Text variant="caption" className="text-center">
              {dotted(formats.day(day), photos.length > 1 && `${place + 1} of ${photos.length}`)}
            </Text>
          </View>
          <RoundButton
            onBand
            label="Share photo"
            icon="share-outline"
            onPress={() => attempt(share(), "Couldn't share that photo.")}
          />
        </View>
        <SheetFailure />
        <ScrollView key={photoId} maximumZoomScale={4} className="flex-1" contentContainerClassName="grow">
          <Photo photoId={photoId} fit="contain" />
        </ScrollView>
        <View className="w-full max-w-[520px] gap-3 self-center p-5">
          {text ? (
            <Text numberOfLines={4} className="text-center">
              {text}
            </Text>
          ) : null}
          <View className="flex-row items-center justify-center gap-3">
            {photos.length > 1 && (
              <RoundButton
                onBand
                label="Previous photo"
                icon="chevron-back"
                disabled={place === 0}
                onPress={() => step(-1)}
              />
            )}
            {onOpenGame && (
              <Button
                small
                variant="secondary"
                label="Open game"
                onPress={() => {
                  onClose();
                  onOpenGame(shown);
                }}
                className="flex-1"
              />
            )}
            {photos.length > 1 && (
              <RoundButton
                onBand
                label="Next photo"
                icon="chevron-forward"
                disabled={place === photos.length - 1}
                onPress={() => step(1)}
              />
            )}
          </View>
        </View>
      </SchemeView>
    </Overlay>
  );
}
