import type { SampleStep } from './steps';

export function createResultsSteps(_now: Date): SampleStep[] {
  return [];
}
