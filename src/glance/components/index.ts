export const GlanceHost = (): null => null;
