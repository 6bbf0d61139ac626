import { roundTo } from '../numbers';
import { workRate, type SprayerSettings } from '../prediction';
import { dosePerHectare, type Amount, type Product, type Rate, type Rig } from '../records';

export interface TankJob
  extends Pick<SprayerSettings, 'volumeLHa' | 'speedKmh'>, Pick<Rig, 'tankSizeL' | 'boomWidthM'> {
  areaHa: number;
  products: readonly (Rate & Pick<Product, 'unitPrice'>)[];
}

/** Some spray mix, and how much of each product is in it. */
export interface Load {
  mixL: number;
  amounts: Amount[];
}

export interface TankPlan {
  total: Load;
  fullTanks: (Load & { count: number }) | null;
  partTank: Load | null;
  /** Without turns or refills. */
  sprayingMinutes: number | null;
  /** Of the products that have a price. */
  cost: { perHectare: number; perJob: number; isComplete: boolean } | null;
}

function costOf({ products, volumeLHa, areaHa }: TankJob): TankPlan['cost'] {
  const costs = products.flatMap((product) =>
    product.unitPrice === null ? [] : product.unitPrice * dosePerHectare(product, volumeLHa).value,
  );
  if (costs.length === 0) return null;
  const perHectare = costs.reduce((sum, cost) => sum + cost);
  return { perHectare, perJob: perHectare * areaHa, isComplete: costs.length === products.length };
}

export function planTanks(job: TankJob): TankPlan {
  const { areaHa, volumeLHa, speedKmh, tankSizeL, boomWidthM } = job;
  const loadOf = (mixL: number): Load => ({
    mixL,
    amounts: job.products.map((product) => {
      const { value, unit } = dosePerHectare(product, volumeLHa);
      return { value: (value * mixL) / volumeLHa, unit };
    }),
  });

  const totalL = areaHa * volumeLHa;
  // Rounded, so that floating-point error leaves no last tank of a few microlitres.
  const count = tankSizeL === null ? 0 : Math.floor(roundTo(totalL / tankSizeL, 9));
  const leftL = tankSizeL === null ? 0 : roundTo(totalL - count * tankSizeL, 6);
  return {
    total: loadOf(totalL),
    fullTanks: tankSizeL !== null && count > 0 ? { ...loadOf(tankSizeL), count } : null,
    partTank: leftL > 0 ? loadOf(leftL) : null,
    sprayingMinutes:
      boomWidthM === null ? null : Math.round((60 * areaHa) / workRate(speedKmh, boomWidthM)),
    cost: costOf(job),
  };
}
