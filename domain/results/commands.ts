export const resultsCommands = {};
