import { importLearners } from './importLearners';
import { importModules } from './importModules';

export const importCommands = { importLearners, importModules };
