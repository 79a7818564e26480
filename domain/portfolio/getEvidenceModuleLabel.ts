import { getModuleLabel } from '@/domain/logbook/getModuleLabel';
import type { Evidence } from './types';

/** The module's code and title at the time of submission. */
export function getEvidenceModuleLabel({ moduleCode, moduleTitle }: Evidence): string {
  return getModuleLabel({ moduleCode, title: moduleTitle });
}
