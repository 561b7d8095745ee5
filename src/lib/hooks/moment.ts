import { cachedPer } from "../memo";
import { type Day, dayAt, type Formats, formatsFor, type Moment } from "../time";
import { createRequiredContext } from "./requiredContext";

/** The moment moves on every minute and whenever the app comes to the front. */
export const [MomentProvider, useMoment] = createRequiredContext<Moment>("Moment");

const formatsAt = cachedPer(formatsFor);

export const useFormats = (): Formats => formatsAt(useMoment());

export function useToday(): Day {
  const { now, zone } = useMoment();
  return dayAt(now, zone);
}
