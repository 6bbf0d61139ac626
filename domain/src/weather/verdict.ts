import {
  FACTOR_JUDGES,
  FACTOR_NAMES,
  type Conditions,
  type FactorName,
  type Finding,
  type Verdict,
} from './factors';

export interface Assessment {
  verdict: Verdict;
  findings: Record<FactorName, Finding>;
  /** The factors that set a verdict of caution or avoid. */
  causes: FactorName[];
  unchecked: FactorName[];
}

/** The verdict is that of the worst factor. */
export function assessConditions(conditions: Conditions): Assessment {
  const findings = Object.fromEntries(
    FACTOR_NAMES.map((name) => [name, FACTOR_JUDGES[name](conditions)]),
  ) as Assessment['findings'];
  const withStatus = (status: Finding['status']): FactorName[] =>
    FACTOR_NAMES.filter((name) => findings[name].status === status);
  const worst = (['avoid', 'caution'] as const).find((status) => withStatus(status).length > 0);
  return {
    verdict: worst ?? 'suitable',
    findings,
    causes: worst ? withStatus(worst) : [],
    unchecked: withStatus('unchecked'),
  };
}
