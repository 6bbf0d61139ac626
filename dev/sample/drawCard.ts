import type { Pixels } from '@mistmark/domain';
import { randomLcg } from 'd3-random';

type Rgb = readonly [number, number, number];

const PAPER: Rgb = [238, 216, 64];
const SOIL: Rgb = [104, 72, 50];
const STAINS = { blue: [36, 70, 190], navy: [26, 30, 78], black: [30, 28, 36] } as const;
const LIGHTS = { daylight: [1, 1, 1], warm: [1.04, 0.93, 0.68], dim: [0.5, 0.5, 0.52] } as const;
const SHADE = 0.55;

export interface CardScene {
  coveragePct: number;
  width?: number;
  height?: number;
  stain?: keyof typeof STAINS;
  light?: keyof typeof LIGHTS;
  isHalfShaded?: boolean;
  /** The card lies on soil at this angle, with its corners touching the picture's edges. */
  tiltDeg?: number;
  seed?: number;
}

export interface DrawnCard extends Pixels {
  /** Stained pixels as a share of the whole picture. */
  stainedPct: number;
}

function cardTest(
  width: number,
  height: number,
  tiltDeg: number,
): (x: number, y: number) => boolean {
  const [cos, sin] = [Math.cos((tiltDeg * Math.PI) / 180), Math.sin((tiltDeg * Math.PI) / 180)];
  const halfWidth = (width * cos - height * sin) / (cos ** 2 - sin ** 2) / 2;
  const halfHeight = (height * cos - width * sin) / (cos ** 2 - sin ** 2) / 2;
  return (x, y) =>
    Math.abs((x - width / 2) * cos + (y - height / 2) * sin) <= halfWidth &&
    Math.abs((y - height / 2) * cos - (x - width / 2) * sin) <= halfHeight;
}

function scatterStains(
  width: number,
  height: number,
  coveragePct: number,
  random: () => number,
): Uint8Array {
  const stained = new Uint8Array(width * height);
  for (let count = 0; count < (stained.length * coveragePct) / 100;) {
    const [centreX, centreY] = [random() * width, random() * height];
    const radius = (1.5 + 9 * random() ** 3) * Math.max(1, width / 800);
    for (
      let y = Math.max(0, Math.ceil(centreY - radius));
      y < Math.min(height, centreY + radius);
      y += 1
    ) {
      const reach = Math.sqrt(radius ** 2 - (y - centreY) ** 2);
      for (
        let x = Math.max(0, Math.ceil(centreX - reach));
        x < Math.min(width, centreX + reach);
        x += 1
      ) {
        if (!stained[y * width + x]) count += 1;
        stained[y * width + x] = 1;
      }
    }
  }
  return stained;
}

/** A picture of a water-sensitive card whose coverage is known. */
export function drawCard(scene: CardScene): DrawnCard {
  const { width = 600, height = 400, stain = 'blue', light = 'daylight', tiltDeg = 0 } = scene;
  const random = randomLcg(scene.seed ?? 1);
  const isOnCard = cardTest(width, height, tiltDeg);
  const stained = scatterStains(width, height, scene.coveragePct, random);
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  let stainedCount = 0;

  stained.forEach((isStained, pixel) => {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    const ink = isStained ? STAINS[stain] : PAPER;
    const colour = isOnCard(x, y) ? ink : SOIL;
    if (colour === STAINS[stain]) stainedCount += 1;
    const exposure =
      (scene.isHalfShaded && x + y * 0.2 > width * 0.6 ? SHADE : 1) * (0.96 + 0.08 * random());
    colour.forEach(
      (level, channel) => (data[pixel * 4 + channel] = level * exposure * LIGHTS[light][channel]!),
    );
  });
  return { data, width, height, stainedPct: (100 * stainedCount) / stained.length };
}
