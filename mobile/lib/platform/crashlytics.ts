import Constants from 'expo-constants';
import type { CrashReporter } from './CrashReporter';

/** Crashlytics, in a build that has Firebase's config files. It knows an install by a random id. */
export function openCrashlytics(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.crashlytics) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws where it is not linked
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  return {
    setEnabled: (enabled) => void sdk.setCrashlyticsCollectionEnabled(crashlytics, enabled),
    record: (error) => sdk.recordError(crashlytics, error),
  };
}
