import { editRegister } from './editRegister';
import { submitRegister } from './submitRegister';

export const attendanceCommands = { editRegister, submitRegister };
