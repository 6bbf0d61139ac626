import { histogramMedian, histogramTotal, LEVELS, type ColourSurvey } from './surveyColours';

const STAIN_SHARE_OF_PAPER_RED = 0.7;
const YELLOW_SHARE_OF_TILE = { toSetItsLevel: 0.2, toShowShadow: 0.02 };

/** Red levels, one for each tile. */
export interface StainThresholds {
  /** A pixel below this is a dark stain, unless it is paper in shadow. */
  stain: number[];
  /** Paper this dark may lie in a shadow that reaches in from a darker tile nearby. */
  shadow: number[];
}

/** The median red of each tile's yellow pixels, and how much of the tile they are. */
function yellowOfTiles({
  tileReds,
  tileSize,
  tileColumns,
  width,
  height,
}: ColourSurvey): { red: number; share: number }[] {
  return Array.from({ length: tileReds.length / LEVELS }, (_, tile) => {
    const reds = tileReds.subarray(tile * LEVELS, (tile + 1) * LEVELS);
    const tileWidth = Math.min(tileSize, width - (tile % tileColumns) * tileSize);
    const tileHeight = Math.min(tileSize, height - Math.floor(tile / tileColumns) * tileSize);
    return { red: histogramMedian(reds), share: histogramTotal(reds) / (tileWidth * tileHeight) };
  });
}

function lowestAround(levels: readonly number[], columns: number): number[] {
  return levels.map((level, tile) => {
    const column = tile % columns;
    const sideways = [-1, 0, 1].filter((step) => column + step >= 0 && column + step < columns);
    return Math.min(
      ...[-columns, 0, columns].flatMap((rowStep) =>
        sideways.map((step) => levels[tile + rowStep + step] ?? level),
      ),
    );
  });
}

export function stainThresholds(survey: ColourSurvey): StainThresholds {
  const wholeCard = new Uint32Array(LEVELS);
  survey.tileReds.forEach((count, index) => (wholeCard[index % LEVELS]! += count));
  const cardRed = histogramMedian(wholeCard);
  const tiles = yellowOfTiles(survey);
  const levelsNeeding = (leastShare: number): number[] =>
    tiles.map(({ red, share }) =>
      Math.ceil((share >= leastShare ? red : cardRed) * STAIN_SHARE_OF_PAPER_RED),
    );
  return {
    stain: levelsNeeding(YELLOW_SHARE_OF_TILE.toSetItsLevel),
    shadow: lowestAround(levelsNeeding(YELLOW_SHARE_OF_TILE.toShowShadow), survey.tileColumns),
  };
}
