import type { Module } from '@/domain/learning/types';

export function getModuleLabel({
  moduleCode,
  title,
}: Pick<Module, 'moduleCode' | 'title'>): string {
  return `${moduleCode} ${title}`;
}
