import { polygonHull } from 'd3-polygon';

import { histogramMedian, LEVELS, type ColourSurvey, type Pixels } from './surveyColours';

export type Outline = [number, number][];

// Straw is yellow too, so paper must match the card's own colour for several pixels running.
const PAPER = { hueToleranceDeg: 8, saturationShare: 0.75, runPx: 4 };
// A prime, so that the sample does not line up with the rows.
const SAMPLE_EVERY = 31;

/** Whether a yellow pixel has the colour of this card's paper, however brightly it is lit. */
type PaperTest = (pixel: number) => boolean;

export function paperTest({ data }: Pixels, { yellowHue }: ColourSurvey): PaperTest {
  const saturationAt = (pixel: number): number =>
    Math.round(
      (LEVELS - 1) * (1 - data[pixel * 4 + 2]! / Math.max(data[pixel * 4]!, data[pixel * 4 + 1]!)),
    );
  const hues = new Uint32Array(LEVELS);
  const saturations = new Uint32Array(LEVELS);
  for (let pixel = 0; pixel < yellowHue.length; pixel += SAMPLE_EVERY) {
    if (yellowHue[pixel] === 0) continue;
    hues[yellowHue[pixel]!]! += 1;
    saturations[saturationAt(pixel)]! += 1;
  }
  const cardHue = histogramMedian(hues);
  const leastSaturation = PAPER.saturationShare * histogramMedian(saturations);
  return (pixel) =>
    Math.abs(yellowHue[pixel]! - cardHue) <= PAPER.hueToleranceDeg &&
    saturationAt(pixel) >= leastSaturation;
}

/** The convex hull of the card's bare paper. Empty when there is none. */
export function paperOutline(survey: ColourSurvey, isPaper: PaperTest): Outline {
  const { width, height, yellowHue } = survey;

  const firstPaper = (y: number, fromX: number, step: 1 | -1): number | null => {
    for (let x = fromX, run = 0; x >= 0 && x < width; x += step) {
      const pixel = y * width + x;
      run = yellowHue[pixel] !== 0 && isPaper(pixel) ? run + 1 : 0;
      if (run === PAPER.runPx) return x - step * (run - 1);
    }
    return null;
  };

  const edges: Outline = [];
  for (let y = 0; y < height; y += 1) {
    const left = firstPaper(y, 0, 1);
    if (left === null) continue;
    const right = firstPaper(y, width - 1, -1)! + 1;
    edges.push([left, y], [left, y + 1], [right, y], [right, y + 1]);
  }
  return polygonHull(edges) ?? [];
}

/** The columns of row `y` that lie inside the outline: from the first, up to the second. */
export function spanInside(outline: Outline, y: number): [number, number] {
  const middle = y + 0.5;
  const crossings: number[] = [];
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length]!;
    if (from[1] < middle === to[1] < middle) return;
    crossings.push(
      Math.round(from[0] + ((to[0] - from[0]) * (middle - from[1])) / (to[1] - from[1])),
    );
  });
  return crossings.length === 0 ? [0, 0] : [Math.min(...crossings), Math.max(...crossings)];
}
