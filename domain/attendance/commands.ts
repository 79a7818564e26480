import { dismissRegisterConflict } from './dismissRegisterConflict';
import { editRegister } from './editRegister';
import { submitRegister } from './submitRegister';

export const attendanceCommands = { dismissRegisterConflict, editRegister, submitRegister };
