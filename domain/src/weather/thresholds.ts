/** Every figure behind the conditions verdict. docs/weather.md explains them. */
export const THRESHOLDS = {
  wind: { calmKmh: 3, cautionKmh: 15, avoidKmh: 20, shareAt2m: 0.748 },
  gusts: { cautionKmh: 20 },
  deltaT: { lowC: 2, cautionC: 8, avoidC: 10 },
  temperature: { cautionC: 28 },
  inversion: { marginHours: 2, mixingWindKmh: 11, assumedSunrise: '06:00', assumedSunset: '18:00' },
  rain: { defaultRainfastHours: 6, maxRainfastHours: 48 },
} as const;
