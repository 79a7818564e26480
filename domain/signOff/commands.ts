import { approveLogEntries, rejectLogEntries } from './signLogEntries';

export const signOffCommands = { approveLogEntries, rejectLogEntries };
