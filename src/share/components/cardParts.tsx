import { LinearGradient } from "expo-linear-gradient";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Band, Crest, Text } from "@/components/ui";
import { type Figure, figureCaption, figureText } from "@/stats";
import { usePalette } from "@/theme/hooks";

/** A card is a picture for others, so its text keeps one size whatever the device's setting. */
export function CardText({ className = "text-center", ...rest }: ComponentProps<typeof Text>): ReactElement {
  return <Text tone="white" allowFontScaling={false} className={className} {...rest} />;
}

/** The band's stripes over a team's colour, which fades to near-black. It fills its parent. */
export function TeamBackdrop({ color }: { color: string }): ReactElement {
  const { band } = usePalette();
  return (
    <>
      <LinearGradient colors={[color, band]} locations={[0, 0.85]} style={StyleSheet.absoluteFill} />
      <Band color="transparent" />
    </>
  );
}

/** With a white edge, to stand out from its own colour. */
export function CardCrest({ name, color }: { name: string; color?: string }): ReactElement {
  return (
    <View className="self-center rounded-[19px] bg-white p-0.5">
      <Crest name={name} color={color} size={52} />
    </View>
  );
}

const MOST_FIGURES = 6;

export function CardFigures({ figures }: { figures: readonly Figure[] }): ReactElement | null {
  if (figures.length === 0) return null;
  const shown = figures.slice(0, MOST_FIGURES);
  const width = shown.length === 4 || shown.length < 3 ? "50%" : "33.3%";
  const longest = Math.max(...shown.map((figure) => figureText(figure).length));
  return (
    <View className="flex-row flex-wrap justify-center gap-y-3 rounded-card border border-line bg-band px-1 py-3.5">
      {shown.map((figure, index) => (
        <View key={index} className="px-1" style={{ width }}>
          <CardText variant={longest > 6 ? "heading" : longest > 4 ? "headline" : "title"} tone="gold">
            {figureText(figure)}
          </CardText>
          <CardText variant="caption" tone="muted" weight="semibold">
            {figureCaption(figure)}
          </CardText>
        </View>
      ))}
    </View>
  );
}
