import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crashReporter';

const CONSOLE_REPORTER: CrashReporter = {
  setUserId: () => undefined,
  recordError: (error) => console.warn(error),
};

/** A build without the Firebase files has no Firebase app, and logs its errors instead. */
export function createNativeCrashReporter(): CrashReporter {
  if (getApps().length === 0) return CONSOLE_REPORTER;
  const crashlytics = getCrashlytics();
  return {
    setUserId: (memberId) => void setUserId(crashlytics, memberId),
    recordError: (error) => recordError(crashlytics, error),
  };
}
