import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Band } from "../brand/Band";
import { Wordmark } from "../brand/Wordmark";
import { Frame } from "./Frame";

type Props = { bandHeight: number; action: ReactNode; children: ReactNode };

/** How far the band runs above the screen, so that pulling down never shows its edge. */
const OVERSCROLL = 400;

/** A screen whose first card floats over the band, under the wordmark. */
export function BandPage({ bandHeight, action, children }: Props): ReactElement {
  const backdrop = (
    <View className="absolute inset-x-0" style={{ top: -OVERSCROLL, height: bandHeight + OVERSCROLL }}>
      <Band slanted />
    </View>
  );
  return (
    <Frame backdrop={backdrop}>
      <View className="-mb-3 flex-row items-center justify-between pt-1">
        <Wordmark />
        {action}
      </View>
      {children}
    </Frame>
  );
}
