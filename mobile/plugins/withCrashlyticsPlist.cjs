const { copyFile } = require('node:fs/promises');
const { join, resolve } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** The Crashlytics build phase reads the plist from `ios/`, but Firebase's plugin copies it to `ios/<name>/`. */
module.exports = function withCrashlyticsPlist(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await copyFile(
        resolve(projectRoot, modConfig.ios.googleServicesFile),
        join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return modConfig;
    },
  ]);
};
