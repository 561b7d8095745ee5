export const ExportRow = (): null => null;
export const RestoreRow = (): null => null;
