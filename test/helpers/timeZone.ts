import { afterAll, beforeAll, vi } from 'vitest';

/** Runs the enclosing suite on a device set to that time zone. */
export function inTimeZone(zone) {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());
}
