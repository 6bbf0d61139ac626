import { roundTo } from '../numbers';
import { paperOutline, paperTest, spanInside, type Outline } from './paperOutline';
import { stainThresholds } from './stainThresholds';
import { surveyColours, type Pixels } from './surveyColours';

export const STAIN = { none: 0, blue: 1, dark: 2 } as const;

const MOST_UNRECOGNISED_SHARE = 0.3;
const LEAST_PAPER_SHARE = 0.02;
const LOOSE_CROP_SHARE = 0.04;

export interface CardMeasurement {
  coveragePct: number;
  /** The two kinds of stain, which add up to coveragePct. */
  bluePct: number;
  darkPct: number;
  outOfFrame: boolean;
  /** Enough lies around the card to water the figure down. */
  isLooseCrop: boolean;
  /** A STAIN value for each pixel. */
  mask: Uint8Array;
  /** The edge of the paper. Dark stains count only inside it. */
  outline: Outline;
}

export function measureCard(pixels: Pixels): CardMeasurement {
  const { data, width, height } = pixels;
  const survey = surveyColours(pixels);
  const { isBlue: mask, yellowHue, tileSize, tileColumns } = survey;
  const isPaper = paperTest(pixels, survey);
  const outline = paperOutline(survey, isPaper);
  const thresholds = stainThresholds(survey);
  const { none: noStain, dark: darkStain } = STAIN;
  let [blue, dark, paper, surround] = [0, 0, 0, 0];

  for (let y = 0, pixel = 0; y < height; y += 1) {
    const [left, right] = spanInside(outline, y);
    const [firstInside, endInside] = [y * width + left, y * width + right];
    for (let column = 0; column < tileColumns; column += 1) {
      const tile = Math.floor(y / tileSize) * tileColumns + column;
      const stainLevel = thresholds.stain[tile]!;
      const shadowLevel = thresholds.shadow[tile]!;
      const end = y * width + Math.min(width, (column + 1) * tileSize);
      for (; pixel < end; pixel += 1) {
        const red = data[pixel * 4]!;
        const isYellow = yellowHue[pixel] !== 0;
        if (isYellow && (red >= stainLevel || (red >= shadowLevel && isPaper(pixel)))) {
          paper += 1;
        } else if (mask[pixel] !== noStain) {
          blue += 1;
        } else if (pixel < firstInside || pixel >= endInside) {
          surround += 1;
          if (isYellow) paper += 1;
        } else if (red < stainLevel) {
          mask[pixel] = darkStain;
          dark += 1;
        }
      }
    }
  }

  const total = width * height;
  const coveragePct = roundTo((100 * (blue + dark)) / total, 1);
  const bluePct = roundTo((100 * blue) / total, 1);
  return {
    coveragePct,
    bluePct,
    darkPct: roundTo(coveragePct - bluePct, 1),
    outOfFrame:
      total - blue - dark - paper > MOST_UNRECOGNISED_SHARE * total ||
      paper < LEAST_PAPER_SHARE * total,
    isLooseCrop: surround > LOOSE_CROP_SHARE * total,
    mask,
    outline,
  };
}
