export const enrolmentsCommands = {};
