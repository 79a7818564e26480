import { deleteLogEntry } from './deleteLogEntry';
import { submitLogEntry } from './submitLogEntry';

export const logbookCommands = { deleteLogEntry, submitLogEntry };
