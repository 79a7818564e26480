import type { SampleStep } from './steps';

export function createNotificationsSteps(_now: Date): SampleStep[] {
  return [];
}
