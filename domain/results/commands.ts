import { recordModuleResult } from './recordModuleResult';

export const resultsCommands = { recordModuleResult };
