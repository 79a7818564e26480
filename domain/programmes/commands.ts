import { deleteCohort, saveCohort } from './cohorts';
import { deleteProgramme, setProgrammeArchived } from './removeProgramme';
import { saveProgramme } from './saveProgramme';

export const programmesCommands = {
  deleteCohort,
  deleteProgramme,
  saveCohort,
  saveProgramme,
  setProgrammeArchived,
};
