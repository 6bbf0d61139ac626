import { NOZZLE_SIZES, type InputName, type PredictionInputs } from './inputs';
import { shownPct, type CoverageModel } from './model';
import { STEPPER_GRID } from './stepperGrid';

export type InputValue = PredictionInputs[InputName];

const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) =>
  [Math.floor(index / 4), (index % 4) * 15].map((part) => String(part).padStart(2, '0')).join(':'),
);

/** The values along each input's curve, ascending. */
export const CURVE_STOPS: Record<InputName, readonly InputValue[]> = {
  ...STEPPER_GRID,
  nozzleSize: NOZZLE_SIZES,
  adjuvant: [false, true],
  timeOfDay: QUARTER_HOURS,
};

/** Any input as a number that rises along its curve. */
export function curveMagnitude(value: InputValue): number {
  return typeof value === 'string'
    ? Number(value.slice(0, 2)) * 60 + Number(value.slice(3))
    : Number(value);
}

/** Coverage at each of one input's stops, with the other inputs held. */
export function coverageCurve(
  model: CoverageModel,
  inputs: PredictionInputs,
  name: InputName,
): number[] {
  return CURVE_STOPS[name].map((value) => shownPct(model, { ...inputs, [name]: value }));
}
