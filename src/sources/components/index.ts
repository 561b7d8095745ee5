export const IncomingShareHost = (): null => null;
