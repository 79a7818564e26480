// The omitted settings apply to native builds only, and their paths are relative to the root.
const { android, icon, plugins, ...sharedConfig } = require('../app.config');

// The browser is a development preview, never a release target.
module.exports = { ...sharedConfig, platforms: [...sharedConfig.platforms, 'web'] };
