export const AskScreen = (): null => null;
