import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { loadRegister } from './loadRegister';
import { isRegisterTaken } from './registerStatus';
import { saveMarks } from './saveMarks';
import { editRegisterSchema } from './schemas';

export const editRegister = defineCommand({
  roles: ['facilitator'],
  inputSchema: editRegisterSchema,
  async execute({ sessionId, marks, reason }, context) {
    const register = await loadRegister(sessionId, context);
    if (!isRegisterTaken(register.session)) {
      throw new AppError(
        'attendance.not_submitted',
        `sessionId ${sessionId} has registerStatus not_taken`,
      );
    }
    return saveMarks(register, marks, reason, context);
  },
});
