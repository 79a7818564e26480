import type { SampleStep } from './steps';

export function createDocumentsSteps(_now: Date): SampleStep[] {
  return [];
}
