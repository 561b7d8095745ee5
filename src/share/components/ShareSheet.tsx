import { fromBase64 } from "@exodus/bytes/base64.js";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { attempt, Button, Sheet, useSystem } from "@/components/ui";

import { pictureName } from "../pictureName";

type Props = {
  /** Read out, and made into the picture's file name. */
  title: string;
  /** A `ShareCard`. */
  card: ReactElement;
  /** Drawn over the card, and left out of the picture. */
  overlay?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
};

/** Shows a card just as it will be shared, and hands it to the system's share sheet as a picture. */
export function ShareSheet({ title, card, overlay, onClose, children }: Props): ReactElement {
  const { shareFile } = useSystem();
  const picture = useRef<View>(null);
  const [busy, setBusy] = useState(false);

  async function share(): Promise<void> {
    setBusy(true);
    await attempt(
      captureRef(picture, { format: "png", result: "base64" }).then((png) =>
        shareFile({ name: pictureName(title), mimeType: "image/png", content: fromBase64(png) }),
      ),
      "Couldn't share the picture. Please try again.",
    );
    setBusy(false);
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button variant="secondary" label="Done" onPress={onClose} className="flex-1" />
      <Button
        variant="gold"
        icon="share-outline"
        label="Share"
        busy={busy}
        onPress={share}
        className="flex-1"
      />
    </View>
  );
  return (
    <Sheet bare scheme="dark" title={title} onClose={onClose} footer={footer}>
      <View className="w-full max-w-[400px] self-center">
        <View className="overflow-hidden rounded-card border border-line">
          <View ref={picture} collapsable={false}>
            {card}
          </View>
        </View>
        {overlay}
      </View>
      {children}
    </Sheet>
  );
}
