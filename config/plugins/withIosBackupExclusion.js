const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENT = 'let delegate = ReactNativeDelegate()';

const EXCLUSION_STATEMENTS = `var documentDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)

    `;

/** Keeps unsent evidence out of iCloud backups. expo-file-system has no option for this. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (!appDelegate.contents.includes(LAUNCH_STATEMENT)) {
      throw new Error(`${appDelegate.path} does not contain "${LAUNCH_STATEMENT}"`);
    }
    if (!appDelegate.contents.includes(EXCLUSION_STATEMENTS)) {
      appDelegate.contents = appDelegate.contents.replace(
        LAUNCH_STATEMENT,
        EXCLUSION_STATEMENTS + LAUNCH_STATEMENT,
      );
    }
    return modConfig;
  });
};
