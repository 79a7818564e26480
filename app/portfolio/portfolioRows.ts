import { groupBy } from '@/domain/common/arrays';
import type { Module } from '@/domain/learning/types';
import { getModuleLabel } from '@/domain/logbook/getModuleLabel';
import { getEvidenceModuleLabel } from '@/domain/portfolio/getEvidenceModuleLabel';
import {
  listTaskProgress,
  type PortfolioItem,
  type TaskProgress,
} from '@/domain/portfolio/taskProgress';
import type { Evidence, EvidenceStatus, EvidenceSummary } from '@/domain/portfolio/types';
import type { UnsentEvidence } from './useUnsentEvidence';

export const PORTFOLIO_FILTERS = [
  'all',
  'not_yet_competent',
  'needed',
  'unsent',
  'submitted',
  'competent',
] as const;
export type PortfolioFilter = (typeof PORTFOLIO_FILTERS)[number];

/** All that the Portfolio screen knows besides its pages of evidence. */
export interface Portfolio {
  modules: Module[];
  evidenceByItemId: Record<string, EvidenceSummary>;
  unsentEvidence: UnsentEvidence[];
}

type RowContent =
  | { type: 'evidence'; evidence: Evidence }
  | { type: 'unsent'; unsent: UnsentEvidence }
  | { type: 'task'; task: string };

/** moduleLabel is empty for a draft without a module. */
export type PortfolioRow = RowContent & { key: string; moduleId: string; moduleLabel: string };

/** Returns the latest version of every submitted or queued item. */
function listItems({ evidenceByItemId, unsentEvidence }: Portfolio): PortfolioItem[] {
  const itemsById: Record<string, PortfolioItem> = { ...evidenceByItemId };
  for (const { draft } of unsentEvidence.filter(({ syncItem }) => syncItem)) {
    itemsById[draft.itemId] = { moduleId: draft.moduleId, task: draft.task, status: 'queued' };
  }
  return Object.values(itemsById);
}

export function listModuleTasks(portfolio: Portfolio, moduleId: string): TaskProgress[] {
  const module = findModule(portfolio, moduleId);
  return module ? listTaskProgress(module, listItems(portfolio)) : [];
}

function listTaskRows(portfolio: Portfolio): PortfolioRow[] {
  const items = listItems(portfolio);
  return portfolio.modules.flatMap((module) =>
    listTaskProgress(module, items)
      .filter(({ status }) => status === null)
      .map(({ task }) => ({
        type: 'task',
        task,
        key: `${module.id}/${task}`,
        moduleId: module.id,
        moduleLabel: getModuleLabel(module),
      })),
  );
}

/** Counts the whole portfolio, not the loaded pages. */
export function countRows(portfolio: Portfolio, filter: PortfolioFilter): number {
  const { unsentEvidence } = portfolio;
  switch (filter) {
    case 'all':
      return (
        listItems(portfolio).length + unsentEvidence.filter(({ syncItem }) => !syncItem).length
      );
    case 'needed':
      return listTaskRows(portfolio).length;
    case 'unsent':
      return unsentEvidence.length;
    default:
      return listItems(portfolio).filter(({ status }) => status === filter).length;
  }
}

export function getStatusFilter(filter: PortfolioFilter): EvidenceStatus | null {
  return filter === 'all' || filter === 'needed' || filter === 'unsent' ? null : filter;
}

export function includesStoredEvidence(filter: PortfolioFilter): boolean {
  return filter !== 'needed' && filter !== 'unsent';
}

function findModule({ modules }: Portfolio, moduleId: string): Module | undefined {
  return modules.find(({ id }) => id === moduleId);
}

/** The label includes the code, because two modules of a programme can have one title. */
function findModuleLabel(portfolio: Portfolio, moduleId: string): string | undefined {
  const module = findModule(portfolio, moduleId);
  return module && getModuleLabel(module);
}

function listUnsentRows(portfolio: Portfolio): PortfolioRow[] {
  return portfolio.unsentEvidence.map((unsent) => ({
    type: 'unsent',
    unsent,
    key: `unsent/${unsent.draft.id}`,
    moduleId: unsent.draft.moduleId,
    moduleLabel: findModuleLabel(portfolio, unsent.draft.moduleId) ?? '',
  }));
}

/** Omits an item that has a queued version, whose row replaces it. */
function listEvidenceRows(portfolio: Portfolio, loadedEvidence: Evidence[]): PortfolioRow[] {
  const queuedItemIds = portfolio.unsentEvidence
    .filter(({ syncItem }) => syncItem)
    .map(({ draft }) => draft.itemId);
  return loadedEvidence
    .filter(({ itemId }) => !queuedItemIds.includes(itemId))
    .map((evidence) => ({
      type: 'evidence',
      evidence,
      key: evidence.id,
      moduleId: evidence.moduleId,
      moduleLabel:
        findModuleLabel(portfolio, evidence.moduleId) ?? getEvidenceModuleLabel(evidence),
    }));
}

function groupRowsByModule(rows: PortfolioRow[]): PortfolioRow[] {
  return [...groupBy(rows, (row) => row.moduleId).values()].flat();
}

/** Modules with unsent evidence come first, so that an upload in progress is on the first page. */
export function listRows(
  portfolio: Portfolio,
  loadedEvidence: Evidence[],
  filter: PortfolioFilter,
): PortfolioRow[] {
  if (filter === 'needed') {
    return listTaskRows(portfolio);
  }
  return groupRowsByModule([
    ...(getStatusFilter(filter) ? [] : listUnsentRows(portfolio)),
    ...(includesStoredEvidence(filter) ? listEvidenceRows(portfolio, loadedEvidence) : []),
  ]);
}
