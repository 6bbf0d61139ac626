import {
  assessConditions,
  isWeatherOutOfStep,
  parseDecimal,
  rainOutlook,
  WEATHER_INPUTS,
  type Assessment,
} from '@mistmark/domain';

import { selectForecastHours } from '@/store/forecastSlice';
import { useAppSelector } from '@/store/hooks';

import type { PlanView } from './usePlanView';

/** Null while the weather is unreadable or only typical. A gale beyond the input limits still gets its verdict. */
export function useAssessment({ plan, errors, moment }: PlanView): Assessment | null {
  const hours = useAppSelector(selectForecastHours);
  const position = useAppSelector((state) => state.forecast?.position ?? null);
  const rainfastHours = useAppSelector((state) => state.preferences.rainfastHours);
  const [temperatureC, humidityPct, windKmh] = WEATHER_INPUTS.map((name) => {
    const parsed = parseDecimal(plan.text[name]);
    const isKnown =
      plan.origins[name] === 'fetched' || (plan.origins[name] === 'typed' && !errors[name]);
    return isKnown && parsed.ok ? parsed.value : undefined;
  });
  if (temperatureC === undefined || humidityPct === undefined || windKmh === undefined) return null;

  const reading =
    plan.fetched && !isWeatherOutOfStep(plan.fetched.reading.time, moment)
      ? plan.fetched.reading
      : null;
  const isWindAt10m = plan.origins.windKmh === 'fetched';
  return assessConditions({
    temperatureC,
    humidityPct,
    windKmh,
    moment,
    position,
    isWindAt10m,
    pressureHpa: reading?.pressureHpa,
    gustKmh: isWindAt10m && reading ? reading.gustKmh : null,
    rain: rainOutlook(hours, moment, rainfastHours, reading?.rainMm),
  });
}
