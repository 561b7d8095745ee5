import { clsx } from "clsx";
import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  brand: "text-brand",
  "on-brand": "text-on-brand",
  gold: "text-gold",
  "on-gold": "text-on-gold",
  win: "text-win",
  loss: "text-loss",
  white: "text-white",
} as const;

const WEIGHTS = { regular: "font-regular", semibold: "font-semibold", bold: "font-bold" } as const;

export type Tone = keyof typeof TONES;
type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  label: ["text-12 uppercase tracking-label", "bold", "muted"],
  caption: ["text-12", "regular", "muted"],
  detail: ["text-14", "regular", "muted"],
  body: ["text-15", "regular", "ink"],
  strong: ["text-15", "semibold", "ink"],
  button: ["text-16", "semibold", "ink"],
  heading: ["text-18", "bold", "ink"],
  headline: ["text-22", "bold", "ink"],
  title: ["text-28", "bold", "ink"],
  figure: ["text-32", "bold", "ink"],
  score: ["text-44", "bold", "ink"],
  giant: ["text-64", "bold", "ink"],
} as const satisfies Record<string, [string, Weight, Tone]>;

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: Weight;
  /** Grows only a little with the text size, for bars and scoreboards, which have no room to wrap. */
  capped?: boolean;
};

/** All text. A variant sets the size, weight and tone; `className` is for layout only. */
export function Text({
  variant = "body",
  tone,
  weight,
  capped,
  className,
  style,
  ...rest
}: Props): ReactElement {
  const [size, usualWeight, usualTone] = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={capped ? 1.25 : 2}
      className={clsx(
        size,
        WEIGHTS[weight ?? usualWeight],
        TONES[tone ?? usualTone],
        capped && "capped",
        className,
      )}
      style={style ? StyleSheet.flatten([TABULAR, style]) : TABULAR}
      {...rest}
    />
  );
}
