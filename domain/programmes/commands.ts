export const programmesCommands = {};
