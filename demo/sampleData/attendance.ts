import type { SampleStep } from './steps';

export function createAttendanceSteps(_now: Date): SampleStep[] {
  return [];
}
