export const SyncRow = (): null => null;
