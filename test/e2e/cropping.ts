import { expect } from '@playwright/test';
import sharp from 'sharp';

import { cardImage } from '../../dev/sample/cardImage';
import { aCard } from '../helpers/rows';

export const cardPhoto = (scene) => cardImage(scene).png().toBuffer();

/** A photo of a card lying on soil, with the card filling `area`. */
export async function cardOnSoil(coveragePct, { width, height }, area) {
  const card = await sharp(await cardPhoto({ coveragePct }))
    .resize(area.width, area.height, { fit: 'fill' })
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp({ create: { width, height, channels: 3, background: '#684832' } })
    .composite([{ input: card, left: area.left, top: area.top }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

export async function openPlacedCard(visitor, account) {
  await account.pushOne('card', aCard((await account.store()).treatment));
  await visitor.signIn(account.email);
  await visitor.row('J-001').click();
  await visitor.tap('Row 12 north, awaiting photo');
}

/** Drags two corners to an area that is given in the upright photo's pixels. */
export async function cropTo(grower, photoWidth, { left, top, width, height }) {
  await expect(grower.button('Crop area')).toBeVisible();
  const photo = await grower.button('Crop area').boundingBox();
  const onScreen = (x, y) => ({
    x: photo.x + (x * photo.width) / photoWidth,
    y: photo.y + (y * photo.width) / photoWidth,
  });
  await grower.drag(
    { x: photo.x + photo.width, y: photo.y + photo.height },
    onScreen(left + width, top + height),
  );
  await grower.drag(photo, onScreen(left, top));
}

export async function figureOf(grower, label) {
  const name = await grower.group(new RegExp(`^${label} [+−]?\\d`)).getAttribute('aria-label');
  return parseFloat(name.slice(label.length).replace('−', '-'));
}
