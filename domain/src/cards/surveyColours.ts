import type { Size } from './crop';

/** RGBA bytes, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export const LEVELS = 256;
const TILES_ON_LONG_SIDE = 12;

export interface ColourSurvey extends Size {
  /** 1 where a pixel passes the blue-dominance test. */
  isBlue: Uint8Array;
  /** In degrees for a yellow pixel, and 0 for any other. */
  yellowHue: Uint8Array;
  tileSize: number;
  tileColumns: number;
  /** For each tile, a histogram of the red of its yellow pixels. */
  tileReds: Uint32Array;
}

/** Maps (red − blue) × 256 + (green − blue) to the hue if it is 40–80°, and otherwise to 0. */
function buildYellowHueTable(): Uint8Array {
  const table = new Uint8Array(LEVELS * LEVELS);
  for (let chroma = 1; chroma < LEVELS; chroma += 1) {
    for (let difference = 0; difference * 3 <= chroma; difference += 1) {
      const offsetDeg = (60 * difference) / chroma;
      table[chroma * LEVELS + chroma - difference] = 60 - offsetDeg;
      table[(chroma - difference) * LEVELS + chroma] = 60 + offsetDeg;
    }
  }
  return table;
}

/** One pass, with the tests written inline: Hermes has no JIT to remove a call for each pixel. */
export function surveyColours({ data, width, height }: Pixels): ColourSurvey {
  const tileSize = Math.ceil(Math.max(width, height) / TILES_ON_LONG_SIDE);
  const tileColumns = Math.ceil(width / tileSize);
  const tileReds = new Uint32Array(tileColumns * Math.ceil(height / tileSize) * LEVELS);
  const isBlue = new Uint8Array(width * height);
  const yellowHue = new Uint8Array(width * height);
  const hueTable = buildYellowHueTable();

  for (let y = 0, pixel = 0, byte = 0; y < height; y += 1) {
    for (let column = 0; column < tileColumns; column += 1) {
      const histogram = (Math.floor(y / tileSize) * tileColumns + column) * LEVELS;
      const end = y * width + Math.min(width, (column + 1) * tileSize);
      for (; pixel < end; pixel += 1, byte += 4) {
        const red = data[byte]!;
        const green = data[byte + 1]!;
        const blue = data[byte + 2]!;
        if (blue >= red || blue >= green) {
          // Rec. 601 luma under 0.6, in thousandths of a level.
          if (blue > red + 20 && 299 * red + 587 * green + 114 * blue < 153_000) isBlue[pixel] = 1;
          continue;
        }
        // Yellow is value ≥ 0.30, saturation ≥ 0.15 and hue 40–80°.
        const value = red > green ? red : green;
        if (value < 77 || blue * 20 > value * 17) continue;
        const hue = hueTable[(red - blue) * 256 + (green - blue)]!;
        if (hue === 0) continue;
        yellowHue[pixel] = hue;
        tileReds[histogram + red]! += 1;
      }
    }
  }
  return { width, height, isBlue, yellowHue, tileSize, tileColumns, tileReds };
}

export function histogramTotal(histogram: Uint32Array): number {
  return histogram.reduce((sum, count) => sum + count, 0);
}

export function histogramMedian(histogram: Uint32Array): number {
  let remaining = histogramTotal(histogram) / 2;
  return histogram.findIndex((count) => (remaining -= count) <= 0);
}
