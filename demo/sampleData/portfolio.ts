import type { SampleStep } from './steps';

export function createPortfolioSteps(_now: Date): SampleStep[] {
  return [];
}
