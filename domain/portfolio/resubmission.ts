import type { Evidence } from './types';

export function canResubmit(evidence: Evidence): boolean {
  return evidence.isLatestVersion && evidence.status === 'not_yet_competent';
}
