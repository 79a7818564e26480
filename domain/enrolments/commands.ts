import { changeEnrolmentCohort, changeEnrolmentStatus } from './changeEnrolment';
import { enrolLearner } from './enrolLearner';
import { reassignMentor } from './reassignMentor';
import { updateEnrolment } from './updateEnrolment';

export const enrolmentsCommands = {
  changeEnrolmentCohort,
  changeEnrolmentStatus,
  enrolLearner,
  reassignMentor,
  updateEnrolment,
};
