import { PlayerError } from "@/lib/errors";

const LIMITS = {
  records: { megabytes: 100, what: "A backup's records" },
  withPhotos: { megabytes: 1000, what: "A backup with photos" },
};

export function refuseOver(limit: keyof typeof LIMITS, bytes: number): void {
  const { megabytes, what } = LIMITS[limit];
  if (bytes > megabytes * 2 ** 20) throw new PlayerError(`${what} can't be over ${megabytes} MB.`);
}
