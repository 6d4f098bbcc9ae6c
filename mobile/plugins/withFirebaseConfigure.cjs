const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = 'let delegate = ReactNativeDelegate()';
const CONFIGURE_CALL = 'FirebaseApp.configure()';

function insertConfigureCall(source) {
  if (source.includes(CONFIGURE_CALL)) return source;
  if (!source.includes(ANCHOR)) throw new Error(`AppDelegate.swift does not contain "${ANCHOR}"`);
  return source.replace(ANCHOR, `${CONFIGURE_CALL}\n    ${ANCHOR}`);
}

/** Firebase's own plugin adds its import, but finds no position for the call in Expo's AppDelegate. */
module.exports = function withFirebaseConfigure(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertConfigureCall(modConfig.modResults.contents);
    return modConfig;
  });
};
