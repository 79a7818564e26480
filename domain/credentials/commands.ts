export const credentialsCommands = {};
