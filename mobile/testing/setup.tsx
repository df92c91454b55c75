import 'react-native-gesture-handler/jestSetup';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { actOnTimer } from './actOnTimer';
import './chatStandIn';

// The default second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// On its usual timer, react-query would redraw after the act() that caused the change had ended.
notifyManager.setScheduler(queueMicrotask);

// FlashList sets state on the frame after its first, which no test can wrap.
const nextFrame = requestAnimationFrame;
globalThis.requestAnimationFrame = (draw) => nextFrame((time) => actOnTimer(() => draw(time)));

// The cache's expiry timers run for minutes, and must not hold the process open.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-video', () => ({
  VideoView: jest.requireActual('react-native').View,
  useVideoPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn() })),
  createVideoPlayer: jest.fn(),
}));

// Nothing is laid out in a test, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const phone = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: phone,
    measureFirstChildLayout: phone,
    measureItemLayout: () => ({ ...phone(), height: 100 }),
  };
});

jest.mock('@/lib/features/chat/client/socketTransport', () => ({
  socketTransport: () => jest.requireActual('./chatStandIn').chatSocket().transport,
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
