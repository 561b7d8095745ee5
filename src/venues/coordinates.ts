import type { Venue } from "@/records";

export type Coordinates = { lat: number; lng: number };

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}\s*,\s*${NUMBER}`;

/** A link's pin comes before the centre of its view, which can be streets away. */
const DECIMAL_FORMS = [
  String.raw`!3d${NUMBER}!4d${NUMBER}`,
  String.raw`mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`[?&](?:q|query|ll|daddr|destination|coordinate)=(?:loc:)?${PAIR}(?![\d\w ])`,
  String.raw`^geo:(?!0,0\b)${PAIR}`,
  String.raw`/(?:@|search/|place/)${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  String.raw`^\(?(-?\d{1,3}[.,]\d+)°?(?:\s*[,;]\s*|\s+)(-?\d{1,3}[.,]\d+)°?\)?$`,
].map((form) => new RegExp(form));

const ANGLE = String.raw`(\d{1,3}(?:[.,]\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*["″”]\s*)?`;
const WITH_COMPASS = new RegExp(String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`, "i");

/** Longer than any map link, and short enough that no pattern above can be slow. */
const LONGEST = 2000;

const decimal = (text: string = "0"): number => Number(text.replace(",", "."));

function angle([degrees, minutes, seconds, compass = ""]: (string | undefined)[]): number {
  const size = decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600;
  return Number(size.toFixed(6)) * (/[SW]/i.test(compass) ? -1 : 1);
}

function findPair(text: string): Coordinates | null {
  const compass = WITH_COMPASS.exec(text);
  if (compass) return { lat: angle(compass.slice(1, 5)), lng: angle(compass.slice(5, 9)) };
  for (const form of DECIMAL_FORMS) {
    const match = form.exec(text);
    if (match) return { lat: decimal(match[1]), lng: decimal(match[2]) };
  }
  return null;
}

/** Reads coordinates that were pasted alone or inside a map link. Nothing is looked up. */
export function readCoordinates(pasted: string): Coordinates | null {
  if (pasted.length > LONGEST) return null;
  const pair = findPair(
    pasted
      .replace(/%2C/gi, ",")
      .replace(/(?:%20|\+|\s)+/g, " ")
      .replace(/−/g, "-")
      .trim(),
  );
  return pair && Math.abs(pair.lat) <= 90 && Math.abs(pair.lng) <= 180 ? pair : null;
}

/** Always with a decimal point, so that `readCoordinates` reads it back. */
export const writeCoordinates = ({ lat, lng }: Coordinates): string =>
  [lat, lng].map((value) => value.toFixed(7).replace(/0{1,6}$/, "")).join(", ");

export const coordinatesOf = ({ lat, lng }: Venue): Coordinates | null =>
  lat === null || lng === null ? null : { lat, lng };
