import type { SampleStep } from './steps';

export function createLearningSteps(_now: Date): SampleStep[] {
  return [];
}
