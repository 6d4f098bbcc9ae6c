import { existsSync } from 'node:fs';
import { join } from 'node:path';

// Autolinking evaluates this file as CommonJS, where `__dirname` is defined.
const hasFirebasePlist = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

// The Crashlytics build phase needs the plist, so a build without Firebase leaves the phase out.
export default {
  dependencies: hasFirebasePlist
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
