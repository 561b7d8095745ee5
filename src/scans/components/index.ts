export const ScanHost = (): null => null;
