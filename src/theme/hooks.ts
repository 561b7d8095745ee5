import { createContext, use } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";

import { GUTTER, type Palette, PALETTES, type Scheme } from ".";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => use(SchemeContext);

/** For the few props that can't take a class, such as an SVG fill. */
export const usePalette = (): Palette => PALETTES[useScheme()];

export type Viewport = {
  isTablet: boolean;
  /** Centres a screen's content at its widest, with the gutter on both sides. */
  frame: ViewStyle;
};

export function useViewport(): Viewport {
  const { width } = useWindowDimensions();
  const widest = width >= 1024 ? 1120 : 920;
  return { isTablet: width >= 768, frame: { paddingHorizontal: GUTTER + Math.max(0, width - widest) / 2 } };
}
