export const CelebrationHost = (): null => null;
