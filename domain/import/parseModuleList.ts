import { nameSchema } from '@/domain/common/schemas';
import { MODULE_KINDS, type ModuleKind } from '@/domain/learning/types';
import type { ImportedModule } from './schemas';
import { createCellError, createUniquenessCheck, findTable, parseRows } from './table';
import type { ParsedList, Sheet } from './types';

const HEADINGS = {
  moduleCode: /^((module|curriculum)?(code|kode)|module(number|no)|ikhodi)$/,
  title: /^((module)?(title|name|titel|naam)|module|isihloko)$/,
  kind: /^(module)?(kind|type|component|soort|tipe|uhlobo)$/,
  credits: /^(module)?(credits?|creditvalue|krediete|amakhredithi)$/,
};

const KIND_PATTERNS: Record<ModuleKind, RegExp> = {
  knowledge: /(^|[^a-z])(km|knowledge|kennis)([^a-z]|$)/i,
  practical: /(^|[^a-z])(pm|practical|prakties)([^a-z]|$)/i,
  workplace: /(^|[^a-z])(wm|workplace|work experience|werkplek)([^a-z]|$)/i,
};

/** Without a kind, the KM, PM or WM in a curriculum's module code gives it. */
function parseKind(cell: string, moduleCode: string): ModuleKind {
  const kind = MODULE_KINDS.find((candidate) => KIND_PATTERNS[candidate].test(cell || moduleCode));
  if (!kind) {
    throw createCellError('invalid_kind', cell);
  }
  return kind;
}

function parseCredits(cell: string): number {
  if (!/^\d{1,3}([.,]00?)?$/.test(cell)) {
    throw createCellError(cell === '' ? 'missing_credits' : 'invalid_credits', cell);
  }
  return parseInt(cell, 10);
}

function parseText(cell: string, missingErrorName: string): string {
  if (!nameSchema.safeParse(cell).success) {
    throw createCellError(cell === '' ? missingErrorName : 'text_too_long', cell);
  }
  return cell;
}

export function parseModuleList(sheets: Sheet[]): ParsedList<ImportedModule> {
  const table = findTable(sheets, {
    headings: HEADINGS,
    requiredColumnGroups: [['moduleCode'], ['title'], ['credits']],
    missingHeaderCode: 'import.missing_module_header',
  });
  const assertUniqueCode = createUniquenessCheck('duplicate_code');

  return parseRows(table, (cells, rowNumber) => {
    const module = {
      moduleCode: parseText(cells.moduleCode, 'missing_code'),
      title: parseText(cells.title, 'missing_title'),
      kind: parseKind(cells.kind, cells.moduleCode),
      credits: parseCredits(cells.credits),
    };
    assertUniqueCode(module.moduleCode.toUpperCase(), rowNumber);
    return module;
  });
}
