import sharp, { type Sharp } from 'sharp';

import { drawCard, type CardScene } from './drawCard';

export function cardImage(scene: CardScene): Sharp {
  const { data, width, height } = drawCard(scene);
  return sharp(data, { raw: { width, height, channels: 4 } });
}
