import type { SampleStep } from './steps';

export function createScheduleSteps(_now: Date): SampleStep[] {
  return [];
}
