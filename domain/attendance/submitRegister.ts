import { defineCommand } from '@/domain/commands/defineCommand';
import { loadRegister } from './loadRegister';
import { saveMarks } from './saveMarks';
import { submitRegisterSchema } from './schemas';

/** Marks learners who have no mark yet. It never changes a saved mark: that takes editRegister. */
export const submitRegister = defineCommand({
  roles: ['facilitator'],
  inputSchema: submitRegisterSchema,
  async execute({ sessionId, marks }, context) {
    const register = await loadRegister(sessionId, context);
    const newMarks = marks.map((mark) => ({ ...mark, previousStatus: null }));
    return saveMarks(register, newMarks, null, context);
  },
});
