const appConfig = require('../app.config');

// The browser is a development preview, never a release target.
module.exports = { ...appConfig, platforms: [...appConfig.platforms, 'web'] };
