import type { DocumentType } from './types';

const TYPE_GROUPS = ['required', 'optional', 'archived'] as const;
export type TypeGroup = (typeof TYPE_GROUPS)[number];

export function getTypeGroup({ archived, required }: DocumentType): TypeGroup {
  if (archived) {
    return 'archived';
  }
  return required ? 'required' : 'optional';
}

function getGroupIndex(documentType: DocumentType): number {
  return TYPE_GROUPS.indexOf(getTypeGroup(documentType));
}

/** Returns a copy ordered by group, then by name. */
export function sortDocumentTypes(documentTypes: readonly DocumentType[]): DocumentType[] {
  return [...documentTypes].sort(
    (left, right) =>
      getGroupIndex(left) - getGroupIndex(right) || left.name.localeCompare(right.name, 'en'),
  );
}
