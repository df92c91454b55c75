import Constants from 'expo-constants';
import type { CrashReporter } from './CrashReporter';

/** An error's kind and stack. Its message stays behind, since it can quote a URL or a user's text. */
function withoutMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('A value that is not an error was thrown');
  return Object.assign(new Error(error.name), { stack: error.stack?.replace(error.message, '') });
}

/** Crashlytics, in a build that has Firebase's config files. It knows an install by a random id. */
export function openCrashlytics(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.crashlytics) return undefined;
  // Loaded late, since it throws where it is not linked.
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();

  // The SDK has just put its own handler on uncaught errors.
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaught(__DEV__ ? error : withoutMessage(error), isFatal),
  );
  return {
    setEnabled: (enabled) => void sdk.setCrashlyticsCollectionEnabled(crashlytics, enabled),
    record: (error) => sdk.recordError(crashlytics, withoutMessage(error)),
  };
}
