export const portfolioCommands = {};
