import colors from "./colors.json";

export type Scheme = "light" | "dark";
export type Palette = typeof colors.light & typeof colors.fixed;
export type ColorName = keyof Palette;

export const PALETTES: Record<Scheme, Palette> = {
  light: { ...colors.light, ...colors.fixed },
  dark: { ...colors.dark, ...colors.fixed },
};

/** By name. White text has a contrast of at least 4.5 on each. */
export const TEAM_COLORS = colors.teams;

export const GUTTER = 20;
export const FLOATING_SHADOW = `0 10px 24px ${colors.fixed.shadow}`;
