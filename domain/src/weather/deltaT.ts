const SEA_LEVEL_HPA = 1013.25;
const PSYCHROMETER_PER_C = 0.0008;
// From the dry-bulb temperature, Newton's method settles to a millionth of a degree in fewer.
const NEWTON_STEPS = 8;

function saturationHpa(temperatureC: number): number {
  return 6.112 * Math.exp((17.62 * temperatureC) / (243.12 + temperatureC));
}

export interface Air {
  temperatureC: number;
  humidityPct: number;
  pressureHpa?: number | null;
}

/** Dry-bulb less wet-bulb temperature in °C, by the psychrometer equation. */
export function deltaT({ temperatureC, humidityPct, pressureHpa }: Air): number {
  const vapourHpa = (saturationHpa(temperatureC) * humidityPct) / 100;
  const coolingHpaPerC = PSYCHROMETER_PER_C * (pressureHpa ?? SEA_LEVEL_HPA);
  let wetBulbC = temperatureC;
  for (let step = 0; step < NEWTON_STEPS; step += 1) {
    const saturation = saturationHpa(wetBulbC);
    const excess = saturation - coolingHpaPerC * (temperatureC - wetBulbC) - vapourHpa;
    const slope = (saturation * 17.62 * 243.12) / (243.12 + wetBulbC) ** 2 + coolingHpaPerC;
    wetBulbC -= excess / slope;
  }
  return Math.max(0, temperatureC - wetBulbC);
}
