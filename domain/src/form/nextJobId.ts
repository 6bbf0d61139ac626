import { foldText } from '../records';

const YEAR = /^20\d\d$/;

/** Counts on the last number, unless that is a year and another comes before it ("41/2027"). */
function following(jobId: string): string {
  const numbers = [...jobId.matchAll(/\d+/g)];
  const counter = numbers.findLast(([digits]) => !YEAR.test(digits)) ?? numbers.at(-1);
  if (!counter) return `${jobId}-2`;
  const [digits] = counter;
  const next = String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0');
  return jobId.slice(0, counter.index) + next + jobId.slice(counter.index + digits.length);
}

/** The first free job ID after `latest`. `isTaken` is asked about folded text. */
export function nextJobId(latest: string, isTaken: (foldedJobId: string) => boolean): string {
  let jobId = following(latest);
  while (isTaken(foldText(jobId))) jobId = following(jobId);
  return jobId;
}
