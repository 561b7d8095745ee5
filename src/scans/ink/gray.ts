/** A picture's lightness, a byte a pixel, row after row. */
export type Gray = { width: number; height: number; data: Uint8ClampedArray };

export const blank = (width: number, height: number): Gray => ({
  width,
  height,
  data: new Uint8ClampedArray(width * height),
});

export function grayOf({ width, height, data: rgba }: Pick<ImageData, "width" | "height" | "data">): Gray {
  const gray = blank(width, height);
  const { data } = gray;
  for (let at = 0, from = 0; at < data.length; at++, from += 4) {
    data[at] = (77 * rgba[from]! + 150 * rgba[from + 1]! + 29 * rgba[from + 2]!) >> 8;
  }
  return gray;
}

/** A quarter turn clockwise. */
export function turned({ width, height, data }: Gray): Gray {
  const result = blank(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) result.data[x * height + height - 1 - y] = data[y * width + x]!;
  }
  return result;
}

const catmullRom = (t: number): number =>
  t < 1 ? (1.5 * t - 2.5) * t * t + 1 : t < 2 ? ((2.5 - 0.5 * t) * t - 4) * t + 2 : 0;

/** Gives each row a new length and writes it as a column, so that doing it twice resizes both ways. */
function stretchRows({ width, height, data }: Gray, length: number): Gray {
  const result = blank(height, length);
  const step = width / length;
  const reach = Math.max(1, step);
  const weights = new Float32Array(Math.ceil(4 * reach) + 1);
  for (let x = 0; x < length; x++) {
    const centre = (x + 0.5) * step - 0.5;
    const first = Math.max(0, Math.ceil(centre - 2 * reach));
    const taps = Math.min(width - 1, Math.floor(centre + 2 * reach)) - first + 1;
    let total = 0;
    for (let tap = 0; tap < taps; tap++) {
      total += weights[tap] = catmullRom(Math.abs(first + tap - centre) / reach);
    }
    for (let y = 0; y < height; y++) {
      let sum = 0;
      for (let tap = 0, at = y * width + first; tap < taps; tap++, at++) sum += weights[tap]! * data[at]!;
      result.data[x * height + y] = sum / total;
    }
  }
  return result;
}

/** Resizes by our own filter, since each canvas has another and the same picture should read alike everywhere. */
export const scaled = (gray: Gray, across: number, down: number = across): Gray =>
  stretchRows(
    stretchRows(gray, Math.max(1, Math.round(gray.width * across))),
    Math.max(1, Math.round(gray.height * down)),
  );
