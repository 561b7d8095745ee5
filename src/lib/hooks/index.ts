export { MomentProvider, useFormats, useMoment, useToday } from "./moment";
export { createRequiredContext } from "./requiredContext";
