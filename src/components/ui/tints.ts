/** The background that goes with each tone of text. */
export const TINTS = {
  brand: "bg-brand-tint",
  gold: "bg-gold-tint",
  win: "bg-win-tint",
  loss: "bg-loss-tint",
  muted: "bg-well",
} as const;

export type Tint = keyof typeof TINTS;
