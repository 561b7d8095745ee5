/** A refusal whose message is written for the player. The text of any other error never reaches a screen. */
export class PlayerError extends Error {}

export const messageFor = (error: unknown, otherwise: string): string =>
  error instanceof PlayerError ? error.message : otherwise;
