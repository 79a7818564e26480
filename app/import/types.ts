import type { ListRowProps } from '@/components/ListRow';
import type { CommandRequest } from '@/domain/commands/registry';
import type { ImportFile } from '@/domain/import/schemas';
import type { ImportPreview, NumberedRecord } from '@/domain/import/types';

export type ListKind = 'learners' | 'modules';

/** What differs between the import of learners and the import of modules. */
export interface ImportDefinition<Fields> {
  listKind: ListKind;
  batchSize: number;
  loadPreview(file: ImportFile): Promise<ImportPreview<Fields>>;
  createRequest(rows: NumberedRecord<Fields>[]): Omit<CommandRequest, 'commandId'>;
  describeRecord(record: Fields): Pick<ListRowProps, 'title' | 'subtitle'>;
}
