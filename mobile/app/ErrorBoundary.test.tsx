import { recordError, setCrashlyticsCollectionEnabled } from '@react-native-firebase/crashlytics';
import { render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from '@/components/ui/Text';
import { startCrashReports } from '@/lib/crashReports';
import { usePreferences } from '@/stores/preferences';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}));

let isBroken: boolean;

function Fragile() {
  if (isBroken) throw new TypeError('Cannot show https://example.test/p/secret');
  return <Text>Mended</Text>;
}

function crash({ hasFirebase, allowed }: { hasFirebase: boolean; allowed: boolean }) {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Constants.expoConfig!.extra = { crashlytics: hasFirebase };
  usePreferences.setState({ language: 'en', crashReports: allowed });
  startCrashReports();
  isBroken = true;
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
}

test('a crash is reported by kind and stack alone, and the app can go on', async () => {
  crash({ hasFirebase: true, allowed: true });
  const [, report] = jest.mocked(recordError).mock.calls[0];
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('Fragile');
  expect(report.stack).not.toContain('secret');

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});

test('the switch in Settings stops both kinds of report', () => {
  crash({ hasFirebase: true, allowed: false });
  expect(recordError).not.toHaveBeenCalled();
  expect(setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith('instance', false);
});

test('a build without Firebase files never touches the SDK', () => {
  crash({ hasFirebase: false, allowed: true });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(recordError).not.toHaveBeenCalled();
});
