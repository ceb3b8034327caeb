import { setTimeout as sleep } from 'node:timers/promises';

/** A bar chart's 800 ms delay and 500 ms animation, with a margin. */
const CHART_TIMERS_MS = 1500;

/** gifted-charts does not clear its timers on unmount, and one that outlives its test file fails the next file. */
export function waitForChartTimers(): Promise<void> {
  return sleep(CHART_TIMERS_MS);
}
