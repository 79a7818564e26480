import { cancelSession } from './cancelSession';
import { createSessions } from './createSessions';
import { updateSession } from './updateSession';

export const scheduleCommands = { cancelSession, createSessions, updateSession };
